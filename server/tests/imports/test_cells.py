from contextlib import suppress
from datetime import time

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from deskbell.imports.cells.contacts import find_phones, has_phone
from deskbell.imports.cells.names import parse_names
from deskbell.imports.cells.schedules import parse_schedule
from deskbell.imports.cells.times import parse_duration_minutes, resolve_times
from deskbell.imports.files.grid import ImportFileError
from tests.imports.planning import plan_file

CELL_TEXTS = [
    *(
        "",
        "",
        "Student",
        "Students",
        "Parent",
        "Phone",
        "Teacher",
        "Time",
        "Date",
        "End",
        "Monday",
        "Tue",
        "x",
    ),
    *(
        "same",
        "Total",
        "4-5pm",
        "25:99",
        "0.5",
        "1/2/2027",
        "Ana Ruiz",
        "Ben & Al",
        "415-555-0101",
        "a@b.co",
    ),
]


def resolve_first_times(text):
    times = resolve_times(parse_schedule(text).parts[0].time_range, 60, is_24_hour=False)
    return times and f"{times.start_time:%H:%M}-{times.end_time:%H:%M}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1-2", "13:00-14:00"),
        ("7-8", "19:00-20:00"),
        ("8-9", "08:00-09:00"),
        ("11-1", "11:00-13:00"),
        ("12-1", "12:00-13:00"),
        ("7-8am", "07:00-08:00"),
        ("8-9pm", "20:00-21:00"),
        ("11:30-1pm", "11:30-13:00"),
        ("4 p.m. to 5:15 p.m.", "16:00-17:15"),
        ("16h30 – 17h", "16:30-17:00"),
        ("430-530", "16:30-17:30"),
        ("5pm-4pm", None),
        ("25:00", None),
    ],
)
def test_time_range_is_resolved(text, expected):
    assert resolve_first_times(text) == expected


@given(
    st.integers(6 * 60, 20 * 60),
    st.integers(5, 180),
    st.sampled_from(["%I:%M %p", "%I:%M%p", "%I.%M %p"]),
)
def test_twelve_hour_range_survives_formatting(start_minutes, length, time_format):
    start, end = time(*divmod(start_minutes, 60)), time(*divmod(start_minutes + length, 60))

    assert (
        resolve_first_times(f"{start:{time_format}} - {end:{time_format}}")
        == f"{start:%H:%M}-{end:%H:%M}"
    )


@pytest.mark.parametrize(
    ("text", "is_spanish", "expected"),
    [
        ("MWF", False, [1, 3, 5]),
        ("TR", False, [2, 4]),
        ("TuTh", False, [2, 4]),
        ("Mon thru Thu", False, [1, 2, 3, 4]),
        ("Mon-Wed-Fri", False, [1, 3, 5]),
        ("Sat-Sun", False, [6, 0]),
        ("M", False, [1]),
        ("M", True, [2]),
        ("L-X-V", True, [1, 3, 5]),
    ],
)
def test_weekdays_are_parsed(text, is_spanish, expected):
    assert [part.weekday for part in parse_schedule(text, is_spanish).parts] == expected


@pytest.mark.parametrize("text", ["Mon-Wed 4-5", "Mon/Wed 4-5, 5-6", "Mon 4:00 PM, 5:00 PM"])
def test_schedule_with_two_readings_is_ambiguous(text):
    assert parse_schedule(text).is_ambiguous


@pytest.mark.parametrize(
    "text", ["Math: Mon 4-5; Reading: Wed 5-6", "Mon 4-5 Math, Wed 5-6 Reading"]
)
def test_each_session_keeps_its_subject(text):
    assert [part.subject for part in parse_schedule(text).parts] == ["Math", "Reading"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("45", 45), ("1,5", 90), ("1:30", 90), ("1 hr 15 min", 75), ("long", None)],
)
def test_duration_is_parsed(text, expected):
    assert parse_duration_minutes(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("García López, María José", ["María José García López"]),
        ("Leo King, Jr.", ["Leo King, Jr."]),
        ("Ana & Ben Ruiz", ["Ana Ruiz", "Ben Ruiz"]),
        ("Ruiz, Ana and Ben", ["Ana Ruiz", "Ben Ruiz"]),
        ("Ana Ruiz, Ben Ruiz", ["Ana Ruiz", "Ben Ruiz"]),
        ("3. Ana Ruiz* (new)", ["Ana Ruiz"]),
        ("Ana\nRuiz", ["Ana Ruiz"]),
        ("Ana Ruiz\nneeds a ride", ["Ana Ruiz"]),
        ("<b>Ana Ruiz</b>&nbsp;", ["Ana Ruiz"]),
        ("TBD", []),
    ],
)
def test_names_are_parsed(text, expected):
    assert parse_names(text) == expected


@given(
    st.integers(0, 99),
    st.sampled_from(
        ["(415) 555-01{}", "415.555.01{}", "141555501{}", "41555501{}.0", "cell 415‑555‑01{}"]
    ),
)
def test_phone_survives_formatting(line_number, template):
    phones = find_phones(template.format(f"{line_number:02}"), "US")

    assert [phone.phone for phone in phones] == [f"+141555501{line_number:02}"]


@pytest.mark.parametrize(
    "text", ["2027-01-13", "13.01.2027", "16.00-17.00", "1600-1700", "2026-2027"]
)
def test_date_or_time_is_not_a_phone(text):
    assert not has_phone(text)


@given(st.text() | st.text("0123456789:.-/ apmhMTW²٣"))
def test_cell_parsers_accept_any_text(text):
    parse_schedule(text)
    parse_duration_minutes(text)
    parse_names(text)
    find_phones(text, "US")


@settings(max_examples=150)
@given(st.lists(st.lists(st.sampled_from(CELL_TEXTS), max_size=6), max_size=6))
def test_any_grid_is_planned_or_refused(rows):
    with suppress(ImportFileError):
        plan_file("\n".join(map(",".join, rows)).encode())

import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from deskbell.logs import create_formatter
from tests.support import factories

PHONE = "+14155550132"


def format_record(message, exc_info=None):
    record = logging.LogRecord("library", logging.ERROR, __file__, 1, message, (), exc_info)
    return create_formatter().format(record)


@pytest.fixture
def duplicate_phone_line(database):
    factories.create_user(phone=PHONE)
    with pytest.raises(IntegrityError, match=PHONE.removeprefix("+")) as raised:
        factories.create_user(phone=PHONE)
    return format_record("Exception", (raised.type, raised.value, raised.tb))


def test_database_error_is_logged_without_the_row_values(duplicate_phone_line):
    assert PHONE not in duplicate_phone_line


def test_database_error_is_logged_with_its_constraint(duplicate_phone_line):
    driver_error = json.loads(duplicate_phone_line)["exception"][-1]

    assert (driver_error["sqlstate"], driver_error["constraint"]) == ("23505", "uq_users_phone")


@pytest.mark.parametrize(
    ("message", "expected_event"),
    [
        ("Error handling request /inbound?text=Hi", "Error handling request /inbound[redacted]"),
        ("Invalid HTTP Header: 'Bearer abc'", "Invalid HTTP Header: [redacted]"),
        ('Cannot decode {"pin": "482913"}', "Cannot decode {[redacted]"),
        ("Invalid chunk b'Hi\nthere'", "Invalid chunk b[redacted]"),
        ("Can't connect to 127.0.0.1", "Can't connect to 127.0.0.1"),
    ],
)
def test_library_message_ends_before_a_query_string_or_quoted_value(message, expected_event):
    assert json.loads(format_record(message))["event"] == expected_event

"""Imports each file in samples/ through HTTP. They are synthetic, with model-labelled results."""

import json
from pathlib import Path

import pytest

from tests.imports.factories import import_file, list_students

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
CSV_PATHS = sorted(SAMPLE_DIRECTORY.glob("*.csv"))
SAMPLE_PATHS = CSV_PATHS + sorted(SAMPLE_DIRECTORY.glob("*.xlsx"))


def describe_student(name, phones, slots):
    times = sorted((slot["weekday"], slot["startTime"], slot["endTime"]) for slot in slots)
    return name, sorted(phones), times


@pytest.mark.parametrize("path", SAMPLE_PATHS, ids=lambda path: path.name)
def test_sample_imports_as_expected(admin_client, path):
    expected = json.loads(path.with_suffix(".expected.json").read_bytes())

    summary = import_file(admin_client, path.read_bytes())

    assert summary["blockedRowCount"] == expected["blockedRowCount"]
    assert sorted(
        describe_student(
            student["name"],
            [guardian["phone"] for guardian in student["guardians"]],
            student["slots"],
        )
        for student in list_students(admin_client)
    ) == sorted(
        describe_student(student["name"], student["guardianPhones"], student["slots"])
        for student in expected["students"]
    )


@pytest.mark.parametrize("path", SAMPLE_PATHS, ids=lambda path: path.name)
def test_second_import_changes_nothing(admin_client, path):
    import_file(admin_client, path.read_bytes())
    students = list_students(admin_client)

    summary = import_file(admin_client, path.read_bytes())

    assert (
        summary["newStudentCount"],
        summary["updatedStudentCount"],
        summary["newSlotCount"],
    ) == (0, 0, 0)
    assert list_students(admin_client) == students

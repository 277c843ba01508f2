"""A sample that is saved another way gives the same students."""

import csv
import io
from pathlib import Path

import pytest

from deskbell.imports.files.csv_reader import read_csv
from tests.imports.planning import describe_students, plan_file

CSV_PATHS = sorted((Path(__file__).parent / "samples").glob("*.csv"))


def write_csv(rows, encoding="utf-8", **dialect):
    buffer = io.StringIO()
    csv.writer(buffer, **dialect).writerows(rows)
    return buffer.getvalue().encode(encoding)


SAVE_FUNCTIONS = {
    "semicolons": lambda rows: write_csv(rows, delimiter=";"),
    "tabs": lambda rows: write_csv(rows, delimiter="\t"),
    "pipes": lambda rows: write_csv(rows, delimiter="|"),
    "utf-16": lambda rows: write_csv(rows, "utf-16"),
    "byte order mark": lambda rows: write_csv(rows, "utf-8-sig"),
    "carriage returns": lambda rows: write_csv(rows).replace(b"\r\n", b"\r"),
    "uppercase": lambda rows: write_csv([[cell.upper() for cell in row] for row in rows]),
    "lowercase": lambda rows: write_csv([[cell.lower() for cell in row] for row in rows]),
    "title row": lambda rows: write_csv([["Maple Street, Inc."], *rows]),
    "export details": lambda rows: write_csv(
        [["Exported by", "Priya Nair"], ["Office", "415-555-0100"], [], *rows]
    ),
}


@pytest.mark.parametrize("path", CSV_PATHS, ids=lambda path: path.stem)
@pytest.mark.parametrize("variant", SAVE_FUNCTIONS)
def test_resaved_sample_gives_the_same_students(path, variant):
    content = path.read_bytes()
    rows = [row.cells for row in read_csv(content).rows]

    students = describe_students(plan_file(SAVE_FUNCTIONS[variant](rows)))

    assert sorted(map(str.lower, students)) == sorted(
        map(str.lower, describe_students(plan_file(content)))
    )

"""Runs the cases in layouts/ through the pure stages. They are synthetic and model-labelled.

A case has csv, or sheets for a workbook. expected has a line for each student: the name, the last
four digits of each guardian's phone, and the slots. issues lists every issue code in the preview.
"""

import csv
import io
import tomllib
from pathlib import Path

import pytest

from deskbell.imports.planning.plan import ImportRowStatus
from tests.imports.factories import build_workbook, save_workbook
from tests.imports.planning import describe_students, plan_file

CASES = [
    pytest.param(case, id=f"{path.stem}: {name}")
    for path in sorted((Path(__file__).parent / "layouts").glob("*.toml"))
    for name, case in tomllib.loads(path.read_text(encoding="utf-8")).items()
]


def build_content(case):
    if "csv" in case:
        return case["csv"].encode()
    workbook = build_workbook(
        {name: csv.reader(io.StringIO(text)) for name, text in case["sheets"].items()}
    )
    for cell_range in case.get("merged_ranges", []):
        workbook.worksheets[0].merge_cells(cell_range)
    return save_workbook(workbook)


@pytest.mark.parametrize("case", CASES)
def test_layout_is_read_as_expected(case):
    plan = plan_file(build_content(case), case.get("country_code", "US"))

    assert describe_students(plan) == sorted(case["expected"].splitlines())
    assert sum(row.status is ImportRowStatus.BLOCKED for row in plan.rows) == case.get(
        "blocked_row_count", 0
    )
    assert {issue.code for row in plan.rows for issue in row.issues} == set(case.get("issues", []))

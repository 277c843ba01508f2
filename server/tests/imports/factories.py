"""Builds spreadsheets, and imports them through HTTP."""

import io

from openpyxl import Workbook

from deskbell.extensions import db
from deskbell.imports.service import create_job
from deskbell.localization import Locale

HEADER = "Student,Parent,Phone,Schedule"
ANA_ROW = "Ana Ruiz,Marta Ruiz,415-555-0101,Mon 4-5pm"
BEN_ROW = "Ben Cho,Grace Cho,415-555-0102,Tue 5-6pm"


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_workbook(rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_upload(content, file_name="schedule.csv"):
    return {"file": (io.BytesIO(content), file_name)}


def create_import_job(center, content):
    job, _ = create_job(center, Locale.EN, "schedule.csv", content)
    db.session.commit()
    return job


def preview_file(client, content):
    response = client.post("/imports", data=build_upload(content))
    assert response.status_code == 201, response.json
    return response.json


def preview_lines(client, *lines):
    return preview_file(client, build_csv(*lines))


def confirm_job(client, job):
    return client.post(f"/imports/{job['id']}/confirm")


def import_file(client, content):
    """Preview and confirm content, and return the result summary."""
    response = confirm_job(client, preview_file(client, content))
    assert response.status_code == 200, response.json
    return response.json


def import_lines(client, *lines):
    return import_file(client, build_csv(*lines))


def list_students(client):
    return client.get("/students").json["items"]


def list_issue_codes(row):
    return [issue["code"] for issue in row["issues"]]

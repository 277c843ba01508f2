"""Converts the stages' results to response schemas, and to and from their stored form."""

import zlib
from functools import cache

from openpyxl.utils import get_column_letter
from pydantic import TypeAdapter

from deskbell.imports import schemas
from deskbell.imports.parser import ParsedFile, build_column_key
from deskbell.imports.planning.plan import ImportRowStatus, Plan, PlannedRow
from deskbell.imports.records.record import GuardianValue, ImportIssueCode, Issue
from deskbell.models.imports import ImportJob

ROWS_ADAPTER = TypeAdapter(list[PlannedRow])
SAMPLE_VALUE_COUNT = 3
MAX_SAMPLE_LENGTH = 60
MAX_HEADER_LENGTH = 120


def encode_rows(rows: list[PlannedRow]) -> bytes:
    return zlib.compress(ROWS_ADAPTER.dump_json(rows, exclude_defaults=True), zlib.Z_BEST_SPEED)


def decode_rows(encoded_rows: bytes | None) -> list[PlannedRow]:
    return ROWS_ADAPTER.validate_json(zlib.decompress(encoded_rows)) if encoded_rows else []


def serialize_job(job: ImportJob, rows: list[PlannedRow]) -> schemas.ImportJobSchema:
    list_item = schemas.ImportListItemSchema.model_validate(job)
    return schemas.ImportJobSchema(
        **dict(list_item),
        options=schemas.ImportOptionsSchema.model_validate(job.options),
        layout=schemas.ImportLayoutSchema.model_validate(job.layout),
        blocked_row_count=list_item.summary.blocked_row_count,
        rows=serialize_rows(rows),
    )


def serialize_rows(rows: list[PlannedRow]) -> list[schemas.ImportRowSchema]:
    serialize_slot = cache(schemas.ImportSlotSchema.model_validate)
    return [
        schemas.ImportRowSchema(
            key=row.record.key,
            sheet_name=row.record.sheet_name,
            row_number=row.record.row_number,
            source_text=row.record.source_text,
            status=row.status,
            skip_reason=row.skip_reason,
            student_name=row.record.student_name,
            grade=row.record.grade,
            guardians=omit_third_parties(row) if row.issues else row.record.guardians,
            slots=[serialize_slot(slot) for slot in row.record.slots],
            issues=row.issues,
            changes=row.changes,
        )
        for row in rows
    ]


def omit_third_parties(row: PlannedRow) -> list[GuardianValue]:
    """The app saves the guardians that it receives, which would admit a phone that was left out."""
    return [
        guardian
        for guardian in row.record.guardians
        if Issue(ImportIssueCode.THIRD_PARTY_PHONE, guardian.phone or "") not in row.issues
    ]


def serialize_layout(parsed_file: ParsedFile) -> schemas.ImportLayoutSchema:
    tables = [
        schemas.ImportTableSchema(
            sheet_name=table.table.sheet.name,
            columns=[
                schemas.ImportColumnSchema(
                    key=build_column_key(table_index, column),
                    letter=get_column_letter(table.table.column_offset + column.index + 1),
                    header=shorten_text(column.header.text, MAX_HEADER_LENGTH),
                    sample_values=[
                        shorten_text(value, MAX_SAMPLE_LENGTH)
                        for value in list(dict.fromkeys(column.sample_values))[:SAMPLE_VALUE_COUNT]
                    ],
                    field=column.field,
                    is_uncertain=column.is_uncertain,
                )
                for column in table.columns
            ],
        )
        for table_index, table in enumerate(parsed_file.tables)
        if not table.table.sheet.is_hidden
    ]
    return schemas.ImportLayoutSchema(
        tables=tables,
        is_session_length_assumed=parsed_file.assumptions.is_session_length_assumed,
        is_meridiem_assumed=parsed_file.assumptions.is_meridiem_assumed,
        assumed_date_order=parsed_file.assumptions.date_order,
    )


def shorten_text(text: str, max_length: int) -> str:
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[:max_length]}…"


def summarize_plan(plan: Plan) -> schemas.ImportSummarySchema:
    statuses = [row.status for row in plan.rows]
    return schemas.ImportSummarySchema(
        student_count=len(plan.students),
        guardian_count=len(plan.guardians),
        slot_count=len(plan.slots),
        new_student_count=len(plan.new_students),
        updated_student_count=len(plan.updated_students),
        new_guardian_count=len(plan.new_guardians),
        new_slot_count=len(plan.new_slots),
        overfilled_slot_count=len(plan.overfilled_slots),
        new_enrollment_count=len(plan.new_enrollments),
        ended_enrollment_count=len(plan.ended_enrollments),
        unlisted_enrollment_count=plan.unlisted_enrollment_count,
        blocked_row_count=statuses.count(ImportRowStatus.BLOCKED),
        skipped_row_count=statuses.count(ImportRowStatus.SKIPPED),
    )

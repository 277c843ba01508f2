"""The life of an import job: preview, corrections and confirmation."""

from uuid import UUID

from sqlalchemy import select

from deskbell.api.pagination import Page, PageQuery, fetch_page
from deskbell.clock import get_current_time
from deskbell.errors import ConflictError, NotFoundError, PayloadTooLargeError
from deskbell.extensions import db
from deskbell.imports import texts, writer
from deskbell.imports.cells.text import clean_cell
from deskbell.imports.edits import apply_edit
from deskbell.imports.files.grid import MAX_FILE_BYTES, ImportFileError
from deskbell.imports.parser import parse_file
from deskbell.imports.planning.plan import ImportRowStatus, Plan, PlannedRow, PlanSettings
from deskbell.imports.planning.planner import build_plan
from deskbell.imports.records.record import ImportIssueCode, ImportSkipReason, ParseSettings, Record
from deskbell.imports.schemas import (
    ImportOptionsSchema,
    ImportSummarySchema,
    UpdateImportBody,
    UpdateImportRowBody,
)
from deskbell.imports.serialization import (
    decode_rows,
    encode_rows,
    serialize_layout,
    summarize_plan,
)
from deskbell.imports.snapshot import load_snapshot
from deskbell.localization import Locale
from deskbell.models.centers import Center
from deskbell.models.imports import ImportJob, ImportStatus
from deskbell.scheduling.invalidation import invalidate_center_schedule

MAX_FILE_NAME_LENGTH = 200
# The admin must have seen each of these before it takes effect.
CONSENT_CODES = {
    ImportIssueCode.PHONE_ALREADY_INVITED,
    ImportIssueCode.PICKUP_RESTRICTED,
    ImportIssueCode.SLOT_OVERFILLED,
}


def list_jobs(center: Center, query: PageQuery) -> Page[ImportJob]:
    return fetch_page(
        select(ImportJob).where(ImportJob.center_id == center.id), ImportJob.created_at, query
    )


def get_job(center: Center, job_id: UUID, *, for_update: bool = False) -> ImportJob:
    statement = select(ImportJob).where(ImportJob.id == job_id, ImportJob.center_id == center.id)
    job = db.session.scalar(statement.with_for_update() if for_update else statement)
    if job is None:
        raise NotFoundError("import job", job_id)
    return job


def validate_preview_status(job: ImportJob) -> None:
    if job.status is not ImportStatus.PREVIEW:
        raise ConflictError("import_not_in_preview", f"import job {job.id} is {job.status}")


def create_job(
    center: Center, locale: Locale, file_name: str, content: bytes
) -> tuple[ImportJob, list[PlannedRow]] | ImportFileError:
    """Return the job and its rows. A refusal is returned, so that its failed job commits."""
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            "payload_too_large", f"file has {len(content)} bytes, limit is {MAX_FILE_BYTES}"
        )
    job = ImportJob(
        center=center, locale=locale, file_name=clean_cell(file_name)[:MAX_FILE_NAME_LENGTH]
    )
    db.session.add(job)
    db.session.flush()
    try:
        rows = parse_job(job, content)
    except ImportFileError as error:
        job.status = ImportStatus.FAILED
        job.errors = [{"code": error.code, "message": error.message, "details": error.details}]
        return error
    job.status = ImportStatus.PREVIEW
    job.file_content = content
    return job, rows


def parse_job(job: ImportJob, content: bytes) -> list[PlannedRow]:
    """Parse content with the job's options and edits, and store the preview."""
    options = ImportOptionsSchema.model_validate(job.options)
    country_code = job.center.country_code
    settings = ParseSettings(
        country_code, job.center.timezone, options.session_minutes, options.date_order
    )
    parsed_file = parse_file(content, settings, options.field_by_column_key)
    records = [
        apply_edit(record, UpdateImportRowBody.model_validate(job.edits[record.key]), country_code)
        if record.key in job.edits
        else record
        for record in parsed_file.records
    ]
    plan = plan_job(job, records)
    job.layout = serialize_layout(parsed_file).model_dump(mode="json")
    store_plan(job, plan)
    return plan.rows


def plan_job(job: ImportJob, records: list[Record]) -> Plan:
    options = ImportOptionsSchema.model_validate(job.options)
    settings = PlanSettings(
        default_subject=texts.DEFAULT_SUBJECT.render(job.locale),
        default_guardian_name=texts.DEFAULT_GUARDIAN_NAME.render(job.locale),
        slot_capacity=options.slot_capacity,
        keeps_notes=options.keeps_notes,
        replaces_slots=options.replaces_slots,
    )
    return build_plan(records, load_snapshot(job.center), settings)


def store_plan(job: ImportJob, plan: Plan) -> None:
    job.rows = encode_rows(plan.rows)
    job.summary = summarize_plan(plan).model_dump()


def update_options(job: ImportJob, changes: UpdateImportBody) -> list[PlannedRow]:
    validate_preview_status(job)
    options = ImportOptionsSchema.model_validate(
        job.options | changes.model_dump(exclude_none=True)
    )
    options.field_by_column_key |= {column.key: column.field for column in changes.columns}
    job.options = options.model_dump(mode="json")
    return parse_job(job, job.file_content or b"")


def update_row(job: ImportJob, row_key: str, edit: UpdateImportRowBody) -> list[PlannedRow]:
    """Apply edit, validate the whole preview again, and return the rows that changed."""
    validate_preview_status(job)
    previous_rows = decode_rows(job.rows)
    if not any(row.record.key == row_key for row in previous_rows):
        raise NotFoundError("import row", repr(row_key))
    records = [
        apply_edit(row.record, edit, job.center.country_code)
        if row.record.key == row_key
        else row.record
        for row in previous_rows
    ]
    plan = plan_job(job, records)
    job.edits = job.edits | {
        row_key: job.edits.get(row_key, {}) | edit.model_dump(mode="json", exclude_none=True)
    }
    store_plan(job, plan)
    return [
        row
        for row, previous_row in zip(plan.rows, previous_rows, strict=True)
        if row != previous_row
    ]


def confirm_job(job: ImportJob) -> ConflictError | None:
    """Write the previewed rows. Confirming again changes nothing.

    If the roster has changed in a way that the admin must review, the preview is refreshed instead,
    and the error is returned so that the refresh commits.
    """
    if job.status is ImportStatus.CONFIRMED:
        return None
    validate_preview_status(job)
    previewed_rows = decode_rows(job.rows)
    previewed_summary = ImportSummarySchema.model_validate(job.summary)
    writer.lock_center_records(job.center)
    plan = plan_job(job, [row.record for row in previewed_rows])
    if plan.rows != previewed_rows or summarize_plan(plan) != previewed_summary:
        store_plan(job, plan)
        ends_more_enrollments = (
            len(plan.ended_enrollments) > previewed_summary.ended_enrollment_count
        )
        if ends_more_enrollments or any(map(needs_review, plan.rows, previewed_rows)):
            return ConflictError(
                "import_preview_outdated",
                f"roster changed since the preview of import job {job.id}",
            )

    writer.write_plan(plan, job.center)
    writer.verify_plan(plan, job.center)
    job.status = ImportStatus.CONFIRMED
    job.confirmed_at = get_current_time()
    job.file_content = None
    job.edits = {}
    invalidate_center_schedule(job.center_id)
    return None


def needs_review(row: PlannedRow, previewed_row: PlannedRow) -> bool:
    has_new_warning = any(
        issue.code in CONSENT_CODES and issue not in previewed_row.issues for issue in row.issues
    )
    return has_new_warning or is_left_out(row) != is_left_out(previewed_row)


def is_left_out(row: PlannedRow) -> bool:
    return (
        row.status is ImportRowStatus.BLOCKED
        or row.skip_reason is ImportSkipReason.INACTIVE_STUDENT
    )


def delete_job(job: ImportJob) -> None:
    if job.status is ImportStatus.CONFIRMED:
        raise ConflictError("import_not_in_preview", f"import job {job.id} is confirmed")
    db.session.delete(job)

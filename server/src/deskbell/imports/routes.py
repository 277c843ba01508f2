from http import HTTPStatus
from urllib.parse import unquote

from deskbell.api.access import ADMIN
from deskbell.api.pagination import PageQuery
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center, get_current_user
from deskbell.cpu_priority import CpuPriority
from deskbell.errors import ApiError
from deskbell.imports import service
from deskbell.imports.schemas import (
    CreateImportForm,
    ImportJobSchema,
    ImportListSchema,
    ImportRowPath,
    ImportRowUpdateSchema,
    ImportSummarySchema,
    UpdateImportBody,
    UpdateImportRowBody,
)
from deskbell.imports.serialization import decode_rows, serialize_job, serialize_rows

router = Router("imports")


@router.get("/imports", access=ADMIN)
def list_imports(query: PageQuery) -> ImportListSchema:
    return ImportListSchema.model_validate(service.list_jobs(get_current_center(), query))


@router.post(
    "/imports", access=ADMIN, status=HTTPStatus.CREATED, subprocess_priority=CpuPriority.IDLE
)
def create_import(form: CreateImportForm) -> ImportJobSchema | ApiError:
    # React Native's FormData percent-encodes the file name.
    file_name = unquote(form.file.filename or "")
    result = service.create_job(
        get_current_center(), get_current_user().locale, file_name, form.file.read()
    )
    return result if isinstance(result, ApiError) else serialize_job(*result)


@router.get("/imports/<id>", access=ADMIN, subprocess_priority=CpuPriority.IDLE)
def get_import(path: IdPath) -> ImportJobSchema:
    job = service.get_job(get_current_center(), path.id)
    return serialize_job(job, decode_rows(job.rows))


@router.patch("/imports/<id>", access=ADMIN, subprocess_priority=CpuPriority.IDLE)
def update_import(path: IdPath, body: UpdateImportBody) -> ImportJobSchema:
    job = service.get_job(get_current_center(), path.id, for_update=True)
    return serialize_job(job, service.update_options(job, body))


@router.patch("/imports/<id>/rows/<rowKey>", access=ADMIN, subprocess_priority=CpuPriority.IDLE)
def update_import_row(path: ImportRowPath, body: UpdateImportRowBody) -> ImportRowUpdateSchema:
    job = service.get_job(get_current_center(), path.id, for_update=True)
    changed_rows = service.update_row(job, path.row_key, body)
    return ImportRowUpdateSchema(summary=job.summary, changed_rows=serialize_rows(changed_rows))


# Check-ins and revocations wait for its locks.
@router.post("/imports/<id>/confirm", access=ADMIN, subprocess_priority=CpuPriority.NORMAL)
def confirm_import(path: IdPath) -> ImportSummarySchema | ApiError:
    job = service.get_job(get_current_center(), path.id, for_update=True)
    return service.confirm_job(job) or ImportSummarySchema.model_validate(job.summary)


@router.delete("/imports/<id>", access=ADMIN.allow_when_read_only())
def delete_import(path: IdPath) -> None:
    service.delete_job(service.get_job(get_current_center(), path.id, for_update=True))

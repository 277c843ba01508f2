from flask import Response

from deskbell.api.access import ANY_STAFF
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center, get_current_staff_member
from deskbell.clock import get_local_date
from deskbell.cpu_priority import CpuPriority
from deskbell.idempotency.creation import create_record_once
from deskbell.models.team import Certification
from deskbell.team import certification_service
from deskbell.team.certification_schemas import (
    CertificationListSchema,
    CertificationSchema,
    CreateCertificationForm,
    UpdateCertificationForm,
)
from deskbell.team.invalidation import CERTIFICATIONS_TAG
from deskbell.team.photos import PHOTO_MEDIA_TYPE

router = Router(CERTIFICATIONS_TAG)


@router.get("/certifications", access=ANY_STAFF)
def list_certifications() -> CertificationListSchema:
    certifications = certification_service.list_certifications(get_current_staff_member())
    return CertificationListSchema(items=[serialize_certification(item) for item in certifications])


@router.post(
    "/certifications", access=ANY_STAFF, status=201, subprocess_priority=CpuPriority.NORMAL
)
def create_certification(form: CreateCertificationForm) -> CertificationSchema:
    caller = get_current_staff_member()
    photo = form.photo.read() if form.photo else None
    certification_id = create_record_once(
        form,
        lambda: certification_service.create_certification(
            caller, form.staff_id or caller.id, form.name, form.expires_on, photo
        ),
        file_content=photo,
    )
    certification = certification_service.get_certification(caller, certification_id)
    return serialize_certification(certification)


@router.put("/certifications/<id>", access=ANY_STAFF, subprocess_priority=CpuPriority.NORMAL)
def update_certification(path: IdPath, form: UpdateCertificationForm) -> CertificationSchema:
    photo = form.photo.read() if form.photo else None
    certification = certification_service.update_certification(
        get_current_staff_member(), path.id, form.name, form.expires_on, photo, form.removes_photo
    )
    return serialize_certification(certification)


@router.delete("/certifications/<id>", access=ANY_STAFF)
def delete_certification(path: IdPath) -> None:
    certification_service.delete_certification(get_current_staff_member(), path.id)


@router.get("/certification-photos/<id>", access=ANY_STAFF, media_type=PHOTO_MEDIA_TYPE)
def get_certification_photo(path: IdPath) -> Response:
    content = certification_service.read_photo(get_current_staff_member(), path.id)
    return Response(content, mimetype=PHOTO_MEDIA_TYPE)


def serialize_certification(certification: Certification) -> CertificationSchema:
    today = get_local_date(get_current_center().timezone)
    file_id = certification.file_id
    return CertificationSchema(
        id=certification.id,
        staff_id=certification.staff_id,
        staff_name=certification.staff_member.name,
        name=certification.name,
        expires_on=certification.expires_on,
        status=certification_service.compute_status(certification.expires_on, today),
        file_url=f"/certification-photos/{file_id}" if file_id else None,
    )

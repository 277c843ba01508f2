"""Certifications, which only their owner and the center's admins can read or change."""

from datetime import date, timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.gateways.registry import get_gateways
from deskbell.models.memberships import StaffMember
from deskbell.models.team import Certification
from deskbell.rows import fetch_or_404
from deskbell.team.certification_schemas import CertificationStatus
from deskbell.team.invalidation import CERTIFICATIONS_TAG, invalidate_staff_caches
from deskbell.team.members import get_visible_staff_member, match_visible_staff
from deskbell.team.photos import normalize_photo
from deskbell.transaction import run_after_commit

EXPIRY_WARNING_PERIOD = timedelta(days=30)


def compute_status(expires_on: date, today: date) -> CertificationStatus:
    if expires_on < today:
        return CertificationStatus.EXPIRED
    if expires_on <= today + EXPIRY_WARNING_PERIOD:
        return CertificationStatus.EXPIRING
    return CertificationStatus.VALID


def select_visible_certifications(caller: StaffMember) -> Select[Certification]:
    return (
        select(Certification)
        .join(Certification.staff_member)
        .where(match_visible_staff(caller))
        .options(contains_eager(Certification.staff_member))
    )


def list_certifications(caller: StaffMember) -> list[Certification]:
    statement = select_visible_certifications(caller)
    return list(db.session.scalars(statement.order_by(Certification.expires_on, Certification.id)))


def get_certification(caller: StaffMember, certification_id: UUID) -> Certification:
    statement = select_visible_certifications(caller).where(Certification.id == certification_id)
    return fetch_or_404(statement, "certification", certification_id)


def create_certification(
    caller: StaffMember, staff_id: UUID, name: str, expires_on: date, photo: bytes | None
) -> Certification:
    owner = get_visible_staff_member(caller, staff_id)
    certification = Certification(staff_member=owner, name=name, expires_on=expires_on)
    replace_photo(certification, photo)
    db.session.add(certification)
    db.session.flush()
    invalidate_staff_caches(caller.center_id, CERTIFICATIONS_TAG)
    return certification


def update_certification(
    caller: StaffMember,
    certification_id: UUID,
    name: str,
    expires_on: date,
    photo: bytes | None,
    removes_photo: bool,
) -> Certification:
    certification = lock_certification(caller, certification_id)
    certification.name = name
    certification.expires_on = expires_on
    if photo is not None or removes_photo:
        replace_photo(certification, photo)
    invalidate_staff_caches(caller.center_id, CERTIFICATIONS_TAG)
    return certification


def delete_certification(caller: StaffMember, certification_id: UUID) -> None:
    certification = lock_certification(caller, certification_id)
    replace_photo(certification, None)
    db.session.delete(certification)
    invalidate_staff_caches(caller.center_id, CERTIFICATIONS_TAG)


def read_photo(caller: StaffMember, file_id: UUID) -> bytes:
    statement = select_visible_certifications(caller).where(Certification.file_id == file_id)
    if db.session.scalar(statement) is None:
        raise NotFoundError("photo", file_id)
    try:
        return get_gateways().file_storage.read_file(file_id)
    except FileNotFoundError as error:
        raise NotFoundError("photo", file_id) from error


def replace_photo(certification: Certification, photo: bytes | None) -> None:
    """Store photo under a new id. The old file is deleted only after the commit."""
    file_storage = get_gateways().file_storage
    if certification.file_id:
        run_after_commit(partial(file_storage.delete_file, certification.file_id))
    certification.file_id = None
    if photo is not None:
        certification.file_id = uuid4()
        file_storage.write_file(certification.file_id, normalize_photo(photo))


def lock_certification(caller: StaffMember, certification_id: UUID) -> Certification:
    statement = (
        select_visible_certifications(caller)
        .where(Certification.id == certification_id)
        .with_for_update(of=Certification)
    )
    return fetch_or_404(statement, "certification", certification_id)

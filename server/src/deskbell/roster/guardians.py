"""Guardians, and their links to students."""

from sqlalchemy import select

from deskbell.errors import FieldValidationError
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian
from deskbell.models.roster import Student
from deskbell.phones import parse_phone
from deskbell.roster.guardian_schemas import GuardianBody


def parse_phone_field(text: str, center: Center, field_path: str) -> str:
    phone = parse_phone(text, center.country_code)
    if phone is None:
        raise FieldValidationError(field_path, "invalid_phone")
    return phone


def find_guardian_by_phone(center: Center, phone: str) -> Guardian | None:
    return db.session.scalar(select(Guardian).filter_by(center_id=center.id, phone=phone))


def link_guardian(student: Student, details: GuardianBody, phone_field_path: str) -> None:
    """Link student to the center's guardian with details.phone, who is created if missing."""
    phone = parse_phone_field(details.phone, student.center, phone_field_path)
    guardian = find_guardian_by_phone(student.center, phone)
    if guardian is None:
        guardian = Guardian(
            center=student.center, phone=phone, name=details.name, email=details.email
        )
    if guardian not in student.guardians:
        student.guardians.append(guardian)

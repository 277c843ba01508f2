"""Fictional phones and email addresses for demo centers."""

from collections import deque
from uuid import uuid4

import phonenumbers
from sqlalchemy import exists, select

from deskbell.extensions import db
from deskbell.models.memberships import Guardian

MAIN_AREA_CODE = 415


def list_fictional_phones() -> list[str]:
    """Return 555-01xx, which is reserved for fiction, in each US area code but the main one."""
    area_codes = [
        area_code
        for area_code in range(201, 990)
        if area_code != MAIN_AREA_CODE and is_geographic_us_phone(f"+1{area_code}5550100")
    ]
    return [f"+1{area_code}55501{line:02}" for area_code in area_codes for line in range(100)]


def is_geographic_us_phone(phone: str) -> bool:
    number = phonenumbers.parse(phone)
    is_us_number = phonenumbers.is_valid_number_for_region(number, "US")
    return is_us_number and phonenumbers.is_number_geographical(number)


available_phones = deque(list_fictional_phones())


def allocate_phone() -> str:
    while True:
        phone = available_phones.popleft()
        if not db.session.scalar(select(exists().where(Guardian.phone == phone))):
            return phone


class DocumentedIdentifiers:
    """The test logins that dev/README.md lists."""

    def build_phone(self, line_number: str) -> str:
        return f"+1{MAIN_AREA_CODE}555{line_number}"

    def build_email(self, name: str) -> str:
        return f"{name.split()[0].lower()}@maple.example.com"


class UniqueIdentifiers:
    """Identifiers that no other center uses."""

    def build_phone(self, line_number: str) -> str:
        return allocate_phone()

    def build_email(self, name: str) -> str:
        return f"{name.split()[0].lower()}.{uuid4().hex[:8]}@example.com"


Identifiers = DocumentedIdentifiers | UniqueIdentifiers

"""Phone number parsing."""

import phonenumbers

from deskbell.errors import FieldValidationError


def parse_phone(text: str, country_code: str | None) -> str | None:
    """Return text as E.164, or None if it is invalid. country_code applies to national formats."""
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_phone_field(text: str, country_code: str, field_path: str = "phone") -> str:
    """Return text as E.164. Raises FieldValidationError for field_path if it is invalid."""
    phone = parse_phone(text, country_code)
    if phone is None:
        raise FieldValidationError(field_path, "invalid_phone")
    return phone

"""Phone number parsing."""

import phonenumbers


def parse_phone(text: str, country_code: str | None) -> str | None:
    """Return text as E.164, or None if it is invalid. country_code applies to national formats."""
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

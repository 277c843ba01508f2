"""Field types for a country and a time zone."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
from pydantic import AfterValidator, Field

# Files in a system's zoneinfo directory that are not time zones.
NON_GEOGRAPHIC_ZONE_NAMES = {"Factory", "localtime"}


@cache
def list_timezone_names() -> set[str]:
    return available_timezones() - NON_GEOGRAPHIC_ZONE_NAMES


def validate_timezone_name(name: str) -> str:
    if name not in list_timezone_names():
        raise ValueError(f"timezone must be an IANA name, got {name!r}")
    return name


def validate_country_code(country_code: str) -> str:
    if country_code.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"country code must be ISO 3166-1 alpha-2, got {country_code!r}")
    return country_code.upper()


TimezoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_timezone_name)]
CountryCode = Annotated[
    str, Field(min_length=2, max_length=2), AfterValidator(validate_country_code)
]

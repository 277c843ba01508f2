"""Field types that several request schemas share."""

import unicodedata
from datetime import UTC, date, datetime, time
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_NAME_LENGTH = 100


def normalize_name(name: str) -> str:
    """Return name in NFC with single spaces."""
    return " ".join(unicodedata.normalize("NFC", name).split())


def validate_name(name: str) -> str:
    normalized_name = normalize_name(name)
    if not normalized_name:
        raise ValueError("name must not be blank")
    return normalized_name


def parse_local_time(value: object) -> time:
    if isinstance(value, time):
        return value
    return datetime.strptime(str(value), "%H:%M").replace(tzinfo=UTC).time()


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


# PostgreSQL cannot store NUL. Add a length with Annotated[Text, Field(max_length=...)].
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[
    Text, Field(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(validate_name)
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
# A phone as typed. Services convert it with parse_phone and the center's country.
PhoneInput = Annotated[Text, Field(min_length=1, max_length=50)]
Weekday = Annotated[int, Field(ge=0, le=6)]
LocalDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year)]
LocalTime = Annotated[
    time,
    BeforeValidator(parse_local_time),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]

"""Text that the server writes for users: notifications, SMS and email."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel.dates import format_time


class Locale(StrEnum):
    EN = "en"
    ES = "es"


@dataclass(frozen=True)
class LocalizedText:
    """A str.format template in every supported locale."""

    en: str
    es: str

    def render(self, locale: Locale, **values: object) -> str:
        template = self.es if locale is Locale.ES else self.en
        return template.format(**values)


def format_local_time(instant: datetime, timezone: str, locale: Locale) -> str:
    local_time = format_time(instant, "short", tzinfo=ZoneInfo(timezone), locale=locale.value)
    # CLDR's narrow no-break space is outside the GSM alphabet and would double an SMS's cost.
    return local_time.replace("\u202f", " ")

from flask import request

from deskbell.localization import Locale


def find_request_locale() -> Locale | None:
    """Return the first supported language of Accept-Language, whatever its region."""
    for language_tag in request.accept_languages.values():
        language = language_tag.partition("-")[0].lower()
        if language in list(Locale):
            return Locale(language)
    return None

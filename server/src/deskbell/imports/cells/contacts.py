"""Phones and email addresses, alone in a cell or beside a name."""

import re
from dataclasses import dataclass
from decimal import Decimal

import phonenumbers

from deskbell.imports.cells.text import build_word_set, fold_case, fold_text, split_words
from deskbell.imports.cells.vocabulary import STAFF_WORDS
from deskbell.phones import parse_phone

PHONE_PATTERN = re.compile(r"[+(]{0,2}\d(?:[ ().\u2010-\u2015-]{0,3}\d){6,14}")
NOT_PHONE_PATTERN = re.compile(
    r"\b(?:19|20)\d\d[-.]\d\d?[-.]\d\d?(?!\d)|\b\d\d?[-.]\d\d?[-.](?:19|20)\d\d\b"  # dates
    r"|\d\d?/\d\d?/\d+|\d\d?:\d\d"
    r"|(?<![\d.])\d\d?\.\d\d ?[-–] ?\d\d?\.\d\d(?![\d.])"  # 16.00-17.00
    r"|^\D*(?:[012]?\d[0-5][05] ?[-–] ?[012]?\d[0-5][05]|20\d\d ?[-–] ?20\d\d)\D*$"
)
PLAIN_PHONE_PATTERN = re.compile(r"[\d+(). -]{1,20}")
EMAIL_PATTERN = re.compile(r"[\w.+'-]{1,64}@[\w-]+(?:\.[\w-]+)+")
EXTENSION_PATTERN = re.compile(r"(?<=\d),? ?(?:x|ext\.?|#) ?\d{1,5}\b", re.IGNORECASE)
# Mexico dropped the 1 after its country code in 2019, and WhatsApp contacts still have it.
MEXICAN_MOBILE_PREFIX_PATTERN = re.compile(r"(?:^|\+)52[ -]?1(?=(?:[ ().-]{0,2}\d){10}(?!\d))")
FLOAT_PATTERN = re.compile(r"\d+\.0+|\d(?:\.\d+)?[eE]\+?\d\d?")
# A bracket that is still open at the next phone starts that phone's label.
SEPARATOR_PATTERN = re.compile(r"[\n;/|,&]|\b(?:or|and|o|y)\b|\((?![^(]*\))")
PUNCTUATION_PATTERN = re.compile(r"[()\[\]<>:;/|=\"]|(?<!\w)[-–—]|[-–—](?!\w)")

THIRD_PARTY_WORDS = build_word_set("""
    emergency emerg ice doctor physician pediatrician dentist nanny babysitter sitter neighbor
    neighbour driver carpool chofer friend authorized authorised referred counselor caseworker
    emergencia emergencias urgencia urgencias medico pediatra ninera vecino vecina autorizado
    autorizada autorizados autorizadas urgence notfall notfallkontakt
""")
RESTRICTION = (
    r"no contact|no pick.?up|(?:do not|don't|never) (?:contact|release)|not allowed to pick"
    r"|(?:restraining|court|protective) order|non.?custodial|no custody|sin custodia"
    r"|no (?:contactar|entregar)|orden de (?:alejamiento|restriccion)"
)
CUSTODY_PATTERN = re.compile(rf"\b(?:{RESTRICTION}|custody|custodia)\b")
UNUSABLE_CONTACT_PATTERN = re.compile(
    rf"\b(?:{RESTRICTION}|(?:do not|don't) use|(?:do not call|don't call|no llamar)(?=\W*$)"
    r"|deceased|fallecid[oa]|disconnected|wrong number|old|antiguo)\b"
)
NOT_FAMILY_WORDS = STAFF_WORDS | THIRD_PARTY_WORDS
MOBILE_WORDS = build_word_set("""
    cell cellphone cellular mobile mob text sms whatsapp celular cel movil portable handy telemovel
    cellulare
""")
HOME_WORDS = build_word_set("home house residence landline evening casa fijo fixe festnetz")
WORK_WORDS = build_word_set("work office business daytime trabajo oficina")
LANDLINE_WORDS = HOME_WORDS | WORK_WORDS
LABEL_WORDS = (
    MOBILE_WORDS
    | LANDLINE_WORDS
    | build_word_set("""
        mom mum mother dad father mama papa madre padre phone tel ph email mailto call only first
        please preferred primary main or and o y c h m w
    """)
)


@dataclass(frozen=True, slots=True)
class LabeledPhone:
    phone: str
    # The words beside the phone, such as a name or "cell".
    label: str = ""

    @property
    def is_third_party(self) -> bool:
        return is_third_party_label(self.label)

    @property
    def is_landline(self) -> bool:
        return any(word in LANDLINE_WORDS or word in ("h", "w") for word in split_words(self.label))


def is_third_party_label(text: str) -> bool:
    """Return whether text, beside a phone, says that it must not become a guardian's."""
    if UNUSABLE_CONTACT_PATTERN.search(fold_text(text)):
        return True
    words = set(split_words(text))
    # A Spanish "tutor legal" is a guardian.
    return not words.isdisjoint(NOT_FAMILY_WORDS) and "legal" not in words


def mentions_custody(text: str) -> bool:
    return CUSTODY_PATTERN.search(fold_text(text)) is not None


def has_phone(text: str) -> bool:
    """Return whether text has digits in the shape of a phone, valid or not."""
    if not PHONE_PATTERN.search(text):
        return False
    return PHONE_PATTERN.search(NOT_PHONE_PATTERN.sub("|", text)) is not None


def find_emails(text: str) -> list[str]:
    return EMAIL_PATTERN.findall(fold_case(text)) if "@" in text else []


def restore_integer(text: str) -> str:
    """Return "12.0" or "4.155550132E+09" as an integer, unless the export rounded digits away."""
    if not FLOAT_PATTERN.fullmatch(text):
        return text
    number = Decimal(text)
    # One missing digit is a trailing zero. Spreadsheets that round keep six digits.
    missing_digit_count = number.adjusted() + 1 - len(number.as_tuple().digits)
    is_exact = missing_digit_count <= 1 and number == number.to_integral_value()
    return f"{number:.0f}" if is_exact else text


def find_phones(text: str, country_code: str) -> list[LabeledPhone]:
    """Return the valid phones in text as E.164, each with the words that belong to it."""
    text = MEXICAN_MOBILE_PREFIX_PATTERN.sub("+52", restore_integer(text))
    if PLAIN_PHONE_PATTERN.fullmatch(text):
        phone = parse_phone(text, country_code)
        return [LabeledPhone(phone)] if phone else []

    text = EXTENSION_PATTERN.sub("", EMAIL_PATTERN.sub(" ", text))
    matches = list(phonenumbers.PhoneNumberMatcher(text, country_code, max_tries=20))
    if not matches:
        return []
    phones = []
    prefix = text[: matches[0].start]
    for match, next_match in zip(matches, [*matches[1:], None], strict=True):
        if next_match:
            suffix, next_prefix = split_labels(text[match.end : next_match.start], bool(prefix))
        else:
            suffix, next_prefix = text[match.end :], ""
        phone = phonenumbers.format_number(match.number, phonenumbers.PhoneNumberFormat.E164)
        phones.append(LabeledPhone(phone, f"{prefix} {suffix}".strip()))
        prefix = next_prefix.strip()
    return phones


def split_labels(gap: str, are_labels_first: bool) -> tuple[str, str]:
    """Divide the text between two phones into the first one's label and the second one's."""
    if separator := SEPARATOR_PATTERN.search(gap):
        return gap[: separator.start()], gap[separator.end() :]
    return ("", gap) if are_labels_first or gap.rstrip().endswith(":") else (gap, "")


def remove_contact_details(text: str) -> str:
    """Return text without phones, email addresses and their labels."""
    remainder = PUNCTUATION_PATTERN.sub(" ", PHONE_PATTERN.sub(" ", EMAIL_PATTERN.sub(" ", text)))
    words = [word for word in remainder.split() if fold_text(word).strip(".,") not in LABEL_WORDS]
    return " ".join(words).strip(", ")

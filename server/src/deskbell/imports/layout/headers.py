"""What a header's wording says about its column."""

import re
from dataclasses import dataclass, field, replace
from enum import Enum, IntEnum, auto

from deskbell.clock import get_weekday
from deskbell.imports.cells.contacts import HOME_WORDS, MOBILE_WORDS, THIRD_PARTY_WORDS, WORK_WORDS
from deskbell.imports.cells.dates import DateOrder, parse_date
from deskbell.imports.cells.schedule_tokens import remove_partial_date
from deskbell.imports.cells.schedules import (
    Schedule,
    SlotPart,
    has_explicit_time,
    parse_schedule,
)
from deskbell.imports.cells.text import fold_text, is_placeholder, split_words
from deskbell.imports.cells.vocabulary import TEACHER_WORDS
from deskbell.imports.cells.weekdays import WEEKDAY_BY_NAME, has_full_weekday_name
from deskbell.imports.layout import header_vocabulary as vocabulary

MAX_LABEL_WORD_COUNT = 4
CAMEL_CASE_PATTERN = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-z]|ID)")
POSSESSIVE_PATTERN = re.compile(r"['’]s\b", re.IGNORECASE)
OPTIONAL_PLURAL_PATTERN = re.compile(r"\((s|ren|es)\)", re.IGNORECASE)
EXAMPLE_PATTERN = re.compile(r"\b(?:e\.g\.|ex:|example|ej\.|ejemplo).*", re.IGNORECASE | re.DOTALL)
# "Which number can our staff text?" asks for the guardian's phone.
CENTER_REFERENCE_PATTERN = re.compile(
    r"\b(?:can|should|may|will) (?:our |the |a )?(?:front )?(?:staff|teachers?|tutors?|desk|office)"
    r"|\b(?:staff|teachers?|tutors?|desk|office) (?:can|should|may|will|to)\b",
    re.IGNORECASE,
)
# These describe an emergency contact without the word "emergency".
FALLBACK_CONTACT_PATTERN = re.compile(
    r"\b(?:(?:non-?|(?:not|other than) (?:an? |the )?)(?:parent|guardian)s?|someone else"
    r"|non.?custodial"
    r"|(?:parent|guardian)s? (?:is |are )?un(?:available|reachable)"
    r"|(?:^if|who)\b.{1,60}(?:can['’]t|cannot) (?:be )?reach(?:ed)?)\b",
    re.IGNORECASE,
)
# These ask for the student's name without a word for "student".
STUDENT_QUESTION_PATTERN = re.compile(
    r"\bwho (?:are you (?:signing up|registering|enrolling|booking for)|is this (?:\w+ )?for)\b"
    r"|\ba qui[eé]n (?:\w+ ){0,2}inscrib\w+",
    re.IGNORECASE,
)
GUARDIAN_CODE_PATTERN = re.compile(r"^(?:p/?g|[pg](?=\d))(?![a-z])", re.IGNORECASE)


class Owner(Enum):
    STUDENT = auto()
    GUARDIAN = auto()
    # A teacher, the office, an emergency contact: anyone who must not get access to the student.
    THIRD_PARTY = auto()


class PhoneKind(IntEnum):
    """In order of preference. A mobile phone can receive a sign-in code."""

    MOBILE = auto()
    UNSPECIFIED = auto()
    HOME = auto()
    WORK = auto()


class Topic(Enum):
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    PHONE = auto()
    EMAIL = auto()
    RELATION = auto()
    ID = auto()
    GRADE = auto()
    STATUS = auto()
    NOTES = auto()
    DURATION = auto()
    END = auto()
    TIME = auto()
    WEEKDAY = auto()
    DATE = auto()
    SUBJECT = auto()
    SCHEDULE = auto()
    IGNORED = auto()


NAME_TOPICS = (Topic.NAME, Topic.FIRST_NAME, Topic.LAST_NAME)
SLOT_DETAIL_TOPICS = (Topic.TIME, Topic.END, Topic.DURATION, Topic.SUBJECT)
# The first entry that shares a word with the header applies.
TOPIC_WORDS = (
    (Topic.PHONE, vocabulary.PHONE_WORDS),
    (Topic.EMAIL, vocabulary.EMAIL_WORDS),
    (Topic.RELATION, vocabulary.RELATION_WORDS),
    (Topic.IGNORED, vocabulary.IGNORED_WORDS),
    (Topic.NOTES, vocabulary.NOTES_WORDS),
    (Topic.DATE, vocabulary.DATE_WORDS),
    (Topic.DURATION, vocabulary.DURATION_WORDS),
    (Topic.TIME, vocabulary.START_WORDS),
    (Topic.END, vocabulary.END_WORDS),
    (Topic.WEEKDAY, vocabulary.WEEKDAY_WORDS),
    (Topic.TIME, vocabulary.TIME_WORDS),
    (Topic.GRADE, vocabulary.GRADE_WORDS),
    (Topic.SUBJECT, vocabulary.SUBJECT_HEADER_WORDS),
    (Topic.STATUS, vocabulary.STATUS_WORDS),
    (Topic.SCHEDULE, vocabulary.SCHEDULE_WORDS),
)
TOPIC_BY_PHRASE = {
    "from": Topic.TIME,
    "in": Topic.TIME,
    "de": Topic.TIME,
    "drop off": Topic.TIME,
    "to": Topic.END,
    "time to": Topic.END,
    "check in": Topic.TIME,
    "pickup time": Topic.END,
    "pick up time": Topic.END,
    "contact type": Topic.RELATION,
    "a": Topic.END,
    "family name": Topic.LAST_NAME,
    "nom de famille": Topic.LAST_NAME,
    "preferred name": Topic.IGNORED,
    "segundo nombre": Topic.IGNORED,
}


@dataclass(frozen=True)
class Header:
    text: str = ""
    topic: Topic | None = None
    owner: Owner | None = None
    # Which of several people the column is about: "mother", "father" or a number.
    person_key: str | None = None
    words: frozenset[str] = frozenset()
    # The weekday, time or subject that the header states for every cell below it.
    schedule: Schedule = field(default_factory=Schedule)

    @property
    def is_slot(self) -> bool:
        return self.schedule.has_weekday or self.schedule.has_time

    @property
    def is_recognized(self) -> bool:
        return self.topic is not None or self.is_slot

    @property
    def phone_kind(self) -> PhoneKind:
        kinds = (
            (PhoneKind.MOBILE, MOBILE_WORDS),
            (PhoneKind.HOME, HOME_WORDS),
            (PhoneKind.WORK, WORK_WORDS),
        )
        return next((kind for kind, words in kinds if self.words & words), PhoneKind.UNSPECIFIED)


def parse_header(text: str, is_spanish: bool = False, is_tutor_guardian: bool = False) -> Header:
    if is_placeholder(text):
        return Header(text)
    label = OPTIONAL_PLURAL_PATTERN.sub(r"\1", EXAMPLE_PATTERN.sub("", text))
    label = GUARDIAN_CODE_PATTERN.sub("parent ", POSSESSIVE_PATTERN.sub("", label))
    label = FALLBACK_CONTACT_PATTERN.sub("emergency", CENTER_REFERENCE_PATTERN.sub("", label))
    label = STUDENT_QUESTION_PATTERN.sub("student name", label)
    word_list = split_words(CAMEL_CASE_PATTERN.sub(" ", label.replace("WhatsApp", "whatsapp")))
    words = frozenset(word_list)
    person_key = detect_person_key(word_list)
    phrase = " ".join(
        word for word in word_list if not word.isdigit() and word not in WEEKDAY_BY_NAME
    )
    owner = None if phrase in TOPIC_BY_PHRASE else detect_owner(words, is_tutor_guardian)
    topic = TOPIC_BY_PHRASE.get(phrase) or detect_topic(words, owner)
    schedule = parse_header_schedule(label, topic, is_spanish)
    if schedule.has_weekday and len(word_list) == 1:
        return Header(text, words=words, schedule=schedule)
    return Header(text, topic, owner, person_key, words, schedule)


def detect_owner(words: frozenset[str], is_tutor_guardian: bool) -> Owner | None:
    is_label = len(words) <= MAX_LABEL_WORD_COUNT
    if words & (THIRD_PARTY_WORDS | vocabulary.STAFF_HEADER_WORDS):
        return Owner.THIRD_PARTY
    if words & vocabulary.SPANISH_GUARDIAN_WORDS and (
        is_tutor_guardian or "legal" in words or words & vocabulary.GUARDIAN_WORDS
    ):
        return Owner.GUARDIAN
    # "Principal" is the head of a school in English, and "main" in Spanish.
    is_spanish = bool(words & vocabulary.SPANISH_WORDS)
    if (words - {"principal"} if is_spanish else words) & TEACHER_WORDS:
        return Owner.THIRD_PARTY
    if words & vocabulary.PICKUP_WORDS and (is_label or words & vocabulary.OTHER_PERSON_WORDS):
        return Owner.THIRD_PARTY
    if words & vocabulary.GUARDIAN_WORDS:
        return Owner.GUARDIAN
    if words & vocabulary.PLACE_WORDS and (is_label or "school" in words):
        return Owner.THIRD_PARTY
    if words & vocabulary.STUDENT_WORDS and not ("you" in words and words & vocabulary.PHONE_WORDS):
        return Owner.STUDENT
    return Owner.GUARDIAN if words & vocabulary.WEAK_GUARDIAN_WORDS else None


def detect_topic(words: frozenset[str], owner: Owner | None) -> Topic | None:
    has_name_word = bool(words & vocabulary.NAME_WORDS)
    # "Name of the student attending the class" is a name, and "Class name" is not.
    is_person_name = "who" in words or (has_name_word and owner and "middle" not in words)
    for topic, topic_words in TOPIC_WORDS:
        if words & topic_words and (not is_person_name or topic in (Topic.PHONE, Topic.EMAIL)):
            return topic
    if words & vocabulary.ID_WORDS and not words & {"name", "nombre"}:
        return Topic.ID
    is_last_name = bool(words & vocabulary.LAST_NAME_WORDS) or {"family", "name"} <= words
    is_first_name = bool(words & vocabulary.FIRST_NAME_WORDS)
    if is_last_name:
        return Topic.NAME if is_first_name or words & {"nombre", "nombres"} else Topic.LAST_NAME
    if is_first_name:
        return Topic.NAME if "nom" in words else Topic.FIRST_NAME
    is_person_label = owner is not None and len(words) <= MAX_LABEL_WORD_COUNT + 1
    return Topic.NAME if has_name_word or is_person_label else None


def detect_person_key(words: list[str]) -> str | None:
    is_mother = not vocabulary.MOTHER_WORDS.isdisjoint(words)
    is_father = not vocabulary.FATHER_WORDS.isdisjoint(words)
    if is_mother != is_father and vocabulary.SPANISH_GUARDIAN_WORDS.isdisjoint(words):
        return "mother" if is_mother else "father"
    numbers = [
        vocabulary.NUMBER_BY_WORD[word] for word in words if word in vocabulary.NUMBER_BY_WORD
    ]
    return str(numbers[0]) if numbers else None


def parse_header_schedule(label: str, topic: Topic | None, is_spanish: bool) -> Schedule:
    # "Sex" and "Segunda clase" are not the Portuguese Friday and Monday.
    if topic is Topic.IGNORED or (topic and fold_text(label).startswith("segunda")):
        return Schedule()
    schedule = parse_schedule(remove_partial_date(label) if "/" in label else label, is_spanish)
    iso_date = parse_date(label, DateOrder.MONTH_FIRST) if label[:4].isdigit() else None
    if iso_date and not schedule.has_weekday:
        return Schedule((SlotPart(get_weekday(iso_date)),))

    # The number in "Day 1" is not a time.
    has_time = has_explicit_time(label) or schedule.has_time_range
    is_pickup = not vocabulary.PICKUP_WORDS.isdisjoint(split_words(label))
    is_weekday_certain = has_full_weekday_name(label) or (
        schedule.has_weekday and (has_time or is_pickup or topic in SLOT_DETAIL_TOPICS)
    )
    is_time_certain = has_explicit_time(label) and topic is not Topic.TIME
    if schedule.unknown_text and not (is_weekday_certain or is_time_certain):
        return Schedule()
    parts = (part if has_time else replace(part, time_range=None) for part in schedule.parts)
    return replace(schedule, parts=tuple(part for part in parts if part != SlotPart()))

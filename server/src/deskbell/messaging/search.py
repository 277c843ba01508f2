"""Finds threads by a guardian's name, a student's name or the words of a message."""

import re
import unicodedata
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    cast,
    exists,
    false,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from deskbell.models.memberships import Guardian
from deskbell.models.messaging import Message, Thread
from deskbell.models.roster import Student, StudentGuardian

ACCENTS_AND_APOSTROPHES = "[\u0300-\u036f'’]"
# Keeps a word within PostgreSQL's limit of 2,046 bytes for a lexeme.
MAX_WORD_LENGTH = 100


def match_search(center_id: UUID, search: str) -> ColumnElement[bool]:
    # A subquery, because an OR across threads and guardians makes their join quadratic.
    thread_ids_by_guardian = select(Guardian.id).where(
        Guardian.center_id == center_id, match_name(Guardian.name, search)
    )
    thread_ids_by_student = (
        select(StudentGuardian.guardian_id)
        .join(Student)
        .where(
            Student.center_id == center_id,
            Student.deleted_at.is_(None),
            match_name(Student.name, search),
        )
    )
    has_matching_message = exists().where(
        Message.thread_id == Thread.id, match_word_prefixes(search)
    )
    return or_(
        Thread.id.in_(thread_ids_by_guardian),
        Thread.id.in_(thread_ids_by_student),
        has_matching_message.correlate(Thread),
    )


def match_name(column: SQLColumnExpression[str], substring: str) -> ColumnElement[bool]:
    return func.strpos(normalize_name(column), normalize_name(substring)) > 0


def normalize_name(name: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Remove case, accents and apostrophes, as the app's own searches do."""
    decomposed_name = func.normalize(name, literal_column("NFD"))
    return func.lower(func.regexp_replace(decomposed_name, ACCENTS_AND_APOSTROPHES, "", "g"))


def match_word_prefixes(search: str) -> ColumnElement[bool]:
    """Match the messages in which every word of search starts a word."""
    query = " & ".join(f"{word}:*" for word in list_normalized_words(search))
    return Message.search_vector.bool_op("@@")(cast(query, TSQUERY)) if query else false()


def build_search_vector(body: str) -> str:
    return " ".join(list_normalized_words(body))


def list_normalized_words(text: str) -> list[str]:
    unaccented_text = re.sub(ACCENTS_AND_APOSTROPHES, "", unicodedata.normalize("NFD", text))
    return [word[:MAX_WORD_LENGTH] for word in re.findall(r"\w+", unaccented_text.lower())]

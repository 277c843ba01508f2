"""Finds threads by a guardian's name, a student's name or the words of a message."""

import re
import unicodedata
from uuid import UUID

from sqlalchemy import ColumnElement, cast, false, func, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY

from deskbell.models.memberships import Guardian
from deskbell.models.messaging import Message, Thread
from deskbell.models.roster import Student, StudentGuardian
from deskbell.models.search_names import ACCENTS_AND_APOSTROPHES, build_search_name

# Keeps a word within PostgreSQL's limit of 2,046 bytes for a lexeme.
MAX_WORD_LENGTH = 100
# Two centers with one prefix would only share index entries. The thread's center decides access.
CENTER_PREFIX_LENGTH = 8


def match_search(center_id: UUID, search: str) -> ColumnElement[bool]:
    # A subquery, because an OR across threads and guardians makes their join quadratic.
    thread_ids_by_guardian = select(Guardian.id).where(
        Guardian.center_id == center_id, match_name(Guardian, search)
    )
    thread_ids_by_student = (
        select(StudentGuardian.guardian_id)
        .join(Student)
        .where(
            Student.center_id == center_id,
            Student.deleted_at.is_(None),
            match_name(Student, search),
        )
    )
    thread_ids_by_message = select(Message.thread_id).where(match_word_prefixes(center_id, search))
    return or_(
        Thread.id.in_(thread_ids_by_guardian),
        Thread.id.in_(thread_ids_by_student),
        Thread.id.in_(thread_ids_by_message),
    )


def match_name(model: type[Guardian | Student], substring: str) -> ColumnElement[bool]:
    # A subquery, so that substring is normalized once and not for each row.
    normalized_substring = select(build_search_name(substring)).scalar_subquery()
    return func.strpos(model.search_name, normalized_substring) > 0


def match_word_prefixes(center_id: UUID, search: str) -> ColumnElement[bool]:
    """Match the messages in which every word of search starts a word."""
    query = " & ".join(f"{term}:*" for term in list_search_terms(center_id, search))
    return Message.search_terms.bool_op("@@")(cast(query, TSQUERY)) if query else false()


def build_search_terms(center_id: UUID, body: str) -> str:
    return " ".join(list_search_terms(center_id, body))


def list_search_terms(center_id: UUID, text: str) -> list[str]:
    """Return the normalized words of text, prefixed so that a search reads one center's entries."""
    prefix = center_id.hex[:CENTER_PREFIX_LENGTH]
    unaccented_text = re.sub(ACCENTS_AND_APOSTROPHES, "", unicodedata.normalize("NFD", text))
    return [prefix + word[:MAX_WORD_LENGTH] for word in re.findall(r"\w+", unaccented_text.lower())]

"""The staff inbox: its thread list, and the guardians that staff can write to."""

from uuid import UUID

from sqlalchemy import FromClause, func, select, true, tuple_

from deskbell.api.pagination import decode_cursor, encode_cursor
from deskbell.auth.student_scope import match_visible_students
from deskbell.extensions import db
from deskbell.messaging.channels import find_unavailable_reason
from deskbell.messaging.schemas import (
    MessageRecipientSchema,
    ThreadChannelSchema,
    ThreadListQuery,
    ThreadPageSchema,
    ThreadSchema,
    ThreadSummarySchema,
)
from deskbell.messaging.search import match_search
from deskbell.messaging.threads import find_default_channel, match_unread_messages
from deskbell.models.memberships import Guardian, StaffMember
from deskbell.models.messaging import Message, MessageChannel, Thread
from deskbell.models.outbox import DeliveryStatus, OutboxMessage
from deskbell.models.roster import Student
from deskbell.rows import list_row_dicts

PREVIEW_LENGTH = 140


def list_threads(staff_member: StaffMember, query: ThreadListQuery) -> ThreadPageSchema:
    unread_message_ids = (
        select(Message.id)
        .where(Message.thread_id == Thread.id, match_unread_messages(staff_member))
        .correlate(Thread)
    )
    last_message = select_last_message()
    statement = (
        select(
            Thread.id,
            Thread.last_message_at,
            Guardian.id.label("guardian_id"),
            Guardian.name.label("guardian_name"),
            # For EXISTS in this position, PostgreSQL hashes every center's unread messages.
            unread_message_ids.limit(1).scalar_subquery().is_not(None).label("is_unread"),
            last_message,
        )
        .select_from(Thread)
        .join(Thread.guardian)
        .join(last_message, true())
        .where(Thread.center_id == staff_member.center_id)
        .order_by(Thread.last_message_at.desc(), Thread.id.desc())
        .limit(query.limit + 1)
    )
    if query.is_unread_only:
        statement = statement.where(unread_message_ids.exists())
    if query.channel:
        statement = statement.where(last_message.c.channel == query.channel)
    if query.search:
        statement = statement.where(match_search(staff_member.center_id, query.search))
    if query.cursor:
        statement = statement.where(
            tuple_(Thread.last_message_at, Thread.id) < decode_cursor(query.cursor)
        )
    rows = list_row_dicts(db.session.execute(statement))
    items = [ThreadSummarySchema(**row) for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor(items[-1].last_message_at, items[-1].id) if has_next_page else None
    return ThreadPageSchema(items=items, next_cursor=next_cursor)


def select_last_message() -> FromClause:
    """A lateral subquery, which costs one index lookup for each thread of the page."""
    return (
        select(
            func.left(Message.body, PREVIEW_LENGTH).label("preview"),
            Message.channel,
            Message.staff_member_id,
            StaffMember.name.label("staff_name"),
            func.coalesce(OutboxMessage.status, DeliveryStatus.SENT).label("delivery_status"),
        )
        .select_from(Message)
        .outerjoin(Message.staff_member)
        .outerjoin(Message.outbox_message)
        .where(Message.thread_id == Thread.id)
        .order_by(Message.sent_at.desc())
        .limit(1)
        .lateral()
    )


def describe_thread(guardian: Guardian) -> ThreadSchema:
    student_names = db.session.scalars(
        select(Student.name).where(match_visible_students(guardian)).order_by(Student.name)
    )
    return ThreadSchema(
        id=guardian.id,
        guardian_name=guardian.name,
        guardian_phone=guardian.phone,
        invite_status=guardian.invite_status,
        student_names=list(student_names),
        channels=[
            ThreadChannelSchema(
                channel=channel, unavailable_reason=find_unavailable_reason(guardian, channel)
            )
            for channel in MessageChannel
        ],
        default_channel=find_default_channel(guardian),
    )


def list_recipients(center_id: UUID) -> list[MessageRecipientSchema]:
    """Return the guardians of the center's students, by name."""
    rows = db.session.execute(
        select(Guardian.id, Guardian.name, func.array_agg(Student.name))
        .select_from(Student)
        .join(Student.guardians)
        .where(Student.center_id == center_id, Student.deleted_at.is_(None))
        .group_by(Guardian.id)
        .order_by(Guardian.name, Guardian.id)
    )
    return [
        MessageRecipientSchema(guardian_id=guardian_id, name=name, student_names=sorted(names))
        for guardian_id, name, names in rows
    ]

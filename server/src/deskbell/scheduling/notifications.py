"""Notifications about schedule requests and changed slots."""

from collections.abc import Callable, Iterable
from functools import partial

from babel.dates import format_date, format_time

from deskbell.clock import get_first_occurrence
from deskbell.localization import Locale, LocalizedText
from deskbell.models.memberships import Membership
from deskbell.models.notifications import NotificationCategory, NotificationTarget
from deskbell.models.roster import Student
from deskbell.models.scheduling import ScheduleRequest, ScheduleRequestStatus, Slot
from deskbell.notifications.recipients import list_admin_and_desk_members
from deskbell.notifications.service import NotificationContent, send_notifications
from deskbell.scheduling import texts

TextRenderer = Callable[[Locale], str]


def notify_request_created(request: ScheduleRequest) -> None:
    reviewers = list_admin_and_desk_members(request.center_id)
    send_schedule_notifications(
        reviewers,
        request.student,
        partial(render_request_text, texts.REQUEST_CREATED_TITLE, request),
        partial(render_request_text, texts.REQUEST_CREATED_BODY, request),
        NotificationTarget.SCHEDULE_REQUESTS,
    )


def notify_request_decided(request: ScheduleRequest) -> None:
    if request.status is ScheduleRequestStatus.APPROVED:
        title, body = texts.REQUEST_APPROVED_TITLE, texts.REQUEST_APPROVED_BODY
    else:
        title = texts.REQUEST_DECLINED_TITLE
        body = texts.REQUEST_DECLINED_BODY_BY_REASON[request.decline_reason]
    send_schedule_notifications(
        request.student.guardians,
        request.student,
        partial(render_request_text, title, request),
        partial(render_request_text, body, request),
    )


def notify_slot_changed(student: Student, slot: Slot) -> None:
    body = texts.SLOT_REMOVED_BODY if slot.deleted_at else texts.SLOT_MOVED_BODY
    send_schedule_notifications(
        student.guardians,
        student,
        partial(render_slot_text, texts.SLOT_CHANGED_TITLE, student, slot),
        partial(render_slot_text, body, student, slot),
    )


def send_schedule_notifications(
    recipients: Iterable[Membership],
    student: Student,
    render_title: TextRenderer,
    render_body: TextRenderer,
    target: NotificationTarget = NotificationTarget.SCHEDULE,
) -> None:
    content = NotificationContent(
        category=NotificationCategory.SCHEDULE,
        render_title=render_title,
        render_body=render_body,
        target=target,
        student_id=student.id,
    )
    send_notifications(recipients, content)


def render_request_text(text: LocalizedText, request: ScheduleRequest, locale: Locale) -> str:
    first_date = get_first_occurrence(request.to_slot.weekday, request.starts_on)
    return render_slot_text(
        text,
        request.student,
        request.to_slot,
        locale,
        date=format_date(first_date, texts.DATE_PATTERN.render(locale), locale.value),
        note=request.decline_note or "",
    )


def render_slot_text(
    text: LocalizedText, student: Student, slot: Slot, locale: Locale, **values: str
) -> str:
    slot_time = texts.SLOT_TIME.render(
        locale,
        weekday=texts.PLURAL_WEEKDAYS[slot.weekday].render(locale),
        time=format_time(slot.start_time, "short", locale=locale.value),
    )
    return text.render(
        locale,
        name=student.name,
        first_name=student.name.partition(" ")[0],
        subject=slot.subject,
        slot_time=slot_time,
        end_time=format_time(slot.end_time, "short", locale=locale.value),
        **values,
    ).strip()

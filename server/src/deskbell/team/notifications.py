"""Notifications about shifts, covers and time off."""

from collections.abc import Callable, Iterable
from datetime import date
from functools import partial

from babel.dates import format_date

from deskbell.clock import get_current_time, get_local_date
from deskbell.localization import Locale, format_local_time
from deskbell.models.memberships import StaffMember
from deskbell.models.notifications import NotificationCategory, NotificationTarget
from deskbell.models.team import TimeOff
from deskbell.notifications.service import NotificationContent, send_notifications
from deskbell.team import texts
from deskbell.team.intervals import Interval
from deskbell.team.texts import NotificationText


def send_shift_notifications(
    actor: StaffMember,
    recipients: Iterable[StaffMember],
    text: NotificationText,
    intervals: list[Interval],
    name: str | None = None,
) -> None:
    """Send one notification for the intervals that have not ended. name defaults to actor's."""
    upcoming_intervals = sorted(
        (interval for interval in intervals if interval.end > get_current_time()),
        key=lambda interval: interval.start,
    )
    if not upcoming_intervals:
        return
    format_period = partial(format_shift_times, upcoming_intervals, actor.center.timezone)
    content = build_content(text, name or actor.name, format_period, NotificationTarget.TEAM)
    send_notifications(exclude_actor(recipients, actor), content)


def send_time_off_notifications(
    actor: StaffMember, recipients: Iterable[StaffMember], text: NotificationText, time_off: TimeOff
) -> None:
    format_period = partial(format_date_range, time_off.starts_on, time_off.ends_on)
    content = build_content(text, actor.name, format_period, NotificationTarget.TIME_OFF)
    send_notifications(exclude_actor(recipients, actor), content)


def exclude_actor(recipients: Iterable[StaffMember], actor: StaffMember) -> list[StaffMember]:
    return [recipient for recipient in recipients if recipient.id != actor.id]


def build_content(
    text: NotificationText,
    name: str,
    format_period: Callable[[Locale], str],
    target: NotificationTarget,
) -> NotificationContent:
    return NotificationContent(
        category=NotificationCategory.SCHEDULE,
        render_title=lambda locale: text.title.render(locale, name=name),
        render_body=lambda locale: text.body.render(locale, period=format_period(locale)),
        target=target,
    )


def format_shift_times(intervals: list[Interval], timezone: str, locale: Locale) -> str:
    first_interval, *later_intervals = intervals
    first_time = texts.SHIFT_TIME.render(
        locale,
        date=format_short_date(get_local_date(timezone, first_interval.start), locale),
        start=format_local_time(first_interval.start, timezone, locale),
        end=format_local_time(first_interval.end, timezone, locale),
    )
    if not later_intervals:
        return first_time
    return texts.MULTIPLE_SHIFTS.render(locale, first=first_time, count=len(later_intervals))


def format_date_range(starts_on: date, ends_on: date, locale: Locale) -> str:
    if starts_on == ends_on:
        return format_short_date(starts_on, locale)
    return f"{format_short_date(starts_on, locale)} – {format_short_date(ends_on, locale)}"


def format_short_date(local_date: date, locale: Locale) -> str:
    return format_date(local_date, texts.DATE_PATTERN.render(locale), locale.value)

"""Stores rejections, so that a replay is rejected even after the center has subscribed."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from deskbell.extensions import db
from deskbell.models.attendance import AttendanceRejection, EventRejectionCode

RejectionCodesById = dict[UUID, EventRejectionCode]


def insert_rejections(center_id: UUID, rejection_codes: RejectionCodesById) -> None:
    if not rejection_codes:
        return
    # In id order, so that concurrent replays cannot deadlock.
    rows = [
        {"center_id": center_id, "client_event_id": event_id, "code": code}
        for event_id, code in sorted(rejection_codes.items())
    ]
    db.session.connection().execute(insert(AttendanceRejection).on_conflict_do_nothing(), rows)

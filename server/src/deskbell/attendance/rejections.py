"""Stores rejections, so that a replay is rejected even after the center has subscribed."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from deskbell.extensions import db
from deskbell.models.attendance import AttendanceRejection, EventRejectionCode

REJECTION_QUERY = select(AttendanceRejection.client_event_id, AttendanceRejection.code).where(
    AttendanceRejection.center_id == bindparam("center_id"),
    AttendanceRejection.client_event_id == any_(bindparam("ids", type_=ARRAY(Uuid, dimensions=1))),
)

RejectionCodesById = dict[UUID, EventRejectionCode]


def load_rejection_codes(center_id: UUID, event_ids: list[UUID]) -> RejectionCodesById:
    rows = db.session.connection().execute(
        REJECTION_QUERY, {"center_id": center_id, "ids": event_ids}
    )
    return {row.client_event_id: row.code for row in rows.all()}


def insert_rejections(center_id: UUID, rejection_codes: RejectionCodesById) -> None:
    if not rejection_codes:
        return
    # In id order, so that concurrent replays cannot deadlock.
    rows = [
        {"center_id": center_id, "client_event_id": event_id, "code": code}
        for event_id, code in sorted(rejection_codes.items())
    ]
    db.session.connection().execute(insert(AttendanceRejection).on_conflict_do_nothing(), rows)

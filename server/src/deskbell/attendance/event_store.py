"""The statements that a sync runs on the event log."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Executable, Uuid, bindparam, insert, null, select, union_all
from sqlalchemy.exc import IntegrityError

from deskbell.attendance.rejections import RejectionCodesById
from deskbell.attendance.schemas import AttendanceEventBody
from deskbell.attendance.visits import Event
from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.models.attendance import AttendanceEvent, AttendanceRejection
from deskbell.models.memberships import StaffMember

CLIENT_EVENT_IDS = bindparam("ids", type_=Uuid, expanding=True)
STORED_RESULT_QUERY: Executable = union_all(
    select(AttendanceRejection.client_event_id, AttendanceRejection.code, null()).where(
        AttendanceRejection.center_id == bindparam("center_id"),
        AttendanceRejection.client_event_id.in_(CLIENT_EVENT_IDS),
    ),
    select(AttendanceEvent.client_event_id, null(), AttendanceEvent.date).where(
        AttendanceEvent.center_id == bindparam("center_id"),
        AttendanceEvent.client_event_id.in_(CLIENT_EVENT_IDS),
    ),
)
INSERT_STATEMENT = insert(AttendanceEvent)

RecordersById = dict[UUID | None, StaffMember]


def load_stored_results(
    center_id: UUID, bodies: Sequence[AttendanceEventBody]
) -> tuple[dict[UUID, date], RejectionCodesById]:
    """Return, by client_event_id, the dates and rejection codes of repeated or targeted events."""
    ids = [body.client_event_id for body in bodies]
    ids += [body.target_event_id for body in bodies if body.target_event_id]
    parameters = {"center_id": center_id, "ids": ids}
    rows = db.session.connection().execute(STORED_RESULT_QUERY, parameters).all()
    return (
        {event_id: event_date for event_id, _code, event_date in rows if event_date},
        {event_id: code for event_id, code, _event_date in rows if code},
    )


def load_recorders(caller: StaffMember, bodies: Sequence[AttendanceEventBody]) -> RecordersById:
    """Resolve each recorded_by_id. One that is not on the center's staff resolves to caller."""
    recorders: RecordersById = {body.recorded_by_id: caller for body in bodies}
    if other_ids := recorders.keys() - {None, caller.id}:
        staff_members = db.session.scalars(
            select(StaffMember).where(
                StaffMember.center_id == caller.center_id, StaffMember.id.in_(other_ids)
            )
        )
        recorders.update({staff_member.id: staff_member for staff_member in staff_members})
    return recorders


def insert_events(
    caller: StaffMember, recorders: RecordersById, events: list[tuple[AttendanceEventBody, Event]]
) -> None:
    if not events:
        return
    rows = [
        event._asdict()
        | {
            "center_id": caller.center_id,
            "student_id": body.student_id,
            "is_restriction_acknowledged": bool(body.is_restriction_acknowledged),
            "recorded_by_id": recorders[body.recorded_by_id].id,
            "synced_by_id": caller.id,
        }
        for body, event in events
    ]
    try:
        db.session.connection().execute(INSERT_STATEMENT, rows)
    except IntegrityError as error:
        # The student locks serialize replays, so this needs one id sent for two students at once.
        raise ConflictError(
            "sync_conflict", "a concurrent request stored one of these clientEventIds; retry"
        ) from error

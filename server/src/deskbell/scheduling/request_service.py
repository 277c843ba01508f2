"""Guardians' requests to switch slots, and the staff's answers."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import contains_eager, joinedload

from deskbell.api.pagination import Page, fetch_page
from deskbell.auth.student_scope import get_visible_student, match_visible_students
from deskbell.clock import get_current_time, get_local_date
from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.models.memberships import Guardian, Membership, StaffMember
from deskbell.models.roster import Student
from deskbell.models.scheduling import (
    DeclineReason,
    Enrollment,
    ScheduleRequest,
    ScheduleRequestStatus,
)
from deskbell.rows import fetch_or_404
from deskbell.scheduling.enrollment_service import end_student_enrollments
from deskbell.scheduling.invalidation import invalidate_student_schedule
from deskbell.scheduling.notifications import notify_request_created
from deskbell.scheduling.request_decisions import invalidate_request_lists, record_decision
from deskbell.scheduling.request_schemas import CreateScheduleRequestBody, ScheduleRequestPageQuery
from deskbell.scheduling.seats import (
    compute_peak_occupancy,
    count_slot_occupancy,
    load_occupancy_deltas,
    lock_slot,
    lock_slots,
    lock_student,
    validate_free_seat,
)
from deskbell.scheduling.switch_options import find_switch_context, get_switch_context


@dataclass(frozen=True)
class PendingRequest:
    request: ScheduleRequest
    available_seat_count: int


def select_visible_requests(membership: Membership) -> Select[ScheduleRequest]:
    # With the center in two conditions, PostgreSQL expects one row and sorts the whole history.
    is_student_visible = (
        match_visible_students(membership)
        if isinstance(membership, Guardian)
        else Student.deleted_at.is_(None)
    )
    return (
        select(ScheduleRequest)
        .join(ScheduleRequest.student)
        .where(ScheduleRequest.center_id == membership.center_id, is_student_visible)
        .options(
            contains_eager(ScheduleRequest.student),
            joinedload(ScheduleRequest.from_slot),
            joinedload(ScheduleRequest.to_slot),
        )
    )


def get_request(membership: Membership, request_id: UUID) -> ScheduleRequest:
    statement = select_visible_requests(membership).where(ScheduleRequest.id == request_id)
    return fetch_or_404(statement, "schedule request", request_id)


def list_requests(membership: Membership, query: ScheduleRequestPageQuery) -> Page[ScheduleRequest]:
    statement = select_visible_requests(membership)
    if query.exclude_pending:
        statement = statement.where(ScheduleRequest.decided_at.is_not(None))
    return fetch_page(statement, ScheduleRequest.created_at, query)


def list_pending_requests(membership: Membership) -> list[ScheduleRequest]:
    return list(
        db.session.scalars(
            select_visible_requests(membership)
            .where(ScheduleRequest.decided_at.is_(None))
            .order_by(ScheduleRequest.created_at, ScheduleRequest.id)
        )
    )


def list_pending_requests_with_seats(staff_member: StaffMember) -> list[PendingRequest]:
    today = get_local_date(staff_member.center.timezone)
    requests = list_pending_requests(staff_member)
    slot_ids = {request.to_slot_id for request in requests}
    deltas_by_slot_id = load_occupancy_deltas(staff_member.center_id, slot_ids, today)

    def count_available_seats(request: ScheduleRequest) -> int:
        deltas = deltas_by_slot_id[request.to_slot_id]
        return max(0, request.to_slot.capacity - compute_peak_occupancy(deltas, request.starts_on))

    return [PendingRequest(request, count_available_seats(request)) for request in requests]


def create_request(guardian: Guardian, body: CreateScheduleRequestBody) -> ScheduleRequest:
    student = get_visible_student(guardian, body.student_id)
    lock_student(student)
    validate_no_pending_request(student.id)
    to_slot = lock_slot(guardian.center_id, body.to_slot_id)
    context = get_switch_context(student, body.from_slot_id, body.starts_on)
    if not context.is_compatible(to_slot):
        raise ConflictError(
            "slot_overlaps", f"slot {to_slot.id} overlaps a slot of student {student.id}"
        )
    validate_free_seat(to_slot, context.starts_on)
    request = ScheduleRequest(
        center_id=guardian.center_id,
        student=student,
        from_slot=context.from_slot,
        to_slot=to_slot,
        starts_on=context.starts_on,
        reason=body.reason or None,
    )
    db.session.add(request)
    db.session.flush()
    invalidate_request_lists(request)
    notify_request_created(request)
    return request


def validate_no_pending_request(student_id: UUID) -> None:
    has_pending_request = exists().where(
        ScheduleRequest.student_id == student_id, ScheduleRequest.decided_at.is_(None)
    )
    if db.session.scalar(select(has_pending_request)):
        raise ConflictError(
            "request_already_pending", f"student {student_id} has a pending request"
        )


def approve_request(staff_member: StaffMember, request_id: UUID) -> ScheduleRequest:
    """Move the student's seat, or decline the request if the move is no longer possible."""
    request = get_request(staff_member, request_id)
    lock_student(request.student)
    lock_slots(request.center_id, [request.from_slot_id, request.to_slot_id])
    lock_pending_request(request)
    request.decided_by = staff_member.id
    context = find_switch_context(request.student, request.from_slot_id, request.starts_on)
    if context is None or not context.is_compatible(request.to_slot):
        request.decline_reason = DeclineReason.ENROLLMENT_CHANGED
        record_decision(request, ScheduleRequestStatus.DECLINED)
    elif count_slot_occupancy(request.to_slot, context.starts_on) >= request.to_slot.capacity:
        request.decline_reason = DeclineReason.SLOT_FULL
        record_decision(request, ScheduleRequestStatus.DECLINED)
    else:
        request.starts_on = context.starts_on
        move_enrollment(request)
        record_decision(request, ScheduleRequestStatus.APPROVED)
    return request


def move_enrollment(request: ScheduleRequest) -> None:
    end_student_enrollments(request.student_id, request.from_slot_id, request.starts_on)
    db.session.add(
        Enrollment(student=request.student, slot=request.to_slot, starts_on=request.starts_on)
    )
    invalidate_student_schedule(request.student)


def decline_request(
    staff_member: StaffMember, request_id: UUID, note: str | None
) -> ScheduleRequest:
    request = get_request(staff_member, request_id)
    lock_student(request.student)
    lock_pending_request(request)
    request.decided_by = staff_member.id
    request.decline_note = note or None
    record_decision(request, ScheduleRequestStatus.DECLINED)
    return request


def withdraw_request(guardian: Guardian, request_id: UUID) -> ScheduleRequest:
    request = get_request(guardian, request_id)
    lock_pending_request(request)
    request.status = ScheduleRequestStatus.WITHDRAWN
    request.decided_at = get_current_time()
    invalidate_request_lists(request)
    return request


def lock_pending_request(request: ScheduleRequest) -> None:
    """Raises request_not_pending if request has been answered or withdrawn in the meantime."""
    db.session.refresh(request, ["status"], with_for_update=True)
    if request.status is not ScheduleRequestStatus.PENDING:
        raise ConflictError(
            "request_not_pending", f"schedule request {request.id} is {request.status}"
        )

"""Seeds a busy afternoon, and the weeks of visits before it. It sends no notification."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import insert, update

from deskbell.attendance.fold import build_attendances
from deskbell.attendance.projection import build_columns
from deskbell.attendance.schedules import load_schedules
from deskbell.attendance.visits import DatedSlot, Event
from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.models.attendance import (
    Attendance,
    AttendanceEvent,
    AttendanceEventType,
    CollectorType,
    ParentSignal,
)
from deskbell.models.roster import Student
from dev.seed.context import DemoCenter
from dev.seed.people import ADMIN_NAME

MINUTE = timedelta(minutes=1)
HISTORY_DURATION = timedelta(weeks=5)
ABSENCE_PROBABILITY = 0.1
LATE_PICKUP_PROBABILITY = 0.1
RANDOM_SEED = 4

# Minutes from the start of today's slot. Noah is overdue, so he has no entry.
ARRIVAL_OFFSET_BY_NAME = {
    "Maya Okafor": -2,
    "Theo Lindqvist": -4,
    "Amara Diallo": -2,
    "Leo Okafor": -2,
    "Jun Watanabe": -5,
    "Sofía Reyes": -1,
}
NOTES_BY_SUBJECT = {
    "Math": [
        "Times tables up to 8 are solid.",
        "Started fractions. Lots of questions!",
        "Word problems went much better today.",
        "Two worksheets to finish at home.",
        "Moved up a level. Well earned.",
    ],
    "Reading": [
        "Read a whole page aloud without help.",
        "Learned six new words and used them all.",
        "A little tired, but finished the chapter.",
        "Borrowed a book for the week.",
    ],
    "Writing": ["Wrote a funny story about a lost dog.", "Paragraphs are coming along nicely."],
    "Science": ["Built a working circuit.", "Great predictions in the floating experiment."],
}


@dataclass
class EventLog:
    demo: DemoCenter
    student: Student
    events: list[Event] = field(default_factory=list)

    def add_event(
        self,
        event_type: AttendanceEventType,
        at: datetime,
        *,
        note: str | None = None,
        guardian_name: str | None = None,
    ) -> None:
        event = Event(
            client_event_id=uuid4(),
            type=event_type,
            at=at,
            date=get_local_date(self.demo.center.timezone, at),
            recorded_by_name=ADMIN_NAME,
            note=note,
            collector_type=CollectorType.GUARDIAN if guardian_name else None,
            collector_name=guardian_name,
        )
        self.events.append(event)


def seed_feature(demo: DemoCenter) -> None:
    random = Random(RANDOM_SEED)
    schedules = load_schedules(demo.center, None, demo.today - HISTORY_DURATION, demo.today)
    event_rows: list[dict[str, object]] = []
    attendance_rows: list[dict[str, object]] = []
    for student in demo.students.values():
        slots_by_date = {
            key.date: list(schedules[key].slot_by_id.values())
            for key in sorted(schedules)
            if key.student_id == student.id
        }
        log = EventLog(demo, student)
        for slot_date, slots in slots_by_date.items():
            if slot_date < demo.today:
                add_past_visit(log, slots[0], random)
        add_current_visit(log, slots_by_date.get(demo.today, []))

        owner = {"center_id": demo.center.id, "student_id": student.id}
        recorder = {"recorded_by_id": demo.admin.id, "synced_by_id": demo.admin.id}
        visits = build_attendances(log.events, slots_by_date, demo.center.timezone, demo.now)
        event_rows += [event._asdict() | owner | recorder for event in log.events]
        event_ids = {event.client_event_id for event in log.events}
        attendance_rows += [
            build_columns(visit, demo.center.timezone, event_ids) | owner for visit in visits
        ]
    db.session.connection().execute(insert(AttendanceEvent), event_rows)
    db.session.connection().execute(insert(Attendance), attendance_rows)
    seed_signal(demo, "Maya Okafor", "Dana Okafor", ParentSignal.ARRIVED, age=MINUTE)
    seed_signal(demo, "Theo Lindqvist", "Karin Lindqvist", ParentSignal.LATE, age=12 * MINUTE)


def add_past_visit(log: EventLog, slot: DatedSlot, random: Random) -> None:
    if random.random() < ABSENCE_PROBABILITY:
        log.add_event(AttendanceEventType.MARK_ABSENT, slot.starts_at + 15 * MINUTE)
        return
    notes = NOTES_BY_SUBJECT[slot.subject]
    is_pickup_late = random.random() < LATE_PICKUP_PROBABILITY
    pickup_delay = (random.randint(18, 35) if is_pickup_late else random.randint(1, 6)) * MINUTE
    log.add_event(AttendanceEventType.CHECK_IN, slot.starts_at + random.randint(-6, 4) * MINUTE)
    log.add_event(
        AttendanceEventType.CHECK_OUT,
        slot.ends_at - random.randint(0, 3) * MINUTE,
        note=notes[slot.starts_at.toordinal() % len(notes)],
    )
    log.add_event(
        AttendanceEventType.PICK_UP,
        slot.ends_at + pickup_delay,
        guardian_name=random.choice(log.student.guardians).name,
    )


def add_current_visit(log: EventLog, slots: list[DatedSlot]) -> None:
    name, now = log.student.name, log.demo.now
    if name in ARRIVAL_OFFSET_BY_NAME:
        arrival_time = slots[0].starts_at + ARRIVAL_OFFSET_BY_NAME[name] * MINUTE
        log.add_event(AttendanceEventType.CHECK_IN, arrival_time)
    if name == "Eli Brandt":
        log.add_event(AttendanceEventType.CHECK_IN, now - 12 * MINUTE)
    elif name == "Maya Okafor":
        note = "Great reading! Finished chapter 4 on her own."
        log.add_event(AttendanceEventType.CHECK_OUT, now - 2 * MINUTE, note=note)
    elif name == "Theo Lindqvist":
        note = "Long division clicked today."
        log.add_event(AttendanceEventType.CHECK_OUT, now - 21 * MINUTE, note=note)


def seed_signal(
    demo: DemoCenter, student_name: str, guardian_name: str, signal: ParentSignal, age: timedelta
) -> None:
    db.session.execute(
        update(Attendance)
        .where(
            Attendance.student_id == demo.students[student_name].id, Attendance.date == demo.today
        )
        .values(parent_signal=signal, signal_at=demo.now - age, signal_guardian_name=guardian_name)
    )

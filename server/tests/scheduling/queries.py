"""Reads of the state that the scheduling tests assert on."""

from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.notifications import Notification


def list_enrollment_ranges(client, student):
    """Return (weekday, startsOn, endsOn) for each current or future enrollment."""
    items = client.get(f"/students/{student.id}/enrollments").json["items"]
    return [(item["slot"]["weekday"], item["startsOn"], item["endsOn"]) for item in items]


def get_enrolled_count(client, slot):
    return client.get(f"/slots/{slot.id}").json["slot"]["enrolledCount"]


def list_board_statuses(client):
    return [item["status"] for item in client.get("/attendance/today").json["items"]]


def list_request_outcomes(client):
    items = client.get("/schedule-requests").json["items"]
    return [(item["status"], item["declineReason"]) for item in items]


def list_notification_bodies(membership):
    bodies = db.session.scalars(select(Notification.body).filter_by(user_id=membership.user_id))
    return [body.replace("\N{NARROW NO-BREAK SPACE}", " ") for body in bodies]

"""Routes that simulate a guardian's email reply or text."""

from email.message import EmailMessage
from email.utils import make_msgid
from uuid import uuid4

from sqlalchemy import select

from deskbell.api.access import PUBLIC
from deskbell.api.fields import Email, Name, PhoneInput
from deskbell.api.router import Router
from deskbell.api.schemas import Schema
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.messaging.inbound.email_service import receive_email
from deskbell.messaging.inbound.sms_service import receive_sms
from deskbell.messaging.reply_addresses import build_reply_address
from deskbell.models.memberships import Guardian
from deskbell.phones import parse_phone_field

router = Router("devInbound", is_documented=False)


class SimulatedEmailBody(Schema):
    sender: Email
    body: str
    attachment_name: Name | None = None


class SimulatedSmsBody(Schema):
    sender: PhoneInput
    body: str


@router.post("/dev/inbound-email", access=PUBLIC)
def simulate_inbound_email(body: SimulatedEmailBody) -> None:
    """Reply to the thread of the newest guardian whose email address is sender."""
    guardian_id = db.session.scalar(
        select(Guardian.id).filter_by(email=body.sender).order_by(Guardian.created_at.desc())
    )
    if guardian_id is None:
        raise NotFoundError("guardian", body.sender)
    email = EmailMessage()
    email["From"] = body.sender
    email["To"] = build_reply_address(guardian_id)
    email["Message-ID"] = make_msgid(domain="example.com")
    email.set_content(body.body)
    if body.attachment_name:
        email.add_attachment("", filename=body.attachment_name)
    receive_email(email.as_bytes())


@router.post("/dev/inbound-sms", access=PUBLIC)
def simulate_inbound_sms(body: SimulatedSmsBody) -> None:
    phone = parse_phone_field(body.sender, "US", "sender")
    receive_sms(phone, str(uuid4()), body.body)

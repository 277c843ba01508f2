"""Callbacks of the operator's mail server and Kannel. Each carries a shared secret."""

from flask import Response, request

from deskbell.api.access import MAIL_SERVER, PUBLIC
from deskbell.api.router import Router
from deskbell.auth.webhook_secrets import verify_secret
from deskbell.cpu_priority import CpuPriority
from deskbell.errors import UnprocessableError
from deskbell.messaging.inbound import email_service, kannel, sms_service
from deskbell.settings import get_settings

router = Router("webhooks", is_documented=False)


@router.post("/webhooks/email", access=MAIL_SERVER, subprocess_priority=CpuPriority.NORMAL)
def receive_email() -> None:
    try:
        email_service.receive_email(request.get_data())
    except RecursionError as error:
        raise UnprocessableError("invalid_email", "MIME parts nest too deeply") from error


@router.get("/webhooks/sms/inbound", access=PUBLIC, media_type="text/plain")
def receive_sms(query: kannel.InboundSmsQuery) -> Response:
    verify_secret(query.secret, get_settings().sms_callback_secret)
    if phone := kannel.parse_sender(query.sender):
        text = kannel.decode_text(request.query_string, query.coding)
        sms_service.receive_sms(phone, query.message_id, text)
    return build_kannel_response()


@router.get("/webhooks/sms/delivery-report", access=PUBLIC, media_type="text/plain")
def receive_delivery_report(query: kannel.DeliveryReportQuery) -> Response:
    verify_secret(query.secret, get_settings().sms_callback_secret)
    if status := kannel.DELIVERY_STATUS_BY_REPORT_STATUS.get(query.status):
        sms_service.record_delivery_report(query.message_id, status)
    return build_kannel_response()


def build_kannel_response() -> Response:
    """Kannel expects status 200, and treats a body as a reply to text back."""
    return Response(mimetype="text/plain")

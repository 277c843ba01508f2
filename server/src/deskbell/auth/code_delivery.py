"""Sends codes within the request. They bypass the outbox, which would store them in clear."""

from collections.abc import Iterator
from contextlib import contextmanager

import structlog

from deskbell.auth import texts
from deskbell.auth.codes import issue_code
from deskbell.errors import UnprocessableError
from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.registry import get_gateways
from deskbell.gateways.sms import OutgoingSms
from deskbell.localization import Locale
from deskbell.models.centers import Center
from deskbell.models.verification_codes import CodePurpose
from deskbell.outbox.branded_email import build_branded_email
from deskbell.outbox.sms_limits import send_limited_sms

logger = structlog.get_logger()


def send_sms_code(center: Center, phone: str, locale: Locale) -> None:
    """Text a sign-in code, counted for center. Raises rate_limited or code_undeliverable."""
    code = issue_code(CodePurpose.SIGN_IN, phone)
    with convert_delivery_error():
        send_limited_sms(center, OutgoingSms(phone, texts.CODE_SMS.render(locale, code=code)))


def send_email_code(purpose: CodePurpose, address: str, locale: Locale) -> None:
    """Email a code to address. Raises rate_limited or code_undeliverable."""
    email = build_branded_email(
        address,
        locale,
        texts.CODE_EMAIL_SUBJECT_BY_PURPOSE[purpose].render(locale),
        [texts.CODE_EMAIL_BODY.render(locale)],
        code=issue_code(purpose, address),
        footer=texts.CODE_EMAIL_FOOTER.render(locale),
    )
    with convert_delivery_error():
        get_gateways().mail.send_email(email)


@contextmanager
def convert_delivery_error() -> Iterator[None]:
    """Raise code_undeliverable, whose rollback keeps the previous code valid."""
    try:
        yield
    except DeliveryError as error:
        logger.warning("code_delivery_failed", reason=str(error))
        raise UnprocessableError(
            "code_undeliverable",
            "gateway did not accept the code",
            {"isPermanent": error.is_permanent},
        ) from error

"""Limits on SMS cost: the allowed countries, and a daily count per center."""

import phonenumbers
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.registry import get_gateways
from deskbell.gateways.sms import OutgoingSms
from deskbell.models.centers import Center
from deskbell.models.sms_usage import SmsUsage
from deskbell.settings import get_settings


def send_limited_sms(center: Center, sms: OutgoingSms) -> None:
    """Send sms now and count it for center. Raises DeliveryError."""
    settings = get_settings()
    country_code = phonenumbers.region_code_for_number(phonenumbers.parse(sms.recipient))
    if country_code not in settings.sms_country_codes:
        raise DeliveryError(f"{country_code} is not in SMS_COUNTRY_CODES", is_permanent=True)
    if count_sms_sent_today(center) >= settings.sms_daily_limit_per_center:
        raise DeliveryError(
            f"center {center.id} reached SMS_DAILY_LIMIT_PER_CENTER", is_permanent=True
        )
    get_gateways().sms.send_sms(sms)
    # Counted after the send, so that a slow gateway does not hold the center's counter row.
    db.session.execute(
        insert(SmsUsage)
        .values(center_id=center.id, local_date=get_local_date(center.timezone), sms_count=1)
        .on_conflict_do_update(
            index_elements=[SmsUsage.center_id, SmsUsage.local_date],
            set_={"sms_count": SmsUsage.sms_count + 1},
        )
    )


def count_sms_sent_today(center: Center) -> int:
    sms_count = db.session.scalar(
        select(SmsUsage.sms_count).where(
            SmsUsage.center_id == center.id, SmsUsage.local_date == get_local_date(center.timezone)
        )
    )
    return sms_count or 0

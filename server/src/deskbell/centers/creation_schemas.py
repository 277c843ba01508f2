from deskbell.api.fields import Name, PhoneInput
from deskbell.api.region_fields import CountryCode, TimezoneName
from deskbell.idempotency.schemas import IdempotentBody


class CenterCreationBody(IdempotentBody):
    name: Name
    timezone: TimezoneName
    country_code: CountryCode
    admin_name: Name
    phone: PhoneInput | None = None
    sms_enabled: bool = False

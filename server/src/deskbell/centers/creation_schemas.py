from deskbell.api.fields import Name, PhoneInput
from deskbell.api.region_fields import CountryCode, TimezoneName
from deskbell.api.schemas import Schema


class CenterCreationBody(Schema):
    name: Name
    timezone: TimezoneName
    country_code: CountryCode
    admin_name: Name
    phone: PhoneInput | None = None
    sms_enabled: bool = False

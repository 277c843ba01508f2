from deskbell.api.fields import Name, PhoneInput
from deskbell.api.region_fields import TimezoneName
from deskbell.api.schemas import ResponseSchema, Schema


class CenterSettingsBody(Schema):
    name: Name
    timezone: TimezoneName
    phone: PhoneInput | None
    sms_enabled: bool


class CenterOverviewSchema(ResponseSchema):
    student_count: int
    slot_count: int
    staff_member_count: int

from uuid import UUID

from deskbell.api.fields import LocalTime
from deskbell.api.schemas import ResponseSchema


class SlotSchema(ResponseSchema):
    id: UUID
    weekday: int
    start_time: LocalTime
    end_time: LocalTime
    capacity: int
    subject: str

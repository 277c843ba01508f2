from datetime import date, time
from io import BytesIO
from uuid import uuid4

from PIL import Image

from deskbell.clock import build_instant
from deskbell.gateways.registry import get_gateways
from deskbell.models.team import (
    Availability,
    Certification,
    CoverRequest,
    Shift,
    ShiftStatus,
    TeamPost,
    TimeOff,
)
from tests.support.factories import TIMEZONE, save_row

# The day after the frozen clock's start.
SHIFT_DATE = date(2027, 1, 14)
THURSDAY = 4
SHIFT_TIMES = {"start": "2027-01-14T15:00:00-05:00", "end": "2027-01-14T18:00:00-05:00"}


def build_shift_body(staff_member, **overrides):
    return {"staffId": str(staff_member.id)} | SHIFT_TIMES | overrides


def create_shift(staff_member, start_hour=15, end_hour=18, local_date=SHIFT_DATE):
    return save_row(
        Shift(
            center_id=staff_member.center_id,
            staff_id=staff_member.id,
            start=build_instant(TIMEZONE, local_date, time(start_hour)),
            end=build_instant(TIMEZONE, local_date, time(end_hour)),
        )
    )


def create_cover_request(staff_member):
    shift = create_shift(staff_member)
    shift.status = ShiftStatus.COVER_OPEN
    return save_row(CoverRequest(shift_id=shift.id, requested_by_id=staff_member.id))


def create_availability(staff_member, start_hour, end_hour, weekday=THURSDAY):
    return save_row(
        Availability(
            staff_id=staff_member.id, weekday=weekday, start=time(start_hour), end=time(end_hour)
        )
    )


def create_time_off(staff_member, **overrides):
    values = {"starts_on": SHIFT_DATE, "ends_on": SHIFT_DATE} | overrides
    return save_row(TimeOff(staff_id=staff_member.id, **values))


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def build_certification_form(photo=None, **overrides):
    form = {"name": "CPR", "expiresOn": "2029-05-01"} | overrides
    return form if photo is None else form | {"photo": (BytesIO(photo), "photo.jpg")}


def create_certification(staff_member, **overrides):
    file_id = uuid4()
    get_gateways().file_storage.write_file(file_id, encode_image())
    values = {"name": "CPR", "expires_on": date(2029, 5, 1), "file_id": file_id} | overrides
    return save_row(Certification(staff_id=staff_member.id, **values))


def create_team_post(author, body="The printer works again."):
    return save_row(TeamPost(center_id=author.center_id, author_id=author.id, body=body))

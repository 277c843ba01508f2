import pytest

from deskbell.models.memberships import InviteStatus
from tests.support import factories


def create_family(center, invite_status=None, **student_values):
    guardian = factories.create_guardian(center, invite_status=invite_status)
    factories.create_student(center, [guardian], **student_values)
    return guardian


def test_bulk_invite_makes_every_uninvited_guardian_pending(center, desk_client):
    guardians = [create_family(center), create_family(center)]

    response = desk_client.post("/bulk-invite")

    assert set(response.json["guardianIds"]) == {str(guardian.id) for guardian in guardians}
    assert {guardian.invite_status for guardian in guardians} == {InviteStatus.PENDING}


@pytest.mark.parametrize(
    "family_values",
    [
        {"invite_status": InviteStatus.PENDING},
        {"invite_status": InviteStatus.ACCEPTED},
        {"invite_status": InviteStatus.REVOKED},
        {"active": False},
        {"pickup_restriction": "Not his father"},
    ],
    ids=str,
)
def test_bulk_invite_leaves_out_ineligible_family(center, admin_client, family_values):
    create_family(center, **family_values)

    assert admin_client.post("/bulk-invite").json["guardianIds"] == []


@pytest.mark.usefixtures("uninvited_guardian")
def test_repeated_bulk_invite_sends_one_email(admin_client, message_gateway):
    admin_client.post("/bulk-invite")
    admin_client.post("/bulk-invite")

    assert len(message_gateway.sent_messages) == 1


@pytest.mark.usefixtures("uninvited_guardian")
def test_preview_counts_unreachable_and_restricted_guardians(center, admin_client):
    create_family(center)
    create_family(center, pickup_restriction="Not his father")

    preview = admin_client.get("/bulk-invite").json

    assert preview == {"guardianCount": 2, "unreachableCount": 1, "restrictedCount": 1}

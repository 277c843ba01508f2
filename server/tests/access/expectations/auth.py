from deskbell.auth.codes import issue_code
from deskbell.extensions import db
from deskbell.models.memberships import InviteStatus
from deskbell.models.verification_codes import CodePurpose
from tests.access.scenario import (
    ACTIVE_USERS,
    EVERYONE,
    GUARDIAN,
    OTHER_CENTER_ADMIN,
    Actor,
    Expectation,
)
from tests.support.factories import VALID_PIN, create_center, create_guardian, generate_email

TOKEN_HOLDERS = ACTIVE_USERS | {Actor.PRE_PIN}
NEW_CENTER = {"name": "Alder Lane", "timezone": "UTC", "countryCode": "US", "adminName": "Ana Ruiz"}


def build_verification_request(field_name, identifier):
    code = issue_code(CodePurpose.SIGN_IN, identifier)
    db.session.commit()
    return {"json": {field_name: identifier, "code": code}}


def build_decline_request(scenario):
    invite = create_guardian(
        create_center(), phone=scenario.guardian.phone, invite_status=InviteStatus.PENDING
    )
    return {"path": f"/memberships/{invite.id}/decline"}


EXPECTATIONS = [
    Expectation(
        "POST /auth/code", EVERYONE, lambda scenario: {"json": {"phone": scenario.guardian.phone}}
    ),
    Expectation(
        "POST /auth/verify",
        EVERYONE,
        lambda scenario: build_verification_request("phone", scenario.guardian.phone),
    ),
    Expectation(
        "POST /auth/staff/code",
        EVERYONE,
        lambda scenario: {"json": {"email": scenario.admin.email}},
    ),
    Expectation(
        "POST /auth/staff/verify",
        EVERYONE,
        lambda _scenario: build_verification_request("email", generate_email()),
    ),
    Expectation(
        "POST /auth/pin",
        TOKEN_HOLDERS,
        lambda _scenario: {"json": {"pin": "730518", "currentPin": VALID_PIN}},
    ),
    Expectation(
        "POST /auth/pin/unlock", TOKEN_HOLDERS, lambda _scenario: {"json": {"pin": VALID_PIN}}
    ),
    Expectation("POST /auth/sign-out", TOKEN_HOLDERS),
    Expectation("GET /memberships", ACTIVE_USERS),
    Expectation(
        "POST /memberships/<id>/accept",
        GUARDIAN,
        lambda scenario: {"path": f"/memberships/{scenario.guardian.id}/accept"},
    ),
    Expectation("POST /memberships/<id>/decline", GUARDIAN, build_decline_request),
    Expectation(
        "PUT /profile/center",
        ACTIVE_USERS - OTHER_CENTER_ADMIN,
        lambda scenario: {"json": {"centerId": str(scenario.center.id)}},
    ),
    # Only a staff user without a membership may create a center, and every actor has one.
    Expectation("POST /centers", frozenset(), lambda _scenario: {"json": NEW_CENTER}),
]

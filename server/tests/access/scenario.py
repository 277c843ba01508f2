"""The actors of the access test, and the records that they request."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property

from flask import current_app
from flask.testing import FlaskClient

from deskbell.models.auth_sessions import AuthSessionState
from deskbell.models.memberships import InviteStatus, Role
from tests.support import factories
from tests.support.clients import create_client


class Actor(StrEnum):
    ANONYMOUS = auto()
    PRE_PIN = auto()
    LOCKED = auto()
    REVOKED_GUARDIAN = auto()
    OTHER_FAMILY = auto()
    OTHER_CENTER_ADMIN = auto()
    GUARDIAN = auto()
    TUTOR = auto()
    DESK = auto()
    ADMIN = auto()


ADMIN = frozenset({Actor.ADMIN})
ADMIN_OR_DESK = ADMIN | {Actor.DESK}
STAFF = ADMIN_OR_DESK | {Actor.TUTOR}
GUARDIAN = frozenset({Actor.GUARDIAN})
# A route that names no record also answers these two, with their own data.
OTHER_FAMILY = frozenset({Actor.OTHER_FAMILY})
OTHER_CENTER_ADMIN = frozenset({Actor.OTHER_CENTER_ADMIN})
ACTIVE_USERS = STAFF | GUARDIAN | OTHER_FAMILY | OTHER_CENTER_ADMIN
EVERYONE = frozenset(Actor)


class Scenario:
    """One center with one family."""

    def __init__(self):
        self.center = factories.create_center()
        self.admin = factories.create_staff_member(self.center, Role.ADMIN)
        self.guardian = factories.create_guardian(self.center, name="Dana Okafor")
        self.student = factories.create_student(self.center, [self.guardian], name="Maya Okafor")

    @cached_property
    def desk_member(self):
        return factories.create_staff_member(self.center, Role.DESK)

    @cached_property
    def tutor(self):
        return factories.create_staff_member(self.center, Role.TUTOR)

    def create_actor_client(self, actor):
        match actor:
            case Actor.ANONYMOUS:
                return current_app.test_client()
            case Actor.PRE_PIN:
                return create_client(self.admin, AuthSessionState.PIN_REQUIRED)
            case Actor.LOCKED:
                return create_client(self.admin, AuthSessionState.LOCKED)
            case Actor.REVOKED_GUARDIAN:
                return self.create_revoked_guardian_client()
            case Actor.OTHER_FAMILY:
                return create_client(factories.create_guardian(self.center))
            case Actor.OTHER_CENTER_ADMIN:
                other_center = factories.create_center(name="Alder Lane Tutoring")
                return create_client(factories.create_staff_member(other_center, Role.ADMIN))
            case Actor.GUARDIAN:
                return create_client(self.guardian)
            case Actor.TUTOR:
                return create_client(self.tutor)
            case Actor.DESK:
                return create_client(self.desk_member)
            case Actor.ADMIN:
                return create_client(self.admin)

    def create_revoked_guardian_client(self):
        guardian = factories.create_guardian(self.center)
        self.student.guardians.append(guardian)
        client = create_client(guardian)
        guardian.invite_status = InviteStatus.REVOKED
        factories.save_row(guardian)
        return client


@dataclass(frozen=True)
class Expectation:
    """Who may call route, given as "METHOD /rule".

    build_request takes the Scenario and returns the arguments of a valid request for the test
    client, such as path and json. path defaults to the rule. build_caller_request takes the actor's
    client and adds the arguments that are bound to its auth session.
    """

    route: str
    allowed_actors: frozenset[Actor]
    build_request: Callable[[Scenario], dict] = lambda _scenario: {}
    build_caller_request: Callable[[FlaskClient], dict] = lambda _client: {}

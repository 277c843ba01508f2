"""HTTP and socket clients that act as a membership."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from deskbell.auth.sessions import create_auth_session
from deskbell.auth.tokens import encode_token
from deskbell.extensions import db, socketio
from deskbell.models.auth_sessions import AuthSessionState
from tests.support.factories import create_user, generate_email, save_row


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as in production."""

    token = None

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def create_token(membership, state=AuthSessionState.ACTIVE):
    auth_session = create_auth_session(membership.user, membership, state)
    db.session.commit()
    return encode_token(auth_session)


def create_token_client(token):
    client = current_app.test_client()
    client.token = token
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_client(membership, state=AuthSessionState.ACTIVE):
    return create_token_client(create_token(membership, state))


def create_new_staff_client():
    """Return the client of a signed-in staff user who has no membership."""
    user = create_user(email=generate_email())
    auth_session = save_row(create_auth_session(user, None, AuthSessionState.ACTIVE))
    return create_token_client(encode_token(auth_session))


def get_error(response):
    return response.status_code, response.json["code"]


def connect_socket(client):
    with client.application.app_context():
        return socketio.test_client(client.application, auth={"token": client.token})


def list_socket_payloads(socket, event_name):
    """Drain socket and return the payloads of its event_name events."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]


def collect_invalidated_tags(socket):
    payloads = list_socket_payloads(socket, "cache:invalidated")
    return {tag for payload in payloads for tag in payload["tags"]}


def run_concurrently(functions):
    """Start functions at the same moment, one thread each, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results

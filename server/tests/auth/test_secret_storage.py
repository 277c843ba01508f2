import logging
import re

import pytest
from sqlalchemy import select

from deskbell.extensions import db
from tests.auth.steps import NEW_PIN, receive_code, set_pin, submit_code
from tests.support.clients import create_token_client


@pytest.fixture
def sign_in(client, invited_guardian):
    """A function that signs in, and returns a pattern for the code, the PIN and the token."""

    def run_sign_in():
        code = receive_code(client, invited_guardian.phone)
        token = submit_code(client, invited_guardian.phone, code).json["token"]
        set_pin(create_token_client(token), NEW_PIN)
        return re.compile(rf"\b{code}\b|\b{NEW_PIN}\b|{re.escape(token)}")

    return run_sign_in


def test_no_table_holds_a_secret_in_clear(sign_in):
    secret_pattern = sign_in()

    rows = [db.session.execute(select(table)).all() for table in db.metadata.sorted_tables]

    assert not secret_pattern.search(str(rows))


def test_no_log_holds_a_secret(sign_in, caplog, capsys):
    caplog.set_level(logging.DEBUG, logger="deskbell")

    secret_pattern = sign_in()

    assert not secret_pattern.search(caplog.text + "".join(capsys.readouterr()))


@pytest.mark.parametrize("pin", ["777777", "7305189"])
def test_error_body_does_not_repeat_the_pin(guardian_client, pin):
    assert pin not in set_pin(guardian_client, pin).text

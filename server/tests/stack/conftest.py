"""The production processes, run from the installed wheel. Tests write rows with the factories."""

from contextlib import ExitStack

import pytest

from dev.stack.harness import StackOptions, run_stack
from tests.stack.clients import FakeApp
from tests.stack.families import create_family
from tests.stack.installation import install_wheel


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    bin_directory = install_wheel(tmp_path_factory.mktemp("installation"))
    with (
        run_stack(StackOptions(bin_directory=bin_directory)) as stack,
        stack.create_seeding_app().app_context(),
    ):
        yield stack


@pytest.fixture
def family(stack):
    return create_family()


@pytest.fixture
def open_app():
    with ExitStack() as exit_stack:
        yield lambda instance, membership: exit_stack.enter_context(FakeApp(instance, membership))

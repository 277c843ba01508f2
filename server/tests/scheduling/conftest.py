import pytest

from tests.scheduling.factories import THURSDAY, create_request
from tests.support.factories import create_enrollment, create_slot


@pytest.fixture
def own_slot(center, student):
    """Today's slot, in which student has been enrolled since 2026-09-01."""
    return create_enrollment(student, create_slot(center)).slot


@pytest.fixture
def other_slot(center):
    return create_slot(center, weekday=THURSDAY, capacity=2)


@pytest.fixture
def pending_request(student, own_slot, other_slot):
    return create_request(student, own_slot, other_slot)

from uuid import uuid4

import pytest

from tests.support.accounts import AccountClient
from tests.support.smtp import reserve_closed_port


@pytest.fixture
def account(app, clock, agency):
    """The caregiver of `agency`, on a second device."""
    return AccountClient(app, clock, agency.caregiver.email)


@pytest.fixture
def unregistered_account(app, clock):
    return AccountClient(app, clock, f"{uuid4().hex}@example.com")


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port

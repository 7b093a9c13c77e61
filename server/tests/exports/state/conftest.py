import pytest

from tests.support.state_exports import enter_export_settings


@pytest.fixture
async def agency(agency):
    """An agency whose export settings are complete."""
    await enter_export_settings(agency)
    return agency

"""Values that need no record."""

from datetime import timedelta
from uuid import uuid4


async def generate_id(_scenario):
    """Return the id that a client chooses for a record that the request creates."""
    return str(uuid4())


async def generate_email(_scenario):
    return f"{uuid4().hex}@example.com"


def offset_time(**offset):
    """Return a factory for the current time plus `offset`."""

    async def format_time(scenario):
        return scenario.agency.clock.format_time(**offset)

    return format_time


def offset_date(**offset):
    """Return a factory for the current date plus `offset`."""

    async def format_date(scenario):
        return (scenario.agency.clock.now + timedelta(**offset)).date().isoformat()

    return format_date

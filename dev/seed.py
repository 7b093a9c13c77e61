"""Creates the demo agencies, or brings them up to the current time. Run as `python -m dev.seed`."""

import asyncio
import os

import typer

from dev.seeding.demo_database import seed_database
from porchnote.core.logs import configure_logging
from porchnote.core.runtime import get_utc_time
from porchnote.core.settings import Settings


def main() -> None:
    settings = Settings()
    configure_logging(settings.log_level)
    time_zone = os.environ.get("DEMO_TIME_ZONE", "America/New_York")
    for failure in asyncio.run(seed_database(settings, get_utc_time(), time_zone)):
        print(f"{failure} Drop the database to get new demo data.")


if __name__ == "__main__":
    typer.run(main)

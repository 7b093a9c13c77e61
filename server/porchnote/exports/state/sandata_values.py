"""Converts names, addresses, instants and time zones to the forms that Sandata accepts."""

import re
from datetime import UTC, datetime

from anyascii import anyascii

MAX_TEXT_LENGTH = 30

# Zones that share the offset and the daylight saving rule of a Sandata zone today.
_IANA_ZONES = {
    "US/Eastern": (
        "America/New_York",
        "America/Louisville",
        "America/Kentucky/Louisville",
        "America/Kentucky/Monticello",
    ),
    "US/Michigan": ("America/Detroit",),
    "US/East-Indiana": (
        "America/Indianapolis",
        "America/Indiana/Indianapolis",
        "America/Indiana/Marengo",
        "America/Indiana/Petersburg",
        "America/Indiana/Vevay",
        "America/Indiana/Vincennes",
        "America/Indiana/Winamac",
    ),
    "US/Central": (
        "America/Chicago",
        "America/Indiana/Knox",
        "America/Indiana/Tell_City",
        "America/Menominee",
        "America/North_Dakota/Beulah",
        "America/North_Dakota/Center",
        "America/North_Dakota/New_Salem",
    ),
    "US/Mountain": ("America/Denver", "America/Boise"),
    "US/Arizona": ("America/Phoenix",),
    "US/Pacific": ("America/Los_Angeles",),
    "US/Alaska": (
        "America/Anchorage",
        "America/Juneau",
        "America/Metlakatla",
        "America/Nome",
        "America/Sitka",
        "America/Yakutat",
    ),
    "US/Hawaii": ("Pacific/Honolulu",),
}

SANDATA_ZONES = {
    name: sandata_zone for sandata_zone, names in _IANA_ZONES.items() for name in (sandata_zone, *names)
}


def format_instant(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"


def format_name(name: str) -> str:
    """Transliterate `name`. Spaces and commas are not allowed, so each run of them becomes one hyphen."""
    return re.sub(r"[\s,-]+", "-", anyascii(name).replace("`", "'")).strip("-")


def is_name_accepted(name: str) -> bool:
    return bool(re.fullmatch(rf"[A-Za-z.'-]{{1,{MAX_TEXT_LENGTH}}}", format_name(name)))


def format_address_part(text: str) -> str:
    return anyascii(text)


def is_address_part_accepted(text: str | None) -> bool:
    return len(format_address_part(text or "")) <= MAX_TEXT_LENGTH


def format_postal_code(postal_code: str) -> str:
    return postal_code.replace("-", "").ljust(9, "0")

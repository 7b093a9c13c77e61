"""Validated field types for request bodies. Every request string uses one, so NUL never reaches SQL."""

import re
from datetime import UTC, date, datetime
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from porchnote.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH

_TIME_ZONES = {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}
_ISO_DATE_PATTERN = re.compile(r"\s*\d{4}-\d{2}-\d{2}", re.ASCII)
_PHONE_PATTERN = re.compile(r"(\+?)(\d{7,15})(?:(?:x|ext)(\d{1,6}))?", re.ASCII)


def build_text_constraints(max_length: int) -> StringConstraints:
    """Return constraints for trimmed, non-empty text without NUL."""
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _collapse_whitespace(value: str) -> str:
    return " ".join(value.split())


def _normalise_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise PydanticCustomError("email_invalid", "Value is not an e-mail address") from None


def _normalise_phone(value: str) -> str:
    """Return a US number as `(860) 555-0142`, and an international one as `+` and digits."""
    match = _PHONE_PATTERN.fullmatch(re.sub(r"[^\w+]", "", value.lower()))
    if match:
        plus_sign, digits, extension = match.groups()
        suffix = f" x{extension}" if extension else ""
        if (len(digits) == 10 and not plus_sign) or (len(digits) == 11 and digits.startswith("1")):
            return f"({digits[-10:-7]}) {digits[-7:-4]}-{digits[-4:]}{suffix}"
        if plus_sign:
            return f"+{digits}{suffix}"
    raise PydanticCustomError("phone_invalid", "Value is not a phone number with an area code")


def _normalise_time_zone(value: str) -> str:
    if value.lower() not in _TIME_ZONES:
        raise PydanticCustomError("time_zone_invalid", "Value is not an IANA time zone")
    return _TIME_ZONES[value.lower()]


def _require_iso_format(value: object) -> object:
    """Pydantic would read a number, or text such as `20270112`, as a Unix timestamp."""
    if isinstance(value, date):
        return value
    if not isinstance(value, str) or not _ISO_DATE_PATTERN.match(value):
        raise PydanticCustomError("iso_8601_required", "Value does not start with YYYY-MM-DD")
    return value.strip()


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


BlankAsNone = BeforeValidator(_convert_blank_to_none)

Name = Annotated[str, build_text_constraints(MAX_NAME_LENGTH), AfterValidator(_collapse_whitespace)]
ShortText = Annotated[str, build_text_constraints(MAX_SHORT_TEXT_LENGTH)]
LongText = Annotated[str, build_text_constraints(MAX_NOTE_LENGTH)]
Email = Annotated[str, build_text_constraints(254), AfterValidator(_normalise_email)]
Phone = Annotated[Name, AfterValidator(_normalise_phone)]
TimeZoneName = Annotated[Name, AfterValidator(_normalise_time_zone)]

OptionalName = Annotated[Name | None, BlankAsNone]
OptionalShortText = Annotated[ShortText | None, BlankAsNone]
OptionalLongText = Annotated[LongText | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Version = Annotated[int, Field(ge=0, le=1_000_000)]

# The bounds keep date arithmetic from overflowing, and still accept a phone clock that was reset to 1970.
CalendarDate = Annotated[
    date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1)), BeforeValidator(_require_iso_format)
]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC)),
    BeforeValidator(_require_iso_format),
    AfterValidator(_convert_to_utc),
]

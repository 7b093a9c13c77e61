"""Reduces a log event to values that cannot be patient data.

Names cannot be recognised in free text, so this works by allowlist. Exception messages are never logged:
PostgreSQL quotes the failing row in them, and Python quotes the failing value.
"""

import errno
import re
import traceback
from typing import Any
from uuid import UUID

from structlog.typing import EventDict

REDACTED = "[redacted]"
MAX_CAUSE_DEPTH = 5
MAX_GROUP_MEMBERS = 3

# The only fields whose values may be text. Any other field must be a number, a boolean or a UUID.
TEXT_FIELDS = frozenset(
    {"client_ip", "error", "event", "job", "logger", "method", "route", "source", "template", "version"}
)
_POSTGRESQL_ERROR_FIELDS = ("sqlstate", "table_name", "column_name", "constraint_name")
_EVENT_NAME_PATTERN = re.compile(r"[a-z]+(_[a-z]+)+")
_UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
_ID_NOTE_PATTERN = re.compile(rf"[a-z_]+={_UUID_PATTERN.pattern}")


def redact_event(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """A structlog processor. `exc_info`, if given, must be the exception itself."""
    error = event.pop("exc_info", None)
    if not _EVENT_NAME_PATTERN.fullmatch(event["event"]):
        event["event"] = REDACTED
    for field, value in event.items():
        if field not in TEXT_FIELDS and not _is_number_or_id(value):
            event[field] = REDACTED
    if isinstance(error, BaseException):
        event["exception"] = describe_exception(error)
    return event


def describe_exception(error: BaseException, depth: int = 0) -> dict[str, Any]:
    """Return the type, stack, error codes and causes of `error`, without its message."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{field: getattr(error, field, None) for field in _POSTGRESQL_ERROR_FIELDS},
        "errno": errno.errorcode.get(error.errno or 0) if isinstance(error, OSError) else None,
        "notes": [note for note in getattr(error, "__notes__", ()) if _ID_NOTE_PATTERN.fullmatch(note)],
        "frames": [
            f"{frame.filename}:{frame.lineno} in {frame.name}: {frame.line}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if depth < MAX_CAUSE_DEPTH:
        description["causes"] = [describe_exception(cause, depth + 1) for cause in _list_causes(error)]
    return {field: value for field, value in description.items() if value}


def _list_causes(error: BaseException) -> list[BaseException]:
    if isinstance(error, BaseExceptionGroup):
        return list(error.exceptions[:MAX_GROUP_MEMBERS])
    cause = error.__cause__ or error.__context__
    return [cause] if cause else []


def _is_number_or_id(value: object) -> bool:
    if isinstance(value, str):
        return _UUID_PATTERN.fullmatch(value) is not None
    return value is None or isinstance(value, (int, float, UUID))

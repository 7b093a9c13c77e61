"""Writes the events of the server and its libraries to standard output, one JSON object per line."""

import logging
import warnings
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import TextIO

import structlog
from pydantic_core import to_json
from structlog.typing import EventDict

from porchnote.core.log_redaction import redact_event

# These libraries pass request and row values as arguments, so their format strings are safe to log.
_TEMPLATE_LOGGER_PREFIXES = ("uvicorn", "celery", "kombu", "sqlalchemy.pool")

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

logger = structlog.get_logger()


def configure_logging(log_level: str) -> None:
    """Libraries log from `warning` up, whatever `log_level` is: below that they trace requests and rows."""
    structlog.configure(
        processors=[redact_event, _render_json_line],
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        logger_factory=structlog.BytesLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    logging.basicConfig(handlers=[_LibraryLogHandler(logging.WARNING)], level=logging.WARNING, force=True)
    warnings.showwarning = _log_warning


def _render_json_line(_logger: object, level: str, event: EventDict) -> bytes:
    if request_id := current_request_id.get():
        event["request_id"] = request_id
    return to_json({"time": datetime.now(UTC), "level": level, "event": event.pop("event"), **event})


class _LibraryLogHandler(logging.Handler):
    """Forwards a `logging` record to structlog, without the record's arguments."""

    def emit(self, record: logging.LogRecord) -> None:
        fields: EventDict = {"logger": record.name, "source": f"{record.pathname}:{record.lineno}"}
        if isinstance(record.msg, BaseException):
            fields["exc_info"] = record.msg
        elif record.name.startswith(_TEMPLATE_LOGGER_PREFIXES):
            fields["template"] = str(record.msg).strip().partition("\n")[0]
        if record.exc_info:
            fields["exc_info"] = record.exc_info[1]
        log_event = logger.error if record.levelno >= logging.ERROR else logger.warning
        log_event("library_message", **fields)


def _log_warning(
    message: Warning | str,
    category: type[Warning],
    filename: str,
    lineno: int,
    file: TextIO | None = None,
    line: str | None = None,
) -> None:
    logger.warning("python_warning", error=category.__name__, source=f"{filename}:{lineno}")

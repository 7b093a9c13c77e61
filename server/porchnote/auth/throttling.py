"""Limits attempts per e-mail address in a fixed window, whether or not the address has an account."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from porchnote.auth.keyed_hash import compute_keyed_hash
from porchnote.auth.models import AttemptCounter
from porchnote.core.context import BaseContext
from porchnote.core.errors import RateLimitError


@dataclass(frozen=True)
class Throttle:
    error_code: str
    max_attempts: int
    window: timedelta


PASSWORD_THROTTLE = Throttle("password_throttled", max_attempts=10, window=timedelta(minutes=15))
CODE_REQUEST_THROTTLE = Throttle("code_request_throttled", max_attempts=5, window=timedelta(hours=1))


async def count_attempt(context: BaseContext, throttle: Throttle, email: str) -> None:
    """Count one attempt atomically, and raise past `throttle.max_attempts`."""
    is_window_open = AttemptCounter.window_ends_at > context.now
    new_window_end = context.now + throttle.window
    result = await context.session.execute(
        insert(AttemptCounter)
        .values(key=_build_key(context, throttle, email), attempt_count=1, window_ends_at=new_window_end)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key],
            set_={
                "attempt_count": case((is_window_open, AttemptCounter.attempt_count + 1), else_=1),
                "window_ends_at": case((is_window_open, AttemptCounter.window_ends_at), else_=new_window_end),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.window_ends_at)
    )
    attempt_count, window_ends_at = result.one()
    if attempt_count > throttle.max_attempts:
        raise RateLimitError(
            throttle.error_code,
            f"Too many attempts: max_attempts={throttle.max_attempts}, window={throttle.window}",
            {"retryAfterSeconds": math.ceil((window_ends_at - context.now).total_seconds())},
        )


async def clear_attempts(context: BaseContext, throttle: Throttle, email: str) -> None:
    await context.session.execute(
        update(AttemptCounter)
        .where(AttemptCounter.key == _build_key(context, throttle, email))
        .values(attempt_count=0, window_ends_at=context.now)
    )


def _build_key(context: BaseContext, throttle: Throttle, email: str) -> bytes:
    return compute_keyed_hash(context.settings, throttle.error_code, email)

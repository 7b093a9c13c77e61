"""The description of a periodic job. A package lists its own in `jobs.py`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from porchnote.core.runtime import Runtime


@dataclass(frozen=True)
class PeriodicJob:
    """`run` must be safe to run twice, also concurrently."""

    name: str
    interval: timedelta
    run: Callable[[Runtime], Awaitable[None]]

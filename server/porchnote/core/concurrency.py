"""Keeps slow routes from holding every database connection."""

import asyncio
from collections.abc import AsyncIterator

from fastapi.params import Depends


def build_concurrency_limit(max_request_count: int) -> Depends:
    """Return a route dependency that waits after the body has arrived and before the transaction starts."""
    semaphore = asyncio.Semaphore(max_request_count)

    async def acquire_semaphore() -> AsyncIterator[None]:
        async with semaphore:
            yield

    return Depends(acquire_semaphore, scope="function")

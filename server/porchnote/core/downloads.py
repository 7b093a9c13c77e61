"""Responses that carry an exported file.

The file is complete before the route returns. A failure while it is written is therefore an ordinary error
response and a rollback, and `Content-Length` lets the client detect a transfer that ends early.
"""

import asyncio
import re
from collections.abc import AsyncIterable, AsyncIterator, Awaitable, Callable, Iterator, Sequence
from enum import StrEnum
from io import SEEK_END
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO, Any

from fastapi.responses import Response, StreamingResponse
from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.core.concurrency import build_concurrency_limit
from porchnote.core.context import BaseContext

ROW_BATCH_SIZE = 500
MAX_CONCURRENT_EXPORTS = 4
_EXPORT_LIMIT = build_concurrency_limit(MAX_CONCURRENT_EXPORTS)
_READ_CHUNK_BYTES = 256 * 1024
_UNSAFE_FILE_NAME_CHARACTER = re.compile(r"[^A-Za-z0-9._-]")


class MediaType(StrEnum):
    CSV = "text/csv"
    PDF = "application/pdf"
    ZIP = "application/zip"


def build_download_options(*media_types: MediaType) -> dict[str, Any]:
    """Return the route decorator's arguments for an export: its OpenAPI response and the shared limit."""
    return {
        "dependencies": [_EXPORT_LIMIT],
        "response_class": Response,
        "responses": {200: {"content": {media_type.value: {} for media_type in media_types}}},
    }


async def stream_row_batches(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], batch_size: int = ROW_BATCH_SIZE
) -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
    """Yield the rows of `statement` from a server-side cursor. Other statements can run between batches."""
    result = await session.stream(statement.execution_options(yield_per=batch_size))
    async for rows in result.partitions():
        yield rows


async def build_file_download(
    context: BaseContext,
    file_name: str,
    media_type: MediaType,
    write_content: Callable[[IO[bytes]], Awaitable[None]],
) -> Response:
    """Return a response with what `write_content` writes to a seekable temporary file.

    `file_name` reaches proxies and other apps, so it must not contain patient data.
    """
    file = await asyncio.to_thread(_create_temporary_file, context.settings.storage_directory)
    try:
        await write_content(file)
        size_bytes = file.seek(0, SEEK_END)
    except BaseException:
        file.close()
        raise
    safe_file_name = _UNSAFE_FILE_NAME_CHARACTER.sub("_", file_name)
    return StreamingResponse(
        _read_chunks(file),
        media_type=media_type,
        headers={
            "Content-Disposition": f'attachment; filename="{safe_file_name}"',
            "Content-Length": str(size_bytes),
        },
    )


async def build_chunked_download(
    context: BaseContext, file_name: str, media_type: MediaType, chunks: AsyncIterable[bytes]
) -> Response:
    """Return a response with the concatenation of `chunks`."""

    async def write_chunks(file: IO[bytes]) -> None:
        async for chunk in chunks:
            await asyncio.to_thread(file.write, chunk)

    return await build_file_download(context, file_name, media_type, write_chunks)


def _create_temporary_file(storage_directory: Path) -> IO[bytes]:
    """The file is on the volume that the operator encrypts. It has no name, so a crash leaves no copy."""
    storage_directory.mkdir(parents=True, exist_ok=True)
    return TemporaryFile(dir=storage_directory)


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(_READ_CHUNK_BYTES):
            yield chunk

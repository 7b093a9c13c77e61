"""Photo files in the private storage directory."""

import asyncio
import os
from contextlib import suppress
from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from porchnote.core.settings import Settings


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


def get_photo_path(
    settings: Settings, org_id: UUID, photo_id: UUID, size: PhotoSize = PhotoSize.FULL
) -> Path:
    """The first two digits of `photo_id` spread an organisation's files over 256 directories."""
    return settings.storage_directory / "photos" / str(org_id) / photo_id.hex[:2] / f"{photo_id}-{size}.jpg"


async def read_photo_file(
    settings: Settings, org_id: UUID, photo_id: UUID, size: PhotoSize = PhotoSize.FULL
) -> bytes:
    """Return the JPEG of a photo that has a `Photo` row. The caller has checked access."""
    async with aiofiles.open(get_photo_path(settings, org_id, photo_id, size), "rb") as file:
        return await file.read()


async def write_photo_files(
    settings: Settings, org_id: UUID, photo_id: UUID, jpegs: dict[PhotoSize, bytes]
) -> None:
    """Return once every file would survive a power failure, or remove them all and raise `OSError`.

    The write is not atomic. No reader opens a file before its `Photo` row commits, and a retry
    overwrites what a killed process left.
    """
    paths = {size: get_photo_path(settings, org_id, photo_id, size) for size in jpegs}
    try:
        for size, path in paths.items():
            await _write_durable_file(path, jpegs[size], settings.storage_directory)
    except OSError:
        for path in paths.values():
            with suppress(OSError):
                await aiofiles.os.remove(path)
        raise


async def _write_durable_file(path: Path, content: bytes, root: Path) -> None:
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    async with aiofiles.open(path, "wb", opener=_open_private_file) as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    await asyncio.to_thread(_sync_parent_directories, path, root)


def _open_private_file(path: str, flags: int) -> int:
    return os.open(path, flags, 0o600)


def _sync_parent_directories(path: Path, root: Path) -> None:
    for directory in path.relative_to(root).parents:
        descriptor = os.open(root / directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)

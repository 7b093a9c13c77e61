"""Stores and serves a visit's photos. A photo can arrive before its note, or after the submission."""

from typing import BinaryIO
from uuid import UUID

import structlog
from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.charting.models import Note, Photo
from porchnote.core.context import RequestContext
from porchnote.core.errors import ApiError, PayloadTooLargeError
from porchnote.core.limits import MAX_PHOTO_BYTES
from porchnote.core.records import build_access_error, get_record
from porchnote.notifications.service import publish_change
from porchnote.photos.images import convert_image
from porchnote.photos.storage import PhotoSize, read_photo_file, write_photo_files
from porchnote.visits.models import Visit
from porchnote.visits.service import get_readable_visit, require_current_or_previous_assignee

logger = structlog.get_logger()


class StorageUnavailableError(ApiError):
    status = 503


async def store_photo(
    context: RequestContext, *, visit_id: UUID, photo_id: UUID, file: BinaryIO, size_bytes: int
) -> Photo:
    """Write the files before the row commits. A photo is immutable, so a second upload changes nothing."""
    # The visit is not locked: a clock-out must not wait for an image to be converted.
    visit = await get_record(context, Visit, visit_id)
    require_current_or_previous_assignee(context, visit)
    if size_bytes > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("photo_too_large", f"File exceeds limit_bytes={MAX_PHOTO_BYTES}")

    is_new = await _insert_photo(context, visit, photo_id)
    photo = await _get_visit_photo(context, visit, photo_id)
    if is_new:
        await _write_files(context, photo_id, await convert_image(file))
        record_audit_entry(context, AuditAction.PHOTO_UPLOADED, photo)
        publish_change(context, visit)
    return photo


async def read_photo(context: RequestContext, *, visit_id: UUID, photo_id: UUID, size: PhotoSize) -> bytes:
    visit = await get_readable_visit(context, visit_id)
    photo = await _get_visit_photo(context, visit, photo_id)
    record_audit_entry(context, AuditAction.PHOTO_VIEWED, photo)
    return await read_photo_file(context.settings, context.org_id, photo_id, size)


async def _insert_photo(context: RequestContext, visit: Visit, photo_id: UUID) -> bool:
    """Return False if `photo_id` exists. The insert waits for a concurrent upload of the same id."""
    statement = insert(Photo).values(
        org_id=context.org_id,
        id=photo_id,
        visit_id=visit.id,
        patient_id=visit.patient_id,
        uploaded_by=context.uid,
        uploaded_at=context.now,
    )
    return await context.session.scalar(statement.on_conflict_do_nothing().returning(Photo.id)) is not None


async def _get_visit_photo(context: RequestContext, visit: Visit, photo_id: UUID) -> Photo:
    photo = await get_record(context, Photo, photo_id)
    if photo.visit_id != visit.id and not await _is_listed_in_note(context, visit, photo):
        raise build_access_error(Photo, photo_id)
    return photo


async def _is_listed_in_note(context: RequestContext, visit: Visit, photo: Photo) -> bool:
    """A visit that a manager made from a conflict note lists the photos of the original visit."""
    is_listed = exists().where(Note.visit_id == visit.id, Note.photo_ids.contains([photo.id]))
    return photo.patient_id == visit.patient_id and bool(await context.session.scalar(select(is_listed)))


async def _write_files(context: RequestContext, photo_id: UUID, jpegs: dict[PhotoSize, bytes]) -> None:
    try:
        await write_photo_files(context.settings, context.org_id, photo_id, jpegs)
    except OSError as error:
        logger.error("photo_write_failed", errno=error.errno)
        raise StorageUnavailableError(
            "storage_unavailable", f"Photo storage cannot be written: errno={error.errno}"
        ) from error

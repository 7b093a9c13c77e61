import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import APIRouter, Depends, Response, UploadFile

from porchnote.auth.dependencies import MemberContext
from porchnote.photos import service
from porchnote.photos.schemas import PhotoResponse
from porchnote.photos.storage import PhotoSize

MAX_CONCURRENT_UPLOADS = 4
_upload_semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)

router = APIRouter(prefix="/visits/{visit_id}/photos", tags=["photos"])


async def limit_concurrent_uploads() -> AsyncIterator[None]:
    """Runs after the body has arrived and before the transaction starts.

    Uploads that wait for the one decoder thread would otherwise hold every database connection.
    """
    async with _upload_semaphore:
        yield


@router.put("/{photo_id}", dependencies=[Depends(limit_concurrent_uploads, scope="function")])
async def upload_photo(
    visit_id: UUID, photo_id: UUID, file: UploadFile, context: MemberContext
) -> PhotoResponse:
    photo = await service.store_photo(
        context, visit_id=visit_id, photo_id=photo_id, file=file.file, size_bytes=file.size or 0
    )
    return PhotoResponse.model_validate(photo)


@router.get("/{photo_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
async def get_photo(
    visit_id: UUID, photo_id: UUID, context: MemberContext, size: PhotoSize = PhotoSize.FULL
) -> Response:
    jpeg = await service.read_photo(context, visit_id=visit_id, photo_id=photo_id, size=size)
    return Response(jpeg, media_type="image/jpeg")

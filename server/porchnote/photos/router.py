from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from porchnote.auth.dependencies import MemberContext
from porchnote.core.concurrency import build_concurrency_limit
from porchnote.photos import service
from porchnote.photos.schemas import PhotoResponse
from porchnote.photos.storage import PhotoSize

MAX_CONCURRENT_UPLOADS = 4

router = APIRouter(prefix="/visits/{visit_id}/photos", tags=["photos"])


@router.put("/{photo_id}", dependencies=[build_concurrency_limit(MAX_CONCURRENT_UPLOADS)])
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

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Response, UploadFile

from kickstand.auth.dependencies import CurrentUserOrStaff, identify_optional_caller
from kickstand.core.dependencies import Context, Session
from kickstand.media import service
from kickstand.media.models import PUBLIC_PURPOSES, MediaPurpose, Rendition
from kickstand.media.schemas import MediaKey, UploadedMedia

router = APIRouter(tags=["media"])


@router.post("/media", status_code=HTTPStatus.CREATED)
async def upload_media(
    file: UploadFile,
    purpose: Annotated[MediaPurpose, Form()],
    user: CurrentUserOrStaff,
    context: Context,
    session: Session,
) -> UploadedMedia:
    await service.check_upload_allowed(session, user, purpose)
    # Committing releases the connection while the image waits to be encoded.
    await session.commit()
    content = await file.read()
    media_file = await service.store_media(session, context, owner_id=user.id, purpose=purpose, content=content)
    return UploadedMedia.model_validate(media_file)


@router.get("/media/{key}", dependencies=[Depends(identify_optional_caller)], response_class=Response)
async def download_media(
    key: MediaKey, context: Context, session: Session, size: Rendition = Rendition.FULL
) -> Response:
    media_file = await service.get_media_file(session, key)
    is_public = media_file.purpose in PUBLIC_PURPOSES
    return Response(
        await service.read_media(context, media_file, size),
        media_type=media_file.content_type,
        headers={
            "Cache-Control": "public, max-age=31536000, immutable" if is_public else "private, no-store",
            "X-Content-Type-Options": "nosniff",
        },
    )

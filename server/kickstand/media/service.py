from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from sqlmodel import col, select, update

from kickstand.auth.models import Role
from kickstand.auth.sessions import AuthenticatedUser
from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.errors import ForbiddenError, InvalidFieldError, NotFoundError, RateLimitError, TooLargeError
from kickstand.core.rate_limits import count_recent_records
from kickstand.media.images import encode_renditions
from kickstand.media.models import PUBLIC_PURPOSES, ContentType, MediaFile, MediaPurpose, Rendition

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UPLOADS_PER_HOUR = 200
PDF_SIGNATURE = b"%PDF-"

image_encoding_limiter = CapacityLimiter(2)


async def check_upload_allowed(session: DatabaseSession, user: AuthenticatedUser, purpose: MediaPurpose) -> None:
    if user.role == Role.STAFF:
        return
    if purpose in PUBLIC_PURPOSES:
        raise ForbiddenError("staff_only", f"purpose='{purpose}' needs role 'staff'")
    is_own = MediaFile.owner_id == user.id
    if await count_recent_records(session, MediaFile, is_own, window=timedelta(hours=1)) >= MAX_UPLOADS_PER_HOUR:
        raise RateLimitError("upload_rate_limited", f"user_id={user.id} reached {MAX_UPLOADS_PER_HOUR} uploads an hour")


async def store_media(
    session: DatabaseSession, context: AppContext, *, owner_id: UUID, purpose: MediaPurpose, content: bytes
) -> MediaFile:
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("file_too_large", f"file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}")

    if purpose == MediaPurpose.DOCUMENT and content.startswith(PDF_SIGNATURE):
        content_type, renditions = ContentType.PDF, {Rendition.FULL: content}
    else:
        content_type = ContentType.JPEG
        renditions = await to_thread.run_sync(encode_renditions, content, limiter=image_encoding_limiter)

    media_file = MediaFile(key=uuid4().hex, owner_id=owner_id, purpose=purpose, content_type=content_type)
    for rendition, rendition_content in renditions.items():
        await context.media_store.put_async(get_storage_path(media_file, rendition), rendition_content)
    session.add(media_file)
    await session.flush()
    return media_file


async def get_media_file(session: DatabaseSession, key: str) -> MediaFile:
    media_file = (await session.exec(select(MediaFile).where(MediaFile.key == key))).first()
    if media_file is None:
        raise NotFoundError("media_not_found", f"key={key} does not exist or is private")
    return media_file


async def read_media(context: AppContext, media_file: MediaFile, rendition: Rendition) -> bytes:
    stored_object = await context.media_store.get_async(get_storage_path(media_file, rendition))
    return bytes(await stored_object.bytes_async())


async def check_media_keys(
    session: DatabaseSession, keys: Collection[str], purpose: MediaPurpose, *, field: str
) -> None:
    """Refuse a key uploaded for another purpose, or one that the row rules hide from the caller."""
    statement = select(MediaFile.key, MediaFile.unreferenced_since).where(
        col(MediaFile.key).in_(keys), MediaFile.purpose == purpose
    )
    rows = (await session.exec(statement)).all()
    usable_keys = {key for key, unreferenced_since in rows if unreferenced_since is None}
    if marked_keys := {key for key, _ in rows} - usable_keys:
        usable_keys |= await _cancel_deletion(session, marked_keys)
    if unknown_keys := set(keys) - usable_keys:
        raise InvalidFieldError(field, "unknown_media", f"keys={sorted(unknown_keys)} are not uploads of '{purpose}'")


async def list_pdf_keys(session: DatabaseSession, keys: Collection[str]) -> list[str]:
    statement = select(MediaFile.key).where(col(MediaFile.key).in_(keys), MediaFile.content_type == ContentType.PDF)
    return list(await session.exec(statement)) if keys else []


async def assign_media_owner(session: DatabaseSession, keys: Collection[str], owner_id: UUID) -> None:
    """Give the files that the calling staff member uploaded to the customer whose order or offer they describe."""
    await session.exec(
        update(MediaFile)
        .where(col(MediaFile.key).in_(keys), col(MediaFile.owner_id) == session.identity.user_id)
        .values(owner_id=owner_id)
    )


def get_storage_path(media_file: MediaFile, rendition: Rendition) -> str:
    if media_file.content_type == ContentType.PDF:
        return f"{media_file.key}.pdf"
    return f"{media_file.key}-{rendition}.jpg"


async def _cancel_deletion(session: DatabaseSession, keys: Collection[str]) -> set[str]:
    """Clear `unreferenced_since`, and return those of `keys` that a concurrent job has not deleted."""
    statement = update(MediaFile).where(col(MediaFile.key).in_(keys)).values(unreferenced_since=None)
    async with use_system_role(session):
        return set((await session.exec(statement.returning(col(MediaFile.key)))).scalars())

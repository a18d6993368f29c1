from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import col, select

from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.media.models import MediaFile, MediaPurpose, Rendition
from kickstand.media.service import get_storage_path, read_media


async def copy_images(
    session: DatabaseSession, context: AppContext, keys: Sequence[str], *, owner_id: UUID, purpose: MediaPurpose
) -> list[str]:
    """Return a new key for each of `keys`. The originals keep their owner and access, and can be deleted separately."""
    originals = await session.exec(select(MediaFile).where(col(MediaFile.key).in_(keys)))
    copied_keys = []
    for original in sorted(originals, key=lambda media_file: keys.index(media_file.key)):
        copy = MediaFile(key=uuid4().hex, owner_id=owner_id, purpose=purpose, content_type=original.content_type)
        for rendition in Rendition:
            content = await read_media(context, original, rendition)
            await context.media_store.put_async(get_storage_path(copy, rendition), content)
        session.add(copy)
        copied_keys.append(copy.key)
    await session.flush()
    return copied_keys

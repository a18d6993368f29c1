from contextlib import suppress
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete

from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.media.models import PUBLIC_PURPOSES, MediaFile, Rendition
from kickstand.media.service import get_storage_path


async def delete_media(session: DatabaseSession, context: AppContext, *conditions: ColumnElement[bool]) -> int:
    """Delete the uploads that match `conditions` with their stored files, and return how many. Needs the system role.

    The files are deleted before the commit, so a failure keeps the rows and a retry finds the remaining files.
    """
    media_files = (await session.exec(delete(MediaFile).where(*conditions).returning(MediaFile))).scalars().all()
    for path in {get_storage_path(media_file, rendition) for media_file in media_files for rendition in Rendition}:
        with suppress(FileNotFoundError):
            await context.media_store.delete_async(path)
    return len(media_files)


async def delete_private_media(session: DatabaseSession, context: AppContext, owner_id: UUID) -> None:
    is_private = col(MediaFile.purpose).not_in(PUBLIC_PURPOSES)
    await delete_media(session, context, col(MediaFile.owner_id) == owner_id, is_private)

from contextlib import suppress
from uuid import UUID

from sqlmodel import col, delete

from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.media.models import PUBLIC_PURPOSES, MediaFile, Rendition
from kickstand.media.service import get_storage_path


async def delete_private_media(session: DatabaseSession, context: AppContext, owner_id: UUID) -> None:
    """Delete the private uploads of `owner_id` and their stored files. Needs the system role.

    The files are deleted before the commit, so a failure keeps the rows and a retry finds the remaining files.
    """
    statement = (
        delete(MediaFile)
        .where(col(MediaFile.owner_id) == owner_id, col(MediaFile.purpose).not_in(PUBLIC_PURPOSES))
        .returning(MediaFile)
    )
    media_files = (await session.exec(statement)).scalars()
    for path in {get_storage_path(media_file, rendition) for media_file in media_files for rendition in Rendition}:
        with suppress(FileNotFoundError):
            await context.media_store.delete_async(path)

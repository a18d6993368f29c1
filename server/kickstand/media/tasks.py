from datetime import timedelta

from sqlmodel import col, select

from kickstand.core.context import AppContext, PeriodicJob
from kickstand.core.models import get_current_time
from kickstand.media.deletion import delete_media
from kickstand.media.models import MediaFile
from kickstand.media.references import mark_unreferenced_media

# A draft on a phone holds the keys of its photos, and must still be valid when the user returns to it.
UNREFERENCED_RETENTION = timedelta(days=30)
DELETION_BATCH_SIZE = 100


async def delete_unreferenced_media(context: AppContext) -> None:
    """Delete the uploads that were never attached to a record, or were removed from one."""
    is_expired = col(MediaFile.unreferenced_since) < get_current_time() - UNREFERENCED_RETENTION
    batch_ids = select(MediaFile.id).where(is_expired).limit(DELETION_BATCH_SIZE)
    async with context.open_system_session() as session:
        await mark_unreferenced_media(session)
        await session.commit()
        # Repeating the condition makes the DELETE skip a row whose mark a concurrent request has cleared.
        while await delete_media(session, context, col(MediaFile.id).in_(batch_ids), is_expired):
            await session.commit()


PERIODIC_JOBS = [PeriodicJob(delete_unreferenced_media, timedelta(days=1))]

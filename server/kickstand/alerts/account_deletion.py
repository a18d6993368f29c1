from uuid import UUID

from sqlmodel import col, delete

from kickstand.alerts.models import Alert, AlertOptOut, SavedSearch
from kickstand.core.database import DatabaseSession


async def delete_alert_data(session: DatabaseSession, user_id: UUID) -> None:
    """Delete the saved searches, alerts and alert settings of `user_id`. Needs the system role."""
    await session.exec(delete(Alert).where(col(Alert.user_id) == user_id))
    await session.exec(delete(AlertOptOut).where(col(AlertOptOut.user_id) == user_id))
    await session.exec(delete(SavedSearch).where(col(SavedSearch.user_id) == user_id))

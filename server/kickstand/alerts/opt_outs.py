"""The settings of the alerts about saved vehicles. Each kind is enabled until the user opts out."""

from uuid import UUID

from sqlmodel import col, delete, select

from kickstand.alerts.models import AlertKind, AlertOptOut
from kickstand.alerts.schemas import SavedVehicleAlertSettings
from kickstand.core.database import DatabaseSession
from kickstand.core.records import insert_unless_duplicate


async def get_alert_settings(session: DatabaseSession, user_id: UUID) -> SavedVehicleAlertSettings:
    disabled_kinds = set(await session.exec(select(AlertOptOut.kind).where(AlertOptOut.user_id == user_id)))
    return SavedVehicleAlertSettings(
        price_drop=AlertKind.PRICE_DROP not in disabled_kinds,
        available_again=AlertKind.AVAILABLE_AGAIN not in disabled_kinds,
    )


async def set_alert_enabled(session: DatabaseSession, user_id: UUID, kind: AlertKind, *, is_enabled: bool) -> None:
    if is_enabled:
        await session.exec(
            delete(AlertOptOut).where(col(AlertOptOut.user_id) == user_id, col(AlertOptOut.kind) == kind)
        )
    else:
        await insert_unless_duplicate(session, AlertOptOut(user_id=user_id, kind=kind))

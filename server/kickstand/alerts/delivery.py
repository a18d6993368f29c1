"""Sends unsent alerts. A user's alerts of one kind, or of one saved search, share a notification."""

from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select

from kickstand.alerts.models import Alert, SavedSearch
from kickstand.alerts.subscriptions import Subscription, build_unsubscribe_url
from kickstand.alerts.text import format_alert_body, format_alert_title
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.notifications.models import TargetType
from kickstand.notifications.service import notify_user
from kickstand.vehicles.models import Vehicle, VehicleStatus

USER_BATCH_SIZE = 50

IS_UNSENT = col(Alert.sent_at).is_(None)


async def send_alert_batch(session: DatabaseSession, settings: Settings) -> bool:
    """Notify the next users who have unsent alerts, and return whether there were any."""
    user_ids = select(Alert.user_id).where(IS_UNSENT).distinct().order_by(col(Alert.user_id)).limit(USER_BATCH_SIZE)
    statement = (
        select(Alert, Vehicle)
        .join(Vehicle)
        .where(IS_UNSENT, col(Alert.user_id).in_(user_ids))
        .order_by(col(Alert.price_cents), col(Alert.vehicle_id))
        .with_for_update(of=Alert, skip_locked=True)
    )
    rows = (await session.exec(statement)).all()

    sent_at = get_current_time()
    alerts_by_subscription: dict[Subscription, list[tuple[Alert, Vehicle]]] = defaultdict(list)
    for alert, vehicle in rows:
        alert.sent_at = sent_at
        if vehicle.status == VehicleStatus.LISTED:
            alerts_by_subscription[Subscription.model_validate(alert)].append((alert, vehicle))
    for subscription, alerts in alerts_by_subscription.items():
        await _notify_subscriber(session, settings, subscription, alerts)
    return bool(rows)


async def _notify_subscriber(
    session: DatabaseSession, settings: Settings, subscription: Subscription, alerts: list[tuple[Alert, Vehicle]]
) -> None:
    search = await session.get(SavedSearch, subscription.saved_search_id) if subscription.saved_search_id else None
    vehicles = [vehicle for _, vehicle in alerts]
    target_type, target_id = _select_target(search, vehicles)
    await notify_user(
        session,
        subscription.user_id,
        title=format_alert_title(subscription.kind, vehicles),
        body=format_alert_body(subscription.kind, search, alerts),
        target_type=target_type,
        target_id=target_id,
        email_body=format_alert_body(subscription.kind, search, alerts, public_url=settings.public_url),
        unsubscribe_url=build_unsubscribe_url(settings, subscription),
    )


def _select_target(search: SavedSearch | None, vehicles: list[Vehicle]) -> tuple[TargetType, UUID | None]:
    if len(vehicles) == 1:
        return TargetType.VEHICLE, vehicles[0].id
    return (TargetType.SAVED_SEARCH, search.id) if search else (TargetType.SAVED_VEHICLES, None)

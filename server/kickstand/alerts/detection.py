"""Turns queued vehicle changes into unsent alerts. The joins run in the database, a batch of changes at a time."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Select, any_, literal, null
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.orm import Mapped
from sqlmodel import col, delete, exists, func, select

from kickstand.alerts.models import Alert, AlertKind, AlertOptOut, SavedSearch, VehicleChange
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.orders.models import Order
from kickstand.vehicles.models import SavedVehicle, listed_vehicles_view
from kickstand.vehicles.search import listed

CHANGE_BATCH_SIZE = 500
MIN_AVAILABLE_AGAIN_INTERVAL = timedelta(days=1)

ALERT_KEY = ["user_id", "vehicle_id", "kind"]
ALERT_COLUMNS = [*ALERT_KEY, "saved_search_id", "price_cents", "previous_price_cents"]
HAS_ENTERED_SHOP = ~col(VehicleChange.was_listed)


async def process_change_batch(session: DatabaseSession) -> bool:
    """Consume the oldest changes, and return whether there were any."""
    oldest_changes = select(VehicleChange.id).order_by(col(VehicleChange.id)).limit(CHANGE_BATCH_SIZE)
    change_ids = list(await session.exec(oldest_changes.with_for_update()))
    if not change_ids:
        return False

    is_in_batch = col(VehicleChange.id) == any_(literal(change_ids, ARRAY(BigInteger)))
    await _queue_price_drops(session, is_in_batch)
    await _queue_available_again(session, is_in_batch)
    await _queue_new_matches(session, is_in_batch)
    await session.exec(delete(VehicleChange).where(is_in_batch))
    return True


async def _queue_price_drops(session: DatabaseSession, is_in_batch: ColumnElement[bool]) -> None:
    is_cheaper = col(VehicleChange.was_listed) & (listed.price_cents < VehicleChange.previous_price_cents)
    statement = _insert_saved_vehicle_alerts(AlertKind.PRICE_DROP, is_in_batch & is_cheaper)
    # An alert is sent again only for a price below its stored price_cents.
    await session.exec(_requeue_on_conflict(statement, statement.excluded.price_cents < Alert.price_cents))


async def _queue_available_again(session: DatabaseSession, is_in_batch: ColumnElement[bool]) -> None:
    condition = is_in_batch & HAS_ENTERED_SHOP & ~_build_has_ordered_condition(col(SavedVehicle.user_id))
    statement = _insert_saved_vehicle_alerts(AlertKind.AVAILABLE_AGAIN, condition)
    is_repeat_allowed = col(Alert.sent_at) < get_current_time() - MIN_AVAILABLE_AGAIN_INTERVAL
    await session.exec(_requeue_on_conflict(statement, is_repeat_allowed))


async def _queue_new_matches(session: DatabaseSession, is_in_batch: ColumnElement[bool]) -> None:
    is_saved = exists().where(col(SavedVehicle.user_id) == SavedSearch.user_id, listed.id == SavedVehicle.vehicle_id)
    has_entered_price_range = col(VehicleChange.previous_price_cents) > col(SavedSearch.price_max_cents)
    matches: Select[*tuple[object, ...]] = (
        Select(
            col(SavedSearch.user_id),
            listed.id,
            literal(AlertKind.NEW_MATCH.value),
            col(SavedSearch.id),
            listed.price_cents,
            col(VehicleChange.previous_price_cents),
        )
        .join_from(VehicleChange, listed_vehicles_view, listed.id == VehicleChange.vehicle_id)
        .join(SavedSearch, col(SavedSearch.created_at) < VehicleChange.created_at)
        .where(
            is_in_batch,
            col(SavedSearch.is_alert_enabled),
            HAS_ENTERED_SHOP | has_entered_price_range,
            ~is_saved,
            ~_build_has_ordered_condition(col(SavedSearch.user_id)),
            *_build_saved_filter_conditions(),
        )
    )
    await session.exec(insert(Alert).from_select(ALERT_COLUMNS, matches).on_conflict_do_nothing())


def _build_saved_filter_conditions() -> list[ColumnElement[bool]]:
    """The filters and search terms of the Shop, with their values read from each saved search."""
    return [
        (func.cardinality(SavedSearch.type) == 0) | (listed.type == any_(col(SavedSearch.type))),
        (func.cardinality(SavedSearch.make_keys) == 0) | (listed.make_key == any_(col(SavedSearch.make_keys))),
        col(SavedSearch.year_min).is_(None) | (listed.year >= SavedSearch.year_min),
        col(SavedSearch.year_max).is_(None) | (listed.year <= SavedSearch.year_max),
        col(SavedSearch.price_min_cents).is_(None) | (listed.price_cents >= SavedSearch.price_min_cents),
        col(SavedSearch.price_max_cents).is_(None) | (listed.price_cents <= SavedSearch.price_max_cents),
        col(SavedSearch.mileage_max).is_(None) | (listed.mileage <= SavedSearch.mileage_max),
        listed.search_text.like(func.all(SavedSearch.term_patterns)),
    ]


def _build_has_ordered_condition(user_id: Mapped[UUID]) -> ColumnElement[bool]:
    """Whether `user_id` has an order for the vehicle. Such a buyer gets no alert when that order releases it."""
    return exists().where(col(Order.buyer_id) == user_id, col(Order.vehicle_id) == listed.id)


def _insert_saved_vehicle_alerts(kind: AlertKind, condition: ColumnElement[bool]) -> Insert:
    has_opted_out = exists().where(col(AlertOptOut.user_id) == SavedVehicle.user_id, col(AlertOptOut.kind) == kind)
    alerts: Select[*tuple[object, ...]] = (
        Select(
            col(SavedVehicle.user_id),
            listed.id,
            literal(kind.value),
            null(),
            listed.price_cents,
            func.max(VehicleChange.previous_price_cents),
        )
        .join_from(VehicleChange, listed_vehicles_view, listed.id == VehicleChange.vehicle_id)
        .join(SavedVehicle, listed.id == SavedVehicle.vehicle_id)
        .where(condition, col(SavedVehicle.created_at) < VehicleChange.created_at, ~has_opted_out)
        .group_by(col(SavedVehicle.user_id), listed.id, listed.price_cents)
    )
    return insert(Alert).from_select(ALERT_COLUMNS, alerts)


def _requeue_on_conflict(statement: Insert, condition: ColumnElement[bool]) -> Insert:
    values = {name: statement.excluded[name] for name in ["price_cents", "previous_price_cents", "sent_at"]}
    return statement.on_conflict_do_update(index_elements=ALERT_KEY, set_=values, where=condition)

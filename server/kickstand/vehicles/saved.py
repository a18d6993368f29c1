"""A user's saved vehicles."""

from uuid import UUID

from sqlmodel import col, delete, select

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError
from kickstand.core.pagination import Keyset, Page, PageQuery, fetch_page
from kickstand.core.records import insert_unless_duplicate
from kickstand.vehicles.models import SavedVehicle, Vehicle
from kickstand.vehicles.schemas import VehicleSummary
from kickstand.vehicles.service import get_vehicle

MAX_SAVED_VEHICLES = 500

NEWEST_FIRST = Keyset(col(SavedVehicle.created_at), col(SavedVehicle.vehicle_id), is_descending=True)


async def list_saved_vehicles(session: DatabaseSession, user_id: UUID, query: PageQuery) -> Page[VehicleSummary]:
    statement = (
        select(Vehicle, SavedVehicle.created_at, SavedVehicle.vehicle_id)
        .join(SavedVehicle)
        .where(SavedVehicle.user_id == user_id)
    )
    return await fetch_page(
        session, statement, NEWEST_FIRST, query, lambda row: VehicleSummary.model_validate(row.Vehicle)
    )


async def list_saved_vehicle_ids(session: DatabaseSession, user_id: UUID) -> list[UUID]:
    return list(await session.exec(select(Vehicle.id).join(SavedVehicle).where(SavedVehicle.user_id == user_id)))


async def save_vehicle(session: DatabaseSession, user_id: UUID, vehicle_id: UUID) -> None:
    await get_vehicle(session, vehicle_id)
    if len({*await list_saved_vehicle_ids(session, user_id), vehicle_id}) > MAX_SAVED_VEHICLES:
        message = f"user_id={user_id} has {MAX_SAVED_VEHICLES} saved vehicles"
        raise ConflictError("saved_vehicle_limit", message, limit=MAX_SAVED_VEHICLES)
    await insert_unless_duplicate(session, SavedVehicle(user_id=user_id, vehicle_id=vehicle_id))


async def unsave_vehicle(session: DatabaseSession, user_id: UUID, vehicle_id: UUID) -> None:
    await session.exec(
        delete(SavedVehicle).where(col(SavedVehicle.user_id) == user_id, col(SavedVehicle.vehicle_id) == vehicle_id)
    )

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import require_staff
from kickstand.core.dependencies import Session
from kickstand.core.pagination import Page
from kickstand.vehicles import inventory, service
from kickstand.vehicles.schemas import (
    InventoryQuery,
    InventoryVehicle,
    VehicleAction,
    VehicleCreate,
    VehicleSummary,
    VehicleUpdate,
)

router = APIRouter(prefix="/staff/vehicles", tags=["vehicles"], dependencies=[Depends(require_staff)])


@router.get("")
async def list_inventory(query: Annotated[InventoryQuery, Query()], session: Session) -> Page[VehicleSummary]:
    return await inventory.list_inventory(session, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_vehicle(body: VehicleCreate, session: Session) -> InventoryVehicle:
    return inventory.build_inventory_vehicle(await inventory.create_vehicle(session, body))


@router.get("/{vehicle_id}")
async def get_inventory_vehicle(vehicle_id: UUID, session: Session) -> InventoryVehicle:
    return inventory.build_inventory_vehicle(await service.get_vehicle(session, vehicle_id))


@router.put("/{vehicle_id}")
async def update_vehicle(vehicle_id: UUID, body: VehicleUpdate, session: Session) -> InventoryVehicle:
    return inventory.build_inventory_vehicle(await inventory.update_vehicle(session, vehicle_id, body))


@router.post("/{vehicle_id}/{action}")
async def apply_vehicle_action(vehicle_id: UUID, action: VehicleAction, session: Session) -> InventoryVehicle:
    return inventory.build_inventory_vehicle(await inventory.apply_vehicle_action(session, vehicle_id, action))

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from kickstand.auth.dependencies import CurrentUser
from kickstand.core.dependencies import Context, Session
from kickstand.core.pagination import Page, PageQuery
from kickstand.core.query_parser import QueryParser
from kickstand.vehicles import saved, search, service, spelling, staff_router
from kickstand.vehicles.schemas import VehicleDetail, VehiclePage, VehicleQuery, VehicleSummary

router = APIRouter()
vehicle_query_parser = QueryParser(VehicleQuery)


# The three public routes take the most traffic, so they skip the cost of an ORM session.
@router.get("/vehicles", tags=["vehicles"], openapi_extra=vehicle_query_parser.openapi_extra)
async def list_vehicles(request: Request, context: Context) -> VehiclePage:
    query = vehicle_query_parser.parse_request(request)
    return await search.search_vehicles(context.guest_pool, query)


@router.get("/vehicles/makes", tags=["vehicles"])
async def list_vehicle_makes(context: Context) -> list[str]:
    return await spelling.list_makes(context.guest_pool)


@router.get("/vehicles/{vehicle_id}", tags=["vehicles"])
async def get_vehicle(vehicle_id: UUID, context: Context) -> VehicleDetail:
    return await service.get_vehicle_detail(context.guest_pool, vehicle_id)


@router.get("/saved-vehicles", tags=["saved_vehicles"])
async def list_saved_vehicles(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: Session
) -> Page[VehicleSummary]:
    return await saved.list_saved_vehicles(session, user.id, query)


@router.get("/saved-vehicles/ids", tags=["saved_vehicles"])
async def list_saved_vehicle_ids(user: CurrentUser, session: Session) -> list[UUID]:
    return await saved.list_saved_vehicle_ids(session, user.id)


@router.put("/saved-vehicles/{vehicle_id}", status_code=HTTPStatus.NO_CONTENT, tags=["saved_vehicles"])
async def save_vehicle(vehicle_id: UUID, user: CurrentUser, session: Session) -> None:
    await saved.save_vehicle(session, user.id, vehicle_id)


@router.delete("/saved-vehicles/{vehicle_id}", status_code=HTTPStatus.NO_CONTENT, tags=["saved_vehicles"])
async def unsave_vehicle(vehicle_id: UUID, user: CurrentUser, session: Session) -> None:
    await saved.unsave_vehicle(session, user.id, vehicle_id)


router.include_router(staff_router.router)

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from kickstand.alerts import opt_outs, saved_searches, unsubscribe_router
from kickstand.alerts.models import AlertKind
from kickstand.alerts.schemas import (
    AlertSetting,
    SavedSearchCreate,
    SavedSearchDetail,
    SavedVehicleAlertKind,
    SavedVehicleAlertSettings,
)
from kickstand.auth.dependencies import CurrentUser, require_user
from kickstand.core.dependencies import Session

user_router = APIRouter(tags=["alerts"], dependencies=[Depends(require_user)])


@user_router.get("/saved-searches")
async def list_saved_searches(user: CurrentUser, session: Session) -> list[SavedSearchDetail]:
    searches = await saved_searches.list_saved_searches(session, user.id)
    return [saved_searches.build_search_detail(search) for search in searches]


@user_router.post("/saved-searches")
async def save_search(body: SavedSearchCreate, user: CurrentUser, session: Session) -> SavedSearchDetail:
    return saved_searches.build_search_detail(await saved_searches.save_search(session, user.id, body))


@user_router.get("/saved-searches/{saved_search_id}")
async def get_saved_search(saved_search_id: UUID, session: Session) -> SavedSearchDetail:
    return saved_searches.build_search_detail(await saved_searches.get_saved_search(session, saved_search_id))


@user_router.put("/saved-searches/{saved_search_id}/alert", status_code=HTTPStatus.NO_CONTENT)
async def set_saved_search_alert(saved_search_id: UUID, body: AlertSetting, session: Session) -> None:
    search = await saved_searches.get_saved_search(session, saved_search_id)
    search.is_alert_enabled = body.is_enabled


@user_router.delete("/saved-searches/{saved_search_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_saved_search(saved_search_id: UUID, session: Session) -> None:
    await saved_searches.delete_saved_search(session, saved_search_id)


@user_router.get("/saved-vehicle-alerts")
async def get_saved_vehicle_alerts(user: CurrentUser, session: Session) -> SavedVehicleAlertSettings:
    return await opt_outs.get_alert_settings(session, user.id)


@user_router.put("/saved-vehicle-alerts/{kind}", status_code=HTTPStatus.NO_CONTENT)
async def set_saved_vehicle_alert(
    kind: SavedVehicleAlertKind, body: AlertSetting, user: CurrentUser, session: Session
) -> None:
    await opt_outs.set_alert_enabled(session, user.id, AlertKind(kind), is_enabled=body.is_enabled)


router = APIRouter()
router.include_router(user_router)
router.include_router(unsubscribe_router.router)

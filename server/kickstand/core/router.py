from datetime import time
from typing import Annotated, Literal

from fastapi import APIRouter
from pydantic import Field
from sqlmodel import select

from kickstand.core.business_days import calculate_next_cutoff
from kickstand.core.dependencies import Context, PublicSession
from kickstand.core.models import get_current_time
from kickstand.core.schemas import WITHOUT_UTC_OFFSET, ResponseModel

router = APIRouter(tags=["service"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


class StorePolicy(ResponseModel):
    """The operator's settings that the app shows."""

    deposit_cents: int
    reservation_minutes: int
    guarantee_days: int
    guarantee_miles: int
    guarantee_engine_hours: int
    offer_validity_days: int
    trade_credit_validity_days: int
    payout_cutoff: Annotated[time, WITHOUT_UTC_OFFSET]
    time_zone_abbreviation: str = Field(description="The operator's time zone at the next payout cutoff, such as CST.")


@router.get("/health")
async def get_health() -> Health:
    """Succeeds while the process runs."""
    return Health()


@router.get("/ready")
async def get_readiness(session: PublicSession) -> Health:
    """Succeeds while the database answers."""
    await session.exec(select(1))
    return Health()


@router.get("/store-policy")
async def get_store_policy(context: Context) -> StorePolicy:
    public_settings = context.settings.model_dump(include=set(StorePolicy.model_fields))
    next_cutoff = calculate_next_cutoff(get_current_time(), context.settings)
    return StorePolicy(**public_settings, time_zone_abbreviation=next_cutoff.strftime("%Z"))

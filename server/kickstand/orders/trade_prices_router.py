"""Prices after a trade-in. They are a read of their own, so that the vehicle list stays the same for every caller."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import require_user
from kickstand.core.dependencies import Session
from kickstand.core.schemas import PositiveCents, ResponseModel
from kickstand.offers.trades import TradeIn, get_usable_trade
from kickstand.orders.schemas import OrderPrice
from kickstand.pricing import calculate_price_breakdown

router = APIRouter(tags=["offers"], dependencies=[Depends(require_user)])


class PricesAfterTrade(ResponseModel):
    trade: TradeIn
    prices: list[OrderPrice]


@router.get("/offers/{offer_id}/prices-after-trade")
async def get_prices_after_trade(
    offer_id: UUID, price_cents: Annotated[list[PositiveCents], Query(max_length=100)], session: Session
) -> PricesAfterTrade:
    trade = await get_usable_trade(session, offer_id)
    breakdowns = [calculate_price_breakdown(price, trade.offer_cents, trade.lien_payoff_cents) for price in price_cents]
    return PricesAfterTrade(trade=trade, prices=[OrderPrice.model_validate(breakdown) for breakdown in breakdowns])

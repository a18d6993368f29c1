"""The price formulas, as pure functions of integer cents."""

from dataclasses import dataclass


@dataclass(frozen=True)
class PriceBreakdown:
    price_cents: int
    trade_credit_cents: int
    negative_equity_cents: int
    excess_payout_cents: int
    due_cents: int
    fees_cents: int = 0
    delivery_cents: int = 0


@dataclass(frozen=True)
class SaleProceeds:
    lien_payoff_cents: int
    seller_payout_cents: int
    shortfall_cents: int


def calculate_sale_proceeds(offer_cents: int, lien_payoff_cents: int = 0) -> SaleProceeds:
    """Split an offer between the lienholder, who is paid first, and the seller, who covers any shortfall."""
    equity_cents = offer_cents - lien_payoff_cents
    return SaleProceeds(
        lien_payoff_cents=lien_payoff_cents,
        seller_payout_cents=max(equity_cents, 0),
        shortfall_cents=max(-equity_cents, 0),
    )


def calculate_price_breakdown(price_cents: int, offer_cents: int = 0, lien_payoff_cents: int = 0) -> PriceBreakdown:
    """Price a purchase. `offer_cents` and `lien_payoff_cents` describe the trade-in, if there is one."""
    proceeds = calculate_sale_proceeds(offer_cents, lien_payoff_cents)
    trade_credit_cents = min(proceeds.seller_payout_cents, price_cents)
    return PriceBreakdown(
        price_cents=price_cents,
        trade_credit_cents=trade_credit_cents,
        negative_equity_cents=proceeds.shortfall_cents,
        excess_payout_cents=proceeds.seller_payout_cents - trade_credit_cents,
        due_cents=price_cents - trade_credit_cents + proceeds.shortfall_cents,
    )

"""The orders and offers that block an account's deletion, each with the step that it waits for."""

from uuid import UUID

from kickstand.account_management.schemas import OutstandingItem, OutstandingReason
from kickstand.core.database import DatabaseSession
from kickstand.core.settings import Settings
from kickstand.messages.models import SubjectType
from kickstand.messages.subjects import format_subject_title
from kickstand.offers.account_deletion import list_outstanding_offers
from kickstand.offers.models import OfferKind, OfferRequest, OfferStatus
from kickstand.orders.account_deletion import list_outstanding_orders
from kickstand.orders.models import Order, OrderStatus


async def list_outstanding_items(session: DatabaseSession, settings: Settings, user_id: UUID) -> list[OutstandingItem]:
    """Needs the system role."""
    orders = await list_outstanding_orders(session, settings, user_id)
    offers = await list_outstanding_offers(session, user_id)
    return [
        *(_build_item(order, SubjectType.ORDER, _get_order_reason(order)) for order in orders),
        *(_build_item(offer, SubjectType.OFFER, _get_offer_reason(offer)) for offer in offers),
    ]


def _build_item(subject: Order | OfferRequest, subject_type: SubjectType, reason: OutstandingReason) -> OutstandingItem:
    return OutstandingItem(
        subject_type=subject_type, subject_id=subject.id, subject_title=format_subject_title(subject), reason=reason
    )


def _get_order_reason(order: Order) -> OutstandingReason:
    match order.status:
        case OrderStatus.PENDING_PAYMENT:
            return OutstandingReason.PAYMENT
        case OrderStatus.PAID | OrderStatus.PAPERWORK | OrderStatus.SCHEDULED:
            return OutstandingReason.DELIVERY
        case OrderStatus.DELIVERED:
            return OutstandingReason.GUARANTEE if order.title_received_at else OutstandingReason.TITLE
        case OrderStatus.REFUND_REQUESTED | OrderStatus.REFUNDED | OrderStatus.CANCELLED:
            return OutstandingReason.REFUND


def _get_offer_reason(offer: OfferRequest) -> OutstandingReason:
    if offer.collected_at or offer.status not in {OfferStatus.ACCEPTED, OfferStatus.INSPECTING, OfferStatus.APPLIED}:
        return OutstandingReason.PAYOUT
    if offer.kind == OfferKind.TRADE and offer.status == OfferStatus.ACCEPTED:
        return OutstandingReason.TRADE_CREDIT
    return OutstandingReason.PICKUP

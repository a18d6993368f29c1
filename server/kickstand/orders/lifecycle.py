"""The status table of an order, and the one function that changes a status."""

from sqlalchemy import bindparam
from sqlmodel import insert

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError
from kickstand.core.models import get_current_time
from kickstand.notifications.events import PUBLISH_EVENT, EventTopic, LiveEvent
from kickstand.orders.models import Order, OrderEvent, OrderEventKind, OrderStatus
from kickstand.orders.notices import notify_buyer

AWAITING_BALANCE_STATUSES = {OrderStatus.PAID, OrderStatus.PAPERWORK}
UNDELIVERED_STATUSES = {OrderStatus.PENDING_PAYMENT, *AWAITING_BALANCE_STATUSES, OrderStatus.SCHEDULED}

# Each value is the statuses in which the event can happen and the status that follows. Other events keep the status.
TRANSITIONS: dict[OrderEventKind, tuple[set[OrderStatus], OrderStatus]] = {
    OrderEventKind.DEPOSIT_PAID: ({OrderStatus.PENDING_PAYMENT}, OrderStatus.PAID),
    OrderEventKind.COVERED_BY_TRADE: ({OrderStatus.PENDING_PAYMENT}, OrderStatus.PAID),
    OrderEventKind.FINANCING_SELECTED: ({OrderStatus.PENDING_PAYMENT}, OrderStatus.PAID),
    OrderEventKind.EXPIRED: ({OrderStatus.PENDING_PAYMENT}, OrderStatus.CANCELLED),
    OrderEventKind.FINANCING_DECLINED: (AWAITING_BALANCE_STATUSES, OrderStatus.PENDING_PAYMENT),
    OrderEventKind.PAPERWORK_STARTED: ({OrderStatus.PAID}, OrderStatus.PAPERWORK),
    OrderEventKind.DELIVERY_SCHEDULED: ({OrderStatus.PAPERWORK, OrderStatus.SCHEDULED}, OrderStatus.SCHEDULED),
    OrderEventKind.DELIVERED: ({OrderStatus.SCHEDULED}, OrderStatus.DELIVERED),
    OrderEventKind.TRADE_FAILED_INSPECTION: ({OrderStatus.SCHEDULED}, OrderStatus.CANCELLED),
    OrderEventKind.CANCELLED: (UNDELIVERED_STATUSES, OrderStatus.CANCELLED),
    OrderEventKind.REFUND_REQUESTED: ({OrderStatus.DELIVERED}, OrderStatus.REFUND_REQUESTED),
    OrderEventKind.REFUND_WITHDRAWN: ({OrderStatus.REFUND_REQUESTED}, OrderStatus.DELIVERED),
    OrderEventKind.REFUND_REJECTED: ({OrderStatus.REFUND_REQUESTED}, OrderStatus.DELIVERED),
    OrderEventKind.REFUNDED: ({OrderStatus.REFUND_REQUESTED}, OrderStatus.REFUNDED),
}

_insert_event = insert(OrderEvent).values({name: bindparam(name) for name in OrderEvent.model_fields})
INSERT_AND_PUBLISH_EVENT = PUBLISH_EVENT.add_cte(_insert_event.cte())


async def record_event(
    session: DatabaseSession, order: Order, kind: OrderEventKind, *, amount_cents: int | None = None, note: str = ""
) -> OrderEvent:
    """Apply the event's transition to a locked order, store who caused it, and tell the buyer and staff."""
    if kind in TRANSITIONS:
        source_statuses, next_status = TRANSITIONS[kind]
        if order.status not in source_statuses:
            raise ConflictError("action_not_allowed", f"event '{kind}' cannot happen in status '{order.status}'")
        order.status = next_status
        order.status_changed_at = get_current_time()
    if kind != OrderEventKind.PLACED:
        order.version += 1

    # Whichever request notices an overdue reservation, the deadline is what ends it.
    actor_id = None if kind == OrderEventKind.EXPIRED else session.identity.user_id
    event = OrderEvent(order_id=order.id, actor_id=actor_id, kind=kind, amount_cents=amount_cents, note=note)
    await session.exec(INSERT_AND_PUBLISH_EVENT, params=event.model_dump() | _build_live_event(order).to_parameters())
    await notify_buyer(session, order, event)
    return event


async def publish_order_change(session: DatabaseSession, order: Order) -> None:
    await session.exec(PUBLISH_EVENT, params=_build_live_event(order).to_parameters())


def _build_live_event(order: Order) -> LiveEvent:
    return LiveEvent(topic=EventTopic.ORDERS, record_id=order.id, user_id=order.buyer_id, to_staff=True)

"""Reading and locking orders."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select

from kickstand.core.database import DatabaseRole, DatabaseSession, use_system_role
from kickstand.core.errors import NotFoundError
from kickstand.core.models import get_current_time
from kickstand.orders.models import Order, OrderStatus
from kickstand.orders.schemas import OrderVehicle
from kickstand.vehicles.text import format_vehicle_title

LOCK_ORDER = (
    select(Order).where(Order.id == bindparam("order_id")).with_for_update().execution_options(populate_existing=True)
)
LOCK_OWN_ORDER = LOCK_ORDER.where(Order.buyer_id == bindparam("user_id"))


async def get_order(session: DatabaseSession, order_id: UUID) -> Order:
    order = await session.get(Order, order_id)
    if order is None:
        raise _build_not_found_error(order_id)
    return order


@asynccontextmanager
async def lock_order(session: DatabaseSession, order_id: UUID) -> AsyncIterator[Order]:
    """Lock an order that the caller may read, and run the block in the system role, which alone writes orders.

    Lock the order before its vehicle, trade-in, quote or payment attempts, so that no two changes deadlock.
    """
    identity = session.identity
    statement = LOCK_ORDER if identity.role in {DatabaseRole.STAFF, DatabaseRole.SYSTEM} else LOCK_OWN_ORDER
    async with use_system_role(session):
        order = (await session.exec(statement, params={"order_id": order_id, "user_id": identity.user_id})).first()
        if order is None:
            raise _build_not_found_error(order_id)
        yield order


def is_reservation_overdue(order: Order) -> bool:
    return order.status == OrderStatus.PENDING_PAYMENT and order.payment_due_at <= get_current_time()


def format_order_number(order: Order) -> str:
    return f"KS-{order.number}"


def format_order_title(order: Order) -> str:
    return format_vehicle_title(OrderVehicle.model_validate(order.vehicle))


def _build_not_found_error(order_id: UUID) -> NotFoundError:
    return NotFoundError("order_not_found", f"order_id={order_id} does not exist or belongs to another user")

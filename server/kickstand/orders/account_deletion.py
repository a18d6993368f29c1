"""The part that orders play in deleting an account. The caller holds the system role."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import and_, col, exists, or_, select, update

from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.payment_provider import PaymentStatus
from kickstand.core.settings import Settings
from kickstand.orders.cancellation import close_order
from kickstand.orders.models import IS_OPEN, IS_UNPAID, Order, OrderEvent, OrderEventKind, OrderStatus
from kickstand.payments.models import PaymentAttempt


async def cancel_unpaid_orders(session: DatabaseSession, user_id: UUID) -> None:
    statement = select(Order).where(Order.buyer_id == user_id, IS_UNPAID).with_for_update()
    for order in (await session.exec(statement.execution_options(populate_existing=True))).all():
        await close_order(session, order, OrderEventKind.CANCELLED)


async def list_outstanding_orders(session: DatabaseSession, settings: Settings, user_id: UUID) -> list[Order]:
    """Return the orders that wait for money, a vehicle, a title or the end of the guarantee."""
    has_pending_attempt = exists().where(
        col(PaymentAttempt.subject_id) == Order.id, col(PaymentAttempt.status) == PaymentStatus.PENDING
    )
    is_within_guarantee = and_(
        Order.status == OrderStatus.DELIVERED,
        col(Order.delivered_at) >= get_current_time() - timedelta(days=settings.guarantee_days),
    )
    is_in_progress = and_(Order.status != OrderStatus.PENDING_PAYMENT, IS_OPEN)
    is_outstanding = or_(is_in_progress, is_within_guarantee, has_pending_attempt)
    statement = select(Order).where(Order.buyer_id == user_id, is_outstanding).order_by(col(Order.created_at))
    return list(await session.exec(statement))


async def anonymize_orders(session: DatabaseSession, user_id: UUID) -> None:
    """Clear the address, documents and notes. The vehicle, amounts and times stay as the legal record."""
    order_ids = select(Order.id).where(Order.buyer_id == user_id)
    await session.exec(update(OrderEvent).where(col(OrderEvent.order_id).in_(order_ids)).values(note=""))
    await session.exec(update(Order).where(col(Order.buyer_id) == user_id).values(address=None, documents=[]))

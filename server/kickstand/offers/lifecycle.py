"""The status table of an offer request, and the one function that changes a status."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.sql import ColumnElement
from sqlmodel import and_, col, or_, select

from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.errors import ConflictError, NotFoundError
from kickstand.core.models import get_current_time
from kickstand.notifications.events import EventTopic, publish_event
from kickstand.offers.models import OfferEvent, OfferRequest, OfferStatus

TRANSITIONS: dict[OfferStatus, set[OfferStatus]] = {
    OfferStatus.SUBMITTED: {OfferStatus.OFFERED, OfferStatus.CANCELLED},
    OfferStatus.OFFERED: {OfferStatus.ACCEPTED, OfferStatus.DECLINED, OfferStatus.EXPIRED, OfferStatus.CANCELLED},
    OfferStatus.ACCEPTED: {OfferStatus.INSPECTING, OfferStatus.APPLIED, OfferStatus.EXPIRED, OfferStatus.CANCELLED},
    OfferStatus.INSPECTING: {OfferStatus.PAID, OfferStatus.OFFERED, OfferStatus.CANCELLED},
    OfferStatus.APPLIED: {OfferStatus.ACCEPTED, OfferStatus.INSPECTING, OfferStatus.PAID},
    OfferStatus.DECLINED: set(),
    OfferStatus.EXPIRED: set(),
    OfferStatus.PAID: set(),
    OfferStatus.CANCELLED: set(),
}


async def get_offer(session: DatabaseSession, offer_id: UUID, *, for_update: bool = False) -> OfferRequest:
    statement = select(OfferRequest).where(OfferRequest.id == offer_id)
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    offer = (await session.exec(statement)).first()
    if offer is None:
        raise NotFoundError("offer_not_found", f"offer_id={offer_id} does not exist or belongs to another user")
    return offer


def get_offer_cents(offer: OfferRequest) -> int:
    if offer.offer_cents is None:
        raise ValueError(f"offer_id={offer.id} in status '{offer.status}' has no offer_cents")
    return offer.offer_cents


def get_deadline(offer: OfferRequest) -> datetime | None:
    deadlines = {OfferStatus.OFFERED: offer.offer_expires_at, OfferStatus.ACCEPTED: offer.credit_expires_at}
    return deadlines.get(offer.status)


def get_effective_status(offer: OfferRequest) -> OfferStatus:
    """An offer past its deadline is expired even before the expiry job has run."""
    deadline = get_deadline(offer)
    return OfferStatus.EXPIRED if deadline is not None and deadline <= get_current_time() else offer.status


def build_past_deadline_condition() -> ColumnElement[bool]:
    now = get_current_time()
    return or_(
        and_(OfferRequest.status == OfferStatus.OFFERED, col(OfferRequest.offer_expires_at) <= now),
        and_(OfferRequest.status == OfferStatus.ACCEPTED, col(OfferRequest.credit_expires_at) <= now),
    )


def has_paperwork(offer: OfferRequest) -> bool:
    return bool(offer.doc_keys and offer.identity_doc_keys and offer.payout_ref)


async def publish_offer_change(session: DatabaseSession, offer: OfferRequest) -> None:
    await publish_event(session, EventTopic.OFFERS, offer.id, user_id=offer.user_id, to_staff=True)
    if offer.status == OfferStatus.APPLIED:
        # An order's next step depends on its trade-in's paperwork.
        await publish_event(session, EventTopic.ORDERS, offer.id, user_id=offer.user_id, to_staff=True)


async def update_offer(session: DatabaseSession, offer: OfferRequest, **changes: object) -> None:
    """Write columns that a seller's own role cannot. The caller has locked `offer` under its own row rules."""
    async with use_system_role(session):
        offer.sqlmodel_update(changes)
    await publish_offer_change(session, offer)


async def change_status(session: DatabaseSession, offer: OfferRequest, status: OfferStatus, **changes: object) -> None:
    if status not in TRANSITIONS[offer.status]:
        raise ConflictError("action_not_allowed", f"offer_id={offer.id} cannot go from '{offer.status}' to '{status}'")
    await update_offer(session, offer, status=status, **changes)
    async with use_system_role(session):
        actor_id = session.identity.user_id
        session.add(OfferEvent(offer_id=offer.id, actor_id=actor_id, status=status, offer_cents=offer.offer_cents))

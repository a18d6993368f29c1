"""The status changes of a quote on an order. Callers lock the order first and hold the system role."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from kickstand.core.database import DatabaseSession, is_unique_violation
from kickstand.core.errors import ConflictError, NotFoundError
from kickstand.core.models import get_current_time
from kickstand.financing.models import (
    SELECTED_APPLICATION_INDEX,
    ApplicationStatus,
    FinanceApplication,
    LenderQuote,
    QuoteStatus,
)

# The application's status follows the latest change to one of its quotes.
APPLICATION_STATUS_BY_QUOTE_STATUS = {
    QuoteStatus.OFFERED: ApplicationStatus.QUOTED,
    QuoteStatus.SELECTED: ApplicationStatus.SELECTED,
    QuoteStatus.APPROVED: ApplicationStatus.APPROVED,
    QuoteStatus.DECLINED: ApplicationStatus.DECLINED,
}


def is_quote_unused(application: FinanceApplication, quote: LenderQuote) -> bool:
    """An application finances one order at a time, so selecting a quote also uses up its siblings."""
    is_application_open = application.status in {ApplicationStatus.QUOTED, ApplicationStatus.DECLINED}
    return is_application_open and quote.status == QuoteStatus.OFFERED


def is_quote_selectable(application: FinanceApplication, quote: LenderQuote) -> bool:
    return is_quote_unused(application, quote) and quote.expires_at > get_current_time()


async def claim_quote(
    session: DatabaseSession, quote_id: UUID, *, buyer_id: UUID, order_id: UUID, due_cents: int
) -> LenderQuote:
    """Attach the buyer's own unexpired, unused quote for exactly `due_cents` to an order."""
    application, quote = await _lock_quote(session, quote_id)
    if application.user_id != buyer_id:
        raise _build_not_found_error(quote_id)
    if not is_quote_unused(application, quote):
        raise ConflictError("quote_used", f"quote_id={quote_id} is declined or its application finances an order")
    if quote.expires_at <= get_current_time():
        raise ConflictError("quote_expired", f"quote_id={quote_id} expired at {quote.expires_at.isoformat()}")
    if quote.amount_financed_cents != due_cents:
        raise ConflictError(
            "quote_amount_changed",
            f"amount_financed_cents={quote.amount_financed_cents} does not equal due_cents={due_cents}",
            due_cents=due_cents,
        )

    _set_status(application, quote, QuoteStatus.SELECTED)
    application.order_id = quote.order_id = order_id
    quote.selected_at = get_current_time()
    try:
        await session.flush()
    except IntegrityError as error:
        if is_unique_violation(error, SELECTED_APPLICATION_INDEX):
            message = f"buyer_id={buyer_id} has a financed order that awaits the lender's decision"
            raise ConflictError("financing_pending", message) from None
        raise
    return quote


async def release_quote(session: DatabaseSession, quote_id: UUID) -> None:
    """Make the quote of a cancelled order selectable again. A lender's decision stands."""
    application, quote = await _lock_quote(session, quote_id)
    if quote.status == QuoteStatus.SELECTED:
        _set_status(application, quote, QuoteStatus.OFFERED)
        application.order_id = quote.order_id = None
        quote.selected_at = None


async def approve_quote(session: DatabaseSession, quote_id: UUID, staff_id: UUID) -> LenderQuote:
    return await _record_decision(session, quote_id, staff_id, QuoteStatus.APPROVED)


async def decline_quote(session: DatabaseSession, quote_id: UUID, staff_id: UUID, reasons: list[str]) -> LenderQuote:
    quote = await _record_decision(session, quote_id, staff_id, QuoteStatus.DECLINED)
    quote.decline_reasons = reasons
    return quote


async def _record_decision(
    session: DatabaseSession, quote_id: UUID, staff_id: UUID, decision: QuoteStatus
) -> LenderQuote:
    application, quote = await _lock_quote(session, quote_id)
    if quote.status != QuoteStatus.SELECTED:
        raise ConflictError("quote_not_selected", f"quote_id={quote_id} is in status '{quote.status}', not 'selected'")
    _set_status(application, quote, decision)
    quote.decided_at = get_current_time()
    quote.decided_by = staff_id
    return quote


def _set_status(application: FinanceApplication, quote: LenderQuote, status: QuoteStatus) -> None:
    quote.status = status
    application.status = APPLICATION_STATUS_BY_QUOTE_STATUS[status]


async def _lock_quote(session: DatabaseSession, quote_id: UUID) -> tuple[FinanceApplication, LenderQuote]:
    result = await session.exec(
        select(FinanceApplication, LenderQuote)
        .join(LenderQuote)
        .where(LenderQuote.id == quote_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    row = result.first()
    if row is None:
        raise _build_not_found_error(quote_id)
    return row


def _build_not_found_error(quote_id: UUID) -> NotFoundError:
    return NotFoundError("quote_not_found", f"quote_id={quote_id} does not exist or belongs to another user")

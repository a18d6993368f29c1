"""The staff's view of loans. A loan is identified by the id of its quote."""

from datetime import datetime
from uuid import UUID

from sqlmodel import and_, case, col, literal, select
from sqlmodel.sql.expression import Select

from kickstand.core.database import DatabaseSession
from kickstand.core.errors import NotFoundError
from kickstand.core.pagination import Keyset, Page, fetch_page
from kickstand.financing.models import FinanceApplication, LenderQuote, QuoteStatus
from kickstand.orders.actions import list_staff_actions
from kickstand.orders.financing_schemas import LoanDetail, LoanQuery, LoanStage, LoanSummary
from kickstand.orders.models import Order, OrderStatus
from kickstand.orders.schemas import StaffOrderAction
from kickstand.orders.service import format_order_number
from kickstand.orders.state import load_order_state

# The last three values are the keysets' columns.
LoanRow = tuple[LenderQuote, FinanceApplication, Order, LoanStage, datetime, UUID, int]

IS_APPROVED = col(LenderQuote.status) == QuoteStatus.APPROVED
# IS_APPROVED implies this. It is stated so that the partial indexes of funded and cancelled loans apply.
IS_FINANCED = col(Order.finance_quote_id).is_not(None)
# A prepared statement's generic plan matches a partial index only to a literal value.
IS_CANCELLED = col(Order.status) == literal(OrderStatus.CANCELLED.value, literal_execute=True)
# The conditions are mutually exclusive.
STAGE_CONDITIONS = {
    LoanStage.AWAITING_DECISION: col(LenderQuote.status) == QuoteStatus.SELECTED,
    LoanStage.AWAITING_FUNDING: and_(IS_APPROVED, col(Order.balance_due_at).is_not(None)),
    LoanStage.FUNDED: and_(IS_APPROVED, IS_FINANCED, col(Order.balance_due_at).is_(None), ~IS_CANCELLED),
    LoanStage.DECLINED: col(LenderQuote.status) == QuoteStatus.DECLINED,
    LoanStage.CANCELLED: and_(IS_APPROVED, IS_FINANCED, IS_CANCELLED),
}

OLDEST_FIRST = Keyset(col(LenderQuote.selected_at), col(LenderQuote.id))
NEWEST_FIRST = Keyset(col(LenderQuote.selected_at), col(LenderQuote.id), is_descending=True)
NEWEST_ORDER_FIRST = Keyset(col(Order.number), is_descending=True)
# The order's columns decide whether a loan is funded or cancelled, so those lists follow an index of orders.
KEYSET_BY_STAGE = {
    LoanStage.AWAITING_DECISION: OLDEST_FIRST,
    LoanStage.AWAITING_FUNDING: OLDEST_FIRST,
    LoanStage.FUNDED: NEWEST_ORDER_FIRST,
    LoanStage.DECLINED: NEWEST_FIRST,
    LoanStage.CANCELLED: NEWEST_ORDER_FIRST,
}


async def list_loans(session: DatabaseSession, query: LoanQuery) -> Page[LoanSummary]:
    statement = _select_loans().where(STAGE_CONDITIONS[query.stage])
    return await fetch_page(session, statement, KEYSET_BY_STAGE[query.stage], query, _build_summary)


async def get_loan(session: DatabaseSession, quote_id: UUID) -> LoanDetail:
    row = (await session.exec(_select_loans().where(LenderQuote.id == quote_id))).first()
    if row is None:
        raise _build_not_found_error(quote_id)
    quote, application, order, *_ = row
    state = await load_order_state(session, order)
    is_attached = order.finance_quote_id == quote_id
    detail_fields = {
        "applicant": application,
        "decided_at": quote.decided_at,
        "balance_cents": state.balance_cents,
        "can_record_funding": is_attached and StaffOrderAction.RECORD_FUNDING in list_staff_actions(state),
    }
    return LoanDetail.model_validate(dict(_build_summary(row)) | detail_fields)


async def get_loan_order_id(session: DatabaseSession, quote_id: UUID) -> UUID:
    order_id = (await session.exec(select(LenderQuote.order_id).where(LenderQuote.id == quote_id))).first()
    if order_id is None:
        raise _build_not_found_error(quote_id)
    return order_id


def _select_loans() -> Select[*LoanRow]:
    stage = case(*((condition, stage.value) for stage, condition in STAGE_CONDITIONS.items())).label("stage")
    cursor_columns = col(LenderQuote.selected_at), col(LenderQuote.id), col(Order.number)
    statement: Select[*LoanRow] = Select(LenderQuote, FinanceApplication, Order, stage, *cursor_columns)
    return (
        statement.select_from(LenderQuote)
        .join(FinanceApplication)
        .join(Order, col(Order.id) == LenderQuote.order_id)
        .where(col(LenderQuote.selected_at).is_not(None))
    )


def _build_summary(row: LoanRow) -> LoanSummary:
    quote, application, order, stage, selected_at, quote_id, _ = row
    return LoanSummary.model_validate(
        {
            "id": quote_id,
            "quote": quote,
            "stage": stage,
            "selected_at": selected_at,
            "legal_name": application.legal_name,
            "order_id": order.id,
            "order_number": format_order_number(order),
            "vehicle": order.vehicle,
        }
    )


def _build_not_found_error(quote_id: UUID) -> NotFoundError:
    return NotFoundError("loan_not_found", f"quote_id={quote_id} does not exist or is not selected for an order")

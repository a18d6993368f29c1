from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import CurrentStaff, CurrentUser, require_staff, require_user
from kickstand.core.dependencies import Context, Session
from kickstand.core.pagination import Page
from kickstand.financing.schemas import ApplicationDetail
from kickstand.orders import financing, financing_queue, views
from kickstand.orders.financing_schemas import (
    FinanceApplicationCreate,
    FinanceQuoteSelection,
    LoanDecline,
    LoanDetail,
    LoanQuery,
    LoanSummary,
)
from kickstand.orders.schemas import OrderDetail

router = APIRouter(tags=["finance_applications"])
staff_router = APIRouter(prefix="/staff/loans", tags=["orders"], dependencies=[Depends(require_staff)])


@router.post("/finance-applications", status_code=HTTPStatus.CREATED)
async def create_finance_application(
    body: FinanceApplicationCreate, user: CurrentUser, session: Session, context: Context
) -> ApplicationDetail:
    return await financing.apply_for_financing(session, context, user.id, body)


@router.put("/orders/{order_id}/finance-quote", tags=["orders"], dependencies=[Depends(require_user)])
async def select_finance_quote(
    order_id: UUID, body: FinanceQuoteSelection, session: Session, context: Context
) -> OrderDetail:
    order = await financing.select_finance_quote(session, context.settings, order_id, body.finance_quote_id)
    return await views.load_order_detail(session, context.settings, order)


@staff_router.get("")
async def list_loans(query: Annotated[LoanQuery, Query()], session: Session) -> Page[LoanSummary]:
    return await financing_queue.list_loans(session, query)


@staff_router.get("/{quote_id}")
async def get_loan(quote_id: UUID, session: Session) -> LoanDetail:
    return await financing_queue.get_loan(session, quote_id)


@staff_router.post("/{quote_id}/approve")
async def approve_loan(quote_id: UUID, staff: CurrentStaff, session: Session) -> LoanDetail:
    await financing.approve_loan(session, quote_id, staff.id)
    return await financing_queue.get_loan(session, quote_id)


@staff_router.post("/{quote_id}/decline", tags=["vehicles"])
async def decline_loan(quote_id: UUID, body: LoanDecline, staff: CurrentStaff, session: Session) -> LoanDetail:
    await financing.decline_loan(session, quote_id, staff.id, body.reasons)
    return await financing_queue.get_loan(session, quote_id)


router.include_router(staff_router)

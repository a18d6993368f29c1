from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from kickstand.auth.dependencies import require_staff
from kickstand.core.dependencies import Context, Session
from kickstand.core.pagination import Page
from kickstand.ledger_reports import export, queries
from kickstand.ledger_reports.schemas import LedgerFilter, LedgerQuery, LedgerReportLine, LedgerTotals

router = APIRouter(prefix="/staff/ledger", tags=["offers", "orders"], dependencies=[Depends(require_staff)])


@router.get("")
async def list_ledger(
    query: Annotated[LedgerQuery, Query()], context: Context, session: Session
) -> Page[LedgerReportLine]:
    return await queries.list_ledger(session, context.settings, query)


@router.get("/totals")
async def get_ledger_totals(
    query: Annotated[LedgerFilter, Query()], context: Context, session: Session
) -> LedgerTotals:
    """Sum the period. This reads each of its entries, so the list does not wait for it."""
    return await queries.sum_ledger(session, context.settings, query.period)


@router.get("/export", response_class=Response)
async def export_ledger(query: Annotated[LedgerFilter, Query()], context: Context, session: Session) -> Response:
    return Response(
        await export.export_ledger(session, context.settings, query.period),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="ledger.csv"', "Cache-Control": "private, no-store"},
    )

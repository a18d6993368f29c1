from typing import Annotated

from fastapi import APIRouter, Depends, Query

from kickstand.auth.dependencies import require_staff
from kickstand.core.dependencies import Context, Session
from kickstand.work_queue import queue, search
from kickstand.work_queue.schemas import RecordSearchQuery, RecordSearchResults, WorkQueuePage, WorkQueueQuery

router = APIRouter(prefix="/staff", tags=["offers", "orders", "vehicles"], dependencies=[Depends(require_staff)])


@router.get("/work-queue", tags=["finance_applications", "messages"])
async def list_work_queue(
    query: Annotated[WorkQueueQuery, Query()], context: Context, session: Session
) -> WorkQueuePage:
    return await queue.list_work_queue(session, context.settings, query)


@router.get("/search")
async def search_records(query: Annotated[RecordSearchQuery, Query()], session: Session) -> RecordSearchResults:
    return await search.search_records(session, query.search_query)

"""Everything that waits for staff, in one list. It is derived from the records on each request and never stored."""

from collections import Counter
from datetime import UTC

from kickstand.core.business_days import calculate_next_cutoff
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.work_queue.message_items import list_message_items
from kickstand.work_queue.offer_items import list_offer_items
from kickstand.work_queue.order_items import list_order_items
from kickstand.work_queue.schemas import (
    CATEGORY_BY_KIND,
    WorkCategory,
    WorkCategoryCount,
    WorkItem,
    WorkQueuePage,
    WorkQueueQuery,
)


async def list_work_queue(session: DatabaseSession, settings: Settings, query: WorkQueueQuery) -> WorkQueuePage:
    items = [
        *await list_offer_items(session, settings),
        *await list_order_items(session, settings),
        *await list_message_items(session, settings),
    ]
    item_counts = Counter(CATEGORY_BY_KIND[item.kind] for item in items)

    remaining_items = [
        item
        for item in sorted(items, key=_build_sort_key)
        if query.category in {None, CATEGORY_BY_KIND[item.kind]} and _build_sort_key(item) > (query.cursor or "")
    ]
    page_items = remaining_items[: query.limit]
    return WorkQueuePage(
        items=page_items,
        next_cursor=_build_sort_key(page_items[-1]) if len(remaining_items) > query.limit else None,
        counts=[WorkCategoryCount(category=category, item_count=item_counts[category]) for category in WorkCategory],
        next_payout_cutoff_at=calculate_next_cutoff(get_current_time(), settings),
    )


def _build_sort_key(item: WorkItem) -> str:
    """Return a string that sorts by deadline and is unique, so that it also serves as the cursor."""
    return f"{item.due_at.astimezone(UTC):%Y%m%d%H%M%S%f}:{item.id}"

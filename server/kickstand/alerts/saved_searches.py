from typing import Any
from uuid import UUID

from sqlmodel import col, delete, select

from kickstand.alerts.models import SavedSearch
from kickstand.alerts.schemas import SavedSearchCreate, SavedSearchDetail
from kickstand.alerts.text import format_search_title
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import ConflictError, NotFoundError
from kickstand.vehicles.schemas import SearchCriteria
from kickstand.vehicles.search import build_term_patterns
from kickstand.vehicles.spelling import build_search_key

MAX_SAVED_SEARCHES = 25


def build_search_detail(search: SavedSearch) -> SavedSearchDetail:
    return SavedSearchDetail(**search.model_dump(), title=format_search_title(search))


async def list_saved_searches(session: DatabaseSession, user_id: UUID) -> list[SavedSearch]:
    statement = select(SavedSearch).where(SavedSearch.user_id == user_id).order_by(col(SavedSearch.created_at).desc())
    return list(await session.exec(statement))


async def get_saved_search(session: DatabaseSession, saved_search_id: UUID) -> SavedSearch:
    search = await session.get(SavedSearch, saved_search_id)
    if search is None:
        raise NotFoundError("saved_search_not_found", f"saved_search_id={saved_search_id} does not exist")
    return search


async def save_search(session: DatabaseSession, user_id: UUID, body: SavedSearchCreate) -> SavedSearch:
    """Saving the criteria of an existing search enables its alert, and adds no second search."""
    criteria: dict[str, Any] = body.model_dump(mode="json") | {
        "search_query": body.search_query.lower(),
        "type": sorted(set(map(str, body.type))),
        "make": sorted(set(body.make)),
    }
    searches = await list_saved_searches(session, user_id)
    for search in searches:
        if search.model_dump(include=set(SearchCriteria.model_fields)) == criteria:
            search.is_alert_enabled = True
            return search

    if len(searches) >= MAX_SAVED_SEARCHES:
        message = f"user_id={user_id} has {MAX_SAVED_SEARCHES} saved searches"
        raise ConflictError("saved_search_limit", message, limit=MAX_SAVED_SEARCHES)
    search = SavedSearch(
        **criteria,
        user_id=user_id,
        make_keys=[build_search_key(make) for make in body.make],
        term_patterns=build_term_patterns(body.search_query),
    )
    session.add(search)
    return search


async def delete_saved_search(session: DatabaseSession, saved_search_id: UUID) -> None:
    await session.exec(delete(SavedSearch).where(col(SavedSearch.id) == saved_search_id))

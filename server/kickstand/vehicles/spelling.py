"""The makes and models in stock, and the correction of search terms to their words."""

import re
from difflib import get_close_matches

from sqlalchemy import literal_column, true, tuple_
from sqlmodel import select

from kickstand.core.guest_pool import GuestPool
from kickstand.vehicles.models import VehicleType, listed_vehicles_view

MIN_SIMILARITY = 0.75

# A recursive query that reads one index entry for each distinct pair, where DISTINCT would read every vehicle.
_listed = listed_vehicles_view.c
# The limit is a literal, because a generic plan takes a bound limit to be a tenth of the rows.
_first_name = select(_listed.make, _listed.model).order_by(_listed.make, _listed.model).limit(literal_column("1"))
_names = select(*_first_name.subquery().c).cte("names", recursive=True)
_next_name = _first_name.where(tuple_(_listed.make, _listed.model) > tuple_(*_names.c)).correlate(_names).lateral()
_all_names = _names.union_all(select(*_next_name.c).select_from(_names.join(_next_name, true())))
SELECT_LISTED_NAMES = select(_all_names.c.make, _all_names.c.model)


def build_search_key(text: str) -> str:
    """Apply the normalisation of the `make_key` and `search_text` columns."""
    return re.sub("[^a-z0-9]", "", text.lower())


async def list_makes(pool: GuestPool) -> list[str]:
    """Return one spelling of each make in stock, preferring a capitalised one."""
    makes = sorted({make for make, _model in await pool.fetch_rows(SELECT_LISTED_NAMES)}, key=str.swapcase)
    makes_by_key = {build_search_key(make): make for make in makes}
    return [makes_by_key[key] for key in sorted(makes_by_key)]


async def correct_search_query(pool: GuestPool, search_query: str) -> str | None:
    """Replace each word that matches nothing in stock with the closest one that does. Return None if none changes."""
    names = [*(" ".join(row) for row in await pool.fetch_rows(SELECT_LISTED_NAMES)), *VehicleType]
    name_keys = [build_search_key(name) for name in names]
    words = {build_search_key(word) for name in names for word in [*name.split(), *re.findall("[A-Za-z]{3,}", name)]}

    def correct_term(term: str) -> str:
        # A different number is a different year or engine size, not a misspelling.
        if not term.isalpha() or any(term in name_key for name_key in name_keys):
            return term
        return next(iter(get_close_matches(term, words, n=1, cutoff=MIN_SIMILARITY)), term)

    terms = [build_search_key(term) for term in search_query.split()]
    corrected_terms = [correct_term(term) for term in terms]
    return " ".join(corrected_terms) if corrected_terms != terms else None

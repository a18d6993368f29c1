import type { SavedSearchCreate, SavedSearchDetail } from '@/api/generated/endpoints';
import type { VehicleFilters } from '@/store/shopSlice';

export type VehicleSearch = VehicleFilters & { searchQuery: string };

/** Converts a search to the form in which the server stores it, so that equal searches compare equal. */
export function buildCriteria(search: VehicleSearch): SavedSearchCreate {
  return {
    search_query: search.searchQuery.trim().replace(/\s+/g, ' ').toLowerCase(),
    type: [...(search.type ?? [])].sort(),
    make: [...(search.make ?? [])].sort(),
    year_min: search.yearMin ?? null,
    year_max: search.yearMax ?? null,
    price_min_cents: search.priceMinCents ?? null,
    price_max_cents: search.priceMaxCents ?? null,
    mileage_max: search.mileageMax ?? null,
  };
}

export function buildVehicleSearch(savedSearch: SavedSearchDetail): VehicleSearch {
  return {
    searchQuery: savedSearch.search_query,
    type: savedSearch.type,
    make: savedSearch.make,
    yearMin: savedSearch.year_min,
    yearMax: savedSearch.year_max,
    priceMinCents: savedSearch.price_min_cents,
    priceMaxCents: savedSearch.price_max_cents,
    mileageMax: savedSearch.mileage_max,
  };
}

export function isSameSearch(savedSearch: SavedSearchDetail, search: VehicleSearch): boolean {
  return JSON.stringify(buildCriteria(buildVehicleSearch(savedSearch))) === JSON.stringify(buildCriteria(search));
}

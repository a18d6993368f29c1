"""Saved searches and alerts in the user's words."""

from collections.abc import Callable

from kickstand.alerts.models import Alert, AlertKind, SavedSearch
from kickstand.core.formatting import format_cents
from kickstand.vehicles.models import Vehicle, VehicleType
from kickstand.vehicles.text import format_vehicle_title

MAX_NAMED_VEHICLES = 5

TYPE_LABELS = {
    VehicleType.MOTORCYCLE: "Motorcycles",
    VehicleType.ATV: "ATVs",
    VehicleType.UTV: "UTVs",
    VehicleType.SNOWMOBILE: "Snowmobiles",
    VehicleType.WATERCRAFT: "Watercraft",
    VehicleType.OTHER: "Other vehicles",
}
SINGLE_VEHICLE_TITLES = {
    AlertKind.NEW_MATCH: "New match: {vehicle}",
    AlertKind.PRICE_DROP: "Price drop: {vehicle}",
    AlertKind.AVAILABLE_AGAIN: "Available again: {vehicle}",
}
MULTIPLE_VEHICLE_TITLES = {
    AlertKind.NEW_MATCH: "{count:,} new matches",
    AlertKind.PRICE_DROP: "Price drops on {count:,} saved vehicles",
    AlertKind.AVAILABLE_AGAIN: "{count:,} saved vehicles are available again",
}
SAVED_VEHICLE_INTRODUCTIONS = {
    AlertKind.PRICE_DROP: "From your saved vehicles, now at a lower price:",
    AlertKind.AVAILABLE_AGAIN: "From your saved vehicles, back on sale:",
}


def format_search_title(search: SavedSearch) -> str:
    parts = [
        search.search_query and f"“{search.search_query}”",
        ", ".join(search.make),
        ", ".join(TYPE_LABELS[VehicleType(vehicle_type)] for vehicle_type in search.type),
        _format_range(search.year_min, search.year_max, str, "{}+", "{} or older"),
        _format_range(search.price_min_cents, search.price_max_cents, format_cents, "From {}", "Up to {}"),
        "" if search.mileage_max is None else f"Up to {search.mileage_max:,} mi",
    ]
    return " · ".join(filter(None, parts)) or "All vehicles"


def format_alert_title(kind: AlertKind, vehicles: list[Vehicle]) -> str:
    templates = SINGLE_VEHICLE_TITLES if len(vehicles) == 1 else MULTIPLE_VEHICLE_TITLES
    return templates[kind].format(vehicle=format_vehicle_title(vehicles[0]), count=len(vehicles))


def format_alert_body(
    kind: AlertKind, search: SavedSearch | None, alerts: list[tuple[Alert, Vehicle]], *, public_url: str | None = None
) -> str:
    """With `public_url`, the link to its share page follows each vehicle."""
    lines = [f"Saved search: {format_search_title(search)}" if search else SAVED_VEHICLE_INTRODUCTIONS[kind]]
    for alert, vehicle in alerts[:MAX_NAMED_VEHICLES]:
        lines.append(_format_vehicle_line(alert, vehicle))
        if public_url:
            lines.append(f"{public_url}/share/vehicles/{vehicle.id}")
    if len(alerts) > MAX_NAMED_VEHICLES:
        lines.append(f"and {len(alerts) - MAX_NAMED_VEHICLES:,} more")
    return "\n".join(lines)


def _format_vehicle_line(alert: Alert, vehicle: Vehicle) -> str:
    line = f"• {format_vehicle_title(vehicle)}, {format_cents(alert.price_cents)}"
    return f"{line} (was {format_cents(alert.previous_price_cents)})" if alert.kind == AlertKind.PRICE_DROP else line


def _format_range(
    minimum: int | None,
    maximum: int | None,
    format_value: Callable[[int], str],
    minimum_template: str,
    maximum_template: str,
) -> str:
    if minimum is None:
        return "" if maximum is None else maximum_template.format(format_value(maximum))
    if maximum is None:
        return minimum_template.format(format_value(minimum))
    return format_value(minimum) if minimum == maximum else f"{format_value(minimum)} to {format_value(maximum)}"

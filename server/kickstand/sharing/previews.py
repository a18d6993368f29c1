"""What the preview page says about each kind of shared record."""

from dataclasses import dataclass
from textwrap import shorten

from kickstand.content.models import ContentFormat, ContentItem
from kickstand.core.formatting import format_cents, format_date
from kickstand.ride_guides.models import Event, EventKind, Place, PlaceCategory
from kickstand.vehicles.models import Vehicle, VehicleStatus
from kickstand.vehicles.text import format_vehicle_title

MAX_DESCRIPTION_LENGTH = 300

VEHICLE_LABELS = {
    VehicleStatus.LISTED: "For sale",
    VehicleStatus.RESERVED: "Sale pending",
    VehicleStatus.SOLD: "Sold",
    VehicleStatus.ARCHIVED: "No longer available",
}
CONTENT_LABELS = {
    ContentFormat.ARTICLE: "Article",
    ContentFormat.VIDEO: "Video",
    ContentFormat.INFOGRAPHIC: "Infographic",
    ContentFormat.QUIZ: "Quiz",
    ContentFormat.SLIDESHOW: "Slideshow",
    ContentFormat.DIY: "DIY guide",
}
EVENT_LABELS = {EventKind.RALLY: "Rally", EventKind.CHARITY_RIDE: "Charity ride", EventKind.EVENT: "Event"}
PLACE_LABELS = {
    PlaceCategory.SIGHT: "Must-see sight",
    PlaceCategory.ROUTE: "Must-ride route",
    PlaceCategory.BAR: "Biker bar",
}


@dataclass(frozen=True)
class Preview:
    label: str
    title: str
    facts: str
    description: str
    image_key: str | None

    @property
    def excerpt(self) -> str:
        return shorten(self.description, MAX_DESCRIPTION_LENGTH, placeholder="…")


UNAVAILABLE_PREVIEW = Preview(
    label="Not available",
    title="This link no longer leads anywhere",
    facts="",
    description="What was here may have been taken down. There is plenty more in the app.",
    image_key=None,
)


def build_vehicle_preview(vehicle: Vehicle) -> Preview:
    return Preview(
        label=VEHICLE_LABELS[vehicle.status],
        title=format_vehicle_title(vehicle),
        facts=_join_facts(
            format_cents(vehicle.price_cents) if vehicle.status == VehicleStatus.LISTED else None,
            f"{vehicle.mileage:,} mi" if vehicle.mileage is not None else None,
            f"{vehicle.engine_hours:,} hr" if vehicle.engine_hours is not None else None,
        ),
        description=vehicle.description,
        image_key=next(iter(vehicle.photo_keys), None),
    )


def build_content_preview(item: ContentItem) -> Preview:
    return Preview(
        label=CONTENT_LABELS[item.format],
        title=item.title,
        facts="",
        description=item.summary,
        image_key=item.cover_key,
    )


def build_event_preview(event: Event) -> Preview:
    return Preview(
        label=EVENT_LABELS[event.kind],
        title=event.title,
        facts=_join_facts(format_date(event.local_starts_at), event.location_name),
        description=event.description,
        image_key=event.photo_key,
    )


def build_place_preview(place: Place) -> Preview:
    return Preview(
        label=PLACE_LABELS[place.category],
        title=place.title,
        facts=_join_facts(place.location_name, f"{place.length_miles:,.1f} mi long" if place.length_miles else None),
        description=place.description,
        image_key=place.photo_key,
    )


def _join_facts(*facts: str | None) -> str:
    return " · ".join(filter(None, facts))

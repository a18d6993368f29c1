from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from kickstand.core.errors import InvalidFieldError
from kickstand.core.schemas import OptionalShortText, RequestModel, ResponseModel
from kickstand.vehicles.models import VehicleType
from kickstand.vehicles.schemas import SearchCriteria

SavedVehicleAlertKind = Literal["price_drop", "available_again"]


class SavedSearchCreate(SearchCriteria):
    search_query: OptionalShortText = ""

    @model_validator(mode="after")
    def validate_ranges(self) -> Self:
        for field, minimum, maximum in [
            ("year_max", self.year_min, self.year_max),
            ("price_max_cents", self.price_min_cents, self.price_max_cents),
        ]:
            if minimum is not None and maximum is not None and maximum < minimum:
                raise InvalidFieldError(field, "empty_range", f"{field}={maximum} is below the minimum {minimum}")
        return self


class SavedSearchDetail(ResponseModel):
    id: UUID
    title: str
    search_query: str
    type: list[VehicleType]
    make: list[str]
    year_min: int | None
    year_max: int | None
    price_min_cents: int | None
    price_max_cents: int | None
    mileage_max: int | None
    is_alert_enabled: bool


class AlertSetting(RequestModel):
    is_enabled: bool


class SavedVehicleAlertSettings(ResponseModel):
    """Whether each kind of alert is enabled."""

    price_drop: bool
    available_again: bool

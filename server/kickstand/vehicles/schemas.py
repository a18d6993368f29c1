from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from kickstand.core.errors import InvalidFieldError
from kickstand.core.models import get_current_time
from kickstand.core.pagination import Page, PageQuery
from kickstand.core.schemas import Cents, LongText, PositiveCents, RequestModel, ResponseModel, ShortText
from kickstand.media.schemas import MediaKey
from kickstand.vehicles.condition_report import ConditionReport
from kickstand.vehicles.models import TitleStatus, VehicleStatus, VehicleType, VinFormat
from kickstand.vehicles.vin import normalize_vin, validate_vin

Year = Annotated[int, Field(ge=1900, le=2100)]
Mileage = Annotated[int, Field(ge=0, le=1_000_000)]
EngineHours = Annotated[int, Field(ge=0, le=100_000)]


class VehicleDescriptionInput(RequestModel):
    """The fields that staff enter for a listing and a seller enters for an offer request."""

    vin: Annotated[str, Field(max_length=40), AfterValidator(normalize_vin)]
    vin_format: VinFormat = VinFormat.STANDARD
    type: VehicleType
    year: Year
    make: ShortText
    model: ShortText
    mileage: Mileage | None = None
    engine_hours: EngineHours | None = None
    condition: int = Field(ge=1, le=5)

    @model_validator(mode="after")
    def validate_vin_and_year(self) -> Self:
        validate_vin(self.vin, self.vin_format, self.type, self.year)
        max_year = get_current_time().year + 1
        if self.year > max_year:
            raise InvalidFieldError("year", "future_year", f"year={self.year} is after {max_year}")
        return self


class VehicleUpdate(VehicleDescriptionInput):
    price_cents: PositiveCents
    description: LongText = ""
    photo_keys: list[MediaKey] = Field(default=[], max_length=24)
    title_status: TitleStatus | None = None
    condition_report: ConditionReport | None = None


class VehicleCreate(VehicleUpdate):
    status: Literal["draft", "listed"] = "draft"


VehicleSort = Literal["newest", "price_asc", "price_desc"]


class SearchCriteria(RequestModel):
    search_query: str = Field(default="", max_length=100)
    type: list[VehicleType] = Field(default=[], max_length=len(VehicleType))
    make: list[ShortText] = Field(default=[], max_length=50)
    year_min: Year | None = None
    year_max: Year | None = None
    price_min_cents: Cents | None = None
    price_max_cents: Cents | None = None
    mileage_max: Mileage | None = None


class VehicleQuery(SearchCriteria, PageQuery):
    sort: VehicleSort = "newest"


class InventoryQuery(PageQuery):
    search_query: str = Field(default="", max_length=100)
    status: VehicleStatus | None = None


class VehicleSummary(ResponseModel):
    id: UUID
    type: VehicleType
    year: int
    make: str
    model: str
    mileage: int | None
    engine_hours: int | None
    condition: int
    price_cents: int
    photo_keys: list[str]
    status: VehicleStatus
    listed_at: datetime | None
    listed_price_cents: int | None = Field(
        description="The price at `listed_at`. A lower `price_cents` is a price drop."
    )


class VehicleDetail(VehicleSummary):
    vin: str
    vin_format: VinFormat
    description: str
    title_status: TitleStatus | None
    condition_report: ConditionReport | None


class VehiclePage(Page[VehicleSummary]):
    total_count: int | None = Field(description="Set on the first page only, and capped at 1,000.")
    corrected_query: str | None = Field(description="The text searched in place of a misspelt search_query.")


class VehicleAction(StrEnum):
    LIST = "list"
    UNLIST = "unlist"
    ARCHIVE = "archive"


class InventoryVehicle(VehicleDetail):
    allowed_actions: list[VehicleAction]
    has_active_order: bool

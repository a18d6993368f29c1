from enum import StrEnum

from pydantic import Field

from kickstand.core.schemas import ResponseModel
from kickstand.vehicles.models import VehicleType


class ImportField(StrEnum):
    VIN = "vin"
    VIN_FORMAT = "vin_format"
    TYPE = "type"
    YEAR = "year"
    MAKE = "make"
    MODEL = "model"
    TRIM = "trim"
    NAME = "name"
    MILEAGE = "mileage"
    MILEAGE_UNIT = "mileage_unit"
    ENGINE_HOURS = "engine_hours"
    CONDITION = "condition"
    PRICE = "price_cents"
    TITLE_STATUS = "title_status"
    DESCRIPTION = "description"


class ImportOutcome(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"
    HAS_ORDER = "has_order"


class ImportColumn(ResponseModel):
    header: str
    field: ImportField | None = Field(description="Null when the import ignores the column.")


class ImportRowError(ResponseModel):
    row_number: int = Field(description="As a spreadsheet shows it, from 1.")
    field: ImportField | None = Field(description="Null when the error concerns the whole row.")
    header: str | None = Field(description="Null when the file has no column for `field`.")
    value: str
    code: str
    message: str


class ImportRowPreview(ResponseModel):
    row_number: int
    outcome: ImportOutcome
    vin: str
    type: VehicleType
    year: int
    make: str
    model: str
    mileage: int | None
    engine_hours: int | None
    price_cents: int
    stored_price_cents: int | None
    changed_fields: list[ImportField]


class ImportCounts(ResponseModel):
    create_count: int
    update_count: int
    unchanged_count: int
    has_order_count: int
    invalid_count: int
    default_type_count: int = Field(description="New vehicles whose row names no type.")
    default_condition_count: int = Field(description="New vehicles whose row has no condition grade.")


class ImportReport(ImportCounts):
    columns: list[ImportColumn]
    errors: list[ImportRowError] = Field(description="The first 100.")
    rows: list[ImportRowPreview] = Field(description="The first 50 that are not unchanged, with updates first.")
    has_more_errors: bool

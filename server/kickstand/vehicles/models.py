from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, Index, String, column, func, table, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from kickstand.core.models import Record, build_enum_type, build_trigram_index, get_current_time


class VehicleType(StrEnum):
    MOTORCYCLE = "motorcycle"
    ATV = "atv"
    UTV = "utv"
    SNOWMOBILE = "snowmobile"
    WATERCRAFT = "watercraft"
    OTHER = "other"


class VehicleStatus(StrEnum):
    DRAFT = "draft"
    LISTED = "listed"
    RESERVED = "reserved"
    SOLD = "sold"
    ARCHIVED = "archived"


class VinFormat(StrEnum):
    STANDARD = "standard"
    OLDER = "older"
    OFF_ROAD_OR_IMPORTED = "off_road_or_imported"


class TitleStatus(StrEnum):
    CLEAN = "clean"
    REBUILT = "rebuilt"
    SALVAGE = "salvage"
    BILL_OF_SALE = "bill_of_sale"


IN_STOCK_STATUSES = [VehicleStatus.DRAFT, VehicleStatus.LISTED, VehicleStatus.RESERVED]
IN_STOCK_VIN_INDEX = "uq_vehicles_in_stock_vin"
IS_LISTED = text("status = 'listed'")


def _build_search_index(*key_columns: str, included_columns: list[str]) -> Index:
    """With `included_columns`, a search filters and counts its matches without reading the table."""
    return Index(None, "search_text", *key_columns, postgresql_include=included_columns, postgresql_where=IS_LISTED)


class VehicleDescription(SQLModel):
    """The columns that identify and describe a vehicle, in the inventory or in an offer request."""

    vin: str = Field(max_length=17)
    vin_format: VinFormat = Field(sa_type=build_enum_type(VinFormat))
    type: VehicleType = Field(sa_type=build_enum_type(VehicleType))
    year: int
    make: str
    model: str
    mileage: int | None
    engine_hours: int | None
    condition: int
    photo_keys: list[str] = Field(sa_type=ARRAY(String))


class Vehicle(VehicleDescription, Record, table=True):
    __tablename__ = "vehicles"
    __table_args__ = (
        Index(
            IN_STOCK_VIN_INDEX, "vin", unique=True, postgresql_where=text("status IN ('draft', 'listed', 'reserved')")
        ),
        Index(None, "vin"),
        build_trigram_index("vehicles", "vin"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "listed_at", "id", postgresql_where=IS_LISTED),
        Index(None, "price_cents", "id", postgresql_where=IS_LISTED),
        Index(None, "type", "listed_at", "id", postgresql_where=IS_LISTED),
        Index(None, "type", "price_cents", "id", postgresql_where=IS_LISTED),
        Index(None, "make", "model", postgresql_where=IS_LISTED),
        Index(None, "mileage", postgresql_where=IS_LISTED),
        _build_search_index("listed_at", "id", included_columns=["make_key", "price_cents", "mileage"]),
        _build_search_index("price_cents", "id", included_columns=["make_key", "mileage"]),
        _build_search_index("mileage", included_columns=["make_key"]),
        # For the staff search. The expression keeps the planner from using it for equality, where it is slow.
        Index(
            "ix_vehicles_search_text_trigram",
            func.lower(column("search_text")).label("lower"),
            postgresql_using="gin",
            postgresql_ops={"lower": "gin_trgm_ops"},
        ),
    )

    price_cents: int
    description: str
    status: VehicleStatus = Field(default=VehicleStatus.DRAFT, sa_type=build_enum_type(VehicleStatus))
    listed_at: datetime | None = None
    listed_price_cents: int | None = None
    title_status: TitleStatus | None = Field(default=None, sa_type=build_enum_type(TitleStatus))
    condition_report: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # Both columns drop case and punctuation, so that "harley davidson" and "gsxr" match.
    make_key: str = Field(
        default=None, sa_column_args=[Computed("regexp_replace(lower(make), '[^a-z0-9]', '', 'g')", persisted=True)]
    )
    search_text: str = Field(
        default=None,
        sa_column_args=[
            Computed(
                "year::text || ' ' || regexp_replace(lower(make || model), '[^a-z0-9]', '', 'g') || ' ' || type",
                persisted=True,
            )
        ],
    )


class VehicleSearchText(SQLModel, table=True):
    """Each year, make, model and type that a listed vehicle has had. A trigger on `vehicles` adds the rows."""

    __tablename__ = "vehicle_search_texts"

    search_text: str = Field(primary_key=True)
    # Two makes can share a text, because it does not mark where the model starts.
    make_key: str = Field(primary_key=True)
    type: VehicleType = Field(sa_type=build_enum_type(VehicleType))
    year: int


class SavedVehicle(SQLModel, table=True):
    __tablename__ = "saved_vehicles"
    __table_args__ = (Index(None, "user_id", "created_at", "vehicle_id"),)

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", primary_key=True)
    vehicle_id: UUID = Field(foreign_key="vehicles.id", primary_key=True, index=True)
    created_at: datetime = Field(default_factory=get_current_time)


vehicles_table = SQLModel.metadata.tables["vehicles"]

# A view of the rows with status 'listed'. Row-level security on the table would stop LIKE from using its index.
listed_vehicles_view = table(
    "listed_vehicles", *(column(source.name, source.type) for source in vehicles_table.columns)
)

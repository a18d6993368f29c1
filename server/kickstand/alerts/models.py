from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, String, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from kickstand.core.models import Record, build_enum_type


class AlertKind(StrEnum):
    NEW_MATCH = "new_match"
    PRICE_DROP = "price_drop"
    AVAILABLE_AGAIN = "available_again"


class SavedSearch(Record, table=True):
    __tablename__ = "saved_searches"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", index=True)
    search_query: str
    term_patterns: list[str] = Field(sa_type=ARRAY(String))
    type: list[str] = Field(sa_type=ARRAY(String))
    make: list[str] = Field(sa_type=ARRAY(String))
    make_keys: list[str] = Field(sa_type=ARRAY(String))
    year_min: int | None
    year_max: int | None
    price_min_cents: int | None
    price_max_cents: int | None
    mileage_max: int | None
    is_alert_enabled: bool = True


class AlertOptOut(SQLModel, table=True):
    """A kind of alert about saved vehicles that the user has turned off."""

    __tablename__ = "alert_opt_outs"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", primary_key=True)
    kind: AlertKind = Field(sa_type=build_enum_type(AlertKind), primary_key=True)


class VehicleChange(SQLModel, table=True):
    """A vehicle entered the Shop, or its price fell there. A trigger on `vehicles` inserts the row."""

    __tablename__ = "vehicle_changes"

    id: int = Field(sa_type=BigInteger, sa_column_args=[Identity()], primary_key=True)
    vehicle_id: UUID = Field(foreign_key="vehicles.id", ondelete="CASCADE")
    was_listed: bool
    previous_price_cents: int
    created_at: datetime


class Alert(SQLModel, table=True):
    """The latest alert of one kind about one vehicle. The row outlives its delivery, to suppress a repeat."""

    __tablename__ = "alerts"
    __table_args__ = (Index("ix_alerts_unsent", "user_id", postgresql_where=text("sent_at IS NULL")),)

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", primary_key=True)
    vehicle_id: UUID = Field(foreign_key="vehicles.id", ondelete="CASCADE", primary_key=True)
    kind: AlertKind = Field(sa_type=build_enum_type(AlertKind), primary_key=True)
    saved_search_id: UUID | None = Field(foreign_key="saved_searches.id", ondelete="CASCADE", index=True)
    price_cents: int
    previous_price_cents: int
    sent_at: datetime | None

"""Column definitions shared by every table."""

from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum, Index
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum as varchar, because row-level security stops native enum equality from using an index."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda members: list(map(str, members)))


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


def build_trigram_index(table_name: str, column_name: str) -> Index:
    """Return an index that serves LIKE and ILIKE with a wildcard at both ends."""
    name = f"ix_{table_name}_{column_name}_trigram"
    return Index(name, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"})

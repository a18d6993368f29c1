from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type, build_trigram_index


class Role(StrEnum):
    USER = "user"
    STAFF = "staff"


class Topic(StrEnum):
    DIY = "diy"
    TOURING = "touring"
    SPORT = "sport"
    CRUISERS = "cruisers"
    OFF_ROAD = "off_road"
    GEAR = "gear"
    SAFETY = "safety"
    NEW_RIDERS = "new_riders"


class Profile(Record, table=True):
    __tablename__ = "profiles"
    __table_args__ = (build_trigram_index("profiles", "email"),)

    email: str = Field(unique=True)
    name: str = ""
    role: Role = Field(default=Role.USER, sa_type=build_enum_type(Role))
    topics: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    home_zip: str | None = None


class SignInCode(Record, table=True):
    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "client_address", "created_at"))

    email: str
    client_address: str
    code_hash: str
    expires_at: datetime
    attempt_count: int = 0
    used_at: datetime | None = None


class UserSession(Record, table=True):
    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="profiles.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)

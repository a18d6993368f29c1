from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, String, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type, get_current_time

SELECTED_APPLICATION_INDEX = "uq_finance_applications_selected_user_id"


class Employment(StrEnum):
    EMPLOYED = "employed"
    SELF_EMPLOYED = "self_employed"
    MILITARY = "military"
    RETIRED = "retired"
    STUDENT = "student"
    OTHER = "other"


class ApplicationStatus(StrEnum):
    SUBMITTED = "submitted"
    QUOTED = "quoted"
    SELECTED = "selected"
    APPROVED = "approved"
    DECLINED = "declined"


class QuoteStatus(StrEnum):
    OFFERED = "offered"
    SELECTED = "selected"
    APPROVED = "approved"
    DECLINED = "declined"


class FinanceApplication(Record, table=True):
    """A credit application without its SSN. Deleting the account clears the nullable personal columns."""

    __tablename__ = "finance_applications"
    __table_args__ = (
        Index(SELECTED_APPLICATION_INDEX, "user_id", unique=True, postgresql_where=text("status = 'selected'")),
        Index(None, "user_id", "created_at"),
    )

    user_id: UUID | None = Field(foreign_key="profiles.id", ondelete="SET NULL")
    # Not a foreign key, because orders reference lender_quotes and the tables would form a cycle.
    order_id: UUID | None = None
    status: ApplicationStatus = Field(default=ApplicationStatus.SUBMITTED, sa_type=build_enum_type(ApplicationStatus))
    amount_cents: int
    legal_name: str | None
    date_of_birth: date | None
    address: dict[str, str] | None = Field(sa_type=JSONB(none_as_null=True))
    employment: Employment = Field(sa_type=build_enum_type(Employment))
    income_cents: int
    housing_cents: int
    consent_version: str
    consented_at: datetime = Field(default_factory=get_current_time)


class LenderQuote(Record, table=True):
    """One lender's terms. The decision is recorded here, because a buyer can select another quote after a decline."""

    __tablename__ = "lender_quotes"
    __table_args__ = (Index(None, "status", "selected_at", "id", postgresql_where=text("selected_at IS NOT NULL")),)

    application_id: UUID = Field(foreign_key="finance_applications.id", index=True)
    status: QuoteStatus = Field(default=QuoteStatus.OFFERED, sa_type=build_enum_type(QuoteStatus))
    lender_label: str
    amount_financed_cents: int
    apr_bp: int
    term_months: int
    monthly_cents: int
    finance_charge_cents: int
    total_of_payments_cents: int
    expires_at: datetime
    # Unlike the application's order_id, this one outlasts a decline.
    order_id: UUID | None = None
    selected_at: datetime | None = None
    decided_at: datetime | None = None
    decided_by: UUID | None = Field(default=None, foreign_key="profiles.id", ondelete="SET NULL")
    decline_reasons: list[str] = Field(default_factory=list, sa_type=ARRAY(String))

"""The ledger of a period, with the customer and the vehicle of each entry."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row
from sqlalchemy.sql import ColumnElement
from sqlmodel import col, func, select, true
from sqlmodel.sql.expression import Select

from kickstand.auth.erasure import is_profile_erased
from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession
from kickstand.core.models import get_current_time
from kickstand.core.pagination import Keyset, Page, fetch_page
from kickstand.core.settings import Settings
from kickstand.ledger_reports.schemas import LedgerPeriod, LedgerQuery, LedgerReportLine, LedgerTotals
from kickstand.messages.models import SubjectType
from kickstand.messages.subjects import format_subject_title
from kickstand.offers.models import OfferRequest
from kickstand.orders.models import Order
from kickstand.orders.service import format_order_number
from kickstand.payments.ledger import calculate_net_received_cents
from kickstand.payments.models import INCOMING_KINDS, LedgerEntry

NEWEST_FIRST = Keyset(col(LedgerEntry.created_at), col(LedgerEntry.id), is_descending=True)


async def list_ledger(session: DatabaseSession, settings: Settings, query: LedgerQuery) -> Page[LedgerReportLine]:
    is_in_period = build_period_condition(query.period, settings)
    return await fetch_page(session, select_lines(is_in_period), NEWEST_FIRST, query, build_line)


def build_period_condition(period: LedgerPeriod, settings: Settings) -> ColumnElement[bool]:
    """Months and years begin at midnight in the operator's time zone."""
    now = get_current_time().astimezone(settings.operator_time_zone)
    month_start = datetime(now.year, now.month, 1, tzinfo=now.tzinfo)
    year_start = month_start.replace(month=1)
    created_at = col(LedgerEntry.created_at)
    match period:
        case LedgerPeriod.THIS_MONTH:
            return created_at >= month_start
        case LedgerPeriod.LAST_MONTH:
            return (created_at >= (month_start - timedelta(days=1)).replace(day=1)) & (created_at < month_start)
        case LedgerPeriod.THIS_YEAR:
            return created_at >= year_start
        case LedgerPeriod.LAST_YEAR:
            return (created_at >= year_start.replace(year=now.year - 1)) & (created_at < year_start)
        case LedgerPeriod.ALL:
            return true()


def select_lines(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    statement: Select[*tuple[Any, ...]] = Select(
        LedgerEntry, Profile, Order, OfferRequest, col(LedgerEntry.created_at), col(LedgerEntry.id)
    )
    return (
        statement.join(Profile, col(Profile.id) == LedgerEntry.user_id)
        .outerjoin(Order, col(Order.id) == LedgerEntry.subject_id)
        .outerjoin(OfferRequest, col(OfferRequest.id) == LedgerEntry.subject_id)
        .where(condition)
    )


def build_line(row: Row[Any]) -> LedgerReportLine:
    entry, customer, order, offer = row.LedgerEntry, row.Profile, row.Order, row.OfferRequest
    return LedgerReportLine(
        **entry.model_dump(),
        signed_amount_cents=calculate_net_received_cents([entry]),
        subject_type=SubjectType.ORDER if order else SubjectType.OFFER,
        order_number=format_order_number(order) if order else None,
        vehicle_title=format_subject_title(order or offer),
        vin=order.vehicle["vin"] if order else offer.vin,
        customer_name=customer.name,
        customer_email=None if is_profile_erased(customer) else customer.email,
    )


async def sum_ledger(session: DatabaseSession, settings: Settings, period: LedgerPeriod) -> LedgerTotals:
    is_incoming = col(LedgerEntry.kind).in_(INCOMING_KINDS)
    total_cents = func.sum(LedgerEntry.amount_cents)
    statement = select(
        func.coalesce(total_cents.filter(is_incoming), 0), func.coalesce(total_cents.filter(~is_incoming), 0)
    ).where(build_period_condition(period, settings))
    received_cents, sent_cents = (await session.exec(statement)).one()
    return LedgerTotals(received_cents=received_cents, sent_cents=sent_cents, net_cents=received_cents - sent_cents)

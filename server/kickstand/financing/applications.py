"""Routes an application to the lenders and presents their quotes."""

import logging
from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

import anyio
from sqlmodel import col, select, update

from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.errors import InvalidInputError, RateLimitError, UnavailableError
from kickstand.core.lender_provider import ApplicationRefusedError, CreditApplication, LenderProvider, LoanTerms
from kickstand.core.models import get_current_time
from kickstand.core.rate_limits import count_recent_records
from kickstand.financing.models import ApplicationStatus, FinanceApplication, LenderQuote
from kickstand.financing.quotes import is_quote_selectable
from kickstand.financing.schemas import Applicant, ApplicationDetail, ComparedQuote, QuoteTerms

logger = logging.getLogger(__name__)

# Shorter than the app's 15-second request timeout, so that the app receives the cause.
ROUTING_TIMEOUT_SECONDS = 12
MAX_APPLICATIONS_PER_DAY = 10
ALLOWED_TERM_MONTHS = range(24, 85)
STORED_APPLICANT_FIELDS = set(Applicant.model_fields) - {"ssn"}


async def submit_application(
    session: DatabaseSession, lenders: LenderProvider, user_id: UUID, applicant: Applicant, amount_cents: int, vin: str
) -> ApplicationDetail:
    application = FinanceApplication(
        user_id=user_id, amount_cents=amount_cents, **applicant.model_dump(include=STORED_APPLICANT_FIELDS)
    )
    async with use_system_role(session):
        await _check_rate_limit(session, user_id)
        session.add(application)
    # The consent is on record before any data leaves, and no connection is held while the lenders respond.
    await session.commit()

    loan_terms = await _route_application(lenders, _build_credit_application(application, applicant, vin))
    quotes = [
        LenderQuote(application_id=application.id, **asdict(terms))
        for terms in loan_terms
        if _are_terms_usable(terms, amount_cents)
    ]
    async with use_system_role(session):
        session.add_all(quotes)
        application.status = ApplicationStatus.QUOTED if quotes else ApplicationStatus.DECLINED
    return build_application_detail(application, quotes)


async def find_latest_application(session: DatabaseSession, user_id: UUID) -> ApplicationDetail | None:
    """Return the newest application that received quotes, so that a buyer can resume without applying again."""
    has_quotes = select(LenderQuote.id).where(LenderQuote.application_id == FinanceApplication.id).exists()
    application = await session.scalar(
        select(FinanceApplication)
        .where(FinanceApplication.user_id == user_id, has_quotes)
        .order_by(col(FinanceApplication.created_at).desc())
        .limit(1)
    )
    if application is None:
        return None
    quotes = await session.exec(select(LenderQuote).where(LenderQuote.application_id == application.id))
    return build_application_detail(application, quotes.all())


def build_application_detail(application: FinanceApplication, quotes: Sequence[LenderQuote]) -> ApplicationDetail:
    quotes_by_cost = sorted(quotes, key=lambda quote: (quote.total_of_payments_cents, quote.lender_label))
    selectable_quotes = [quote for quote in quotes_by_cost if is_quote_selectable(application, quote)]
    lowest_total_cents = min((quote.total_of_payments_cents for quote in selectable_quotes), default=None)
    lowest_monthly_cents = min((quote.monthly_cents for quote in selectable_quotes), default=None)
    compared_quotes = [
        ComparedQuote(
            **QuoteTerms.model_validate(quote).model_dump(),
            is_selectable=quote in selectable_quotes,
            has_lowest_cost=quote.total_of_payments_cents == lowest_total_cents,
            has_lowest_payment=quote.monthly_cents == lowest_monthly_cents,
        )
        for quote in quotes_by_cost
    ]
    return ApplicationDetail.model_validate(application.model_dump() | {"quotes": compared_quotes})


async def anonymize_applications(session: DatabaseSession, user_id: UUID) -> None:
    """Remove what identifies the applicant. `session` must have the system role."""
    await session.exec(
        update(FinanceApplication)
        .where(col(FinanceApplication.user_id) == user_id)
        .values(user_id=None, legal_name=None, date_of_birth=None, address=None)
    )


async def _check_rate_limit(session: DatabaseSession, user_id: UUID) -> None:
    # The profile lock makes concurrent applications of one user count each other.
    await session.get(Profile, user_id, with_for_update={"key_share": True})
    is_own = FinanceApplication.user_id == user_id
    if (
        await count_recent_records(session, FinanceApplication, is_own, window=timedelta(days=1))
        >= MAX_APPLICATIONS_PER_DAY
    ):
        raise RateLimitError(
            "too_many_applications",
            f"user_id={user_id} reached the limit of {MAX_APPLICATIONS_PER_DAY} applications in 24 hours",
            limit=MAX_APPLICATIONS_PER_DAY,
        )


def _are_terms_usable(terms: LoanTerms, amount_cents: int) -> bool:
    is_unexpired = terms.expires_at > get_current_time()
    return is_unexpired and terms.term_months in ALLOWED_TERM_MONTHS and terms.amount_financed_cents == amount_cents


def _build_credit_application(application: FinanceApplication, applicant: Applicant, vin: str) -> CreditApplication:
    return CreditApplication(
        application_id=application.id,
        amount_cents=application.amount_cents,
        vin=vin,
        legal_name=applicant.legal_name,
        date_of_birth=applicant.date_of_birth,
        address=applicant.address,
        ssn=applicant.ssn,
        employment=applicant.employment,
        annual_income_cents=applicant.income_cents,
        monthly_housing_cents=applicant.housing_cents,
    )


async def _route_application(lenders: LenderProvider, application: CreditApplication) -> list[LoanTerms]:
    """Call the provider. Its exception text can contain the SSN, so it is neither logged nor chained."""
    subject = f"application_id={application.application_id}"
    try:
        with anyio.fail_after(ROUTING_TIMEOUT_SECONDS):
            return await lenders.route_application(application)
    except ApplicationRefusedError:
        raise InvalidInputError("lender_refused", f"the lender provider refused {subject}") from None
    except TimeoutError:
        raise UnavailableError("lender_timeout", f"routing {subject} exceeded {ROUTING_TIMEOUT_SECONDS} s") from None
    except Exception as error:
        logger.warning("routing %s failed with %s", subject, type(error).__name__)
        raise UnavailableError("lender_unavailable", f"the lender provider failed to route {subject}") from None

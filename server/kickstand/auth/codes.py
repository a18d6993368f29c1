"""One-time sign-in codes and their rate limits."""

import secrets
from datetime import datetime, timedelta
from math import ceil

from anyio import CapacityLimiter, to_thread
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlmodel import col, func, select, update

from kickstand.auth.models import SignInCode
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidInputError, RateLimitError, UnavailableError
from kickstand.core.mail import send_mail
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings

CODE_LIFETIME_MINUTES = 10
RESEND_DELAY = timedelta(seconds=60)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_EMAIL = 10
MAX_FAILURES_PER_EMAIL = 10

# OWASP's minimum Argon2id parameters: 19 MiB for each hash, with at most two hashes at a time.
code_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19_456, parallelism=1)])
hashing_limiter = CapacityLimiter(2)


async def send_sign_in_code(session: DatabaseSession, settings: Settings, email: str, client_address: str) -> None:
    await _check_address_limit(session, settings, client_address)
    _check_email_limits(await _lock_recent_codes(session, email))

    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code = SignInCode(
        email=email,
        client_address=client_address,
        code_hash=await to_thread.run_sync(code_hasher.hash, code, limiter=hashing_limiter),
        expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    session.add(sign_in_code)
    # Committing first releases the connection while the SMTP server responds.
    await session.commit()
    try:
        await send_mail(
            settings,
            recipient=email,
            subject=f"{code} is your Kickstand code",
            body=f"Enter {code} in the Kickstand app to sign in. It works for {CODE_LIFETIME_MINUTES} minutes.\n\n"
            "If you didn't ask for this code, you can ignore this email.",
        )
    except UnavailableError:
        # An undelivered code must not start the resend delay.
        await session.delete(sign_in_code)
        await session.commit()
        raise


async def redeem_sign_in_code(session: DatabaseSession, email: str, code: str) -> None:
    """Mark the newest code of `email` as used, or raise if `code` does not match it."""
    sign_in_code = await _count_attempt(session, email)
    if not await to_thread.run_sync(code_hasher.verify, code, sign_in_code.code_hash, limiter=hashing_limiter):
        raise InvalidInputError("code_incorrect", "code does not match the newest code sent to email")

    result = await session.exec(
        update(SignInCode)
        .where(col(SignInCode.id) == sign_in_code.id, col(SignInCode.used_at).is_(None))
        .values(used_at=get_current_time())
    )
    if result.rowcount == 0:
        raise InvalidInputError("code_expired", "code was used by a concurrent request")


async def _count_attempt(session: DatabaseSession, email: str) -> SignInCode:
    recent_codes = await _lock_recent_codes(session, email)
    _check_failure_limit(recent_codes)
    newest_code = recent_codes[-1] if recent_codes else None
    if newest_code is None or newest_code.used_at or newest_code.expires_at <= get_current_time():
        raise InvalidInputError("code_expired", "email has no unused, unexpired code")
    if newest_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise InvalidInputError("code_attempts_exceeded", f"code allows {MAX_ATTEMPTS_PER_CODE} attempts")

    newest_code.attempt_count += 1
    # The attempt is committed before the comparison, so a mismatch cannot roll it back.
    await session.commit()
    return newest_code


async def _lock_recent_codes(session: DatabaseSession, email: str) -> list[SignInCode]:
    """Serialise requests for `email` until the transaction ends, and return its recent codes, oldest first."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    statement = (
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.created_at > get_current_time() - RATE_LIMIT_WINDOW)
        .order_by(col(SignInCode.created_at))
    )
    return list(await session.exec(statement))


async def _check_address_limit(session: DatabaseSession, settings: Settings, client_address: str) -> None:
    statement = select(SignInCode.created_at).where(
        SignInCode.client_address == client_address, SignInCode.created_at > get_current_time() - RATE_LIMIT_WINDOW
    )
    request_times = (await session.exec(statement)).all()
    limit = settings.sign_in_codes_per_address_per_hour
    if len(request_times) >= limit:
        retry_at = min(request_times) + RATE_LIMIT_WINDOW
        raise _build_limit_error("sign_in_rate_limited", f"client address reached {limit} codes an hour", retry_at)


def _check_email_limits(recent_codes: list[SignInCode]) -> None:
    _check_failure_limit(recent_codes)
    if len(recent_codes) >= MAX_CODES_PER_EMAIL:
        retry_at = recent_codes[0].created_at + RATE_LIMIT_WINDOW
        raise _build_limit_error("sign_in_rate_limited", f"email reached {MAX_CODES_PER_EMAIL} codes an hour", retry_at)
    if recent_codes and recent_codes[-1].used_at is None:
        retry_at = recent_codes[-1].created_at + RESEND_DELAY
        if retry_at > get_current_time():
            raise _build_limit_error("code_already_sent", f"a code was sent within {RESEND_DELAY.seconds} s", retry_at)


def _check_failure_limit(recent_codes: list[SignInCode]) -> None:
    failure_count = sum(code.attempt_count - (1 if code.used_at else 0) for code in recent_codes)
    if failure_count >= MAX_FAILURES_PER_EMAIL:
        retry_at = recent_codes[0].created_at + RATE_LIMIT_WINDOW
        message = f"email reached {MAX_FAILURES_PER_EMAIL} failed attempts an hour"
        raise _build_limit_error("sign_in_rate_limited", message, retry_at)


def _build_limit_error(code: str, message: str, retry_at: datetime) -> RateLimitError:
    return RateLimitError(code, message, retry_after_seconds=ceil((retry_at - get_current_time()).total_seconds()))

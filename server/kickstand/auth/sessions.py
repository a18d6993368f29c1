"""Revocable sessions. A token names a session row; the role is read from the profile on each request."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, func, select

from kickstand.auth.models import Role, UserSession
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import UnauthorizedError
from kickstand.core.models import get_current_time
from kickstand.core.settings import Settings
from kickstand.core.tokens import sign_token, verify_token

SESSION_AUDIENCE = "session"

_session_user = func.find_session_user(bindparam("session_id")).table_valued("id", "role")
FIND_SESSION_USER_STATEMENT = select(_session_user.c.id, _session_user.c.role)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    role: Role
    session_id: UUID


def create_session_token(session: DatabaseSession, settings: Settings, user_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(days=settings.session_lifetime_days)
    user_session = UserSession(user_id=user_id, expires_at=expires_at)
    session.add(user_session)
    return sign_token(settings, {"sid": str(user_session.id), "exp": expires_at}, audience=SESSION_AUDIENCE)


async def authenticate_token(session: DatabaseSession, settings: Settings, token: str) -> AuthenticatedUser:
    claims = verify_token(settings, token, audience=SESSION_AUDIENCE)
    if claims is None:
        raise UnauthorizedError("unauthorized", "token is invalid or expired")

    session_id = UUID(claims["sid"])
    row = (await session.exec(FIND_SESSION_USER_STATEMENT, params={"session_id": session_id})).first()
    if row is None:
        raise UnauthorizedError("unauthorized", f"session_id={session_id} is revoked or expired")
    user_id, role = row
    return AuthenticatedUser(user_id, Role(role), session_id)


async def revoke_session(session: DatabaseSession, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))

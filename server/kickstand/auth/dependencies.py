"""Each dependency authenticates the caller and gives the request's `Session` the matching database role."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kickstand.auth.models import Role
from kickstand.auth.sessions import AuthenticatedUser, authenticate_token
from kickstand.core.database import DatabaseRole, Identity, disable_generic_plans
from kickstand.core.dependencies import Context, Session
from kickstand.core.errors import ForbiddenError, UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def _authenticate_caller(credentials: Credentials, context: Context, session: Session) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "the Authorization header has no bearer token")
    return await authenticate_token(session, context.settings, credentials.credentials)


async def require_user(credentials: Credentials, context: Context, session: Session) -> AuthenticatedUser:
    """On customer routes a staff member also runs as a user, and so reaches only their own rows."""
    user = await _authenticate_caller(credentials, context, session)
    await session.set_identity(Identity(DatabaseRole.USER, user.id))
    return user


async def require_staff(credentials: Credentials, context: Context, session: Session) -> AuthenticatedUser:
    user = await _authenticate_caller(credentials, context, session)
    if user.role != Role.STAFF:
        raise ForbiddenError("staff_only", f"user_id={user.id} does not have role 'staff'")
    await session.set_identity(Identity(DatabaseRole.STAFF, user.id))
    # Staff search and filter whole tables.
    await disable_generic_plans(session)
    return user


async def require_user_or_staff(credentials: Credentials, context: Context, session: Session) -> AuthenticatedUser:
    """For routes that customers and staff share: the caller runs with the role of their profile."""
    user = await _authenticate_caller(credentials, context, session)
    await session.set_identity(Identity(DatabaseRole.STAFF if user.role == Role.STAFF else DatabaseRole.USER, user.id))
    return user


async def identify_optional_caller(credentials: Credentials, context: Context, session: Session) -> None:
    if credentials is not None:
        await require_user_or_staff(credentials, context, session)


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]
CurrentStaff = Annotated[AuthenticatedUser, Depends(require_staff)]
CurrentUserOrStaff = Annotated[AuthenticatedUser, Depends(require_user_or_staff)]

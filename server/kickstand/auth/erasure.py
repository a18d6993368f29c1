"""A deleted account leaves an empty profile row, because the retained orders and ledger entries reference its id."""

from sqlmodel import col, delete

from kickstand.auth.models import Profile, Role, SignInCode, UserSession
from kickstand.core.database import DatabaseSession

# RFC 2606 reserves this domain, so no sign-in code can reach it.
ERASED_EMAIL_SUFFIX = "@deleted.invalid"
IS_PROFILE_ERASED = col(Profile.email).endswith(ERASED_EMAIL_SUFFIX)


async def erase_profile(session: DatabaseSession, profile: Profile) -> None:
    """Delete the credentials of `profile` and clear its fields. Needs the system role."""
    await session.exec(delete(UserSession).where(col(UserSession.user_id) == profile.id))
    await session.exec(delete(SignInCode).where(col(SignInCode.email) == profile.email))
    profile.email = f"{profile.id}{ERASED_EMAIL_SUFFIX}"
    profile.name = ""
    profile.role = Role.USER
    profile.topics = []
    profile.home_zip = None


def is_profile_erased(profile: Profile) -> bool:
    return profile.email.endswith(ERASED_EMAIL_SUFFIX)


def format_email_for_staff(email: str) -> str:
    """Replace the placeholder address of an erased profile, which holds its id."""
    return "Deleted account" if email.endswith(ERASED_EMAIL_SUFFIX) else email

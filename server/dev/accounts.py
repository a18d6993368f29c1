from kickstand.auth.models import Role
from kickstand.auth.profiles import get_or_create_profile
from kickstand.auth.schemas import ProfileDetail, SignInResult
from kickstand.auth.sessions import create_session_token
from kickstand.core.context import AppContext


async def create_test_login(context: AppContext, email: str, role: Role = Role.USER) -> SignInResult:
    """Create the account if it is absent, and start a session without an emailed code."""
    async with context.open_system_session() as session:
        profile = await get_or_create_profile(session, email)
        profile.role = role
        token = create_session_token(session, context.settings, profile.id)
    return SignInResult(token=token, profile=ProfileDetail.model_validate(profile))

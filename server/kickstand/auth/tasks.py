from datetime import timedelta

from sqlmodel import col, delete

from kickstand.auth.codes import RATE_LIMIT_WINDOW
from kickstand.auth.models import SignInCode, UserSession
from kickstand.core.context import AppContext, PeriodicJob
from kickstand.core.models import get_current_time


async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    async with context.open_system_session() as session:
        await session.exec(delete(SignInCode).where(col(SignInCode.created_at) < now - RATE_LIMIT_WINDOW))
        await session.exec(delete(UserSession).where(col(UserSession.expires_at) < now))


PERIODIC_JOBS = [PeriodicJob(delete_expired_credentials, timedelta(hours=1))]

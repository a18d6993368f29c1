from sqlmodel import select

from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession
from kickstand.core.records import insert_unless_duplicate


async def find_profile(session: DatabaseSession, email: str) -> Profile | None:
    return (await session.exec(select(Profile).where(Profile.email == email))).first()


async def get_or_create_profile(session: DatabaseSession, email: str) -> Profile:
    await insert_unless_duplicate(session, Profile(email=email))
    return (await session.exec(select(Profile).where(Profile.email == email))).one()

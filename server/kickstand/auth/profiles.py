from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from kickstand.auth.models import Profile
from kickstand.core.database import DatabaseSession


async def find_profile(session: DatabaseSession, email: str) -> Profile | None:
    return (await session.exec(select(Profile).where(Profile.email == email))).first()


async def get_or_create_profile(session: DatabaseSession, email: str) -> Profile:
    await session.exec(insert(Profile).values(Profile(email=email).model_dump()).on_conflict_do_nothing())
    return (await session.exec(select(Profile).where(Profile.email == email))).one()

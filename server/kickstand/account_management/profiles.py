from uuid import UUID

from kickstand.account_management.schemas import GuestPreferences, ProfileChanges
from kickstand.auth.models import Profile, Topic
from kickstand.core.database import DatabaseSession


async def update_profile(session: DatabaseSession, user_id: UUID, changes: ProfileChanges) -> Profile:
    profile = await session.get_one(Profile, user_id)
    profile.sqlmodel_update(changes.model_dump(exclude_unset=True))
    return profile


async def merge_guest_preferences(session: DatabaseSession, user_id: UUID, preferences: GuestPreferences) -> Profile:
    """Add the guest's topics to the profile's. The guest's ZIP is taken only if the profile has none."""
    profile = await session.get_one(Profile, user_id, with_for_update=True)
    profile.topics = [topic for topic in Topic if topic in profile.topics or topic in preferences.topics]
    profile.home_zip = profile.home_zip or preferences.home_zip
    return profile

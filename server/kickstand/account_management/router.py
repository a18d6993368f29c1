from fastapi import APIRouter

from kickstand.account_management import profiles
from kickstand.account_management.schemas import GuestPreferences, ProfileChanges
from kickstand.auth.dependencies import CurrentUser
from kickstand.auth.schemas import ProfileDetail
from kickstand.core.dependencies import Session

router = APIRouter()


@router.patch("/profile", tags=["profile"])
async def update_profile(body: ProfileChanges, user: CurrentUser, session: Session) -> ProfileDetail:
    return ProfileDetail.model_validate(await profiles.update_profile(session, user.id, body))


@router.post("/profile/guest-preferences", tags=["profile"])
async def merge_guest_preferences(body: GuestPreferences, user: CurrentUser, session: Session) -> ProfileDetail:
    return ProfileDetail.model_validate(await profiles.merge_guest_preferences(session, user.id, body))

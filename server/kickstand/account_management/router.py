from http import HTTPStatus

from fastapi import APIRouter

from kickstand.account_management import deletion, profiles
from kickstand.account_management.schemas import (
    AccountDeletionResult,
    AccountDeletionStatus,
    GuestPreferences,
    ProfileChanges,
)
from kickstand.auth.dependencies import CurrentUser
from kickstand.auth.schemas import ProfileDetail
from kickstand.core.dependencies import Context, Session

router = APIRouter()


@router.patch("/profile", tags=["profile"])
async def update_profile(body: ProfileChanges, user: CurrentUser, session: Session) -> ProfileDetail:
    return ProfileDetail.model_validate(await profiles.update_profile(session, user.id, body))


@router.post("/profile/guest-preferences", tags=["profile"])
async def merge_guest_preferences(body: GuestPreferences, user: CurrentUser, session: Session) -> ProfileDetail:
    return ProfileDetail.model_validate(await profiles.merge_guest_preferences(session, user.id, body))


@router.get("/account/deletion", tags=["account_deletion", "orders", "offers"])
async def get_account_deletion(user: CurrentUser, context: Context, session: Session) -> AccountDeletionStatus:
    return await deletion.get_deletion_status(session, context.settings, user.id)


@router.post("/account/deletion", tags=["account_deletion", "orders", "offers", "vehicles"])
async def request_account_deletion(user: CurrentUser, context: Context, session: Session) -> AccountDeletionResult:
    return AccountDeletionResult(is_completed=await deletion.request_deletion(session, context, user.id))


@router.delete("/account/deletion", status_code=HTTPStatus.NO_CONTENT, tags=["account_deletion"])
async def withdraw_account_deletion(user: CurrentUser, session: Session) -> None:
    await deletion.delete_request(session, user.id)

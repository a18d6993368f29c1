from http import HTTPStatus

from fastapi import APIRouter, Request

from kickstand.auth import codes, profiles, sessions
from kickstand.auth.dependencies import CurrentUser
from kickstand.auth.models import Profile
from kickstand.auth.schemas import CodeReceipt, CodeRequest, CodeVerification, ProfileDetail, SignInResult
from kickstand.core.database import use_system_role
from kickstand.core.dependencies import Context, Session

router = APIRouter()


@router.post("/auth/code", tags=["auth"])
async def request_sign_in_code(body: CodeRequest, request: Request, context: Context, session: Session) -> CodeReceipt:
    client_address = request.client.host if request.client else ""
    async with use_system_role(session):
        await codes.send_sign_in_code(session, context.settings, body.email, client_address)
    return CodeReceipt(resend_delay_seconds=codes.RESEND_DELAY.seconds)


@router.post("/auth/verify", tags=["auth"])
async def verify_sign_in_code(body: CodeVerification, context: Context, session: Session) -> SignInResult:
    async with use_system_role(session):
        await codes.redeem_sign_in_code(session, body.email, body.code)
        profile = await profiles.get_or_create_profile(session, body.email)
        token = sessions.create_session_token(session, context.settings, profile.id)
    return SignInResult(token=token, profile=ProfileDetail.model_validate(profile))


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT, tags=["auth"])
async def delete_session(user: CurrentUser, session: Session) -> None:
    await sessions.revoke_session(session, user.session_id)


@router.get("/profile", tags=["profile"])
async def get_profile(user: CurrentUser, session: Session) -> ProfileDetail:
    return ProfileDetail.model_validate(await session.get_one(Profile, user.id))

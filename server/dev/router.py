"""Routes that end-to-end tests use to read mail, sign in, run jobs, move time and steer the fake providers."""

from datetime import timedelta
from http import HTTPStatus
from ipaddress import ip_address
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from dev.accounts import create_test_login
from dev.backdating import backdate_row
from dev.fake_lender_provider import FakeLenderProvider, LenderMode
from dev.fake_payment_provider import FakePaymentProvider, PaymentBehavior
from dev.settings import get_data_directory
from kickstand.auth.models import Role
from kickstand.auth.schemas import Email, SignInResult
from kickstand.core.dependencies import Context
from kickstand.core.errors import ForbiddenError, NotFoundError
from kickstand.core.schemas import RequestModel
from kickstand.worker import PERIODIC_JOBS


async def require_loopback_client(request: Request) -> None:
    """The dev API listens on the LAN for phones; these routes must not."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("loopback_only", "dev routes accept only loopback clients")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False)


class LoginRequest(RequestModel):
    email: Email
    role: Role = Role.USER


class BackdateRequest(RequestModel):
    table: str
    id: UUID
    seconds: int


class PaymentBehaviorRequest(RequestModel):
    behavior: PaymentBehavior


class LenderModeRequest(RequestModel):
    mode: LenderMode


@router.get("/sign-in-code")
async def get_sign_in_code(email: Email, request: Request) -> dict[str, str]:
    code = request.app.state.mail_sink.find_sign_in_code(email)
    if code is None:
        raise NotFoundError("code_not_found", f"no code was sent to email={email}")
    return {"code": code}


@router.post("/logins")
async def create_login(body: LoginRequest, context: Context) -> SignInResult:
    return await create_test_login(context, body.email, body.role)


@router.post("/jobs/{job_name}", status_code=HTTPStatus.NO_CONTENT)
async def run_job(job_name: str, context: Context) -> None:
    await PERIODIC_JOBS[job_name].run(context)


@router.post("/backdate", status_code=HTTPStatus.NO_CONTENT)
async def backdate_timestamps(body: BackdateRequest, context: Context) -> None:
    """Move every timestamp of one row into the past, as if `seconds` had elapsed."""
    await backdate_row(context, body.table, body.id, timedelta(seconds=body.seconds))


@router.put("/payment-behavior", status_code=HTTPStatus.NO_CONTENT)
async def set_payment_behavior(body: PaymentBehaviorRequest, context: Context) -> None:
    FakePaymentProvider(get_data_directory(context.settings.database_url)).set_behavior(body.behavior)


@router.put("/lender-provider", status_code=HTTPStatus.NO_CONTENT)
async def set_lender_mode(body: LenderModeRequest, context: Context) -> None:
    provider = context.providers.lenders
    if not isinstance(provider, FakeLenderProvider):
        raise TypeError(f"providers.lenders is a {type(provider).__name__}, not a FakeLenderProvider")
    provider.mode = body.mode

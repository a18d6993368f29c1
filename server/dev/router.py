"""Routes that end-to-end tests use to read mail, sign in, run jobs, move time and steer the fake providers."""

from datetime import timedelta
from http import HTTPStatus
from ipaddress import ip_address
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from sqlalchemy import update
from sqlmodel import SQLModel, UTCDateTime

from dev import fake_lender_provider
from dev.accounts import create_test_login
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
router.include_router(fake_lender_provider.router)


class LoginRequest(RequestModel):
    email: Email
    role: Role = Role.USER


class BackdateRequest(RequestModel):
    table: str
    id: UUID
    seconds: int


class PaymentBehaviorRequest(RequestModel):
    behavior: PaymentBehavior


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
async def backdate_row(body: BackdateRequest, context: Context) -> None:
    """Move every timestamp of one row into the past, as if `seconds` had elapsed."""
    table = SQLModel.metadata.tables[body.table]
    elapsed = timedelta(seconds=body.seconds)
    values = {column: column - elapsed for column in table.columns if isinstance(column.type, UTCDateTime)}
    async with context.open_system_session() as session:
        await session.exec(update(table).where(table.c.id == body.id).values(values))


@router.put("/payment-behavior", status_code=HTTPStatus.NO_CONTENT)
async def set_payment_behavior(body: PaymentBehaviorRequest, context: Context) -> None:
    FakePaymentProvider(get_data_directory(context.settings.database_url)).set_behavior(body.behavior)

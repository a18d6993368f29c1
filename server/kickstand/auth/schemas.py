from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from kickstand.auth.models import Role, Topic
from kickstand.core.schemas import RequestModel, ResponseModel

Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]


class CodeRequest(RequestModel):
    email: Email


class CodeReceipt(ResponseModel):
    resend_delay_seconds: int


class CodeVerification(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class ProfileDetail(ResponseModel):
    id: UUID
    email: str
    name: str
    role: Role
    topics: list[Topic]
    home_zip: str | None


class SignInResult(ResponseModel):
    token: str
    profile: ProfileDetail

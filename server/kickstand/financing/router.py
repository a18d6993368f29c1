from fastapi import APIRouter

from kickstand.auth.dependencies import CurrentUser
from kickstand.core.dependencies import Session
from kickstand.financing import applications
from kickstand.financing.schemas import LatestApplication

router = APIRouter(prefix="/finance-applications", tags=["finance_applications"])


@router.get("/latest")
async def get_latest_finance_application(user: CurrentUser, session: Session) -> LatestApplication:
    return LatestApplication(application=await applications.find_latest_application(session, user.id))

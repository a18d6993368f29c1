from uuid import UUID

from fastapi import APIRouter, Depends, Response

from kickstand.auth.dependencies import require_user_or_staff
from kickstand.core.dependencies import Context, Session
from kickstand.offers import seller_router, staff_router
from kickstand.offers.bill_of_sale import render_offer_bill_of_sale

router = APIRouter()
router.include_router(seller_router.router)
router.include_router(staff_router.router)


@router.get(
    "/offers/{offer_id}/bill-of-sale",
    tags=["offers"],
    dependencies=[Depends(require_user_or_staff)],
    response_class=Response,
)
async def download_offer_bill_of_sale(offer_id: UUID, context: Context, session: Session) -> Response:
    content = await render_offer_bill_of_sale(session, context.settings, offer_id)
    return Response(content, media_type="application/pdf", headers={"Cache-Control": "private, no-store"})

from datetime import datetime

from kickstand.messages.subjects import format_subject_title, get_subject_photo_key
from kickstand.offers.models import OfferRequest
from kickstand.orders.models import Order
from kickstand.work_queue.schemas import WorkItem, WorkKind, WorkTarget


def build_subject_item(
    subject: Order | OfferRequest, kind: WorkKind, due_at: datetime, amount_cents: int | None = None
) -> WorkItem:
    is_offer = isinstance(subject, OfferRequest)
    return WorkItem(
        kind=kind,
        target_type=WorkTarget.OFFER if is_offer else WorkTarget.ORDER,
        target_id=subject.id,
        due_at=due_at,
        vehicle_title=format_subject_title(subject),
        photo_key=get_subject_photo_key(subject),
        is_photo_private=is_offer,
        amount_cents=amount_cents,
    )

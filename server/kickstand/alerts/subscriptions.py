"""The signed link in an alert's email, which turns that alert off without signing in."""

from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlmodel import col, update

from kickstand.alerts.models import AlertKind, SavedSearch
from kickstand.alerts.opt_outs import set_alert_enabled
from kickstand.core.database import DatabaseRole, DatabaseSession, Identity
from kickstand.core.settings import Settings
from kickstand.core.tokens import sign_token, verify_token

UNSUBSCRIBE_AUDIENCE = "unsubscribe"


class Subscription(BaseModel):
    """What one switch controls: a saved search, or one kind of alert about saved vehicles."""

    model_config = ConfigDict(frozen=True, from_attributes=True)

    user_id: UUID
    kind: AlertKind
    saved_search_id: UUID | None


def build_unsubscribe_url(settings: Settings, subscription: Subscription) -> str:
    token = sign_token(settings, subscription.model_dump(mode="json"), audience=UNSUBSCRIBE_AUDIENCE)
    return f"{settings.public_url}/unsubscribe/{token}"


def parse_unsubscribe_token(settings: Settings, token: str) -> Subscription | None:
    claims = verify_token(settings, token, audience=UNSUBSCRIBE_AUDIENCE)
    return Subscription.model_validate(claims) if claims else None


async def cancel_subscription(session: DatabaseSession, subscription: Subscription) -> None:
    await session.set_identity(Identity(DatabaseRole.USER, subscription.user_id))
    if subscription.saved_search_id:
        is_subscribed_search = col(SavedSearch.id) == subscription.saved_search_id
        await session.exec(update(SavedSearch).where(is_subscribed_search).values(is_alert_enabled=False))
    else:
        await set_alert_enabled(session, subscription.user_id, subscription.kind, is_enabled=False)

"""The signed link in an alert's email, which turns that alert off without signing in."""

from uuid import UUID

import jwt
from pydantic import BaseModel, ConfigDict
from sqlmodel import col, update

from kickstand.alerts.models import AlertKind, SavedSearch
from kickstand.alerts.opt_outs import set_alert_enabled
from kickstand.auth.sessions import SIGNING_ALGORITHM
from kickstand.core.database import DatabaseRole, DatabaseSession, Identity
from kickstand.core.settings import Settings

# Sessions accept no token with an audience, so this one cannot sign anybody in.
UNSUBSCRIBE_AUDIENCE = "unsubscribe"


class Subscription(BaseModel):
    """What one switch controls: a saved search, or one kind of alert about saved vehicles."""

    model_config = ConfigDict(frozen=True, from_attributes=True)

    user_id: UUID
    kind: AlertKind
    saved_search_id: UUID | None


def build_unsubscribe_url(settings: Settings, subscription: Subscription) -> str:
    claims = subscription.model_dump(mode="json") | {"aud": UNSUBSCRIBE_AUDIENCE}
    token = jwt.encode(claims, _load_signing_key(settings), SIGNING_ALGORITHM)
    return f"{settings.public_url.rstrip('/')}/unsubscribe/{token}"


def parse_unsubscribe_token(settings: Settings, token: str) -> Subscription | None:
    try:
        claims = jwt.decode(token, _load_signing_key(settings), [SIGNING_ALGORITHM], audience=UNSUBSCRIBE_AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return Subscription.model_validate(claims)


async def cancel_subscription(session: DatabaseSession, subscription: Subscription) -> None:
    await session.set_identity(Identity(DatabaseRole.USER, subscription.user_id))
    if subscription.saved_search_id:
        is_subscribed_search = col(SavedSearch.id) == subscription.saved_search_id
        await session.exec(update(SavedSearch).where(is_subscribed_search).values(is_alert_enabled=False))
    else:
        await set_alert_enabled(session, subscription.user_id, subscription.kind, is_enabled=False)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.signing_secret.get_secret_value(), SIGNING_ALGORITHM)

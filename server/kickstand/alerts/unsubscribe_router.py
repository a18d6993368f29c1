"""The web pages behind an alert email's link. Mail scanners follow links, so only the POST changes anything."""

from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kickstand.alerts.models import AlertKind
from kickstand.alerts.subscriptions import Subscription, cancel_subscription, parse_unsubscribe_token
from kickstand.core.dependencies import Context, Session
from kickstand.core.pages import load_page_template

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
}
ALERT_NAMES = {
    AlertKind.NEW_MATCH: "new matches for this search",
    AlertKind.PRICE_DROP: "price drops on your saved vehicles",
    AlertKind.AVAILABLE_AGAIN: "saved vehicles that are available again",
}

page_template = load_page_template("kickstand.alerts", "unsubscribe.html")
router = APIRouter(prefix="/unsubscribe", include_in_schema=False)


@router.get("/{token}")
async def get_unsubscribe_page(token: str, context: Context) -> HTMLResponse:
    return _render_page(parse_unsubscribe_token(context.settings, token), "confirmation")


@router.post("/{token}")
async def unsubscribe_from_alert(token: str, context: Context, session: Session) -> HTMLResponse:
    """Also serves a mail client's one-click request (RFC 8058)."""
    subscription = parse_unsubscribe_token(context.settings, token)
    if subscription:
        await cancel_subscription(session, subscription)
    return _render_page(subscription, "result")


def _render_page(subscription: Subscription | None, step: Literal["confirmation", "result"]) -> HTMLResponse:
    alert_name = ALERT_NAMES[subscription.kind] if subscription else None
    page = page_template.render(alert_name=alert_name, step=step)
    return HTMLResponse(page, HTTPStatus.OK if subscription else HTTPStatus.NOT_FOUND, PAGE_HEADERS)

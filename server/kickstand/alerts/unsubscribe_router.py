"""The web pages behind an alert email's link. Mail scanners follow links, so only the POST changes anything."""

from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from kickstand.alerts.models import AlertKind
from kickstand.alerts.subscriptions import Subscription, cancel_subscription, parse_unsubscribe_token
from kickstand.core.dependencies import Context, Session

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

# The page takes its stylesheet from the share pages.
loader = ChoiceLoader([PackageLoader("kickstand.alerts"), PackageLoader("kickstand.sharing")])
templates = Environment(loader=loader, autoescape=True, undefined=StrictUndefined)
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
    page = templates.get_template("unsubscribe.html").render(alert_name=alert_name, step=step)
    return HTMLResponse(page, HTTPStatus.OK if subscription else HTTPStatus.NOT_FOUND, PAGE_HEADERS)

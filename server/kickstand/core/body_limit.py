from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from kickstand.core.error_handlers import build_error_response


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Refuses an oversized Content-Length in the API's error format; the base class replies in plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        content_length = int(Headers(scope=scope).get("content-length", 0)) if scope["type"] == "http" else 0
        if content_length <= self.max_body_size:
            await super().__call__(scope, receive, send)
            return
        message = f"content_length={content_length} exceeds max_body_size={self.max_body_size}"
        response = build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "file_too_large", message)
        await response(scope, receive, send)

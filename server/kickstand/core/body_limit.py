from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from kickstand.core.error_handlers import build_error_response

# JSON is parsed before authentication, and can take 25 times its size in memory.
MAX_JSON_BYTES = 2 * 1024 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized Content-Length in the API's error format, and stops a body that outgrows the limit."""

    def __init__(self, app: ASGIApp, max_upload_bytes: int) -> None:
        self._app = app
        self._max_upload_bytes = max_upload_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(scope=scope) if scope["type"] == "http" else Headers()
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_body_bytes = self._max_upload_bytes if is_upload else MAX_JSON_BYTES
        content_length = int(headers.get("content-length", 0))
        if content_length <= max_body_bytes:
            await RequestBodyLimitMiddleware(self._app, max_body_bytes)(scope, receive, send)
            return
        code = "file_too_large" if is_upload else "body_too_large"
        message = f"content_length={content_length} exceeds max_body_bytes={max_body_bytes}"
        await build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, code, message)(scope, receive, send)

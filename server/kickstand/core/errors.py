"""The exception hierarchy. `code` is stable and translated by the app; `message` is technical."""

from http import HTTPStatus
from typing import ClassVar

from pydantic import JsonValue


class ApiError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, message: str, **details: JsonValue) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class PaymentRequiredError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class TooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldError(InvalidInputError):
    """A rule that a service checks on one field. The reply has the same shape as a schema validation failure."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__("invalid_input", message, fields=[{"field": field, "code": code, "message": message}])
        self.field = field
        self.field_code = code


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

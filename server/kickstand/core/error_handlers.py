"""Converts every failure to the `{code, message, details}` reply."""

import logging
from http import HTTPStatus
from typing import Any

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kickstand.core.errors import ApiError
from kickstand.core.schemas import ResponseModel

logger = logging.getLogger(__name__)


class ErrorBody(ResponseModel):
    code: str
    message: str
    details: dict[str, Any]


def build_error_response(status: int, code: str, message: str, **details: object) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message, details=details).model_dump(), status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status, error.code, error.message, **error.details)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected input is left out, because it can hold a card number or an SSN.
        fields = [
            {"field": ".".join(map(str, failure["loc"][1:])), "code": failure["type"], "message": failure["msg"]}
            for failure in error.errors()
        ]
        message = "; ".join(f"{field['field']}: {field['message']}" for field in fields)
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", message, fields=fields)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        response = build_error_response(error.status_code, f"http_{error.status_code}", error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(psycopg.OperationalError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database request failed", exc_info=error)
        return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "database did not answer")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "unexpected server error")

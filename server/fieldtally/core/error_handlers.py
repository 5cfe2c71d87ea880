"""Converts every exception to an `ErrorBody` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from fieldtally.core.errors import (
    ApiError,
    ErrorBody,
    ErrorCode,
    FieldErrorCode,
    InvalidFieldsError,
)

logger = logging.getLogger(__name__)

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "too_short": FieldErrorCode.TOO_SHORT,
    "greater_than": FieldErrorCode.OUT_OF_RANGE,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}

# SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient
# resources, operator intervention and system error; 25006 is a write to a read-only standby.
TRANSIENT_SQLSTATES = ("08", "40", "53", "57", "58", "25006")


def build_response(error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), error.code.status_code)


def get_field_path(detail: Mapping[str, Any]) -> str:
    source, *path = detail["loc"]
    if not path or detail["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))


def get_field_code(detail: Mapping[str, Any]) -> FieldErrorCode:
    code = FIELD_CODES_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID)
    if code is FieldErrorCode.TOO_SHORT and detail["ctx"]["min_length"] == 1:
        return FieldErrorCode.REQUIRED
    return code


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return build_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {get_field_path(detail): get_field_code(detail) for detail in error.errors()}
    return build_response(InvalidFieldsError(fields))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    """Handle what the framework raises while it routes a request and reads its body."""
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return build_response(InvalidFieldsError({"body": FieldErrorCode.INVALID}))
    is_too_large = error.status_code == ErrorCode.PAYLOAD_TOO_LARGE.status_code
    code = ErrorCode.PAYLOAD_TOO_LARGE if is_too_large else ErrorCode.NOT_FOUND
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.warning("The database is unavailable: %r", error)
    return build_response(ApiError(ErrorCode.UNAVAILABLE, "The database is unavailable."))


async def handle_database_error(request: Request, error: exc.DBAPIError) -> JSONResponse:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATES):
        return await handle_outage(request, error)
    raise error


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    """Starlette re-raises `error` after this response, so the server logs its traceback."""
    return build_response(ApiError(ErrorCode.INTERNAL_ERROR, "An internal error occurred."))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(ConnectionError)(handle_outage)
    app.exception_handler(TimeoutError)(handle_outage)
    app.exception_handler(exc.TimeoutError)(handle_outage)
    app.exception_handler(exc.DBAPIError)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)

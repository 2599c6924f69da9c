"""The single error shape of the API."""

import logging
from enum import StrEnum

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from pinard.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    INVALID_VALUE = "invalid_value"
    OUT_OF_RANGE = "out_of_range"
    REQUIRED = "required"
    UNKNOWN_FIELD = "unknown_field"
    TEXT_TOO_LONG = "text_too_long"
    SYSTOLIC_NOT_ABOVE_DIASTOLIC = "systolic_not_above_diastolic"
    MISSING_REFERENCE = "missing_reference"
    RECORD_LOCKED = "record_locked"
    RECORD_IN_USE = "record_in_use"
    INVALID_CREDENTIALS = "invalid_credentials"
    UNAUTHENTICATED = "unauthenticated"
    DEVICE_REVOKED = "device_revoked"
    USER_DEACTIVATED = "user_deactivated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    CHECKPOINT_MISMATCH = "checkpoint_mismatch"
    LIMIT_EXCEEDED = "limit_exceeded"
    RATE_LIMITED = "rate_limited"
    LINK_INVALID = "link_invalid"
    LINK_EXPIRED = "link_expired"
    LAST_ADMIN = "last_admin"
    ALREADY_EXISTS = "already_exists"
    NOT_CONFIGURED = "not_configured"
    GATEWAY_UNAVAILABLE = "gateway_unavailable"
    FILE_CONFLICT = "file_conflict"
    FILE_UNREADABLE = "file_unreadable"
    PASSWORD_REQUIRED = "password_required"
    STORAGE_FULL = "storage_full"
    CLAIM_INCOMPLETE = "claim_incomplete"
    ALREADY_SUBMITTED = "already_submitted"
    DATABASE_UNAVAILABLE = "database_unavailable"


STATUS_BY_CODE = {
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.DEVICE_REVOKED: 401,
    ErrorCode.USER_DEACTIVATED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.RECORD_LOCKED: 409,
    ErrorCode.RECORD_IN_USE: 409,
    ErrorCode.CHECKPOINT_MISMATCH: 409,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.ALREADY_EXISTS: 409,
    ErrorCode.NOT_CONFIGURED: 409,
    ErrorCode.FILE_CONFLICT: 409,
    ErrorCode.ALREADY_SUBMITTED: 409,
    ErrorCode.LINK_EXPIRED: 410,
    ErrorCode.GATEWAY_UNAVAILABLE: 502,
    ErrorCode.STORAGE_FULL: 507,
    ErrorCode.LIMIT_EXCEEDED: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}
CODE_BY_VALIDATION_TYPE = {
    "missing": ErrorCode.REQUIRED,
    "string_too_short": ErrorCode.REQUIRED,
    "extra_forbidden": ErrorCode.UNKNOWN_FIELD,
    "string_too_long": ErrorCode.TEXT_TOO_LONG,
    "greater_than": ErrorCode.OUT_OF_RANGE,
    "greater_than_equal": ErrorCode.OUT_OF_RANGE,
    "less_than": ErrorCode.OUT_OF_RANGE,
    "less_than_equal": ErrorCode.OUT_OF_RANGE,
}
CODE_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.LIMIT_EXCEEDED}


class ErrorDetail(ApiModel):
    code: ErrorCode
    field: str | None = None
    message: str


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    """A refusal. `message` holds identifiers and counts, never health data."""

    def __init__(self, code: ErrorCode, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        # `field` can echo a key from the request, which can be long or hold a lone surrogate.
        self.field = field and field[:200].encode(errors="replace").decode()

    @property
    def detail(self) -> ErrorDetail:
        return ErrorDetail(code=self.code, field=self.field, message=str(self))


def convert_validation_error(error: ErrorDetails, *, skip_count: int = 0) -> ApiError:
    """Convert a Pydantic error without its input, omitting `skip_count` location segments."""
    code = CODE_BY_VALIDATION_TYPE.get(error["type"], ErrorCode.INVALID_VALUE)
    field = ".".join(str(segment) for segment in error["loc"][skip_count:])
    return ApiError(code, error["msg"], field=field or None)


def build_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    return JSONResponse(
        ErrorResponse(error=error.detail).model_dump(mode="json"),
        status_code or STATUS_BY_CODE.get(error.code, 422),
    )


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error.errors()[0], skip_count=1))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_VALUE)
        response = build_error_response(ApiError(code, error.detail), error.status_code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return build_error_response(
            ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database did not complete the request")
        )

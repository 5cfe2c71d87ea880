"""The error vocabulary of the API."""

from enum import StrEnum
from typing import Any, Self

from fieldtally.core.schemas import Schema


class ErrorCode(StrEnum):
    """The machine-readable cause of an error response."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    EMPTY_FILE = "empty_file", 400
    INVALID_CODE = "invalid_code", 400
    INVALID_CREDENTIALS = "invalid_credentials", 401
    UNAUTHENTICATED = "unauthenticated", 401
    DISABLED = "disabled", 403
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    ALREADY_ATTACHED = "already_attached", 409
    ALREADY_JOINED = "already_joined", 409
    LAST_MANAGER = "last_manager", 409
    NOT_DRAFT = "not_draft", 409
    NOT_SENT = "not_sent", 409
    SEND_IN_PROGRESS = "send_in_progress", 409
    STALE_PREVIEW = "stale_preview", 409
    STALE_REVISION = "stale_revision", 409
    WITHDRAWN = "withdrawn", 409
    DELETED = "deleted", 410
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type", 415
    EXPORT_TOO_LARGE = "export_too_large", 422
    INVALID_PRICE_LIST = "invalid_price_list", 422
    VALIDATION_FAILED = "validation_failed", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    MAIL_FAILED = "mail_failed", 502
    STORAGE_UNAVAILABLE = "storage_unavailable", 503
    UNAVAILABLE = "unavailable", 503


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    TOO_LONG = "too_long"
    TOO_SHORT = "too_short"
    INVALID = "invalid"
    OUT_OF_RANGE = "out_of_range"
    DUPLICATE = "duplicate"
    INCORRECT = "incorrect"


class ErrorBody(Schema):
    """`fields` is present on 422 and keyed by dotted path, such as `items.2.qty`."""

    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] | None = None


class ApiError(Exception):
    """Ends the request with an `ErrorBody` and rolls back its uncommitted changes."""

    def __init__(
        self, code: ErrorCode, message: str, fields: dict[str, FieldErrorCode] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class InvalidFieldsError(ApiError):
    """A 422 response; the keys of `fields` are camelCase dotted paths."""

    def __init__(self, fields: dict[str, FieldErrorCode]) -> None:
        details = ", ".join(f"{path} ({code})" for path, code in fields.items())
        super().__init__(ErrorCode.VALIDATION_FAILED, f"Invalid fields: {details}.", fields)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, record_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {record_id} was not found.")


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents `codes` on a route or a router."""
    return {
        status_code: {
            "model": ErrorBody,
            "description": ", ".join(code for code in codes if code.status_code == status_code),
        }
        for status_code in sorted({code.status_code for code in codes})
    }

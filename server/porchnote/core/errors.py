"""Typed API errors. `message` is for programmers and never contains submitted text."""

from typing import Any, ClassVar


class ApiError(Exception):
    status: ClassVar[int]

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthenticatedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403

    def __init__(self, message: str) -> None:
        super().__init__("forbidden", message)


class ConflictError(ApiError):
    """The request conflicts with another user's edit."""

    status = 409


class PayloadTooLargeError(ApiError):
    status = 413


class RuleError(ApiError):
    """The request breaks a business rule."""

    status = 422


class FieldError(RuleError):
    """A broken rule that a form shows beside `field`, the camelCase name in the request body."""

    def __init__(self, field: str, code: str, message: str, limit: int | None = None) -> None:
        super().__init__(code, message, {"fields": [{"field": field, "code": code, "limit": limit}]})


class RateLimitError(ApiError):
    status = 429

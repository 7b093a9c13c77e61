"""Renders every error as `{code, message, details?}`."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from porchnote.core.errors import ApiError

_KEY_LOCATION = "[key]"
_LIMIT_CONTEXT_KEYS = ("max_length", "min_length", "le", "ge", "limit")

logger = structlog.get_logger()


def build_error_response(
    status: int, code: str, message: str, details: dict[str, Any] | None = None
) -> JSONResponse:
    content: dict[str, Any] = {"code": code, "message": message}
    if details is not None:
        content["details"] = details
    return JSONResponse(content, status_code=status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status, error.code, error.message, error.details)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The location of an error in a dictionary contains the key, which is submitted text if it is invalid.
        invalid_keys = {item["loc"][-2] for item in error.errors() if item["loc"][-1] == _KEY_LOCATION}
        fields = (_describe_field_error(item, {_KEY_LOCATION, *invalid_keys}) for item in error.errors())
        # Each member of a union can report the same error.
        fields_by_summary = {_format_field_error(field): field for field in fields}
        message = f"Invalid request: {'; '.join(fields_by_summary)}"
        return build_error_response(
            422, "validation_failed", message, {"fields": [*fields_by_summary.values()]}
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports an upload that it cannot spool to disk as a 400, which the app would not retry.
        if isinstance(error.__cause__, OSError):
            logger.error("upload_spool_failed", errno=error.__cause__.errno)
            return build_error_response(503, "storage_unavailable", "Temporary directory cannot be written")
        code = "body_too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail)


def _describe_field_error(error: dict[str, Any], omitted_parts: set[str]) -> dict[str, Any]:
    """Keep the location, type and limit. Pydantic's `msg` and `input` can contain submitted text."""
    error_context = error.get("ctx", {})
    limits = [error_context.get(key) for key in _LIMIT_CONTEXT_KEYS]
    # After a query parameter's name, the location names only the members of a union.
    location = error["loc"][1:2] if error["loc"][0] == "query" else error["loc"][1:]
    parts = [part for part in location if isinstance(part, str) and part not in omitted_parts]
    return {
        "field": ".".join(parts) or error["loc"][0],
        "code": error["type"],
        "limit": next((limit for limit in limits if isinstance(limit, int | float)), None),
    }


def _format_field_error(field: dict[str, Any]) -> str:
    return ", ".join(f"{key}={value}" for key, value in field.items() if value is not None)

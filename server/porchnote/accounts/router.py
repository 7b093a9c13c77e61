from uuid import UUID

from fastapi import APIRouter, Response

from porchnote.accounts import password_changes, registration, service
from porchnote.accounts.schemas import (
    AuthSessionResponse,
    ChangePasswordRequest,
    ConfirmPasswordResetRequest,
    ConfirmRegistrationRequest,
    UpdateProfileRequest,
    VerificationCodeRequest,
)
from porchnote.auth.dependencies import PublicContext, SignedInContext
from porchnote.auth.schemas import SessionResponse, UserResponse
from porchnote.core.error_handlers import build_error_response
from porchnote.core.errors import FieldError
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page

router = APIRouter(tags=["accounts"])

_CODE_ERROR = FieldError("code", "verification_code_invalid", "The code is incorrect, expired or used")
_PASSWORD_ERROR = FieldError("currentPassword", "password_incorrect", "Incorrect currentPassword")


@router.post("/auth/register", status_code=202)
async def request_registration(body: VerificationCodeRequest, context: PublicContext) -> None:
    await registration.request_registration(context, body)


@router.post("/auth/register/confirm", response_model=SessionResponse)
async def confirm_registration(
    body: ConfirmRegistrationRequest, context: PublicContext
) -> SessionResponse | Response:
    return await registration.confirm_registration(context, body) or _build_refusal(_CODE_ERROR)


@router.post("/auth/password-reset", status_code=202)
async def request_password_reset(body: VerificationCodeRequest, context: PublicContext) -> None:
    await password_changes.request_password_reset(context, body)


@router.post("/auth/password-reset/confirm", response_model=SessionResponse)
async def confirm_password_reset(
    body: ConfirmPasswordResetRequest, context: PublicContext
) -> SessionResponse | Response:
    return await password_changes.confirm_password_reset(context, body) or _build_refusal(_CODE_ERROR)


@router.get("/me")
async def get_profile(context: SignedInContext) -> UserResponse:
    return await service.get_profile(context)


@router.patch("/me")
async def update_profile(body: UpdateProfileRequest, context: SignedInContext) -> UserResponse:
    await service.update_profile(context, body)
    return await service.get_profile(context)


@router.post("/me/password", status_code=204)
async def change_password(body: ChangePasswordRequest, context: SignedInContext) -> Response:
    is_changed = await password_changes.change_password(context, body)
    return Response(status_code=204) if is_changed else _build_refusal(_PASSWORD_ERROR)


@router.get("/me/sessions")
async def list_auth_sessions(page: PageQuery, context: SignedInContext) -> Page[AuthSessionResponse]:
    return await service.list_auth_sessions(context, page)


@router.post("/me/sessions/{session_id}/revoke", status_code=204)
async def revoke_auth_session(session_id: UUID, context: SignedInContext) -> None:
    await service.revoke_auth_session(context, session_id)


def _build_refusal(error: FieldError) -> Response:
    """Render `error` without raising it, so that the failed attempt commits."""
    return build_error_response(error.status, error.code, error.message, error.details)

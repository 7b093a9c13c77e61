from fastapi import APIRouter, Response

from porchnote.auth import service
from porchnote.auth.dependencies import PublicContext
from porchnote.auth.schemas import RefreshTokenRequest, SessionResponse, SignInRequest
from porchnote.core.error_handlers import build_error_response

router = APIRouter(tags=["auth"])


@router.post("/auth/login", response_model=SessionResponse)
async def sign_in(body: SignInRequest, context: PublicContext) -> SessionResponse | Response:
    session = await service.sign_in(context, email=body.email, password=body.password)
    return session or build_error_response(401, "credentials_invalid", "Incorrect email or password")


@router.post("/auth/refresh")
async def refresh_session(body: RefreshTokenRequest, context: PublicContext) -> SessionResponse:
    return await service.refresh_session(context, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def sign_out(body: RefreshTokenRequest, context: PublicContext) -> None:
    await service.sign_out(context, body.refresh_token)

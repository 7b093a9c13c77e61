"""Sign-in, token refresh and sign-out."""

from uuid import uuid4

from sqlalchemy import select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_account_audit_entry
from porchnote.auth.models import AuthSession, User
from porchnote.auth.passwords import verify_password
from porchnote.auth.schemas import SessionResponse, UserResponse
from porchnote.auth.tokens import TokenClaims, TokenType, decode_token, encode_token
from porchnote.core.context import BaseContext
from porchnote.core.errors import UnauthenticatedError
from porchnote.core.live_events import LiveEvent


async def sign_in(context: BaseContext, *, email: str, password: str) -> SessionResponse | None:
    """Return None for wrong credentials. Raising would roll back the audit entry."""
    user = await context.session.scalar(select(User).where(User.email == email))
    is_password_correct = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        await record_account_audit_entry(context, AuditAction.SIGN_IN_FAILED, user.uid if user else None)
        return None
    return await start_session(context, user)


async def start_session(context: BaseContext, user: User) -> SessionResponse:
    auth_session = AuthSession(
        id=uuid4(),
        uid=user.uid,
        device=context.device,
        refresh_generation=0,
        created_at=context.now,
        refreshed_at=context.now,
    )
    context.session.add(auth_session)
    await record_account_audit_entry(context, AuditAction.SIGNED_IN, user.uid)
    return _issue_tokens(context, auth_session, user)


async def refresh_session(context: BaseContext, refresh_token: str) -> SessionResponse:
    """Rotate the tokens. `refresh_token` stays valid until its successor is first used."""
    claims = decode_token(refresh_token, TokenType.REFRESH, context.settings, context.now)
    auth_session = await context.session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None or auth_session.revoked_at or claims.generation < auth_session.refresh_generation:
        raise UnauthenticatedError("session_ended", "The refresh token was revoked or superseded")
    auth_session.refresh_generation = claims.generation
    auth_session.refreshed_at = context.now
    return _issue_tokens(context, auth_session, await context.session.get_one(User, claims.uid))


async def sign_out(context: BaseContext, refresh_token: str) -> None:
    claims = decode_token(refresh_token, TokenType.REFRESH, context.settings, context.now)
    auth_session = await context.session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session and not auth_session.revoked_at:
        revoke_session(context, auth_session)
        await record_account_audit_entry(context, AuditAction.SIGNED_OUT, claims.uid)


def revoke_session(context: BaseContext, auth_session: AuthSession) -> None:
    auth_session.revoked_at = context.now
    context.live_events.append(
        LiveEvent(
            org_id=None, entity="AuthSession", entity_id=auth_session.id, recipient_uids=[auth_session.uid]
        )
    )


def _issue_tokens(context: BaseContext, auth_session: AuthSession, user: User) -> SessionResponse:
    claims = TokenClaims(user.uid, auth_session.id, auth_session.refresh_generation + 1)
    return SessionResponse(
        access_token=encode_token(claims, TokenType.ACCESS, context.settings, context.now),
        refresh_token=encode_token(claims, TokenType.REFRESH, context.settings, context.now),
        user=UserResponse.model_validate(user),
    )

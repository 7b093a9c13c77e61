"""Sign-in, token refresh and sign-out."""

from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.audit.models import AuditAction, AuditEntry
from porchnote.audit.service import record_account_audit_entry
from porchnote.auth.models import AuthSession, User
from porchnote.auth.passwords import verify_password
from porchnote.auth.schemas import SessionResponse, UserResponse
from porchnote.auth.throttling import PASSWORD_THROTTLE, clear_attempts, count_attempt
from porchnote.auth.tokens import TokenClaims, TokenType, decode_token, encode_token
from porchnote.core.context import BaseContext
from porchnote.core.errors import UnauthenticatedError
from porchnote.core.live_events import LiveEvent


async def find_user(context: BaseContext, email: str) -> User | None:
    return (await context.session.scalars(select(User).where(User.email == email))).first()


async def release_connection(context: BaseContext) -> None:
    """Commit, which returns the connection to the pool.

    Only a request that is about to run Argon2 commits early: a burst of sign-ins would otherwise hold every
    connection while it waits for a thread.
    """
    await context.session.commit()


async def authenticate_user(context: BaseContext, *, email: str, password: str) -> User | None:
    """Return the locked user, or None for wrong credentials. Raising would roll back the audit entry."""
    # Counting before the comparison also limits concurrent guesses.
    await count_attempt(context, PASSWORD_THROTTLE, email)
    user = await find_user(context, email)
    password_hash = user.password_hash if user else None
    await release_connection(context)

    if await verify_password(password, password_hash) and user:
        # The password can have been replaced during the comparison.
        await context.session.refresh(user, with_for_update={"key_share": True})
        if user.password_hash == password_hash:
            await clear_attempts(context, PASSWORD_THROTTLE, email)
            return user
    await record_account_audit_entry(context, AuditAction.SIGN_IN_FAILED, user.uid if user else None)
    return None


async def sign_in(context: BaseContext, *, email: str, password: str) -> SessionResponse | None:
    """Return None for wrong credentials."""
    user = await authenticate_user(context, email=email, password=password)
    return await start_session(context, user) if user else None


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
    _record_refresh_audit_entry(context, auth_session)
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


async def revoke_user_sessions(
    context: BaseContext, uid: UUID, excluded_session_id: UUID | None = None
) -> None:
    for auth_session in await context.session.scalars(
        select(AuthSession).filter_by(uid=uid, revoked_at=None)
    ):
        if auth_session.id != excluded_session_id:
            revoke_session(context, auth_session)


def _record_refresh_audit_entry(context: BaseContext, auth_session: AuthSession) -> None:
    """The entry has no organisation: each device refreshes four times an hour, which would flood its log."""
    context.session.add(
        AuditEntry(
            id=uuid4(),
            uid=auth_session.uid,
            action=AuditAction.SESSION_REFRESHED,
            entity=AuthSession.__name__,
            entity_id=auth_session.id,
            at=context.now,
            device=context.device,
        )
    )


def _issue_tokens(context: BaseContext, auth_session: AuthSession, user: User) -> SessionResponse:
    claims = TokenClaims(user.uid, auth_session.id, auth_session.refresh_generation + 1)
    return SessionResponse(
        access_token=encode_token(claims, TokenType.ACCESS, context.settings, context.now),
        refresh_token=encode_token(claims, TokenType.REFRESH, context.settings, context.now),
        user=UserResponse.model_validate(user),
    )

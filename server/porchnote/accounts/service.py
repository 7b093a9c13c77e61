"""The signed-in user's profile and devices."""

from uuid import UUID

from sqlalchemy import select

from porchnote.accounts.schemas import AuthSessionResponse, UpdateProfileRequest
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_account_audit_entry
from porchnote.auth.models import AuthSession, User
from porchnote.auth.schemas import UserResponse
from porchnote.auth.service import revoke_session
from porchnote.auth.tokens import TOKEN_LIFETIMES, TokenType
from porchnote.core.context import UserContext
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.records import apply_changes, build_access_error
from porchnote.core.schemas import Page


async def get_profile(context: UserContext) -> UserResponse:
    return UserResponse.model_validate(await context.session.get_one(User, context.uid))


async def update_profile(context: UserContext, body: UpdateProfileRequest) -> None:
    user = await context.session.get_one(User, context.uid)
    changed_fields = apply_changes(user, body.model_dump(exclude_unset=True, by_alias=False))
    await record_account_audit_entry(context, AuditAction.PROFILE_UPDATED, user.uid, changed_fields)


async def list_auth_sessions(context: UserContext, page: PageRequest) -> Page[AuthSessionResponse]:
    statement = select(
        AuthSession.id,
        AuthSession.device,
        AuthSession.created_at,
        AuthSession.refreshed_at,
        (AuthSession.id == context.auth_session_id).label("is_current"),
    ).where(
        AuthSession.uid == context.uid,
        AuthSession.revoked_at.is_(None),
        AuthSession.refreshed_at > context.now - TOKEN_LIFETIMES[TokenType.REFRESH],
    )
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=AuthSessionResponse,
        sort_columns=[AuthSession.created_at, AuthSession.id],
        is_global_table=True,
        is_descending=True,
    )


async def revoke_auth_session(context: UserContext, session_id: UUID) -> None:
    auth_session = await context.session.get(AuthSession, session_id)
    if auth_session is None or auth_session.uid != context.uid:
        raise build_access_error(AuthSession, session_id)
    if auth_session.revoked_at is None:
        revoke_session(context, auth_session)
        await record_account_audit_entry(context, AuditAction.SESSION_REVOKED, context.uid)

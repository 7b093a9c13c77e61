"""Replaces a password, after a mailed code or the current password."""

from porchnote.accounts.mail import PASSWORD_CHANGED_MAIL, PASSWORD_RESET_CODE_MAIL
from porchnote.accounts.models import CodePurpose
from porchnote.accounts.schemas import (
    ChangePasswordRequest,
    ConfirmPasswordResetRequest,
    VerificationCodeRequest,
)
from porchnote.accounts.verification_codes import CODE_LIFETIME_MINUTES, consume_code, issue_code
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_account_audit_entry
from porchnote.auth.models import User
from porchnote.auth.passwords import hash_password
from porchnote.auth.schemas import SessionResponse
from porchnote.auth.service import (
    authenticate_user,
    find_user,
    release_connection,
    revoke_user_sessions,
    start_session,
)
from porchnote.auth.throttling import CODE_REQUEST_THROTTLE, PASSWORD_THROTTLE, clear_attempts, count_attempt
from porchnote.core.context import BaseContext, UserContext
from porchnote.core.outbox import queue_mail


async def request_password_reset(context: BaseContext, body: VerificationCodeRequest) -> None:
    """An unknown address gets an unmailed code, so that confirming takes the same path for any address."""
    await count_attempt(context, CODE_REQUEST_THROTTLE, body.email)
    code = await issue_code(context, CodePurpose.PASSWORD_RESET, body.email)
    user = await find_user(context, body.email)
    if user:
        template = PASSWORD_RESET_CODE_MAIL[body.language or user.language]
        queue_mail(context, user.email, template, code=code, minutes=CODE_LIFETIME_MINUTES)
    uid = user.uid if user else None
    await record_account_audit_entry(context, AuditAction.PASSWORD_RESET_REQUESTED, uid)


async def confirm_password_reset(
    context: BaseContext, body: ConfirmPasswordResetRequest
) -> SessionResponse | None:
    """Return None for an invalid code."""
    password_hash = await hash_password(body.password)
    is_code_valid = await consume_code(context, CodePurpose.PASSWORD_RESET, body.email, body.code)
    user = await find_user(context, body.email)
    if not is_code_valid or user is None:
        return None
    await _replace_password_hash(context, user, password_hash, AuditAction.PASSWORD_RESET)
    await revoke_user_sessions(context, user.uid)
    await clear_attempts(context, PASSWORD_THROTTLE, user.email)
    return await start_session(context, user)


async def change_password(context: UserContext, body: ChangePasswordRequest) -> bool:
    """Return False for a wrong current password, which counts as a failed sign-in."""
    user = await context.session.get_one(User, context.uid)
    await release_connection(context)
    password_hash = await hash_password(body.new_password)
    if not await authenticate_user(context, email=user.email, password=body.current_password):
        return False
    await _replace_password_hash(context, user, password_hash, AuditAction.PASSWORD_CHANGED)
    await revoke_user_sessions(context, user.uid, excluded_session_id=context.auth_session_id)
    return True


async def _replace_password_hash(
    context: BaseContext, user: User, password_hash: str, action: AuditAction
) -> None:
    user.password_hash = password_hash
    # The row lock waits for a concurrent sign-in, whose session the caller then revokes with the others.
    await context.session.flush()
    queue_mail(context, user.email, PASSWORD_CHANGED_MAIL[user.language])
    await record_account_audit_entry(context, action, user.uid)

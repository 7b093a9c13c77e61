"""Creates an account once its e-mail address is verified."""

from uuid import uuid4

from porchnote.accounts.mail import ACCOUNT_EXISTS_MAIL, REGISTRATION_CODE_MAIL
from porchnote.accounts.models import CodePurpose
from porchnote.accounts.schemas import ConfirmRegistrationRequest, VerificationCodeRequest
from porchnote.accounts.verification_codes import CODE_LIFETIME_MINUTES, consume_code, issue_code
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_account_audit_entry
from porchnote.auth.models import Language, User
from porchnote.auth.passwords import hash_password
from porchnote.auth.schemas import SessionResponse
from porchnote.auth.service import find_user, start_session
from porchnote.auth.throttling import CODE_REQUEST_THROTTLE, PASSWORD_THROTTLE, clear_attempts, count_attempt
from porchnote.core.context import BaseContext
from porchnote.core.outbox import queue_mail


async def request_registration(context: BaseContext, body: VerificationCodeRequest) -> None:
    """Only the mail tells whether `body.email` already has an account."""
    await count_attempt(context, CODE_REQUEST_THROTTLE, body.email)
    user = await find_user(context, body.email)
    if user:
        queue_mail(context, body.email, ACCOUNT_EXISTS_MAIL[body.language or user.language])
    else:
        code = await issue_code(context, CodePurpose.REGISTRATION, body.email)
        template = REGISTRATION_CODE_MAIL[body.language or Language.ENGLISH]
        queue_mail(context, body.email, template, code=code, minutes=CODE_LIFETIME_MINUTES)
    await record_account_audit_entry(context, AuditAction.REGISTRATION_REQUESTED, uid=None)


async def confirm_registration(
    context: BaseContext, body: ConfirmRegistrationRequest
) -> SessionResponse | None:
    """Return None for an invalid code."""
    # Hashing comes first, while the request holds no database connection.
    password_hash = await hash_password(body.password)
    is_code_valid = await consume_code(context, CodePurpose.REGISTRATION, body.email, body.code)
    if not is_code_valid or await find_user(context, body.email):
        return None
    user = User(
        uid=uuid4(),
        email=body.email,
        display_name=body.display_name,
        password_hash=password_hash,
        language=body.language,
        created_at=context.now,
    )
    context.session.add(user)
    await context.session.flush()
    await clear_attempts(context, PASSWORD_THROTTLE, user.email)
    await record_account_audit_entry(context, AuditAction.ACCOUNT_REGISTERED, user.uid)
    return await start_session(context, user)

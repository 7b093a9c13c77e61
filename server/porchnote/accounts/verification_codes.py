"""Single-use codes that prove ownership of an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from porchnote.accounts.models import CodePurpose, VerificationCode
from porchnote.auth.keyed_hash import compute_keyed_hash
from porchnote.core.context import BaseContext

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30
MAX_CODE_ATTEMPTS = 5


async def issue_code(context: BaseContext, purpose: CodePurpose, email: str) -> str:
    """Return a new code, which replaces any earlier one for `purpose` and `email`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": compute_keyed_hash(context.settings, purpose, email, code),
        "remaining_attempt_count": MAX_CODE_ATTEMPTS,
        "expires_at": context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await context.session.execute(
        insert(VerificationCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )
    return code


async def consume_code(context: BaseContext, purpose: CodePurpose, email: str, code: str) -> bool:
    """Return whether `code` was valid. After False the caller must not raise: that rolls back the count."""
    record = await context.session.get(VerificationCode, (email, purpose), with_for_update=True)
    if record is None or record.remaining_attempt_count == 0 or record.expires_at <= context.now:
        return False
    code_hash = compute_keyed_hash(context.settings, purpose, email, code)
    is_correct = hmac.compare_digest(record.code_hash, code_hash)
    record.remaining_attempt_count = 0 if is_correct else record.remaining_attempt_count - 1
    return is_correct

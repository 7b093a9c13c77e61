import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from porchnote.auth.models import Language
from porchnote.auth.schemas import NewPassword, Password
from porchnote.core.fields import Email, Name, OptionalPhone
from porchnote.core.schemas import OMITTED, ApiModel


def _extract_digits(value: str) -> str:
    return re.sub(r"[^0-9]", "", value)


MailedCode = Annotated[Name, AfterValidator(_extract_digits)]


class VerificationCodeRequest(ApiModel):
    """`language` is that of the mail. It defaults to the account's language, or else English."""

    email: Email
    language: Language | None = None


class ConfirmPasswordResetRequest(ApiModel):
    email: Email
    code: MailedCode
    password: NewPassword


class ConfirmRegistrationRequest(ConfirmPasswordResetRequest):
    display_name: Name
    language: Language = Language.ENGLISH


class UpdateProfileRequest(ApiModel):
    display_name: Name = OMITTED
    phone: OptionalPhone = None
    language: Language = OMITTED
    is_alert_email_enabled: bool = OMITTED


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class AuthSessionResponse(ApiModel):
    id: UUID
    device: str
    created_at: datetime
    refreshed_at: datetime
    is_current: bool

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from porchnote.auth.models import Language
from porchnote.core.fields import Email
from porchnote.core.schemas import ApiModel

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class SignInRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, StringConstraints(max_length=2000)]


class UserResponse(ApiModel):
    uid: UUID
    email: str
    display_name: str
    phone: str | None
    language: Language
    is_alert_email_enabled: bool
    created_at: datetime


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse

from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import Base


class CodePurpose(StrEnum):
    REGISTRATION = "registration"
    PASSWORD_RESET = "password_reset"


class VerificationCode(Base):
    """The newest code that was issued to `email` for `purpose`."""

    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    remaining_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]

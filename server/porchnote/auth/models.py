from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ScalarSelect, SQLColumnExpression, select
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import Base


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class User(Base):
    __tablename__ = "users"

    uid: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    phone: Mapped[str | None]
    password_hash: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    is_alert_email_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. `refresh_generation` is that of the newest refresh token that was used."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    uid: Mapped[UUID] = mapped_column(ForeignKey("users.uid"), index=True)
    device: Mapped[str]
    refresh_generation: Mapped[int]
    created_at: Mapped[datetime]
    refreshed_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class AttemptCounter(Base):
    """`key` is a keyed hash of a throttle and an e-mail address."""

    __tablename__ = "attempt_counters"

    key: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    window_ends_at: Mapped[datetime]


def select_display_name(
    uid: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
) -> ScalarSelect[str]:
    """Return a subquery for the display name of the user in the column `uid`."""
    return select(User.display_name).where(User.uid == uid).correlate_except(User).scalar_subquery()

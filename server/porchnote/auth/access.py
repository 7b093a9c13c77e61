"""Checks a token's session and membership against the database, so that revocation is immediate."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, and_, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.auth.models import AuthSession
from porchnote.auth.tokens import TokenClaims
from porchnote.core.context import Role
from porchnote.core.errors import ForbiddenError, UnauthenticatedError
from porchnote.organisations.models import Membership, MembershipStatus, Organisation
from porchnote.organisations.tenancy import ORG_ID_SETTING


@dataclass(frozen=True)
class MemberAccess:
    org_id: UUID
    role: Role
    time_zone: str
    geofence_meters: int


_SELECT_ACTIVE_SESSION = select(AuthSession.id).where(
    AuthSession.id == bindparam("auth_session_id"), AuthSession.revoked_at.is_(None)
)

_SELECT_MEMBER_ACCESS = (
    _SELECT_ACTIVE_SESSION.add_columns(
        Membership.org_id,
        Membership.role,
        Organisation.time_zone,
        Organisation.geofence_meters,
        func.set_config(ORG_ID_SETTING, cast(Membership.org_id, Text), True),
    )
    .select_from(AuthSession)
    .outerjoin(
        Membership,
        and_(
            Membership.uid == AuthSession.uid,
            Membership.org_id == bindparam("org_id"),
            Membership.status == MembershipStatus.ACTIVE,
        ),
    )
    .outerjoin(Organisation, Organisation.id == Membership.org_id)
)


async def require_active_session(session: AsyncSession, claims: TokenClaims) -> None:
    if not await session.scalar(_SELECT_ACTIVE_SESSION, {"auth_session_id": claims.auth_session_id}):
        raise _build_session_error(claims)


async def require_active_membership(
    session: AsyncSession, claims: TokenClaims, org_id: UUID | None
) -> MemberAccess:
    """Check the session and the membership, and restrict the transaction to `org_id`, in one statement."""
    connection = await session.connection()
    parameters = {"auth_session_id": claims.auth_session_id, "org_id": org_id}
    row = (await connection.execute(_SELECT_MEMBER_ACCESS, parameters)).first()
    if row is None:
        raise _build_session_error(claims)
    if row.role is None:
        raise ForbiddenError(f"No active membership: X-Org-Id={org_id}")
    return MemberAccess(row.org_id, row.role, row.time_zone, row.geofence_meters)


def _build_session_error(claims: TokenClaims) -> UnauthenticatedError:
    return UnauthenticatedError("session_ended", f"Session was revoked: id={claims.auth_session_id}")

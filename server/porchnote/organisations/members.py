"""Membership lookups that other packages need."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from porchnote.auth.models import User
from porchnote.core.context import Role, TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.records import build_access_error
from porchnote.organisations.models import Membership, MembershipStatus


async def get_membership_status(context: TenantContext, uid: UUID) -> MembershipStatus:
    """Raise the access error if `uid` never joined the organisation."""
    status = await context.session.scalar(
        select(Membership.status).where(Membership.org_id == context.org_id, Membership.uid == uid)
    )
    if status is None:
        raise build_access_error(User, uid)
    return status


async def require_active_member(context: TenantContext, uid: UUID, *, field: str) -> None:
    """Check that `uid`, the value of the request field `field`, can be assigned work."""
    status = await get_membership_status(context, uid)
    if status is not MembershipStatus.ACTIVE:
        raise FieldError(field, "member_inactive", f'Member is not active: uid={uid}, status="{status}"')


async def list_active_admins(context: TenantContext) -> Sequence[User]:
    admins = await context.session.scalars(
        select(User)
        .join(Membership, Membership.uid == User.uid)
        .where(
            Membership.org_id == context.org_id,
            Membership.role == Role.ADMIN,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    return admins.all()

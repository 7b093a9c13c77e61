"""Reads an organisation's memberships. Lists are in name order."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select

from porchnote.auth.models import User
from porchnote.core.context import TenantContext
from porchnote.core.pagination import PageRequest, SchemaT, fetch_page
from porchnote.core.records import fetch_record_row
from porchnote.core.schemas import Page
from porchnote.core.text_search import build_search_filter, fold_text
from porchnote.organisations.models import Membership, MembershipStatus
from porchnote.staff.schemas import (
    MemberResponse,
    MembershipResponse,
    SearchMembersRequest,
    SearchStaffRequest,
)

# The join is on `uid`, so an invitation does not reveal whether its address has an account.
_STAFF = (
    select(
        Membership,
        User.display_name,
        User.phone,
        fold_text(func.coalesce(User.display_name, Membership.email)).label("sort_name"),
    )
    .outerjoin(User, User.uid == Membership.uid)
    .subquery("staff")
)


async def search_members(
    context: TenantContext, body: SearchMembersRequest, page: PageRequest
) -> Page[MemberResponse]:
    conditions = [_STAFF.c.uid.is_not(None), build_search_filter(_STAFF.c.sort_name, body.query)]
    if not body.includes_deactivated:
        conditions.append(_STAFF.c.status == MembershipStatus.ACTIVE)
    return await _fetch_staff_page(context, conditions, page, MemberResponse)


async def search_staff(
    context: TenantContext, body: SearchStaffRequest, page: PageRequest
) -> Page[MembershipResponse]:
    """Return members and open invitations. Withdrawn invitations are left out."""
    conditions = [
        or_(_STAFF.c.uid.is_not(None), _STAFF.c.status == MembershipStatus.INVITED),
        build_search_filter(
            fold_text(func.concat_ws(" ", _STAFF.c.display_name, _STAFF.c.email)), body.query
        ),
    ]
    if body.status:
        conditions.append(_STAFF.c.status == body.status)
    if body.role:
        conditions.append(_STAFF.c.role == body.role)
    return await _fetch_staff_page(context, conditions, page, MembershipResponse)


async def get_membership(context: TenantContext, membership_id: UUID) -> MembershipResponse:
    statement = select(_STAFF).filter_by(org_id=context.org_id, id=membership_id)
    row = await fetch_record_row(context, statement, Membership, membership_id)
    return MembershipResponse.model_validate(row)


async def get_membership_by_email(context: TenantContext, email: str) -> MembershipResponse:
    result = await context.session.execute(select(_STAFF).filter_by(org_id=context.org_id, email=email))
    return MembershipResponse.model_validate(result.one())


async def _fetch_staff_page(
    context: TenantContext, conditions: list[ColumnElement[bool]], page: PageRequest, schema: type[SchemaT]
) -> Page[SchemaT]:
    return await fetch_page(
        context.session,
        select(_STAFF).where(_STAFF.c.org_id == context.org_id, *conditions),
        page,
        schema=schema,
        sort_columns=(_STAFF.c.sort_name, _STAFF.c.id),
        is_global_table=True,
    )

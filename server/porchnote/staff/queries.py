"""Lists of an organisation's memberships, in name order."""

from sqlalchemy import ColumnElement, func, select

from porchnote.auth.models import User
from porchnote.core.context import TenantContext
from porchnote.core.pagination import PageRequest, SchemaT, fetch_page
from porchnote.core.schemas import Page
from porchnote.core.text_search import build_search_filter, fold_text
from porchnote.organisations.models import Membership, MembershipStatus
from porchnote.staff.schemas import MemberResponse, SearchMembersRequest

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
    conditions = [_STAFF.c.uid.is_not(None), build_search_filter(_STAFF.c.display_name, body.query)]
    if not body.includes_deactivated:
        conditions.append(_STAFF.c.status == MembershipStatus.ACTIVE)
    return await _fetch_staff_page(context, conditions, page, MemberResponse)


async def _fetch_staff_page(
    context: TenantContext, conditions: list[ColumnElement[bool]], page: PageRequest, schema: type[SchemaT]
) -> Page[SchemaT]:
    return await fetch_page(
        context.session,
        select(_STAFF).where(_STAFF.c.org_id == context.org_id, *conditions),
        page,
        schema=schema,
        # With `org_id` first, a cursor from another organisation reveals nothing about that member's name.
        sort_columns=(_STAFF.c.org_id, _STAFF.c.sort_name, _STAFF.c.id),
    )

from uuid import UUID

from sqlalchemy import select

from porchnote.core.context import TenantContext
from porchnote.organisations.models import Membership, Organisation


async def lock_organisation(context: TenantContext) -> Organisation:
    """Serialise transactions that check a rule across the organisation's rows, such as the last admin.

    The lock is FOR NO KEY UPDATE, so inserts that reference the organisation do not wait for it.
    """
    return await context.session.get_one(
        Organisation, context.org_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_member(context: TenantContext, uid: UUID) -> None:
    """Serialise transactions that compare the worked visits of `uid`, so that the second sees the first."""
    await context.session.execute(
        select(Membership.id).filter_by(org_id=context.org_id, uid=uid).with_for_update(key_share=True)
    )

from porchnote.core.context import TenantContext
from porchnote.organisations.models import Organisation


async def lock_organisation(context: TenantContext) -> Organisation:
    """Serialise transactions that check a rule across the organisation's rows, such as the last admin.

    The lock is FOR NO KEY UPDATE, so inserts that reference the organisation do not wait for it.
    """
    return await context.session.get_one(
        Organisation, context.org_id, with_for_update={"key_share": True}, populate_existing=True
    )

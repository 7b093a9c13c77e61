"""Selects the organisation whose rows a transaction can access, outside a member's request."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.core.context import BaseContext, TenantContext
from porchnote.organisations.models import Organisation

ORG_ID_SETTING = "app.org_id"


async def set_current_org_id(session: AsyncSession, org_id: UUID | None) -> None:
    """Flush pending rows under the previous organisation, then switch row-level security to `org_id`."""
    await session.flush()
    await session.execute(select(func.set_config(ORG_ID_SETTING, str(org_id or ""), True)))


async def enter_organisation(
    context: BaseContext, organisation: Organisation, uid: UUID | None
) -> TenantContext:
    """Return a context for `organisation` in the transaction of `context`."""
    await set_current_org_id(context.session, organisation.id)
    return TenantContext(
        session=context.session,
        settings=context.settings,
        now=context.now,
        device=context.device,
        live_events=context.live_events,
        org_id=organisation.id,
        uid=uid,
        time_zone=organisation.time_zone,
        geofence_meters=organisation.geofence_meters,
    )

"""Writes audit entries in the caller's transaction."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.audit.models import AuditAction, AuditEntry
from porchnote.core.context import BaseContext, TenantContext
from porchnote.core.models import TenantModel
from porchnote.core.records import get_record
from porchnote.organisations.models import Membership, MembershipStatus, Organisation
from porchnote.organisations.tenancy import set_current_org_id
from porchnote.patients.models import Patient

AuditedRecord = TenantModel | Organisation | Membership


def build_audit_entry(
    context: TenantContext, action: AuditAction, record: AuditedRecord, changed_fields: Sequence[str] = ()
) -> AuditEntry:
    """Return an entry about `record`, linked to its patient if it has one. Every column is set."""
    return AuditEntry(
        id=uuid4(),
        org_id=context.org_id,
        uid=context.uid,
        action=action,
        entity=type(record).__name__,
        entity_id=record.id,
        patient_id=record.id if isinstance(record, Patient) else getattr(record, "patient_id", None),
        changed_fields=list(changed_fields),
        at=context.now,
        device=context.device,
    )


def record_audit_entry(
    context: TenantContext, action: AuditAction, record: AuditedRecord, changed_fields: Sequence[str] = ()
) -> None:
    context.session.add(build_audit_entry(context, action, record, changed_fields))
    context.audit_actions.append(action)


async def ensure_read_is_audited(
    context: TenantContext, action: AuditAction, model: type[TenantModel], record_id: UUID
) -> None:
    """Record `action` unless the request has an entry. A write that changes nothing is a read."""
    if not context.audit_actions:
        record_audit_entry(context, action, await get_record(context, model, record_id))


async def record_account_audit_entry(
    context: BaseContext, action: AuditAction, uid: UUID | None, changed_fields: Sequence[str] = ()
) -> None:
    """Add an entry to each organisation where `uid` is active, or one without an organisation."""
    org_ids: Sequence[UUID | None] = (
        await context.session.scalars(
            select(Membership.org_id).where(
                Membership.uid == uid, Membership.status == MembershipStatus.ACTIVE
            )
        )
    ).all()
    for org_id in org_ids or [None]:
        await set_current_org_id(context.session, org_id)
        context.session.add(
            AuditEntry(
                id=uuid4(),
                org_id=org_id,
                uid=uid,
                action=action,
                entity="User",
                entity_id=uid,
                changed_fields=list(changed_fields),
                at=context.now,
                device=context.device,
            )
        )

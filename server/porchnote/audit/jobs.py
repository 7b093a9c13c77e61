"""Mails admins about repeated failed sign-ins, once per burst."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from porchnote.audit.mail import SIGN_IN_FAILURES_MAIL
from porchnote.audit.models import AuditAction, AuditEntry
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import User
from porchnote.core.context import TenantContext
from porchnote.core.outbox import queue_mail
from porchnote.organisations.locks import lock_organisation
from porchnote.organisations.members import list_active_admins
from porchnote.organisations.models import Membership
from porchnote.organisations.tenant_jobs import create_tenant_job

MIN_BURST_FAILURE_COUNT = 5
MAX_BURST_GAP = timedelta(minutes=30)
SCAN_PERIOD = timedelta(hours=24)

Burst = list[datetime]
"""The ascending times of one user's failures, each at most `MAX_BURST_GAP` after the previous one."""


async def report_sign_in_failures(context: TenantContext) -> None:
    scan_start = context.now - SCAN_PERIOD
    for uid, bursts in (await _list_bursts_by_uid(context, scan_start)).items():
        for burst in bursts:
            # Such a burst can be the remainder of one that began, and was reported, before `scan_start`.
            is_truncated = burst[0] - scan_start <= MAX_BURST_GAP
            if len(burst) >= MIN_BURST_FAILURE_COUNT and not is_truncated:
                await _report_burst_once(context, uid, burst)


async def _list_bursts_by_uid(context: TenantContext, scan_start: datetime) -> dict[UUID, list[Burst]]:
    failures = await context.session.execute(
        select(User.uid, AuditEntry.at)
        .join_from(AuditEntry, User, User.uid == AuditEntry.uid)
        .where(
            AuditEntry.action == AuditAction.SIGN_IN_FAILED, AuditEntry.at.between(scan_start, context.now)
        )
        .order_by(AuditEntry.at)
    )
    bursts_by_uid: dict[UUID, list[Burst]] = defaultdict(list)
    for uid, failed_at in failures:
        bursts = bursts_by_uid[uid]
        if not bursts or failed_at - bursts[-1][-1] > MAX_BURST_GAP:
            bursts.append([])
        bursts[-1].append(failed_at)
    return bursts_by_uid


async def _report_burst_once(context: TenantContext, uid: UUID, burst: Burst) -> None:
    organisation = await lock_organisation(context)
    memberships = await context.session.scalars(select(Membership).filter_by(org_id=context.org_id, uid=uid))
    membership = memberships.one()
    if await _has_report_since(context, membership, burst[MIN_BURST_FAILURE_COUNT - 1]):
        return
    member = await context.session.get_one(User, uid)
    for admin in await list_active_admins(context):
        queue_mail(
            context,
            admin.email,
            SIGN_IN_FAILURES_MAIL[admin.language],
            organisation_name=organisation.name,
            member_name=member.display_name,
            failure_count=len(burst),
        )
    record_audit_entry(context, AuditAction.SIGN_IN_FAILURES_REPORTED, membership)


async def _has_report_since(context: TenantContext, membership: Membership, start: datetime) -> bool:
    has_report = exists().where(
        AuditEntry.action == AuditAction.SIGN_IN_FAILURES_REPORTED,
        AuditEntry.entity_id == membership.id,
        AuditEntry.at >= start,
    )
    return (await context.session.execute(select(has_report))).scalar_one()


JOBS = (create_tenant_job(report_sign_in_failures, timedelta(minutes=5)),)

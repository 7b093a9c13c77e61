"""Invitations, role changes and deactivation."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import User
from porchnote.core.context import RequestContext, Role
from porchnote.core.errors import FieldError, RuleError
from porchnote.core.outbox import queue_mail
from porchnote.core.records import apply_changes, build_access_error
from porchnote.notifications.service import publish_change
from porchnote.organisations.locks import lock_organisation
from porchnote.organisations.members import list_active_admins
from porchnote.organisations.models import Membership, MembershipStatus, Organisation
from porchnote.staff.mail import BILINGUAL_INVITATION_MAIL, INVITATION_MAIL
from porchnote.staff.schemas import InviteStaffRequest, UpdateMembershipRequest

_DUPLICATE_ADDRESS_CODES = {
    MembershipStatus.INVITED: "staff_already_invited",
    MembershipStatus.ACTIVE: "staff_already_active",
    MembershipStatus.DEACTIVATED: "staff_deactivated",
}


async def invite_staff(context: RequestContext, body: InviteStaffRequest) -> None:
    """Create an invitation, or reopen the withdrawn invitation for the same address."""
    await lock_organisation(context)
    membership = await context.session.scalar(
        select(Membership).filter_by(org_id=context.org_id, email=body.email)
    )
    if membership is None:
        membership = Membership(id=context.receipt.record_id, org_id=context.org_id, email=body.email)
        context.session.add(membership)
    elif not _is_withdrawn(membership):
        raise FieldError(
            "email",
            _DUPLICATE_ADDRESS_CODES[membership.status],
            f'email already has a membership: id={membership.id}, status="{membership.status}"',
        )
    membership.role = body.role
    membership.status = MembershipStatus.INVITED
    membership.created_at = context.now
    await _queue_invitation_mail(context, membership)
    _record_change(context, AuditAction.STAFF_INVITED, membership)


async def resend_invitation(context: RequestContext, membership_id: UUID) -> None:
    membership = await _lock_membership(context, membership_id)
    if membership.status is not MembershipStatus.INVITED:
        raise RuleError("invitation_closed", f'Membership is not invited: status="{membership.status}"')
    await _queue_invitation_mail(context, membership)
    _record_change(context, AuditAction.INVITATION_RESENT, membership)


async def update_membership(
    context: RequestContext, membership_id: UUID, body: UpdateMembershipRequest
) -> None:
    await lock_organisation(context)
    membership = await _lock_membership(context, membership_id)
    was_admin = membership.role is Role.ADMIN
    changed_fields = apply_changes(membership, body.model_dump(by_alias=False, exclude_unset=True))
    if membership.status is MembershipStatus.ACTIVE and membership.uid is None:
        raise RuleError("invitation_not_accepted", f"Only the invitee can activate id={membership_id}")
    if was_admin and not await list_active_admins(context):
        raise RuleError("last_admin", f"Membership is the last active admin: id={membership_id}")

    if "role" in changed_fields:
        _record_change(context, AuditAction.STAFF_UPDATED, membership, ["role"])
    if "status" in changed_fields:
        _record_change(context, _get_status_action(membership), membership)


async def _lock_membership(context: RequestContext, membership_id: UUID) -> Membership:
    membership = await context.session.scalar(
        select(Membership).filter_by(org_id=context.org_id, id=membership_id).with_for_update(key_share=True)
    )
    if membership is None:
        raise build_access_error(Membership, membership_id)
    return membership


def _is_withdrawn(membership: Membership) -> bool:
    return membership.status is MembershipStatus.DEACTIVATED and membership.uid is None


def _get_status_action(membership: Membership) -> AuditAction:
    if membership.status is MembershipStatus.ACTIVE:
        return AuditAction.STAFF_REACTIVATED
    return AuditAction.INVITATION_WITHDRAWN if _is_withdrawn(membership) else AuditAction.STAFF_DEACTIVATED


def _record_change(
    context: RequestContext, action: AuditAction, membership: Membership, changed_fields: Sequence[str] = ()
) -> None:
    record_audit_entry(context, action, membership, changed_fields)
    recipient_uids = [membership.uid] if membership.uid else []
    publish_change(context, membership, *recipient_uids)


async def _queue_invitation_mail(context: RequestContext, membership: Membership) -> None:
    organisation = await context.session.get_one(Organisation, context.org_id)
    inviter = await context.session.get_one(User, context.uid)
    language = await context.session.scalar(select(User.language).where(User.email == membership.email))
    queue_mail(
        context,
        membership.email,
        INVITATION_MAIL[language] if language else BILINGUAL_INVITATION_MAIL,
        organisation_name=organisation.name,
        inviter_name=inviter.display_name,
        email=membership.email,
    )

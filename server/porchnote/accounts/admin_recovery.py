"""Gives an organisation that has lost its only admin a new one, from the command line."""

from uuid import uuid4

from sqlalchemy import Text, cast, func, or_, select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.service import find_user
from porchnote.core.context import BaseContext, Role
from porchnote.core.errors import RuleError
from porchnote.core.records import apply_changes
from porchnote.notifications.service import publish_change
from porchnote.organisations.models import Membership, MembershipStatus, Organisation
from porchnote.organisations.tenancy import enter_organisation


async def grant_admin_role(context: BaseContext, *, email: str, organisation_name_or_id: str) -> Organisation:
    user = await find_user(context, email.strip().lower())
    if user is None:
        raise RuleError("account_unknown", "No account has this address. Register it in the app first.")
    organisation = await _find_organisation(context, organisation_name_or_id.strip())
    tenant_context = await enter_organisation(context, organisation, uid=None)

    membership = await context.session.scalar(
        select(Membership).filter_by(org_id=organisation.id, email=user.email).with_for_update()
    ) or Membership(id=uuid4(), org_id=organisation.id, email=user.email, created_at=context.now)
    membership.uid = user.uid
    changed_fields = apply_changes(membership, {"role": Role.ADMIN, "status": MembershipStatus.ACTIVE})
    context.session.add(membership)
    record_audit_entry(tenant_context, AuditAction.ADMIN_GRANTED, membership, changed_fields)
    publish_change(tenant_context, membership, user.uid)
    return organisation


async def _find_organisation(context: BaseContext, name_or_id: str) -> Organisation:
    search_text = func.lower(name_or_id)
    is_match = or_(func.lower(Organisation.name) == search_text, cast(Organisation.id, Text) == search_text)
    matches = (await context.session.scalars(select(Organisation).where(is_match))).all()
    if not matches:
        raise RuleError("organisation_unknown", "No organisation has this name or id.")
    if len(matches) > 1:
        choices = ", ".join(f"{match.id} (created {match.created_at:%Y-%m-%d})" for match in matches)
        raise RuleError("organisation_ambiguous", f"The name is not unique. Pass one of these ids: {choices}")
    return matches[0]

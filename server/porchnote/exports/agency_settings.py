"""The organisation's own identifiers and its state codes for tasks."""

from sqlalchemy.dialects.postgresql import insert

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.records import apply_changes, lock_record
from porchnote.exports.models import ExportSettings
from porchnote.exports.schemas import ExportSettingsResponse, UpdateExportSettingsRequest
from porchnote.notifications.service import publish_change


async def get_export_settings(context: TenantContext) -> ExportSettingsResponse:
    settings = await context.session.get(ExportSettings, (context.org_id, context.org_id))
    return ExportSettingsResponse.model_validate(settings or ExportSettings(task_state_codes={}))


async def lock_export_settings(context: TenantContext) -> ExportSettings:
    """Return the organisation's locked row, and create it if it is missing."""
    await context.session.execute(
        insert(ExportSettings).values(org_id=context.org_id, id=context.org_id).on_conflict_do_nothing()
    )
    return await lock_record(context, ExportSettings, context.org_id)


async def update_export_settings(context: TenantContext, body: UpdateExportSettingsRequest) -> None:
    settings = await lock_export_settings(context)
    changes = body.model_dump(by_alias=False, exclude_unset=True)
    changes["task_state_codes"] = {
        task_code: state_code
        for task_code, state_code in (settings.task_state_codes | body.task_state_codes).items()
        if state_code
    }
    if changed_fields := apply_changes(settings, changes):
        record_audit_entry(context, AuditAction.EXPORT_SETTINGS_UPDATED, settings, changed_fields)
        publish_change(context, settings)

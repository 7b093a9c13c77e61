import asyncio
from uuid import UUID

from sqlalchemy import update

from porchnote.auth.models import User
from porchnote.core.outbox import OutboxMessage
from porchnote.notifications.jobs import mail_unread_notifications, notify_late_visits
from porchnote.notifications.models import Notification
from tests.support.server import parse_success


async def list_late_alerts(agency, client):
    return await agency.list_rows(Notification, type="visit_late", uid=UUID(client.uid))


async def run_mail_job(agency, *, after_minutes):
    """Advance the clock, run the job and return all mail for the caregiver."""
    agency.clock.advance_time(minutes=after_minutes)
    await agency.run_job(mail_unread_notifications)
    return await agency.list_rows(OutboxMessage, recipient=agency.caregiver.email)


async def update_user(runtime, client, **values):
    async with runtime.create_session.begin() as session:
        await session.execute(update(User).where(User.uid == UUID(client.uid)).values(**values))


async def test_late_alert_goes_to_every_manager_after_15_minutes(agency, scheduled_chart, clock):
    clock.advance_time(minutes=10 + 15)

    await agency.run_job(notify_late_visits)

    alerts = await agency.list_rows(Notification, type="visit_late")
    assert sorted(str(alert.uid) for alert in alerts) == sorted([agency.admin.uid, agency.manager.uid])


async def test_no_late_alert_before_15_minutes(agency, scheduled_chart, clock):
    clock.advance_time(minutes=10 + 14, seconds=59)

    await agency.run_job(notify_late_visits)

    assert await list_late_alerts(agency, agency.manager) == []


async def test_no_late_alert_after_clock_in(agency, open_chart, clock):
    clock.advance_time(minutes=30)

    await agency.run_job(notify_late_visits)

    assert await list_late_alerts(agency, agency.manager) == []


async def test_concurrent_runs_send_one_late_alert(agency, scheduled_chart, clock):
    clock.advance_time(minutes=30)

    await asyncio.gather(*(agency.run_job(notify_late_visits) for _ in range(4)))

    assert len(await list_late_alerts(agency, agency.manager)) == 1


async def test_rescheduled_visit_gets_another_late_alert(agency, scheduled_chart, clock):
    clock.advance_time(minutes=30)
    await agency.run_job(notify_late_visits)
    body = {"version": 1, "scheduledStart": clock.format_time()}
    parse_success(await agency.manager.patch(f"/visits/{scheduled_chart.visit_id}", json=body))
    clock.advance_time(minutes=15)

    await agency.run_job(notify_late_visits)

    assert len(await list_late_alerts(agency, agency.manager)) == 2


async def test_unread_notifications_go_out_as_one_mail(agency):
    await agency.create_visit()
    await agency.create_visit()

    [mail] = await run_mail_job(agency, after_minutes=5)

    assert mail.body.startswith("Unread alerts from Maple Home Care: 2\n")


async def test_no_mail_before_five_minutes(agency, scheduled_chart):
    assert await run_mail_job(agency, after_minutes=4) == []


async def test_concurrent_and_later_runs_send_one_mail(agency, scheduled_chart, clock):
    clock.advance_time(minutes=5)

    await asyncio.gather(*(agency.run_job(mail_unread_notifications) for _ in range(4)))

    assert len(await run_mail_job(agency, after_minutes=5)) == 1


async def test_read_notification_is_not_mailed(agency, scheduled_chart, clock):
    body = {"createdUntil": clock.format_time()}
    parse_success(await agency.caregiver.post("/notifications/read", json=body))

    assert await run_mail_job(agency, after_minutes=5) == []


async def test_mail_uses_the_language_of_the_recipient(agency, scheduled_chart, runtime):
    await update_user(runtime, agency.caregiver, language="es")

    [mail] = await run_mail_job(agency, after_minutes=5)

    assert mail.subject == "Alertas sin leer de Maple Home Care"


async def test_notification_is_never_mailed_if_alert_mail_was_off(agency, scheduled_chart, runtime):
    await update_user(runtime, agency.caregiver, is_alert_email_enabled=False)
    await run_mail_job(agency, after_minutes=5)

    await update_user(runtime, agency.caregiver, is_alert_email_enabled=True)

    assert await run_mail_job(agency, after_minutes=5) == []


async def test_deactivated_member_gets_no_mail(agency, scheduled_chart):
    path = f"/staff/{agency.caregiver.membership_id}"
    parse_success(await agency.admin.patch(path, json={"status": "deactivated"}))

    assert await run_mail_job(agency, after_minutes=5) == []

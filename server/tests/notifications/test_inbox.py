from porchnote.audit.models import AuditEntry
from tests.support.server import parse_success


async def list_notifications(client):
    return parse_success(await client.get("/notifications"))["items"]


async def get_unread_count(client):
    return parse_success(await client.get("/notifications/unread-count"))["unreadCount"]


async def test_notifications_are_listed_newest_first(agency, clock):
    first_visit = await agency.create_visit()
    clock.advance_time(minutes=1)
    second_visit = await agency.create_visit()

    notifications = await list_notifications(agency.caregiver)

    assert [item["subjectId"] for item in notifications] == [second_visit["id"], first_visit["id"]]


async def test_manager_does_not_see_notifications_of_a_caregiver(agency):
    await agency.create_visit()

    assert await list_notifications(agency.manager) == []


async def test_fall_notification_has_no_patient_name_or_health_detail(agency, open_chart):
    await open_chart.create_note(type="fall", text="Bruised hip.")

    response = await agency.manager.get("/notifications")

    assert "event_reported" in response.text
    assert [word for word in ("Eleanor", "Whitfield", "fall", "Bruised") if word in response.text] == []


async def test_marking_one_read_leaves_the_others_unread(agency):
    await agency.create_visit()
    await agency.create_visit()
    notification, _ = await list_notifications(agency.caregiver)

    await agency.caregiver.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(agency.caregiver) == 1


async def test_marking_read_twice_is_audited_once(agency):
    await agency.create_visit()
    [notification] = await list_notifications(agency.caregiver)

    for _ in range(2):
        parse_success(await agency.caregiver.post(f"/notifications/{notification['id']}/read"))

    assert len(await agency.list_rows(AuditEntry, action="notifications_read")) == 1


async def test_marking_all_read_skips_notification_that_arrived_later(agency, clock):
    await agency.create_visit()
    await agency.create_visit()
    newest_seen, _ = await list_notifications(agency.caregiver)
    clock.advance_time(seconds=1)
    await agency.create_visit()

    response = await agency.caregiver.post(
        "/notifications/read", json={"createdUntil": newest_seen["createdAt"]}
    )

    assert response.json() == {"unreadCount": 1}


async def test_notification_of_another_member_cannot_be_marked_read(agency):
    await agency.create_visit()
    [notification] = await list_notifications(agency.caregiver)

    response = await agency.admin.post(f"/notifications/{notification['id']}/read")

    assert (response.status_code, await get_unread_count(agency.caregiver)) == (403, 1)


async def test_assigned_visit_is_own_visit(agency):
    await agency.create_visit()

    [notification] = await list_notifications(agency.caregiver)

    assert notification["visit"]["isOwnVisit"] is True


async def test_visit_past_the_access_period_is_not_own_visit(agency, clock):
    await agency.create_visit()
    clock.advance_time(days=31)

    [notification] = await list_notifications(agency.caregiver)

    assert notification["visit"]["isOwnVisit"] is False


async def test_marking_read_reports_that_the_visit_was_reassigned(agency):
    visit = await agency.create_visit()
    [notification] = await list_notifications(agency.caregiver)
    body = {"version": visit["version"], "caregiverUid": agency.admin.uid}
    parse_success(await agency.manager.patch(f"/visits/{visit['id']}", json=body))

    response = await agency.caregiver.post(f"/notifications/{notification['id']}/read")

    assert response.json()["visit"]["isOwnVisit"] is False


async def test_demoted_manager_no_longer_sees_manager_notifications(agency, open_chart):
    await open_chart.create_note(type="fall")

    await agency.admin.patch(f"/staff/{agency.manager.membership_id}", json={"role": "caregiver"})

    assert await list_notifications(agency.manager) == []

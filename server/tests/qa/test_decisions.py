import asyncio

import pytest

from porchnote.audit.models import AuditEntry
from porchnote.notifications.models import Notification
from porchnote.qa.models import QaDecision
from tests.support.chart import ChartClient
from tests.support.qa import approve_chart, get_chart_review, resubmit_chart, return_chart


async def test_approval_needs_no_body(agency, submitted_visit):
    response = await agency.manager.post(f"/visits/{submitted_visit['id']}/approve")

    assert response.json()["status"] == "approved"


async def test_caregiver_cannot_approve(agency, submitted_visit):
    response = await agency.caregiver.post(f"/visits/{submitted_visit['id']}/approve", json={})

    assert response.status_code == 403


async def test_return_without_comment_is_refused(agency, submitted_visit):
    response = await agency.manager.post(f"/visits/{submitted_visit['id']}/return", json={"comment": " "})

    assert response.status_code == 422


async def test_return_notifies_the_caregiver(agency, submitted_visit):
    await return_chart(agency, submitted_visit["id"])

    [notification] = await agency.list_rows(Notification, type="chart_returned")
    assert str(notification.uid) == agency.caregiver.uid


async def test_caregiver_reads_a_section_comment(agency, submitted_visit):
    body = {"section": "tasks", "text": "Was it a shower?"}
    await agency.manager.post(f"/visits/{submitted_visit['id']}/qa-comments", json=body)

    [comment] = (await agency.caregiver.get(f"/visits/{submitted_visit['id']}")).json()["qaComments"]

    assert (comment["section"], comment["text"]) == ("tasks", "Was it a shower?")


async def test_approved_chart_takes_no_comment(agency, submitted_visit):
    await approve_chart(agency, submitted_visit["id"])

    body = {"section": "tasks", "text": "Was it a shower?"}
    response = await agency.manager.post(f"/visits/{submitted_visit['id']}/qa-comments", json=body)

    assert response.json()["code"] == "visit_approved"


@pytest.mark.parametrize("decision", ["approve", "return"])
async def test_decision_on_an_outdated_submission_is_refused(
    agency, scheduled_chart, submitted_visit, decision
):
    await return_chart(agency, submitted_visit["id"])
    await resubmit_chart(scheduled_chart)

    body = {"submissionNumber": 1, "comment": "Too brief."}
    response = await agency.admin.post(f"/visits/{submitted_visit['id']}/{decision}", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "submission_outdated")


async def test_concurrent_decisions_store_one(agency, submitted_visit):
    await asyncio.gather(
        agency.manager.post(f"/visits/{submitted_visit['id']}/approve", json={}),
        agency.admin.post(f"/visits/{submitted_visit['id']}/return", json={"comment": "Too brief."}),
    )

    assert len(await agency.list_rows(QaDecision)) == 1


async def test_approval_of_own_chart_is_marked(agency, clock):
    visit = await agency.create_visit(caregiverUid=agency.manager.uid)
    await ChartClient(agency.manager, clock, visit).work_visit()

    await approve_chart(agency, visit["id"])

    [decision] = (await get_chart_review(agency, visit["id"]))["decisions"]
    assert (decision["outcome"], decision["isOwnChart"]) == ("approved", True)


async def test_reading_a_review_is_audited(agency, submitted_visit):
    await get_chart_review(agency, submitted_visit["id"])

    [entry] = await agency.list_rows(AuditEntry, action="chart_viewed")
    assert str(entry.uid) == agency.manager.uid


async def test_visit_without_a_submission_has_no_review(agency, open_chart):
    response = await agency.manager.get(f"/visits/{open_chart.visit_id}/review")

    assert response.json()["code"] == "chart_not_submitted"

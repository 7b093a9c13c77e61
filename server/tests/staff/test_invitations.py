import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from porchnote.auth.models import User
from tests.support.outbox import list_queued_mail
from tests.support.server import create_user_client, parse_success


@pytest.fixture
async def invitee(app):
    return await create_user_client(app, "Dana Reyes")


@pytest.fixture
async def invitation(agency, invitee):
    return parse_success(await invite_address(agency, invitee.email))


@pytest.fixture
def unregistered_email():
    return f"{uuid4().hex}@example.com"


async def invite_address(agency, email, role="caregiver", **options):
    return await agency.admin.post("/staff", json={"email": email, "role": role}, **options)


async def withdraw_invitation(agency, invitation):
    parse_success(await agency.admin.patch(f"/staff/{invitation['id']}", json={"status": "deactivated"}))


async def test_accepting_grants_the_invited_role(agency, invitee):
    await invite_address(agency, f" {invitee.email.upper()} ", "manager")

    organisation = parse_success(await invitee.post(f"/orgs/{agency.id}/accept-invitation"))

    assert (organisation["role"], organisation["status"]) == ("manager", "active")


async def test_accepting_twice_writes_one_audit_entry(agency, invitee, invitation):
    for _ in range(2):
        parse_success(await invitee.post(f"/orgs/{agency.id}/accept-invitation"))

    response = await agency.admin.get("/audit?action=invitation_accepted")

    assert len(response.json()["items"]) == 1


async def test_user_with_another_address_cannot_accept(app, agency, invitation):
    other_user = await create_user_client(app)

    assert (await other_user.post(f"/orgs/{agency.id}/accept-invitation")).status_code == 403


async def test_deactivated_member_cannot_rejoin_by_accepting(agency):
    member = await agency.add_member(status="deactivated")

    assert (await member.post(f"/orgs/{agency.id}/accept-invitation")).status_code == 403


async def test_admin_cannot_accept_for_the_invitee(agency, invitation):
    response = await agency.admin.patch(f"/staff/{invitation['id']}", json={"status": "active"})

    assert response.json()["code"] == "invitation_not_accepted"


async def test_invitation_does_not_reveal_an_account(agency, invitation, unregistered_email):
    other_invitation = parse_success(await invite_address(agency, unregistered_email))

    with_account = parse_success(await agency.admin.get(f"/staff/{invitation['id']}"))
    without_account = parse_success(await agency.admin.get(f"/staff/{other_invitation['id']}"))

    assert {key for key in with_account if with_account[key] != without_account[key]} == {"id", "email"}


async def test_search_does_not_match_the_account_name_of_an_invitee(agency, invitation):
    response = await agency.admin.post("/staff/search", json={"query": "Reyes"})

    assert response.json()["items"] == []


async def test_unregistered_address_is_mailed_in_both_languages(runtime, agency, unregistered_email):
    await invite_address(agency, unregistered_email)

    [message] = await list_queued_mail(runtime, unregistered_email)
    assert "Alice Admin has invited you to join Maple Home Care" in message.body
    assert "Alice Admin le invitó a unirse a Maple Home Care" in message.body


async def test_registered_address_is_mailed_in_its_language(runtime, agency, invitee):
    async with runtime.create_session.begin() as session:
        await session.execute(update(User).filter_by(email=invitee.email).values(language="es"))

    await invite_address(agency, invitee.email)

    [message] = await list_queued_mail(runtime, invitee.email)
    assert message.subject == "Únase a Maple Home Care en Porchnote"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("active", "staff_already_active"),
        ("invited", "staff_already_invited"),
        ("deactivated", "staff_deactivated"),
    ],
)
async def test_address_with_a_membership_is_rejected_with_its_status(agency, status, expected_code):
    member = await agency.add_member(status=status)

    response = await invite_address(agency, member.email)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_concurrent_invitations_create_one_membership(agency, unregistered_email):
    responses = await asyncio.gather(*(invite_address(agency, unregistered_email) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


async def test_replayed_invitation_queues_one_mail(runtime, agency, unregistered_email):
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        parse_success(await invite_address(agency, unregistered_email, headers=headers))

    assert len(await list_queued_mail(runtime, unregistered_email)) == 1


async def test_resending_queues_another_mail(runtime, agency, invitation):
    await agency.admin.post(f"/staff/{invitation['id']}/resend-invitation")

    assert len(await list_queued_mail(runtime, invitation["email"])) == 2


async def test_accepted_invitation_cannot_be_resent(agency):
    response = await agency.admin.post(f"/staff/{agency.caregiver.membership_id}/resend-invitation")

    assert response.json()["code"] == "invitation_closed"


async def test_withdrawn_invitation_cannot_be_accepted(agency, invitee, invitation):
    await withdraw_invitation(agency, invitation)

    assert (await invitee.post(f"/orgs/{agency.id}/accept-invitation")).status_code == 403


async def test_withdrawn_invitation_is_not_listed(agency, invitation):
    await withdraw_invitation(agency, invitation)

    staff = parse_success(await agency.admin.get("/staff"))["items"]

    assert invitation["id"] not in [membership["id"] for membership in staff]


async def test_withdrawn_address_can_be_invited_with_another_role(agency, invitation):
    await withdraw_invitation(agency, invitation)

    membership = parse_success(await invite_address(agency, invitation["email"], "manager"))

    assert (membership["role"], membership["status"]) == ("manager", "invited")

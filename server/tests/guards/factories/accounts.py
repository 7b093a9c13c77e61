"""Users, sessions, organisations and memberships."""

from tests.guards.factories.values import generate_email
from tests.support.accounts import AccountClient
from tests.support.server import create_user_client, parse_success


def _create_account_client(scenario, email):
    return AccountClient(scenario.agency.app, scenario.agency.clock, email)


async def get_org_id(scenario):
    return scenario.agency.id


async def get_owner_uid(scenario):
    return scenario.owner.uid


async def get_owner_email(scenario):
    return scenario.owner.email


async def create_colleague(scenario):
    return (await scenario.agency.add_member()).uid


async def create_membership(scenario):
    return (await scenario.agency.add_member()).membership_id


async def create_invitation(scenario):
    return (await scenario.agency.add_member(status="invited")).membership_id


async def create_inviting_organisation(scenario):
    admin = await create_user_client(scenario.agency.app)
    organisation = parse_success(await admin.post("/orgs", json={"name": "Elm Care", "timeZone": "UTC"}))
    invitation = {"email": scenario.owner.email, "role": "caregiver"}
    parse_success(await admin.post("/staff", json=invitation, headers={"X-Org-Id": organisation["id"]}))
    return organisation["id"]


async def request_refresh_token(scenario):
    return (await _create_account_client(scenario, scenario.owner.email).create_tokens())["refreshToken"]


async def create_second_session(scenario):
    await scenario.resolve_value(request_refresh_token)
    sessions = parse_success(await scenario.owner.get("/me/sessions"))["items"]
    return next(session["id"] for session in sessions if not session["isCurrent"])


async def request_registration_code(scenario):
    email = await scenario.resolve_value(generate_email)
    return await _create_account_client(scenario, email).request_code("/auth/register")


async def request_password_reset_code(scenario):
    return await _create_account_client(scenario, scenario.owner.email).request_code("/auth/password-reset")

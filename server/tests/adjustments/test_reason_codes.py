from collections import Counter

from tests.support.adjustments import adjust_visit, get_reason_code
from tests.support.server import parse_success


async def list_reason_codes(agency):
    return parse_success(await agency.manager.get("/reason-codes"))["items"]


async def update_entry_error(agency, **fields):
    reason_code = await get_reason_code(agency, "entry_error")
    return await agency.admin.patch(f"/reason-codes/{reason_code['id']}", json=fields)


async def test_new_organisation_has_the_default_reason_codes(agency):
    categories = Counter(reason_code["category"] for reason_code in await list_reason_codes(agency))

    assert categories == {"edit": 9, "missed_visit": 6}


async def test_admin_adds_a_reason_code(agency):
    await agency.admin.post("/reason-codes", json={"category": "edit", "name": "Storm", "stateCode": " 13a "})

    reason_code = (await list_reason_codes(agency))[-1]
    assert (reason_code["name"], reason_code["stateCode"]) == ("Storm", "13A")


async def test_manager_cannot_add_a_reason_code(agency):
    response = await agency.manager.post("/reason-codes", json={"category": "edit", "name": "Storm"})

    assert response.status_code == 403


async def test_duplicate_name_is_refused(agency):
    response = await agency.admin.post("/reason-codes", json={"category": "edit", "name": "entry  ERROR"})

    assert response.json()["code"] == "reason_code_exists"


async def test_state_code_keeps_the_default_key(agency):
    response = await update_entry_error(agency, stateCode="06")

    assert (response.json()["stateCode"], response.json()["defaultKey"]) == ("06", "entry_error")


async def test_renaming_clears_the_default_key(agency):
    response = await update_entry_error(agency, name="Typing mistake")

    assert response.json()["defaultKey"] is None


async def test_renaming_does_not_change_an_earlier_adjustment(agency, submitted_visit, clock):
    await adjust_visit(agency, submitted_visit["id"], "correction", actualEnd=clock.format_time(minutes=-5))

    parse_success(await update_entry_error(agency, name="Typing mistake"))

    [adjustment] = (await agency.get_visit(submitted_visit["id"]))["adjustments"]
    assert adjustment["reasonName"] == "Entry error"


async def test_inactive_reason_code_cannot_be_used(agency, submitted_visit, clock):
    await update_entry_error(agency, isActive=False)

    response = await adjust_visit(
        agency, submitted_visit["id"], "correction", actualEnd=clock.format_time(minutes=-5)
    )

    assert response.json()["code"] == "reason_code_unusable"


async def test_last_active_reason_of_a_category_cannot_be_deactivated(agency):
    missed_reasons = [code for code in await list_reason_codes(agency) if code["category"] == "missed_visit"]

    responses = [
        await agency.admin.patch(f"/reason-codes/{code['id']}", json={"isActive": False})
        for code in missed_reasons
    ]

    assert [response.status_code for response in responses] == [200] * 5 + [422]

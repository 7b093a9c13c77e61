import pytest

from tests.support.server import parse_success


async def search_names(client, **body):
    page = parse_success(await client.post("/members/search", json=body))
    return [member["displayName"] for member in page["items"]]


async def test_lists_only_active_members_of_the_organisation_by_name(agency, other_agency):
    await agency.add_member(status="invited")
    await agency.add_member(status="deactivated")

    assert await search_names(agency.manager) == ["Alice Admin", "Carla Caregiver", "Marcus Manager"]


async def test_includes_deactivated_members_on_request(agency):
    await agency.add_member(status="deactivated", display_name="Dana Reyes")

    assert "Dana Reyes" in await search_names(agency.manager, includesDeactivated=True)


@pytest.mark.parametrize("query", ["jose", "  JOSÉ ", "nunez, jose", "o\u2019neil", "oneil"])
async def test_query_ignores_case_accents_apostrophes_and_word_order(agency, query):
    await agency.add_member(display_name="José O'Neil Núñez")

    assert await search_names(agency.manager, query=query) == ["José O'Neil Núñez"]


async def test_percent_sign_is_not_a_wildcard(agency):
    assert await search_names(agency.manager, query="%") == []


async def test_cursor_continues_after_the_previous_page(agency):
    first_page = parse_success(await agency.manager.post("/members/search?limit=2", json={}))

    response = await agency.manager.post(f"/members/search?cursor={first_page['nextCursor']}", json={})

    assert [member["displayName"] for member in response.json()["items"]] == ["Marcus Manager"]

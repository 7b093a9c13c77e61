import pytest

from tests.support.server import parse_success


async def search_last_names(agency, **body):
    page = parse_success(await agency.manager.post("/patients/search", json=body))
    return [patient["lastName"] for patient in page["items"]]


@pytest.mark.parametrize(
    "query", ["jose", "JOSÉ", "nunez jose", " Núñez,  Jos ", "Jose\u0301", "obrien", "O\u2019Brien"]
)
async def test_search_ignores_case_accents_and_word_order(agency, query):
    await agency.create_patient()
    await agency.create_patient(firstName="José", lastName="O'Brien-Núñez")

    assert await search_last_names(agency, query=query) == ["O'Brien-Núñez"]


@pytest.mark.parametrize("query", ["%", "_", "Whit%", "\\", ".*"])
async def test_search_treats_wildcards_as_text(agency, query):
    await agency.create_patient()

    assert await search_last_names(agency, query=query) == []


async def test_accented_names_sort_alphabetically(agency):
    for last_name in ("Zhang", "Álvarez", "baker"):
        await agency.create_patient(lastName=last_name)

    assert await search_last_names(agency, query=" ") == ["Álvarez", "baker", "Zhang"]


async def test_search_filters_by_status(agency):
    await agency.create_patient()
    patient = await agency.create_patient(lastName="Okafor")
    parse_success(await agency.manager.post(f"/patients/{patient['id']}/discharge"))

    assert await search_last_names(agency, status="discharged") == ["Okafor"]

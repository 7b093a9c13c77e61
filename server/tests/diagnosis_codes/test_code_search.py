import asyncio

import pytest
from sqlalchemy.exc import IntegrityError
from typer.testing import CliRunner

from porchnote import cli
from porchnote.diagnosis_codes.importer import replace_diagnosis_codes
from tests.support.server import parse_success

DESCRIPTIONS = {
    "D51.9": "Vitamin B12 deficiency anemia, unspecified",
    "E10.9": "Type 1 diabetes mellitus without complications",
    "E11.65": "Type 2 diabetes mellitus with hyperglycemia",
    "E11.9": "Type 2 diabetes mellitus without complications",
    "G30.9": "Alzheimer's disease, unspecified",
    "U07.1": "COVID-19",
}


@pytest.fixture(autouse=True)
async def stored_codes(settings):
    await replace_diagnosis_codes(settings.database_url, DESCRIPTIONS)


async def search_codes(agency, query):
    page = parse_success(await agency.caregiver.post("/diagnosis-codes/search", json={"query": query}))
    return [item["code"] for item in page["items"]]


async def run_import(settings, path):
    return await asyncio.to_thread(
        CliRunner().invoke, cli.app, ["import-icd10", str(path)], env={"DATABASE_URL": settings.database_url}
    )


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ("e119", ["E11.9"]),
        ("E11", ["E11.65", "E11.9"]),
        ("DIAB type 2", ["E11.65", "E11.9"]),
        ("b12", ["D51.9"]),
        ("alzheimers", ["G30.9"]),
        ("Alzheimer\u2019s", ["G30.9"]),
        ("covid-19", ["U07.1"]),
        ("anemia & !(", ["D51.9"]),
        ("%", []),
    ],
)
async def test_search_matches_code_or_words(agency, query, expected_codes):
    assert await search_codes(agency, query) == expected_codes


async def test_import_replaces_the_earlier_list(agency, settings, tmp_path):
    (tmp_path / "codes.txt").write_text("E139    Other specified diabetes mellitus\n")

    result = await run_import(settings, tmp_path / "codes.txt")

    assert (result.exit_code, await search_codes(agency, "diabetes")) == (0, ["E13.9"])


async def test_invalid_file_changes_nothing(agency, settings, tmp_path):
    (tmp_path / "codes.txt").write_text("E139    Other specified diabetes mellitus\nnot a code\n")

    result = await run_import(settings, tmp_path / "codes.txt")

    assert (result.exit_code, await search_codes(agency, "e119")) == (1, ["E11.9"])


async def test_failed_insert_keeps_the_earlier_list(agency, settings):
    with pytest.raises(IntegrityError):
        await replace_diagnosis_codes(settings.database_url, {"I10": None})

    assert await search_codes(agency, "e119") == ["E11.9"]

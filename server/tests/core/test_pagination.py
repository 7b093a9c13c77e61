async def test_cursor_continues_after_the_previous_page(agency):
    for last_name in ("Cole", "adams", "Baker"):
        await agency.create_patient(lastName=last_name)

    first_page = (await agency.manager.get("/patients?limit=2")).json()
    second_page = (await agency.manager.get(f"/patients?limit=2&cursor={first_page['nextCursor']}")).json()

    assert [item["lastName"] for item in first_page["items"] + second_page["items"]] == [
        "adams",
        "Baker",
        "Cole",
    ]
    assert second_page["nextCursor"] is None


async def test_page_size_past_the_limit_is_rejected_with_the_limit(agency):
    response = await agency.manager.get("/patients?limit=101")

    assert response.json()["details"]["fields"] == [
        {"field": "limit", "code": "less_than_equal", "limit": 100}
    ]


async def test_empty_cursor_selects_the_first_page(agency):
    await agency.create_patient()

    assert len((await agency.manager.get("/patients?cursor=")).json()["items"]) == 1

import re
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from porchnote.chart_pdf.formatting import format_period
from tests.support.chart_pdfs import export_visit_pdf, export_visit_text, submit_open_chart
from tests.support.downloads import extract_text, parse_pdf
from tests.support.server import parse_success

WORDS = [f"w{index:04}" for index in range(1600)]


async def export_note_text(agency, chart, note_text):
    parse_success(await chart.create_note(text=note_text))
    await submit_open_chart(chart)
    return await export_visit_text(agency, chart.visit_id)


@pytest.mark.parametrize(
    "note_text",
    [
        "María Nguyễn, Łukasz Dvořák, Ольга",
        "BP < 120 & pulse > 60, 50 µg at 98.6 °F",
        '<b>Bold</b> &amp; <img src="photo.jpg"/> <font size="90">',
    ],
)
async def test_text_is_printed_as_typed(agency, open_chart, note_text):
    assert note_text in await export_note_text(agency, open_chart, note_text)


async def test_combining_accent_is_composed(agency, open_chart):
    assert "José" in await export_note_text(agency, open_chart, "Jose\u0301")


async def test_character_without_a_glyph_is_spelled_out(agency, open_chart):
    assert "Mrs [Wang U+738B] called" in await export_note_text(agency, open_chart, "Mrs 王 called")


@pytest.mark.parametrize("separator", [" ", "\n"])
async def test_note_longer_than_a_page_keeps_every_word(agency, open_chart, separator):
    text = await export_note_text(agency, open_chart, separator.join(WORDS))

    assert re.findall(r"w\d{4}", text) == WORDS


@pytest.mark.parametrize("separator", [" ", "\n"])
async def test_table_cell_longer_than_a_page_keeps_every_word(agency, open_chart, separator):
    await open_chart.complete_chart()
    await open_chart.record_task_result("bathing", note=separator.join(WORDS))
    await open_chart.clock_out()

    assert re.findall(r"w\d{4}", await export_visit_text(agency, open_chart.visit_id)) == WORDS


@pytest.mark.parametrize("line_count", range(50, 55))
async def test_table_cell_about_as_tall_as_a_page_keeps_every_line(agency, open_chart, line_count):
    lines = WORDS[:line_count]
    await open_chart.complete_chart()
    await open_chart.record_task_result("bathing", note="\n".join(lines))
    await open_chart.record_signature("patient", svgPath=None, unableReason="\n".join(lines))
    await open_chart.clock_out()

    assert re.findall(r"w\d{4}", await export_visit_text(agency, open_chart.visit_id)) == lines * 2


async def test_every_page_has_the_agency_patient_visit_and_page_number(agency, open_chart):
    await open_chart.create_note(text=" ".join(WORDS))
    await submit_open_chart(open_chart)

    pages = parse_pdf(await export_visit_pdf(agency, open_chart.visit_id)).pages

    assert len(pages) > 2
    for page_number, page in enumerate(pages, start=1):
        text = extract_text(page)
        assert "Maple Home Care Eleanor Whitfield · Born Jan 1, 1938 Visit of Jan 12, 2027" in text
        assert f"Page {page_number} of {len(pages)}" in text


def test_night_shift_across_a_dst_change_names_both_zones():
    start, end = datetime.fromisoformat("2027-03-14T03:00Z"), datetime.fromisoformat("2027-03-14T10:00Z")

    assert (
        format_period(start, end, ZoneInfo("America/New_York")) == "10:00 PM EST to Mar 14, 2027, 6:00 AM EDT"
    )

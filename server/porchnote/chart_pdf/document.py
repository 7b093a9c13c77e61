"""Lays out a `ChartDocument` on US Letter pages with a running header, a footer and bookmarks."""

from typing import IO

from reportlab import rl_config
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageBreak, PageTemplate

from porchnote.chart_pdf.formatting import format_date, format_instant
from porchnote.chart_pdf.layout import CONTENT_WIDTH, PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH
from porchnote.chart_pdf.pages import build_chart_pages, build_index_pages
from porchnote.chart_pdf.schemas import ChartDocument
from porchnote.chart_pdf.text import (
    CAPTION,
    LABEL,
    REGULAR_FONT,
    RIGHT_CAPTION,
    RULE_COLOUR,
    build_paragraph,
    replace_unsupported_characters,
)

# ASCII85 makes each stream a quarter larger, and ReportLab encodes it in pure Python.
rl_config.useA85 = 0

_HEADER_TOP = PAGE_HEIGHT - 28
_CONTENT_TOP = PAGE_HEIGHT - 66
_CONTENT_BOTTOM = 56
_FOOTER_TOP = 44
_LEFT_COLUMN_WIDTH = CONTENT_WIDTH * 0.7
_MAX_MARGIN_NAME_LENGTH = 60


class _PartStart(Flowable):
    """Marks the first page of the index or of a chart. It takes no space."""

    def __init__(self, title: str) -> None:
        super().__init__()
        self.title = title

    def draw(self) -> None:
        bookmark_key = f"page-{self.canv.getPageNumber()}"
        self.canv.bookmarkPage(bookmark_key)
        self.canv.addOutlineEntry(self.title, bookmark_key)


class _NumberedCanvas(Canvas):
    """Each page refers to a form with its number. The forms are defined last, when the total is known."""

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"pageNumber{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"pageNumber{page_number}")
            _draw_text(self, f"Page {page_number} of {page_count}", RIGHT_CAPTION, _FOOTER_TOP)
            self.endForm()
        super().save()


class _ChartTemplate(BaseDocTemplate):
    """Names the agency, the patient and the visit on every page, so that a loose page can be identified."""

    def __init__(self, document: ChartDocument, file: IO[bytes]) -> None:
        frame = Frame(PAGE_MARGIN, _CONTENT_BOTTOM, CONTENT_WIDTH, _CONTENT_TOP - _CONTENT_BOTTOM, 0, 0, 0, 0)
        super().__init__(
            file,
            pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
            pageTemplates=[PageTemplate(frames=[frame])],
            title="Visit charts",
            author=document.header.agency_name,
            subject="Home care visit record",
            creator="Porchnote",
            lang="en-US",
            initialFontName=REGULAR_FONT,
        )
        self.document = document
        self.part_title = ""

    def afterFlowable(self, flowable: Flowable) -> None:  # noqa: N802
        if isinstance(flowable, _PartStart):
            self.part_title = flowable.title

    def afterPage(self) -> None:  # noqa: N802
        header = self.document.header
        exported_at = format_instant(self.document.exported_at, self.document.time_zone)
        header_text = (
            f"{_shorten_name(header.agency_name)}\n"
            f"{_shorten_name(header.patient_name)} · Born {format_date(header.dob)}"
        )
        footer_text = (
            "Confidential: contains protected health information.\n"
            f"Exported by {_shorten_name(header.exported_by_name)} on {exported_at}"
        )
        _draw_text(self.canv, header_text, LABEL, _HEADER_TOP, _LEFT_COLUMN_WIDTH)
        _draw_text(self.canv, self.part_title, RIGHT_CAPTION, _HEADER_TOP)
        _draw_text(self.canv, footer_text, CAPTION, _FOOTER_TOP, _LEFT_COLUMN_WIDTH)
        self.canv.setStrokeColor(RULE_COLOUR)
        self.canv.setLineWidth(0.5)
        self.canv.line(PAGE_MARGIN, _FOOTER_TOP + 4, PAGE_WIDTH - PAGE_MARGIN, _FOOTER_TOP + 4)


def render_document(document: ChartDocument, file: IO[bytes]) -> None:
    flowables: list[Flowable] = []
    if document.date_range:
        flowables += [
            _PartStart("List of visits"),
            *build_index_pages(document, document.date_range),
            PageBreak(),
        ]
    for record in document.records:
        if record.content:
            title = f"Visit of {format_instant(record.start, document.time_zone)}"
            flowables += [
                _PartStart(title),
                *build_chart_pages(document, record, record.content),
                PageBreak(),
            ]
    _ChartTemplate(document, file).build(flowables, canvasmaker=_NumberedCanvas)


def _draw_text(
    canvas: Canvas, text: str, style: ParagraphStyle, top: float, width: float = CONTENT_WIDTH
) -> None:
    paragraph = build_paragraph(text, style)
    _, height = paragraph.wrapOn(canvas, width, PAGE_HEIGHT)
    paragraph.drawOn(canvas, PAGE_MARGIN, top - height)


def _shorten_name(name: str) -> str:
    """Return `name` on one line, with an ellipsis where it is too long for a page margin."""
    line = " ".join(replace_unsupported_characters(name).split())
    return line if len(line) <= _MAX_MARGIN_NAME_LENGTH else f"{line[:_MAX_MARGIN_NAME_LENGTH]}…"

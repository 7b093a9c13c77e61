"""Page geometry, and the sections and tables that the pages are made of."""

from collections.abc import Sequence
from typing import Any

from reportlab.lib.pagesizes import LETTER
from reportlab.platypus import CondPageBreak, Flowable, Table

from porchnote.chart_pdf.text import HEADING, LABEL, RULE_COLOUR, STRONG, TINT_COLOUR, build_paragraph

PAGE_WIDTH, PAGE_HEIGHT = LETTER
PAGE_MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN

# A heading moves to the next page unless this many points remain for it and its first rows.
_MIN_SECTION_HEIGHT = 100

Cell = Flowable | Sequence[Flowable]


def build_section(title: str, content: Sequence[Flowable]) -> list[Flowable]:
    return [
        CondPageBreak(_MIN_SECTION_HEIGHT if content else _MIN_SECTION_HEIGHT / 2),
        build_paragraph(title, HEADING),
        *(content or [build_paragraph("None recorded.")]),
    ]


def build_table(column_shares: dict[str, float], rows: Sequence[Sequence[str | Cell]]) -> list[Flowable]:
    """Return a table, or nothing without `rows`. `column_shares` maps a title to its share of the width."""
    if not rows:
        return []
    header = [build_paragraph(title, LABEL) for title in column_shares]
    body = [[build_paragraph(cell) if isinstance(cell, str) else cell for cell in row] for row in rows]
    table = Table(
        [header, *body],
        colWidths=[share * CONTENT_WIDTH for share in column_shares.values()],
        repeatRows=1,
        splitInRow=True,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("BACKGROUND", (0, 0), (-1, 0), TINT_COLOUR),
            ("LINEBELOW", (0, 1), (-1, -1), 0.5, RULE_COLOUR),
        ],
    )
    return [table]


def build_grid(rows: Sequence[list[list[Flowable]]]) -> Table:
    """Return bordered cells of equal width."""
    column_count = len(rows[0])
    style: list[Any] = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("GRID", (0, 0), (-1, -1), 0.5, RULE_COLOUR),
        ("TOPPADDING", (0, 0), (-1, -1), 6),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
    ]
    return Table(
        rows,
        colWidths=[CONTENT_WIDTH / column_count] * column_count,
        splitInRow=True,
        style=style,
    )


def build_field(label: str, value: str, detail: str = "") -> list[Flowable]:
    return [build_paragraph(label, LABEL), build_paragraph(value, STRONG), build_paragraph(detail)]

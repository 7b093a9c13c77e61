"""Fonts, text styles, and the one conversion from plain text to a paragraph."""

import re
import unicodedata
from itertools import groupby
from pathlib import Path
from xml.sax.saxutils import escape

from anyascii import anyascii
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

REGULAR_FONT = "Inter-Regular"
STRONG_FONT = "Inter-SemiBold"

TEXT_COLOUR = HexColor("#1A1D1F")
SECONDARY_COLOUR = HexColor("#565D65")
PRIMARY_COLOUR = HexColor("#526674")
TINT_COLOUR = HexColor("#E8EDF1")
RULE_COLOUR = HexColor("#CBD3DA")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=12.5, textColor=TEXT_COLOUR)
STRONG = ParagraphStyle("strong", BODY, fontName=STRONG_FONT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=7.5, leading=10.5, textColor=SECONDARY_COLOUR)
RIGHT_CAPTION = ParagraphStyle("right_caption", CAPTION, alignment=TA_RIGHT)
LABEL = ParagraphStyle("label", CAPTION, fontName=STRONG_FONT)
TITLE = ParagraphStyle("title", STRONG, fontSize=17, leading=22, spaceAfter=2)
HEADING = ParagraphStyle(
    "heading", STRONG, fontSize=11, leading=14, textColor=PRIMARY_COLOUR, spaceBefore=13, spaceAfter=4
)
NOTICE = ParagraphStyle(
    "notice",
    STRONG,
    backColor=HexColor("#FFF4E5"),
    textColor=HexColor("#6B4600"),
    borderPadding=6,
    leftIndent=6,
    rightIndent=6,
    spaceBefore=14,
    spaceAfter=6,
)


def _register_font(font_name: str) -> set[int]:
    """Return the code points that the font can draw."""
    font = TTFont(font_name, str(Path(__file__).parent / "fonts" / f"{font_name}.ttf"))
    registerFont(font)
    return {code_point for code_point, glyph_index in font.face.charToGlyph.items() if glyph_index}


_SUPPORTED_CODE_POINTS = _register_font(REGULAR_FONT) & _register_font(STRONG_FONT)


def build_paragraph(text: str, style: ParagraphStyle = BODY, *, is_struck_through: bool = False) -> Paragraph:
    """Return `text` with its line breaks. Nothing in it is interpreted as ReportLab markup."""
    lines = re.sub(r"\n\s*\n", "\n\n", replace_unsupported_characters(text)).splitlines()
    markup = "<br/>".join(escape(line) for line in lines)
    return Paragraph(f"<strike>{markup}</strike>" if is_struck_through else markup, style)


def replace_unsupported_characters(text: str) -> str:
    """Replace each run of characters without a glyph by its transliteration and code points, in brackets."""
    runs = groupby(unicodedata.normalize("NFC", text), key=_is_supported)
    return "".join(
        "".join(characters) if is_supported else _describe_characters("".join(characters))
        for is_supported, characters in runs
    )


def _is_supported(character: str) -> bool:
    return ord(character) in _SUPPORTED_CODE_POINTS or character.isspace()


def _describe_characters(characters: str) -> str:
    code_points = [f"U+{ord(character):04X}" for character in characters]
    transliteration = anyascii("".join(filter(str.isprintable, characters)))
    return f"[{' '.join([transliteration, *code_points]).strip()}]"

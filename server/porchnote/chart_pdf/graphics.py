"""Signatures and photos as flowables."""

from collections.abc import Sequence
from io import BytesIO
from pathlib import Path

from PIL import Image
from reportlab.lib.utils import ImageReader
from reportlab.platypus import Flowable

from porchnote.chart_pdf.layout import CONTENT_WIDTH
from porchnote.chart_pdf.text import TEXT_COLOUR, TINT_COLOUR
from porchnote.charting.signature_path import SIGNATURE_HEIGHT, SIGNATURE_WIDTH, Point, parse_signature_path
from porchnote.photos.images import encode_jpeg

PHOTOS_PER_ROW = 2

_SIGNATURE_SCALE = 0.24
_ROUND_LINE_STYLE = 1
_PHOTO_GAP = 8
_PHOTO_WIDTH = (CONTENT_WIDTH - _PHOTO_GAP) / PHOTOS_PER_ROW
_PHOTO_HEIGHT = _PHOTO_WIDTH * 3 / 4
# About 290 pixels per inch at `_PHOTO_WIDTH`.
_PHOTO_EDGE_PIXELS = 1024


class SignatureDrawing(Flowable):
    def __init__(self, svg_path: str) -> None:
        super().__init__()
        self.svg_path = svg_path
        self.width = SIGNATURE_WIDTH * _SIGNATURE_SCALE
        self.height = SIGNATURE_HEIGHT * _SIGNATURE_SCALE

    def draw(self) -> None:
        canvas = self.canv
        # The y axis points down in SVG and up in PDF.
        canvas.translate(0, self.height)
        canvas.scale(_SIGNATURE_SCALE, -_SIGNATURE_SCALE)
        canvas.setStrokeColor(TEXT_COLOUR)
        canvas.setLineWidth(4)
        canvas.setLineCap(_ROUND_LINE_STYLE)
        canvas.setLineJoin(_ROUND_LINE_STYLE)
        path = canvas.beginPath()
        start: Point = (0, 0)
        for command, points in parse_signature_path(self.svg_path):
            end = points[-1]
            if command == "M":
                path.moveTo(*end)
            elif command == "L":
                path.lineTo(*end)
            else:
                path.curveTo(*_get_cubic_control(start, points[0]), *_get_cubic_control(end, points[0]), *end)
            start = end
        canvas.drawPath(path)


def _get_cubic_control(endpoint: Point, quadratic_control: Point) -> Point:
    """PDF has only cubic curves. Return the control point beside `endpoint` that gives the same curve."""
    return (endpoint[0] + 2 * quadratic_control[0]) / 3, (endpoint[1] + 2 * quadratic_control[1]) / 3


class PhotoRow(Flowable):
    """Up to `PHOTOS_PER_ROW` photos. Each is decoded only while it is drawn."""

    def __init__(self, paths: Sequence[Path]) -> None:
        super().__init__()
        self.paths = paths
        self.width = CONTENT_WIDTH
        self.height = _PHOTO_HEIGHT + _PHOTO_GAP

    def draw(self) -> None:
        self.canv.setFillColor(TINT_COLOUR)
        for index, path in enumerate(self.paths):
            with Image.open(path) as image:
                jpeg = encode_jpeg(image, _PHOTO_EDGE_PIXELS)
            box = (index * (_PHOTO_WIDTH + _PHOTO_GAP), _PHOTO_GAP / 2, _PHOTO_WIDTH, _PHOTO_HEIGHT)
            self.canv.rect(*box, stroke=0, fill=1)
            self.canv.drawImage(ImageReader(BytesIO(jpeg)), *box, preserveAspectRatio=True)

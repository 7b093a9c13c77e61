"""Readers of exported files."""

import csv
from io import BytesIO, StringIO

from pypdf import PdfReader


def parse_csv(response):
    """Return a dictionary per row, by column name."""
    assert response.status_code == 200, response.text
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def parse_pdf(response):
    assert response.status_code == 200, response.text
    return PdfReader(BytesIO(response.content), strict=True)


def extract_text(*pages):
    """Return the text of `pages`, with each run of white space as one space."""
    return " ".join(word for page in pages for word in page.extract_text().split())

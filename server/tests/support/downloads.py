"""Readers of exported files."""

import csv
from io import StringIO


def parse_csv(response):
    """Return a dictionary per row, by column name."""
    assert response.status_code == 200, response.text
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))

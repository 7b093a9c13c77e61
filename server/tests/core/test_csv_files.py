import csv
from decimal import Decimal
from io import StringIO

import pytest

from porchnote.core.csv_files import encode_csv_rows


def encode_and_parse_cell(cell):
    [[parsed_cell]] = csv.reader(StringIO(encode_csv_rows([[cell]]).decode(), newline=""))
    return parsed_cell


@pytest.mark.parametrize("cell", ["=1+1", "+1", "-1+1", "@SUM(A1)", "  =1", "\t1", "\r=1", "\n=1", "\uff1d1"])
def test_text_that_starts_like_a_formula_gets_an_apostrophe(cell):
    assert encode_and_parse_cell(cell) == f"'{cell}"


@pytest.mark.parametrize("cell", ["O'Neil-Muñoz", 'a",=1+1', "a\r\n=1+1", "a@example.com"])
def test_other_text_stays_in_one_cell_unchanged(cell):
    assert encode_and_parse_cell(cell) == cell


def test_negative_number_stays_a_number():
    assert encode_and_parse_cell(Decimal("-1.50")) == "-1.50"

"""CSV files in which no cell can run as a spreadsheet formula."""

import codecs
import csv
import re
from collections.abc import AsyncIterable, AsyncIterator, Iterable, Sequence
from decimal import Decimal
from io import StringIO

from fastapi import Response

from porchnote.core.context import BaseContext
from porchnote.core.downloads import MediaType, build_chunked_download

CsvCell = str | int | float | Decimal | None
CsvRow = Sequence[CsvCell]

# Spreadsheets can skip leading white space, and some accept the full-width forms of = + - @.
_FORMULA_PREFIX = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")


def encode_csv_rows(rows: Iterable[CsvRow]) -> bytes:
    """Return `rows` as RFC 4180 lines in UTF-8. Text that starts like a formula gets a leading apostrophe."""
    buffer = StringIO()
    csv.writer(buffer).writerows([_escape_formula(cell) for cell in row] for row in rows)
    return buffer.getvalue().encode()


async def build_csv_download(
    context: BaseContext,
    file_name: str,
    column_names: Sequence[str],
    row_batches: AsyncIterable[Iterable[CsvRow]],
    *,
    has_byte_order_mark: bool = True,
) -> Response:
    """Excel needs the byte order mark to read accents. Leave it out of a file that a program imports."""

    async def generate_chunks() -> AsyncIterator[bytes]:
        if has_byte_order_mark:
            yield codecs.BOM_UTF8
        yield encode_csv_rows([column_names])
        async for rows in row_batches:
            yield encode_csv_rows(rows)

    return await build_chunked_download(context, file_name, MediaType.CSV, generate_chunks())


def _escape_formula(cell: CsvCell) -> CsvCell:
    return f"'{cell}" if isinstance(cell, str) and _FORMULA_PREFIX.match(cell) else cell

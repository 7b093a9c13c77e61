"""Reads the CDC's `icd10cm-codes-<year>.txt`: on each line a code, white space and a description."""

import gzip
import re
import zlib
from collections.abc import Iterable
from functools import partial
from pathlib import Path

from porchnote.core.limits import MAX_SHORT_TEXT_LENGTH
from porchnote.patients.fields import parse_diagnosis_code

# Keeps every description within the limit of a diagnosis.
MAX_LINE_LENGTH = MAX_SHORT_TEXT_LENGTH

_LINE_PATTERN = re.compile(r"([A-Za-z0-9.]+) (.+)")


class CodeFileError(Exception):
    """The file cannot be read, or is not an ICD-10-CM code file."""


def read_code_file(path: Path) -> dict[str, str]:
    """Return the descriptions by dotted code. `path` is UTF-8 text, compressed if its name ends in `.gz`."""
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        # An undecodable byte becomes an unprintable character, which is reported with its line number.
        with open_file(path, "rt", encoding="utf-8-sig", errors="surrogateescape") as code_file:
            descriptions = _parse_lines(iter(partial(code_file.readline, MAX_LINE_LENGTH + 1), ""))
    except (OSError, EOFError, zlib.error) as error:
        raise CodeFileError(f"cannot read the file: {error}") from None
    if not descriptions:
        raise CodeFileError("the file contains no codes")
    return descriptions


def _parse_lines(lines: Iterable[str]) -> dict[str, str]:
    descriptions: dict[str, str] = {}
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        code, description = _parse_line(line, line_number)
        if descriptions.setdefault(code, description) != description:
            raise CodeFileError(f"line {line_number}: code {code} is repeated with a different description")
    return descriptions


def _parse_line(line: str, line_number: int) -> tuple[str, str]:
    text = " ".join(line.split())
    if not text.isprintable():
        raise CodeFileError(
            f"line {line_number}: not UTF-8, or has a control character;"
            " use icd10cm-codes-<year>.txt, unzipped and unedited"
        )
    if len(line.rstrip("\n")) > MAX_LINE_LENGTH:
        raise CodeFileError(f"line {line_number}: longer than the limit of {MAX_LINE_LENGTH} characters")
    match = _LINE_PATTERN.fullmatch(text)
    if match is None or (code := parse_diagnosis_code(match[1])) is None:
        raise CodeFileError(
            f"line {line_number}: expected a code, spaces and a description as in icd10cm-codes-<year>.txt,"
            f" found {text[:40]!r}"
        )
    return code, match[2]

import gzip
import json
from pathlib import Path

import pytest

from porchnote.diagnosis_codes.code_file import CodeFileError, read_code_file
from porchnote.patients.fields import parse_diagnosis_code

CODE_CASES = json.loads(Path(__file__).with_name("code-cases.json").read_text())
CONTENT = b"E119    Type 2 diabetes\nI10     Hypertension\n"


@pytest.mark.parametrize("case", CODE_CASES, ids=lambda case: case["text"])
def test_code_is_parsed_as_in_the_app(case):
    assert parse_diagnosis_code(case["text"]) == case["expectedCode"]


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        pytest.param("codes.txt", CONTENT, id="plain"),
        pytest.param("codes.txt.gz", gzip.compress(CONTENT), id="gzip"),
        pytest.param("codes.txt", b"\xef\xbb\xbf" + CONTENT.replace(b"\n", b"\r\n"), id="windows"),
        pytest.param("codes.txt", b"\n e11.9\tType 2  diabetes \n\nI10 Hypertension", id="edited"),
    ],
)
def test_file_is_read(tmp_path, file_name, content):
    (tmp_path / file_name).write_bytes(content)

    assert read_code_file(tmp_path / file_name) == {"E11.9": "Type 2 diabetes", "I10": "Hypertension"}


@pytest.mark.parametrize(
    ("last_line", "expected_message"),
    [
        pytest.param(b"00001 A00     0 Cholera", "line 3: expected a code", id="order-file"),
        pytest.param(b"J449", "line 3: expected a code", id="no-description"),
        pytest.param(b"I10     Other text", "line 3: code I10 is repeated", id="repeated-code"),
        pytest.param(b"J449    Caf\xe9", "line 3: not UTF-8", id="encoding"),
        pytest.param(b"J449    A\x00B", "line 3: not UTF-8", id="nul"),
        pytest.param(b"J449    " + b"x" * 1000, "line 3: longer than the limit of 500", id="long-line"),
    ],
)
def test_invalid_line_is_reported_with_its_number(tmp_path, last_line, expected_message):
    (tmp_path / "codes.txt").write_bytes(CONTENT + last_line)

    with pytest.raises(CodeFileError, match=expected_message):
        read_code_file(tmp_path / "codes.txt")


def test_empty_file_is_rejected(tmp_path):
    (tmp_path / "codes.txt").write_text("\n")

    with pytest.raises(CodeFileError, match="no codes"):
        read_code_file(tmp_path / "codes.txt")


def test_truncated_gzip_file_is_rejected(tmp_path):
    (tmp_path / "codes.txt.gz").write_bytes(gzip.compress(CONTENT)[:-6])

    with pytest.raises(CodeFileError, match="cannot read"):
        read_code_file(tmp_path / "codes.txt.gz")

import re
import unicodedata

from sqlalchemy import func

from porchnote.core.context import BaseContext
from porchnote.core.projection import select_fields
from porchnote.core.text_search import IGNORED_CHARACTER_PATTERN
from porchnote.diagnosis_codes.models import Icd10Code
from porchnote.diagnosis_codes.schemas import DiagnosisCodeResponse
from porchnote.patients.fields import parse_diagnosis_code

MAX_RESULT_COUNT = 20

_SELECT_CODES = select_fields(DiagnosisCodeResponse, Icd10Code).limit(MAX_RESULT_COUNT)


async def search_diagnosis_codes(context: BaseContext, query: str) -> list[DiagnosisCodeResponse]:
    """Return the codes that start with `query`, or else those whose description has all of its words."""
    return await _search_by_code(context, query) or await _search_by_words(context, query)


async def _search_by_code(context: BaseContext, query: str) -> list[DiagnosisCodeResponse]:
    prefix = parse_diagnosis_code(query)
    if prefix is None:
        return []
    # "~" sorts after every character of a code.
    rows = await context.session.execute(
        _SELECT_CODES.where(Icd10Code.code >= prefix, Icd10Code.code < f"{prefix}~").order_by(Icd10Code.code)
    )
    return [DiagnosisCodeResponse.model_validate(row) for row in rows]


async def _search_by_words(context: BaseContext, query: str) -> list[DiagnosisCodeResponse]:
    """Match each word as a prefix. Shorter descriptions are more general, so they sort first."""
    folded_query = re.sub(IGNORED_CHARACTER_PATTERN, "", unicodedata.normalize("NFKD", query)).lower()
    words = re.findall(r"[a-z0-9]+", folded_query)
    if not words:
        return []
    text_query = func.to_tsquery("simple", " & ".join(f"{word}:*" for word in set(words)))
    rows = await context.session.execute(
        _SELECT_CODES.where(Icd10Code.search_vector.bool_op("@@")(text_query)).order_by(
            func.octet_length(Icd10Code.description), Icd10Code.code
        )
    )
    return [DiagnosisCodeResponse.model_validate(row) for row in rows]

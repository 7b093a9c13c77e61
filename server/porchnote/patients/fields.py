"""Field types for US addresses and diagnosis codes, as people type them."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from porchnote.core.fields import Name
from porchnote.patients.us_states import ALTERNATIVE_STATE_NAMES, STATE_NAMES


def _fold_spelling(text: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", unicodedata.normalize("NFKD", text).upper())


_STATES_BY_SPELLING = {
    **{state: state for state in STATE_NAMES},
    **{_fold_spelling(name): state for state, name in STATE_NAMES.items()},
    **{_fold_spelling(name): state for name, state in ALTERNATIVE_STATE_NAMES.items()},
}


def _normalise_state(value: str) -> str:
    state = _STATES_BY_SPELLING.get(_fold_spelling(value))
    if state is None:
        raise PydanticCustomError("state_invalid", "Value is not a US state")
    return state


def _normalise_postal_code(value: str) -> str:
    match = re.fullmatch(r"([0-9]{5})[ \u2010-\u2014-]*([0-9]{4})?", value)
    if not match:
        raise PydanticCustomError("postal_code_invalid", "Value is not a ZIP code of 5 or 9 digits")
    return "-".join(filter(None, match.groups()))


def parse_diagnosis_code(value: str) -> str | None:
    """Return an ICD-10-CM code in upper case with its dot (`e119` gives `E11.9`), or else None."""
    # A space or a comma before a letter starts a second code, so "I10 R54" does not become "I10.R54".
    match = re.fullmatch(
        r"([A-Z])[ .]?([0-9][0-9A-Z]|[A-Z][0-9])(?:\.|[ .,]+(?=[0-9]))?([0-9A-Z]{0,4})", value.strip().upper()
    )
    return match and f"{match[1]}{match[2]}.{match[3]}".rstrip(".")


def _normalise_diagnosis_code(value: str) -> str:
    code = parse_diagnosis_code(value)
    if code is None:
        raise PydanticCustomError("diagnosis_code_invalid", "Value is not an ICD-10-CM code")
    return code


State = Annotated[Name, AfterValidator(_normalise_state)]
PostalCode = Annotated[Name, AfterValidator(_normalise_postal_code)]
DiagnosisCode = Annotated[Name, AfterValidator(_normalise_diagnosis_code)]

"""Field types for US addresses and diagnosis codes, as people type them."""

import re
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from porchnote.core.fields import Name


def _normalise_state(value: str) -> str:
    state = value.replace(".", "").upper()
    if not re.fullmatch(r"[A-Z]{2}", state):
        raise PydanticCustomError("state_invalid", "Value is not a US state")
    return state


def _normalise_postal_code(value: str) -> str:
    match = re.fullmatch(r"([0-9]{5})[ -]*([0-9]{4})?", value)
    if not match:
        raise PydanticCustomError("postal_code_invalid", "Value is not a ZIP code of 5 or 9 digits")
    return "-".join(filter(None, match.groups()))


def _normalise_diagnosis_code(value: str) -> str:
    """Return an ICD-10-CM code in upper case with its dot: `e119` becomes `E11.9`."""
    match = re.fullmatch(r"([A-Z][0-9A-Z]{2})([0-9A-Z]{1,4})?", re.sub(r"[ .,]", "", value.upper()))
    if not match or not re.search(r"[0-9]", match[1]):
        raise PydanticCustomError("diagnosis_code_invalid", "Value is not an ICD-10-CM code")
    return ".".join(filter(None, match.groups()))


State = Annotated[Name, AfterValidator(_normalise_state)]
PostalCode = Annotated[Name, AfterValidator(_normalise_postal_code)]
DiagnosisCode = Annotated[Name, AfterValidator(_normalise_diagnosis_code)]

"""Field types for identifiers that a state or a payroll provider issues, as people type them."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError, PydanticKnownError

from porchnote.core.fields import BlankAsNone, Name

MAX_MEDICAID_ID_LENGTH = 64

# Spaces, dashes, full stops and number signs, and the zero-width characters of pasted text.
_SEPARATOR_PATTERN = re.compile(r"[\s.#\u200b-\u2015\ufeff-]")


def build_identifier_validator(max_length: int) -> AfterValidator:
    """Return a validator that gives at most `max_length` upper-case letters and digits."""

    def normalise_identifier(value: str) -> str:
        identifier = _SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", value))
        if not re.fullmatch(r"[A-Za-z0-9]+", identifier):
            raise PydanticCustomError("identifier_invalid", "Value is not letters and digits")
        if len(identifier) > max_length:
            raise PydanticKnownError("string_too_long", {"max_length": max_length})
        return identifier.upper()

    return AfterValidator(normalise_identifier)


MedicaidId = Annotated[Name, build_identifier_validator(MAX_MEDICAID_ID_LENGTH)]
OptionalMedicaidId = Annotated[MedicaidId | None, BlankAsNone]

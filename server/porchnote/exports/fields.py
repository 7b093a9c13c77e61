"""Field types of the export settings."""

import re
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from porchnote.core.fields import BlankAsNone, Name, build_text_constraints
from porchnote.core.identifiers import build_identifier_validator

MAX_PAYER_ID_LENGTH = 64
MAX_PAYER_PROGRAM_LENGTH = 9
MAX_WORKER_STATE_ID_LENGTH = 9
MAX_PAYROLL_NUMBER_LENGTH = 20


def _normalise_payer_code(value: str) -> str:
    """Keep case and punctuation, which the aggregator compares with the state's list."""
    code = " ".join(value.split())
    if not (code.isascii() and code.isprintable()):
        raise PydanticCustomError("payer_code_invalid", "Value is not printable ASCII")
    return code


def _normalise_company_code(value: str) -> str:
    code = value.replace(" ", "")
    if not re.fullmatch(r"[A-Za-z0-9]{2}[A-Za-z0-9_]?", code):
        raise PydanticCustomError("company_code_invalid", "Value is not 2 or 3 letters or digits")
    return code.upper()


def _reject_social_security_number(value: str) -> str:
    if re.fullmatch(r"\d{3}\W\d{2}\W\d{4}", value):
        raise PydanticCustomError("ssn_not_allowed", "Value has the format of a Social Security number")
    return value


PayerId = Annotated[str, build_text_constraints(MAX_PAYER_ID_LENGTH), AfterValidator(_normalise_payer_code)]
PayerProgram = Annotated[
    str, build_text_constraints(MAX_PAYER_PROGRAM_LENGTH), AfterValidator(_normalise_payer_code)
]
CompanyCode = Annotated[Name, AfterValidator(_normalise_company_code)]
WorkerStateId = Annotated[
    Name,
    AfterValidator(_reject_social_security_number),
    build_identifier_validator(MAX_WORKER_STATE_ID_LENGTH),
]
PayrollNumber = Annotated[Name, build_identifier_validator(MAX_PAYROLL_NUMBER_LENGTH)]

OptionalPayerId = Annotated[PayerId | None, BlankAsNone]
OptionalPayerProgram = Annotated[PayerProgram | None, BlankAsNone]
OptionalCompanyCode = Annotated[CompanyCode | None, BlankAsNone]
OptionalWorkerStateId = Annotated[WorkerStateId | None, BlankAsNone]
OptionalPayrollNumber = Annotated[PayrollNumber | None, BlankAsNone]

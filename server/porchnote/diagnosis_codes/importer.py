"""Replaces the stored ICD-10-CM code list."""

from sqlalchemy import ARRAY, Text, delete, func, insert, literal, select, text

from porchnote.core.database import create_owner_engine
from porchnote.diagnosis_codes.models import Icd10Code


async def replace_diagnosis_codes(database_url: str, descriptions: dict[str, str]) -> int:
    """Store `descriptions`, keyed by code, in one transaction, and return the number of codes replaced.

    Searches read the earlier list until the commit.
    """
    new_rows = select(
        func.unnest(literal(list(descriptions), ARRAY(Text))),
        func.unnest(literal(list(descriptions.values()), ARRAY(Text))),
    )
    async with create_owner_engine(database_url).begin() as connection:
        # This lock mode blocks a concurrent import and no reader.
        await connection.execute(text(f"LOCK TABLE {Icd10Code.__tablename__} IN EXCLUSIVE MODE"))
        deletion = await connection.execute(delete(Icd10Code))
        await connection.execute(insert(Icd10Code).from_select(["code", "description"], new_rows))
        await connection.execute(text(f"ANALYZE {Icd10Code.__tablename__}"))
    return deletion.rowcount

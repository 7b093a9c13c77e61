from sqlalchemy import Computed, Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import Base


class Icd10Code(Base):
    """One ICD-10-CM code. The list is public, shared by all organisations and read-only to the API."""

    __tablename__ = "icd10_codes"
    __table_args__ = (
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    # The C collation lets a prefix search use the primary key.
    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    description: Mapped[str]
    # `translate` splits words at punctuation and drops apostrophes, as the search does with its query.
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("to_tsvector('simple', translate(description, '-/.''', '   '))", persisted=True)
    )

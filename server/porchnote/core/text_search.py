"""Matches typed words against a text column, ignoring case, accents and word order."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, literal_column, true

# Combining marks, and the apostrophes that keyboards type differently.
IGNORED_CHARACTER_PATTERN = "[\u0300-\u036f'\u2019]"


def fold_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Return a SQL expression for `text` in lower case, without accents or apostrophes."""
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    return func.lower(func.regexp_replace(decomposed_text, IGNORED_CHARACTER_PATTERN, "", "g"))


def build_search_filter(folded_text: SQLColumnExpression[str], query: str | None) -> ColumnElement[bool]:
    """Return the condition that `folded_text`, a result of `fold_text`, contains every word of `query`."""
    words = (query or "").replace(",", " ").split()
    return and_(true(), *(func.strpos(folded_text, fold_text(word)) > 0 for word in words))

"""A chart's QA history: each submission, with the comments and the decision on it."""

from collections.abc import Iterator
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable

from porchnote.chart_pdf.formatting import format_enum, format_instant
from porchnote.chart_pdf.layout import build_section, build_table
from porchnote.chart_pdf.schemas import VisitRecord
from porchnote.qa.models import ChartSection


class _ReviewEvent(NamedTuple):
    at: datetime
    user_name: str
    description: str


def build_review_section(record: VisitRecord, time_zone: ZoneInfo) -> list[Flowable]:
    rows = [
        (format_instant(event.at, time_zone), event.user_name, event.description)
        for event in _generate_review_events(record)
    ]
    return build_section("Review history", build_table({"Time": 0.28, "By": 0.24, "Event": 0.48}, rows))


def _generate_review_events(record: VisitRecord) -> Iterator[_ReviewEvent]:
    for submission in record.submissions:
        description = f"Submission {submission.number}{', incomplete' if submission.is_incomplete else ''}"
        yield _ReviewEvent(submission.submitted_at, submission.submitted_by_name, description)
        comments = [
            _ReviewEvent(
                comment.created_at, comment.author_name, _describe_comment(comment.section, comment.text)
            )
            for comment in record.visit.qa_comments
            if comment.submission_number == submission.number
        ]
        decisions = [
            _ReviewEvent(
                decision.created_at,
                decision.reviewer_name,
                format_enum(decision.outcome)
                + (" (the reviewer's own chart)" if decision.is_own_chart else ""),
            )
            for decision in record.decisions
            if decision.submission_number == submission.number
        ]
        yield from sorted([*comments, *decisions], key=lambda event: event.at)


def _describe_comment(section: ChartSection, text: str) -> str:
    return f"Comment: {text}" if section is ChartSection.GENERAL else f"Comment on {section}: {text}"

"""The rules that the app also implements. `src/domain/ruleCases.test.ts` runs the same cases."""

import json
from datetime import datetime
from pathlib import Path

import pytest
from pydantic import TypeAdapter, ValidationError

from porchnote.charting.signature_path import SignaturePath
from porchnote.core.fields import OptionalLongText
from porchnote.evv.rules import compute_distance_m, get_clock_in_window_state
from porchnote.visits.tasks import TaskCode, TaskResult, build_task_item

RULE_CASES = json.loads((Path(__file__).parents[2] / "rule-cases.json").read_text(encoding="utf-8"))


def parametrize_cases(rule_name):
    return pytest.mark.parametrize("case", RULE_CASES[rule_name], ids=lambda case: case["name"])


def find_signature_error(svg_path):
    try:
        TypeAdapter(SignaturePath).validate_python(svg_path)
    except ValidationError as error:
        return error.errors()[0]["type"]
    return None


@parametrize_cases("distance")
def test_distance(case):
    origin, destination = case["from"], case["to"]

    distance_m = compute_distance_m(origin["lat"], origin["lng"], destination["lat"], destination["lng"])

    assert round(distance_m) == case["expectedMeters"]


@parametrize_cases("clockInWindow")
def test_clock_in_window(case):
    window_state = get_clock_in_window_state(
        datetime.fromisoformat(case["scheduledStart"]),
        datetime.fromisoformat(case["scheduledEnd"]),
        datetime.fromisoformat(case["effectiveTime"]),
    )

    assert window_state == case["expectedState"]


@parametrize_cases("taskCompleteness")
def test_task_completeness(case):
    task = build_task_item(TaskCode.BATHING, visit_version=1)
    task.result = TaskResult(case["result"])
    task.note = TypeAdapter(OptionalLongText).validate_python(case["note"])

    assert task.is_complete == case["isComplete"]


@parametrize_cases("signatureValidity")
def test_signature_validity(case):
    assert find_signature_error(case["svgPath"]) == case["expectedError"]

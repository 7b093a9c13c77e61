"""The files in dev/demo, which the preview and the in-memory API read too. Users are named by e-mail."""

import json
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Json = dict[str, Any]

_REPOSITORY_ROOT = Path(__file__).parents[2]


class DemoModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class DemoUser(DemoModel):
    email: str
    display_name: str
    phone: str
    login_label: str | None = None


class DemoUsers(DemoModel):
    password: str
    users: list[DemoUser]


class DemoSeries(DemoModel):
    caregiver: str
    weekdays: list[int]
    start_time: str
    end_time: str


class CurrentVisit(DemoModel):
    """A visit that is in `state` after every run. Its minutes count from the latest quarter hour."""

    state: Literal["unstarted", "in_progress", "finished"]
    start_minutes: int
    end_minutes: int


class Scenario(DemoModel):
    """An unusual past visit. `visit_index=-1` is the patient's last visit before the first run."""

    kind: Literal[
        "corrected_end",
        "distant_clock_in",
        "fall",
        "forgotten_clock_out",
        "missed_visit",
        "refused_task",
        "returned_chart",
    ]
    visit_index: int
    text: str


class DemoPatient(DemoModel):
    record: Json
    task_codes: list[str]
    diagnosis_codes: list[str]
    medications: list[Json]
    procedure_code: str
    series: list[DemoSeries]
    current_visit: CurrentVisit | None = None
    unable_to_sign_reason: str | None = None
    notes: list[str]
    scenarios: list[Scenario]


class DemoReferral(DemoModel):
    record: Json
    age_hours: int
    decline_reason: str | None = None


class DemoTask(DemoModel):
    title: str
    assignee: str
    due_days: int


class DemoAgency(DemoModel):
    name: str
    office_phone: str
    admin: str
    manager: str
    caregivers: list[str]
    patients: list[DemoPatient]
    referrals: list[DemoReferral]
    tasks: list[DemoTask]


def _read_json(path: str) -> Any:
    return json.loads((_REPOSITORY_ROOT / path).read_bytes())


DEMO_USERS = DemoUsers.model_validate(_read_json("dev/demo/users.json"))
DEMO_AGENCIES = [
    DemoAgency.model_validate(_read_json(f"dev/demo/{name}.json")) for name in ("maple", "riverbend")
]
DIAGNOSIS_DESCRIPTIONS: dict[str, str] = _read_json("src/domain/commonDiagnosisCodes.json")

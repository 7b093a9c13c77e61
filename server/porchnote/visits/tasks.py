"""The ADL and IADL catalogue, and the checklist item that a visit stores as JSON."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, Field

from porchnote.core.schemas import ApiModel


class TaskCategory(StrEnum):
    ADL = "ADL"
    IADL = "IADL"


class TaskResult(StrEnum):
    PENDING = auto()
    DONE = auto()
    REFUSED = auto()
    NOT_DONE = auto()


class TaskCode(StrEnum):
    BATHING = auto()
    GROOMING = auto()
    ORAL_CARE = auto()
    DRESSING = auto()
    TOILETING = auto()
    CONTINENCE_CARE = auto()
    TRANSFERRING = auto()
    REPOSITIONING = auto()
    WALKING = auto()
    EATING = auto()
    SKIN_CARE = auto()
    RANGE_OF_MOTION = auto()
    MEAL_PREPARATION = auto()
    MEDICATION_REMINDER = auto()
    HOUSEKEEPING = auto()
    LAUNDRY = auto()
    BED_MAKING = auto()
    SHOPPING = auto()
    ESCORT = auto()
    MONEY_MANAGEMENT = auto()
    PHONE_USE = auto()
    COMPANIONSHIP = auto()
    SUPERVISION = auto()


_IADL_CODES = frozenset(
    {
        TaskCode.MEAL_PREPARATION,
        TaskCode.MEDICATION_REMINDER,
        TaskCode.HOUSEKEEPING,
        TaskCode.LAUNDRY,
        TaskCode.BED_MAKING,
        TaskCode.SHOPPING,
        TaskCode.ESCORT,
        TaskCode.MONEY_MANAGEMENT,
        TaskCode.PHONE_USE,
        TaskCode.COMPANIONSHIP,
        TaskCode.SUPERVISION,
    }
)


def _sort_unique_codes(codes: list[TaskCode]) -> list[TaskCode]:
    return [code for code in TaskCode if code in codes]


TaskCodeList = Annotated[list[TaskCode], Field(max_length=100), AfterValidator(_sort_unique_codes)]


class TaskItem(ApiModel):
    code: TaskCode
    category: TaskCategory
    result: TaskResult
    note: str | None
    added_in_version: int = Field(description="The visit version that added this task.")

    @property
    def is_complete(self) -> bool:
        """A task is complete when it is done, or refused or not done with a note."""
        return self.result is TaskResult.DONE or (self.result is not TaskResult.PENDING and bool(self.note))


def build_task_item(code: TaskCode, visit_version: int) -> TaskItem:
    return TaskItem(
        code=code,
        category=TaskCategory.IADL if code in _IADL_CODES else TaskCategory.ADL,
        result=TaskResult.PENDING,
        note=None,
        added_in_version=visit_version,
    )


def merge_task_items(tasks: list[TaskItem], codes: list[TaskCode], visit_version: int) -> list[TaskItem]:
    """Return the checklist for `codes`, plus every item of `tasks` that has a recorded result or note."""
    retained_tasks = {
        task.code: task
        for task in tasks
        if task.code in codes or task.result is not TaskResult.PENDING or task.note
    }
    return [
        retained_tasks.get(code) or build_task_item(code, visit_version)
        for code in _sort_unique_codes([*codes, *retained_tasks])
    ]

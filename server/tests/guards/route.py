"""One entry of the route table: who may call a route, and a valid request for it."""

from collections.abc import Callable
from dataclasses import KW_ONLY, dataclass, field
from enum import Enum, auto


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()
    MEMBER = auto()
    OWNER = auto()
    """The member that the visit or notification belongs to, in any role."""
    OWNER_OR_MANAGER = auto()
    MANAGER = auto()
    ADMIN = auto()


@dataclass(frozen=True)
class Route:
    """In `path`, `query` and `body`, a function from `factories` stands for the value that it returns."""

    name: str
    """The method and the path, as in the OpenAPI document."""
    access: Access
    _: KW_ONLY
    audit_action: str | None = None
    """The action of the audit entry that the request leaves. With None, the request must write nothing."""
    setup: Callable | None = None
    """A factory for a record that the request needs and does not name."""
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    files: dict | None = None
    variant: str = ""
    """Distinguishes the entries of one route."""

    def __str__(self):
        return f"{self.name} {self.variant}".strip()

    def get_value(self, location, name):
        return (getattr(self, location) or {}).get(name)

    @property
    def method(self):
        return self.name.split()[0]

    @property
    def is_write(self):
        return self.method != "GET" and self.audit_action is not None

    @property
    def requires_membership(self):
        return self.access not in (Access.PUBLIC, Access.SIGNED_IN)

from uuid import UUID

from porchnote.core.context import Role
from porchnote.core.fields import OptionalName
from porchnote.core.schemas import ApiModel
from porchnote.organisations.models import MembershipStatus


class SearchMembersRequest(ApiModel):
    query: OptionalName = None
    includes_deactivated: bool = False


class MemberResponse(ApiModel):
    """A user who has joined the organisation."""

    uid: UUID
    display_name: str
    role: Role
    status: MembershipStatus

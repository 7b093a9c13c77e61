import pytest
from fastapi import APIRouter

from porchnote.auth.dependencies import check_access_policies


def test_nested_route_without_an_access_policy_is_refused():
    nested_router = APIRouter()
    nested_router.add_api_route("/unprotected", lambda: None)
    router = APIRouter()
    router.include_router(nested_router)

    with pytest.raises(TypeError, match="/unprotected"):
        check_access_policies(router)

"""Prints the OpenAPI document: `python -m porchnote.openapi`.

The access policies read headers directly, which is faster than a FastAPI parameter for each. Their
description is added here instead.
"""

import json
from typing import Any

from fastapi.routing import APIRoute, iter_route_contexts

from porchnote.auth.dependencies import MAX_DEVICE_LENGTH, AccessPolicy, PublicPolicy, RolePolicy
from porchnote.main import create_app

_SECURITY_SCHEMES = {
    "accessToken": {
        "type": "http",
        "scheme": "bearer",
        "bearerFormat": "JWT",
        "description": "The accessToken from POST /auth/login or POST /auth/refresh.",
    }
}
_UUID_SCHEMA = {"type": "string", "format": "uuid"}
_HEADERS = {
    "X-Org-Id": (_UUID_SCHEMA, "The selected organisation. Without it the route answers 403."),
    "Idempotency-Key": (_UUID_SCHEMA, "A repeated request with the same key writes nothing."),
    "X-Device": (
        {"type": "string"},
        f"The device name for the audit entry. The first {MAX_DEVICE_LENGTH} characters are stored.",
    ),
    "X-Device-Sent-At": (
        {"type": "string", "format": "date-time"},
        "The phone's clock when it sent the request, to detect clock skew.",
    ),
}
# Headers that a route reads itself.
_HEADER_NAMES_BY_OPERATION_ID = {
    "create_organisation": ["Idempotency-Key"],
    "create_evv_event": ["X-Device-Sent-At"],
}


def build_openapi_document() -> dict[str, Any]:
    app = create_app()
    document = app.openapi()
    document["components"]["securitySchemes"] = _SECURITY_SCHEMES
    # No header is `required`: a client sets them once for all requests, not in each call.
    document["components"]["parameters"] = {
        name: {"name": name, "in": "header", "description": description, "schema": schema}
        for name, (schema, description) in _HEADERS.items()
    }
    policies = {
        route.name: dependency.call
        for route in iter_route_contexts(app.routes)
        if isinstance(route.original_route, APIRoute)
        for dependency in route.dependant.dependencies
        if isinstance(dependency.call, AccessPolicy)
    }
    for operations in document["paths"].values():
        for method, operation in operations.items():
            _describe_access(operation, method, policies[operation["operationId"]])
    return document


def _describe_access(operation: dict[str, Any], method: str, policy: AccessPolicy) -> None:
    header_names = ["X-Device", *_HEADER_NAMES_BY_OPERATION_ID.get(operation["operationId"], [])]
    if not isinstance(policy, PublicPolicy):
        operation["security"] = [{"accessToken": []}]
    if isinstance(policy, RolePolicy):
        operation["x-roles"] = list(policy.roles)
        header_names += ["X-Org-Id"] if method == "get" else ["X-Org-Id", "Idempotency-Key"]
    references = [{"$ref": f"#/components/parameters/{name}"} for name in header_names]
    operation["parameters"] = [*operation.get("parameters", []), *references]


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))

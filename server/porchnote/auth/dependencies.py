"""Route dependencies. Each one authorises the caller and wraps the route in one transaction.

A route declares who may call it by taking one of the `...Context` aliases at the end of this module.
"""

import hashlib
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.routing import APIRoute, iter_route_contexts
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from porchnote.auth.access import require_active_membership, require_active_session
from porchnote.auth.tokens import TokenClaims, TokenType, decode_token
from porchnote.core.context import BaseContext, RequestContext, Role, UserContext
from porchnote.core.errors import ForbiddenError, RuleError
from porchnote.core.idempotency import IdempotencyKey, WriteReceipt, claim_idempotency_key
from porchnote.core.runtime import Runtime

MAX_DEVICE_LENGTH = 200


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


class AccessPolicy:
    """Base class of the dependencies that `check_access_policies` accepts."""


class PublicPolicy(AccessPolicy):
    async def __call__(self, request: Request) -> AsyncIterator[BaseContext]:
        runtime = get_runtime(request)
        async with runtime.create_session() as session:
            context = BaseContext(
                session=session,
                settings=runtime.settings,
                now=runtime.get_time(),
                device=_get_device(request),
            )
            yield context
            await runtime.commit_transaction(context)


class SignedInPolicy(AccessPolicy):
    async def __call__(self, request: Request) -> AsyncIterator[UserContext]:
        runtime = get_runtime(request)
        claims = _decode_bearer_token(request, runtime)
        async with runtime.create_session() as session:
            await require_active_session(session, claims)
            context = UserContext(
                session=session,
                settings=runtime.settings,
                now=runtime.get_time(),
                device=_get_device(request),
                uid=claims.uid,
                auth_session_id=claims.auth_session_id,
            )
            yield context
            await runtime.commit_transaction(context)


class RolePolicy(AccessPolicy):
    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, request: Request) -> AsyncIterator[RequestContext]:
        runtime = get_runtime(request)
        claims = _decode_bearer_token(request, runtime)
        async with runtime.create_session() as session:
            access = await require_active_membership(session, claims, parse_uuid_header(request, "X-Org-Id"))
            if access.role not in self.roles:
                raise ForbiddenError(f'Route is not allowed for role="{access.role}"')
            context = RequestContext(
                session=session,
                settings=runtime.settings,
                now=runtime.get_time(),
                device=_get_device(request),
                uid=claims.uid,
                auth_session_id=claims.auth_session_id,
                receipt=await _get_write_receipt(request, session, access.org_id, claims.uid),
                **vars(access),
            )
            yield context
            if not context.is_replay:
                await runtime.commit_transaction(context)


def check_access_policies(router: APIRouter) -> None:
    """Raise for an HTTP route that does not declare who may call it."""
    for route in iter_route_contexts(router.routes):
        if isinstance(route.original_route, APIRoute) and not any(
            isinstance(dependency.call, AccessPolicy) for dependency in route.dependant.dependencies
        ):
            raise TypeError(f'Route has no access policy: path="{route.path}"')


def parse_uuid_header(request: Request, header_name: str) -> UUID | None:
    value = request.headers.get(header_name)
    try:
        return UUID(value) if value else None
    except ValueError:
        raise RuleError("header_invalid", f"Header {header_name} is not a UUID") from None


def _decode_bearer_token(request: Request, runtime: Runtime) -> TokenClaims:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    return decode_token(token, TokenType.ACCESS, runtime.settings, runtime.get_time())


def _get_device(request: Request) -> str:
    return request.headers.get("X-Device", "")[:MAX_DEVICE_LENGTH]


async def _get_write_receipt(
    request: Request, session: AsyncSession, org_id: UUID, uid: UUID
) -> WriteReceipt:
    key = None if request.method == "GET" else parse_uuid_header(request, "Idempotency-Key")
    if key is None:
        return WriteReceipt()
    # A form body is left out of the hash: its multipart boundary differs on each attempt.
    is_json = "json" in request.headers.get("Content-Type", "").partition(";")[0]
    body = await request.body() if is_json else b""
    request_hash = hashlib.sha256(f"{request.method} {request.scope['path']} ".encode() + body).digest()
    now = get_runtime(request).get_time()
    return await claim_idempotency_key(session, IdempotencyKey(org_id, uid, key), request_hash, now)


# `scope="function"` commits before the response starts, so a failed commit cannot answer 2xx.
PublicContext = Annotated[BaseContext, Depends(PublicPolicy(), scope="function")]
SignedInContext = Annotated[UserContext, Depends(SignedInPolicy(), scope="function")]
MemberContext = Annotated[RequestContext, Depends(RolePolicy(*Role), scope="function")]
ManagerContext = Annotated[RequestContext, Depends(RolePolicy(Role.MANAGER, Role.ADMIN), scope="function")]
AdminContext = Annotated[RequestContext, Depends(RolePolicy(Role.ADMIN), scope="function")]

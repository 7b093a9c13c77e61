"""Turns a `Route` into a request, and creates the records that it names."""

import json
from dataclasses import dataclass, replace
from urllib.parse import quote, urlencode

from tests.guards.route import Access


@dataclass(frozen=True)
class RouteRequest:
    method: str
    path_template: str
    path: dict
    query: dict
    headers: dict
    body: dict | bytes | None
    files: dict | None

    def replace_value(self, location, name, value):
        """Return a copy in which `name` has `value`. `location` is path, query, headers or body."""
        return replace(self, **{location: {**(getattr(self, location) or {}), name: value}})

    async def send_as(self, client):
        # httpx refuses to encode NaN and lone surrogates, so the URL and the JSON are encoded here.
        segments = {
            name: quote(str(value), safe="", errors="surrogatepass") for name, value in self.path.items()
        }
        query = urlencode(self.query, doseq=True, errors="surrogatepass")
        content_type = {} if self.body is None else {"Content-Type": "application/json"}
        return await client.request(
            self.method,
            f"{self.path_template.format(**segments)}?{query}",
            headers=content_type | self.headers,
            content=json.dumps(self.body) if isinstance(self.body, dict) else self.body,
            files=self.files,
        )


class Scenario:
    """Records in `agency`. Visits, tasks and sessions belong to `owner`, by default its caregiver."""

    def __init__(self, agency, owner=None):
        self.agency = agency
        self.owner = owner or agency.caregiver
        self._values_by_factory = {}

    def get_allowed_client(self, route):
        return self.agency.admin if route.access in (Access.MANAGER, Access.ADMIN) else self.owner

    async def resolve_value(self, value):
        """Replace each factory in `value` with its result. A factory runs once per scenario."""
        if isinstance(value, dict):
            return {name: await self.resolve_value(item) for name, item in value.items()}
        if isinstance(value, list):
            return [await self.resolve_value(item) for item in value]
        if not callable(value):
            return value
        if value not in self._values_by_factory:
            self._values_by_factory[value] = await value(self)
        return self._values_by_factory[value]

    async def build_request(self, route):
        await self.resolve_value(route.setup)
        method, path_template = route.name.split()
        return RouteRequest(
            method=method,
            path_template=path_template,
            path=await self.resolve_value(route.path),
            query=await self.resolve_value(route.query),
            headers={},
            body=await self.resolve_value(route.body),
            files=route.files,
        )

    async def call_route(self, route, client):
        return await (await self.build_request(route)).send_as(client)

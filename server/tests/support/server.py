"""HTTP clients for the application under test."""

from uuid import uuid4

import httpx
from passlib.hash import argon2

from porchnote.auth.models import AuthSession, User
from porchnote.auth.tokens import TokenClaims, TokenType, encode_token

PASSWORD = "correct horse battery"
_PASSWORD_HASH = argon2.using(rounds=1, memory_cost=64, parallelism=1).hash(PASSWORD)


def parse_success(response):
    """Return the JSON body of a setup request, which must have succeeded."""
    assert response.is_success, response.text
    return response.json()


class ApiClient(httpx.AsyncClient):
    def __init__(self, app):
        super().__init__(transport=httpx.ASGITransport(app), base_url="http://test", trust_env=False)


class UserClient(ApiClient):
    """A signed-in user. Each request gets a new access token, so a test can advance the clock freely."""

    def __init__(self, app, user, auth_session):
        super().__init__(app)
        self.uid = str(user.uid)
        self.email = user.email
        self.auth = self._add_access_token
        self._runtime = app.state.runtime
        self._claims = TokenClaims(user.uid, auth_session.id, generation=1)

    def create_access_token(self):
        return encode_token(self._claims, TokenType.ACCESS, self._runtime.settings, self._runtime.get_time())

    def _add_access_token(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_access_token()}"
        return request


async def create_user_client(app, display_name="Dana Reyes"):
    """Insert a user with `PASSWORD` and no membership, and return a client that is signed in as that user."""
    runtime = app.state.runtime
    now = runtime.get_time()
    uid = uuid4()
    user = User(
        uid=uid,
        email=f"{uid.hex}@example.com",
        display_name=display_name,
        password_hash=_PASSWORD_HASH,
        created_at=now,
    )
    auth_session = AuthSession(
        id=uuid4(), uid=uid, device="Test", refresh_generation=0, created_at=now, refreshed_at=now
    )
    async with runtime.create_session.begin() as session:
        session.add(user)
        await session.flush()
        session.add(auth_session)
    return UserClient(app, user, auth_session)

"""Access and refresh tokens. Both are JWTs that name an `AuthSession`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

import jwt

from porchnote.core.errors import UnauthenticatedError
from porchnote.core.settings import Settings

ALGORITHM = "HS256"


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: timedelta(days=60)}


@dataclass(frozen=True)
class TokenClaims:
    uid: UUID
    auth_session_id: UUID
    generation: int


def encode_token(claims: TokenClaims, token_type: TokenType, settings: Settings, now: datetime) -> str:
    payload = {
        "sub": str(claims.uid),
        "sid": str(claims.auth_session_id),
        "gen": claims.generation,
        "aud": token_type,
        "exp": now + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(token: str, token_type: TokenType, settings: Settings, now: datetime) -> TokenClaims:
    claims, expiry_timestamp = _verify_token(token, token_type, settings.secret_key.get_secret_value())
    if expiry_timestamp <= now.timestamp():
        raise UnauthenticatedError("token_expired", f"Expired {token_type} token")
    return claims


@lru_cache(maxsize=8192)
def _verify_token(token: str, token_type: TokenType, secret_key: str) -> tuple[TokenClaims, int]:
    """Return the claims and `exp`. Only the signature check is cached, never expiry or revocation."""
    try:
        payload = jwt.decode(
            token, secret_key, algorithms=[ALGORITHM], audience=token_type, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("token_invalid", f"Missing or invalid {token_type} token") from None
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["gen"]), payload["exp"]

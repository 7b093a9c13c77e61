"""Argon2 password hashing, run in a thread so that it does not block the event loop."""

import asyncio
import unicodedata

from passlib.context import CryptContext

_crypt_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(_crypt_context.hash, _normalise_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for `password_hash=None`, in the time of a real check."""
    return await asyncio.to_thread(_crypt_context.verify, _normalise_password(password), password_hash)


def _normalise_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)

import hmac

from porchnote.core.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> bytes:
    """Return an HMAC of `parts`, which a copy of the database alone cannot reverse by guessing."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), "\n".join(parts).encode(), "sha256")

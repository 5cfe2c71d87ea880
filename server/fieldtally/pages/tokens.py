"""The random tokens of private links. Only the hash of a token is stored."""

import hashlib
import secrets

from fieldtally.core.settings import Settings

TOKEN_BYTES = 24


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def generate_link(settings: Settings, path_prefix: str) -> tuple[str, bytes]:
    """Return a URL below `path_prefix`, which cannot be recovered later, and its token's hash."""
    token = secrets.token_hex(TOKEN_BYTES)
    return f"{str(settings.public_url).rstrip('/')}{path_prefix}/{token}", hash_token(token)

"""Tokens signed with SIGNING_SECRET. A token is valid only for the audience that it was signed for."""

from typing import Any

import jwt

from kickstand.core.settings import Settings

SIGNING_ALGORITHM = "HS256"


def sign_token(settings: Settings, claims: dict[str, Any], *, audience: str) -> str:
    return jwt.encode({**claims, "aud": audience}, _load_signing_key(settings), SIGNING_ALGORITHM)


def verify_token(settings: Settings, token: str, *, audience: str) -> dict[str, Any] | None:
    """Return the claims of `token`, or None if it is malformed, forged, expired or for another audience."""
    try:
        return jwt.decode(token, _load_signing_key(settings), [SIGNING_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.signing_secret.get_secret_value(), SIGNING_ALGORITHM)

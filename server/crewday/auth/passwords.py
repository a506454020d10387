"""Password hashing, and the temporary passwords of imported members."""

import asyncio
import hmac
import unicodedata
from textwrap import wrap
from uuid import UUID

from passlib.context import CryptContext

from crewday.core.settings import Settings

HASH_SCHEMES = ["bcrypt_sha256", "pbkdf2_sha256"]

# 32 symbols without l, o, 0 and 1, which are easily confused. 16 of them hold 80 bits.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghijkmnpqrstuvwxyz23456789"
TEMPORARY_PASSWORD_LENGTH = 16
DERIVED_PASSWORD_HASHER = CryptContext(["pbkdf2_sha256"], pbkdf2_sha256__rounds=1)


async def hash_password(password: str, settings: Settings) -> str:
    """Hash a password that a person chose. It takes hundreds of milliseconds, so it runs in a thread."""
    hasher = CryptContext(HASH_SCHEMES, bcrypt_sha256__rounds=settings.password_hash_rounds)
    return await asyncio.to_thread(hasher.hash, unicodedata.normalize("NFKC", password))


async def verify_password(password: str, password_hash: str) -> bool:
    hasher = CryptContext(HASH_SCHEMES)
    return await asyncio.to_thread(hasher.verify, unicodedata.normalize("NFKC", password), password_hash)


def derive_temporary_password(seed: UUID, settings: Settings) -> str:
    """Return the password of a random `seed`.

    Deriving it lets an admin download it again without its being stored: that takes both the seed and `secret_key`.
    """
    digest = hmac.digest(settings.secret_key.get_secret_value().encode(), b"temporary-password:" + seed.bytes, "sha256")
    symbols = [TEMPORARY_PASSWORD_ALPHABET[byte % len(TEMPORARY_PASSWORD_ALPHABET)] for byte in digest]
    return "-".join(wrap("".join(symbols[:TEMPORARY_PASSWORD_LENGTH]), 4))


def hash_derived_password(password: str) -> str:
    """Hash a result of `derive_temporary_password`. Its 80 random bits cannot be guessed, so it needs no slow hash."""
    return DERIVED_PASSWORD_HASHER.hash(password)


def recover_temporary_password(seed: UUID, password_hash: str, settings: Settings) -> str | None:
    """Return None if `secret_key` has changed since `password_hash` was made."""
    password = derive_temporary_password(seed, settings)
    return password if DERIVED_PASSWORD_HASHER.verify(password, password_hash) else None

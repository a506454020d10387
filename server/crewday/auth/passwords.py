"""Password hashing. It takes hundreds of milliseconds, so it runs in a thread."""

import asyncio
import unicodedata

from passlib.context import CryptContext

from crewday.core.settings import Settings

HASH_SCHEMES = ["bcrypt_sha256"]


async def hash_password(password: str, settings: Settings) -> str:
    hasher = CryptContext(HASH_SCHEMES, bcrypt_sha256__rounds=settings.password_hash_rounds)
    return await asyncio.to_thread(hasher.hash, unicodedata.normalize("NFKC", password))


async def verify_password(password: str, password_hash: str) -> bool:
    hasher = CryptContext(HASH_SCHEMES)
    return await asyncio.to_thread(hasher.verify, unicodedata.normalize("NFKC", password), password_hash)

import hashlib
import secrets

from passlib.context import CryptContext

PASSWORD_CONTEXT = CryptContext(schemes=["argon2"])
TOKEN_BYTE_COUNT = 32


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes the same time when `password_hash` is None, which hides unknown accounts."""
    return PASSWORD_CONTEXT.verify(password, password_hash)


def create_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    """Hash a high-entropy secret for storage."""
    return hashlib.sha256(token.encode()).hexdigest()

"""AES-256-GCM under a key derived from SECRET_KEY."""

import os

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from pinard.gateways.errors import GatewayError
from pinard.settings import Settings

NONCE_BYTES = 12


def create_cipher(settings: Settings) -> AESGCM:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"pinard gateway connections")
    return AESGCM(derivation.derive(settings.secret_key.get_secret_value().encode()))


def encrypt_text(settings: Settings, text: str, *, row_key: str) -> bytes:
    """`row_key` is authenticated, so the ciphertext does not decrypt in another row."""
    nonce = os.urandom(NONCE_BYTES)
    return nonce + create_cipher(settings).encrypt(nonce, text.encode(), row_key.encode())


def decrypt_text(settings: Settings, content: bytes, *, row_key: str) -> str:
    nonce, ciphertext = content[:NONCE_BYTES], content[NONCE_BYTES:]
    try:
        return create_cipher(settings).decrypt(nonce, ciphertext, row_key.encode()).decode()
    except InvalidTag:
        raise GatewayError(
            "settingsUnreadable", f"connection={row_key} was stored under another SECRET_KEY"
        ) from None

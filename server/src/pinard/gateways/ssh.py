"""Opens an SSH transport to a server with a pinned host key."""

import logging
import socket
from contextlib import closing, suppress
from io import StringIO

from paramiko import (
    AuthenticationException,
    ECDSAKey,
    Ed25519Key,
    PKey,
    RSAKey,
    SSHException,
    Transport,
)

from pinard.gateways.errors import GatewayError
from pinard.gateways.schemas import ServerAddress, SftpSettings

TIMEOUT_SECONDS = 20.0
CONNECTION_ERRORS = (OSError, EOFError, SSHException)

# paramiko logs a traceback for each failure that it also raises.
logging.getLogger("paramiko").setLevel(logging.CRITICAL)


def parse_private_key(text: str, passphrase: str | None) -> PKey:
    for key_type in (Ed25519Key, ECDSAKey, RSAKey):
        # A key of another type fails in the parser with any of these.
        with suppress(SSHException, ValueError, IndexError, TypeError):
            return key_type.from_private_key(StringIO(text.strip() + "\n"), passphrase)
    raise GatewayError("authenticationFailed", "private_key is unreadable with this passphrase")


def start_transport(
    address: ServerAddress, timeout_seconds: float, excluded_key_types: tuple[str, ...] = ()
) -> tuple[Transport, PKey]:
    """Exchange keys and return the server's. No credential is sent."""
    try:
        connection = socket.create_connection((address.host, address.port), timeout_seconds)
    except (OSError, UnicodeError) as error:
        raise GatewayError("unreachable", f"TCP connect failed: {type(error).__name__}") from None
    transport = Transport(connection, disabled_algorithms={"keys": excluded_key_types})
    transport.banner_timeout = transport.auth_timeout = timeout_seconds
    transport.channel_timeout = timeout_seconds
    try:
        transport.start_client(timeout=timeout_seconds)
        return transport, transport.get_remote_server_key()
    except CONNECTION_ERRORS as error:
        transport.close()
        connection.close()
        raise GatewayError("unreachable", f"SSH handshake failed: {type(error).__name__}") from None


def fetch_host_key_fingerprint(address: ServerAddress) -> str:
    transport, host_key = start_transport(address, TIMEOUT_SECONDS)
    with closing(transport):
        return host_key.fingerprint


def start_pinned_transport(settings: SftpSettings, timeout_seconds: float) -> Transport:
    """A server has one key per type and the pinned one can be any of them, so try each type."""
    excluded_key_types: tuple[str, ...] = ()
    while True:
        try:
            transport, host_key = start_transport(settings, timeout_seconds, excluded_key_types)
        except GatewayError:
            if not excluded_key_types:
                raise
            raise GatewayError(
                "hostKeyMismatch", "no host key has the pinned fingerprint"
            ) from None
        if host_key.fingerprint == settings.host_key_fingerprint:
            return transport
        transport.close()
        excluded_key_types += (str(transport.host_key_type),)


def open_transport(settings: SftpSettings, timeout_seconds: float) -> Transport:
    """Return an authenticated transport, which the caller closes."""
    key = (
        parse_private_key(settings.private_key, settings.password) if settings.private_key else None
    )
    transport = start_pinned_transport(settings, timeout_seconds)
    try:
        if key:
            transport.auth_publickey(settings.username, key)
        else:
            transport.auth_password(settings.username, settings.password or "")
    except CONNECTION_ERRORS as error:
        is_refusal = isinstance(error, AuthenticationException) and transport.is_active()
        transport.close()
        raise GatewayError(
            "authenticationFailed" if is_refusal else "connectionLost",
            f"SSH authentication failed: {type(error).__name__}",
        ) from None
    return transport

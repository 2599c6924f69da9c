"""Connection settings. An `*Options` model is the part that the API returns: it has no secret."""

from typing import Annotated, ClassVar, Literal

from pydantic import Field

from pinard.gateways.errors import GatewayFailure
from pinard.schemas import TEXT_PATTERN, ApiModel, Instant, Integer, RequiredText

SftpConnectionName = Literal["labs", "claims"]
ConnectionName = Literal["labs", "claims", "mailbox"]

HostName = Annotated[str, Field(pattern=r"^[A-Za-z0-9._:-]{1,253}$")]
Port = Annotated[Integer, Field(ge=1, le=65535)]
Secret = Annotated[str, Field(min_length=1, max_length=20_000, pattern=TEXT_PATTERN)]
HostKeyFingerprint = Annotated[str, Field(pattern=r"^SHA256:[A-Za-z0-9+/]{43}$")]


class ServerAddress(ApiModel):
    host: HostName
    port: Port


class ConnectionOptions(ServerAddress):
    username: RequiredText

    # Write-only fields of a subclass. One of them is required.
    secret_fields: ClassVar[tuple[str, ...]] = ()
    # Stored secrets are kept only while these fields are unchanged, so that nobody can read a
    # secret by redirecting the connection to a server of her own.
    peer_fields: ClassVar[tuple[str, ...]] = ("host", "port", "username")


class SftpOptions(ConnectionOptions):
    host_key_fingerprint: HostKeyFingerprint
    # The directory from which Pinard downloads.
    inbound_directory: RequiredText
    # The directory to which Pinard uploads.
    outbound_directory: RequiredText | None = None
    # Receives downloaded files once they are imported. Default: `<inbound_directory>/archive`.
    archive_directory: RequiredText | None = None

    peer_fields = (*ConnectionOptions.peer_fields, "host_key_fingerprint")


class SftpSettings(SftpOptions):
    # With `private_key`, this is the key's passphrase.
    password: Secret | None = Field(default=None, repr=False)
    private_key: Secret | None = Field(default=None, repr=False)

    secret_fields = ("password", "private_key")


class ImapOptions(ConnectionOptions):
    security: Literal["tls", "startTls"] = "tls"
    mailbox: RequiredText = "INBOX"
    # The address at which this mailbox receives mail, when it differs from `username`.
    address: RequiredText | None = None


class ImapSettings(ImapOptions):
    password: Secret | None = Field(default=None, repr=False)

    secret_fields = ("password",)


class ConnectionStatus(ApiModel):
    checked_at: Instant | None = None
    failure: GatewayFailure | None = None


class SftpConnection(ConnectionStatus):
    # None until the connection is set up.
    options: SftpOptions | None = None


class ImapConnection(ConnectionStatus):
    options: ImapOptions | None = None


class HostKeyResponse(ApiModel):
    fingerprint: HostKeyFingerprint

"""The SFTP client of the lab and claim gateways. Every failure is a GatewayError."""

import posixpath
import stat
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from io import BytesIO

from paramiko import SFTPClient, SFTPError, Transport

from pinard.gateways.errors import GatewayError, GatewayFailure
from pinard.gateways.schemas import SftpSettings
from pinard.gateways.ssh import CONNECTION_ERRORS, TIMEOUT_SECONDS, open_transport
from pinard.identifiers import create_id

MAX_REMOTE_FILE_BYTES = 10 * 1024 * 1024
# Names under which a sender keeps a file while its upload is in progress.
PARTIAL_SUFFIXES = (".part", ".filepart", ".tmp")


@dataclass(frozen=True, order=True)
class RemoteFile:
    # Unix time on the server's clock.
    modified_at: int
    name: str
    size: int


@contextmanager
def convert_errors(transport: Transport, operation: str) -> Iterator[None]:
    try:
        yield
    except (*CONNECTION_ERRORS, SFTPError, UnicodeError) as error:
        failure: GatewayFailure = "connectionLost"
        if isinstance(error, FileNotFoundError):
            failure = "pathNotFound"
        elif isinstance(error, PermissionError):
            failure = "permissionDenied"
        elif type(error) in (OSError, UnicodeDecodeError) and transport.is_active():
            failure = "refused"
        raise GatewayError(failure, f"SFTP {operation} failed: {type(error).__name__}") from None


class SftpSession:
    """File operations in the directories of `settings`. A `name` has no directory part."""

    def __init__(self, transport: Transport, client: SFTPClient, settings: SftpSettings) -> None:
        self._transport = transport
        self._client = client
        self._settings = settings

    def list_files(self) -> list[RemoteFile]:
        """Return the complete regular files of the inbound directory, oldest first."""
        with convert_errors(self._transport, "list"):
            entries = self._client.listdir_attr(self._settings.inbound_directory)
        return sorted(
            RemoteFile(entry.st_mtime or 0, entry.filename, entry.st_size or 0)
            for entry in entries
            if stat.S_ISREG(entry.st_mode or stat.S_IFREG)
            and "/" not in entry.filename
            and not entry.filename.startswith(".")
            and not entry.filename.lower().endswith(PARTIAL_SUFFIXES)
        )

    def download_file(self, name: str, max_bytes: int = MAX_REMOTE_FILE_BYTES) -> bytes:
        """Return the whole content of an inbound file; never a part of it."""
        path = posixpath.join(self._settings.inbound_directory, name)
        with convert_errors(self._transport, "download"):
            size = self._client.stat(path).st_size or 0
            if size > max_bytes:
                raise GatewayError("fileTooLarge", f"size={size} exceeds max_bytes={max_bytes}")
            with self._client.open(path, "rb") as remote_file:
                content = remote_file.read(size + 1)
        if len(content) != size:
            raise GatewayError("connectionLost", f"read {len(content)} bytes of size={size}")
        return content

    def stage_file(self, name: str, content: bytes) -> None:
        """Upload under a hidden name, which the peer ignores until `publish_file`."""
        with convert_errors(self._transport, "upload"):
            self._client.putfo(BytesIO(content), self._get_staging_path(name), confirm=True)

    def publish_file(self, name: str) -> bool:
        """Rename a staged file to `name` atomically. Return False when no staged file exists."""
        staging_path = self._get_staging_path(name)
        with convert_errors(self._transport, "rename"):
            if self._find_size(staging_path) is None:
                return False
            self._client.rename(staging_path, self._get_outbound_path(name))
        return True

    def archive_file(self, name: str, imported_size: int | None = None) -> None:
        """Move an inbound file to the archive directory, without replacing a file there.

        A file that has grown past `imported_size` was still being written, so it stays.
        """
        inbound_directory = self._settings.inbound_directory
        directory = self._settings.archive_directory or posixpath.join(inbound_directory, "archive")
        source_path = posixpath.join(inbound_directory, name)
        with convert_errors(self._transport, "archive"):
            size = self._find_size(source_path)
            # Some servers remove a file once it is downloaded.
            if size is None or imported_size not in (None, size):
                return
            if self._find_size(directory) is None:
                self._client.mkdir(directory)
            target_path = posixpath.join(directory, name)
            if self._find_size(target_path) is not None:
                target_path += f".{create_id()[:8]}"
            self._client.rename(source_path, target_path)

    def check_directories(self) -> None:
        self.list_files()
        if self._settings.outbound_directory:
            with convert_errors(self._transport, "stat"):
                self._client.stat(self._settings.outbound_directory)

    def _get_outbound_path(self, name: str) -> str:
        if not self._settings.outbound_directory:
            raise GatewayError("notConfigured", "outbound_directory is not set")
        return posixpath.join(self._settings.outbound_directory, name)

    def _get_staging_path(self, name: str) -> str:
        return self._get_outbound_path(f".{name}.part")

    def _find_size(self, path: str) -> int | None:
        """Return None when `path` does not exist."""
        with suppress(FileNotFoundError):
            return self._client.stat(path).st_size or 0
        return None


@contextmanager
def open_sftp(
    settings: SftpSettings, timeout_seconds: float = TIMEOUT_SECONDS
) -> Iterator[SftpSession]:
    with closing(open_transport(settings, timeout_seconds)) as transport:
        with convert_errors(transport, "session"):
            channel = transport.open_session(timeout=timeout_seconds)
            # The transport's timeouts do not cover a stalled transfer.
            channel.settimeout(timeout_seconds)
            channel.invoke_subsystem("sftp")
            client = SFTPClient(channel)
        yield SftpSession(transport, client, settings)

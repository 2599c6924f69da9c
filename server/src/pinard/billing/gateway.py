"""The connection to a practice's clearinghouse."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from typing import Protocol

from pinard.context import AppContext
from pinard.gateways.errors import GatewayError
from pinard.gateways.schemas import SftpSettings
from pinard.gateways.service import list_connected_practice_ids, load_connection, record_check
from pinard.gateways.sftp import RemoteFile, open_sftp


class ClaimSession(Protocol):
    """Every method raises GatewayError on failure."""

    def stage_file(self, name: str, content: bytes) -> None:
        """Upload a claim where the clearinghouse does not read it yet."""

    def publish_file(self, name: str) -> bool:
        """Hand over a staged file atomically. Return False when none is staged as `name`."""

    def list_files(self) -> list[RemoteFile]:
        """Return the replies that are not archived."""

    def download_file(self, name: str) -> bytes: ...

    def archive_file(self, name: str, imported_size: int | None = None) -> None:
        """Leave the file in place when it has grown beyond `imported_size`."""


class ClaimGateway(Protocol):
    def list_practice_ids(self, context: AppContext) -> list[str]:
        """Return the practices that can have replies."""

    def open_session(
        self, context: AppContext, practice_id: str
    ) -> AbstractContextManager[ClaimSession]: ...


class SftpClaimGateway:
    def list_practice_ids(self, context: AppContext) -> list[str]:
        return list_connected_practice_ids(context, "claims")

    @contextmanager
    def open_session(self, context: AppContext, practice_id: str) -> Iterator[ClaimSession]:
        try:
            settings = load_connection(context, practice_id, "claims", SftpSettings)
            with open_sftp(settings) as session:
                yield session
        except GatewayError as error:
            record_check(context, practice_id, "claims", error.failure)
            raise
        record_check(context, practice_id, "claims", None)

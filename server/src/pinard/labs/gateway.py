"""The source of a practice's result files."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from typing import Protocol

from pinard.context import AppContext
from pinard.gateways.schemas import SftpSettings
from pinard.gateways.service import list_connected_practice_ids, load_connection
from pinard.gateways.sftp import RemoteFile, open_sftp


class LabSession(Protocol):
    """Each method raises GatewayError."""

    def list_files(self) -> list[RemoteFile]: ...

    def download_file(self, name: str) -> bytes: ...

    def archive_file(self, name: str, imported_size: int) -> None: ...


class LabGateway(Protocol):
    def list_practice_ids(self, context: AppContext) -> list[str]:
        """Return the practices to poll on a timer."""
        ...

    def open_session(
        self, context: AppContext, practice_id: str
    ) -> AbstractContextManager[LabSession]: ...


class SftpLabGateway:
    def list_practice_ids(self, context: AppContext) -> list[str]:
        return list_connected_practice_ids(context, "labs")

    @contextmanager
    def open_session(self, context: AppContext, practice_id: str) -> Iterator[LabSession]:
        with open_sftp(load_connection(context, practice_id, "labs", SftpSettings)) as session:
            yield session

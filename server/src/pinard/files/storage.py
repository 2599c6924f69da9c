"""Immutable files, scoped to a practice. Content is written to a temporary name, then renamed."""

import errno
import os
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from hashlib import sha256
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinard.errors import ApiError, ErrorCode
from pinard.files.models import StoredFile
from pinard.files.schemas import MAX_FILE_BYTES
from pinard.identifiers import create_id
from pinard.settings import Settings

# Any other type is stored as binary, so that no upload is ever served as a page or script.
KNOWN_CONTENT_TYPES = frozenset({"application/pdf", "image/jpeg", "image/png"})
BINARY_CONTENT_TYPE = "application/octet-stream"


def store_file(
    session: Session,
    settings: Settings,
    *,
    practice_id: str,
    file_id: str,
    content: bytes,
    content_type: str,
    client_id: str | None = None,
) -> StoredFile:
    """Store `content`, owned by `client_id`. A repeat with the same content changes nothing.

    This writes to disk, so call it before the transaction locks the practice's counter.
    Raises ApiError with `file_conflict`, `limit_exceeded` or `storage_full`.
    """
    check_file_size(len(content))
    with reserve_temporary_path(settings, practice_id) as temporary_path:
        with temporary_path.open("wb") as output:
            output.write(content)
            output.flush()
            os.fsync(output.fileno())
        return register_file(
            session,
            settings,
            temporary_path,
            StoredFile(
                practice_id=practice_id,
                id=file_id,
                sha256=sha256(content).hexdigest(),
                size_bytes=len(content),
                content_type=content_type,
                client_id=client_id,
            ),
        )


def get_file(
    session: Session, *, practice_id: str, file_id: str, client_id: str | None = None
) -> StoredFile:
    """Raise `not_found` for an unknown file and, given `client_id`, for one she does not own."""
    file = session.get(StoredFile, (practice_id, file_id))
    if file is None or (client_id is not None and file.client_id != client_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"file_id={file_id} is unknown")
    return file


def get_existing_path(settings: Settings, file: StoredFile) -> Path:
    path = build_content_path(settings, file)
    if not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND, f"content of file_id={file.id} is missing from storage")
    return path


def build_content_path(settings: Settings, file: StoredFile) -> Path:
    return settings.file_storage_dir / file.practice_id / file.sha256[:2] / file.sha256


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, f"file exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}")


@contextmanager
def reserve_temporary_path(settings: Settings, practice_id: str) -> Iterator[Path]:
    """Yield a path that is removed on exit. A full disk inside the block raises `storage_full`."""
    path = settings.file_storage_dir / practice_id / f"{create_id()}.partial"
    try:
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        yield path
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        raise ApiError(ErrorCode.STORAGE_FULL, "FILE_STORAGE_DIR has no free space") from None
    finally:
        path.unlink(missing_ok=True)


def register_file(
    session: Session, settings: Settings, temporary_path: Path, received: StoredFile
) -> StoredFile:
    """Insert the row of `received` and move its content from `temporary_path` into storage."""
    if received.size_bytes == 0:
        raise ApiError(ErrorCode.FILE_UNREADABLE, "file has size_bytes=0")
    is_known_type = received.content_type in KNOWN_CONTENT_TYPES
    session.execute(
        insert(StoredFile)
        .values(
            practice_id=received.practice_id,
            id=received.id,
            sha256=received.sha256,
            size_bytes=received.size_bytes,
            content_type=received.content_type if is_known_type else BINARY_CONTENT_TYPE,
            client_id=received.client_id,
            created_at=datetime.now(UTC),
        )
        .on_conflict_do_nothing()
    )
    file = get_file(session, practice_id=received.practice_id, file_id=received.id)
    if file.sha256 != received.sha256 or received.client_id not in (None, file.client_id):
        raise ApiError(
            ErrorCode.FILE_CONFLICT, f"file_id={file.id} exists with other content or owner"
        )
    # Also on a repeat, which restores content that a backup of the directory lacked.
    path = build_content_path(settings, file)
    path.parent.mkdir(exist_ok=True)
    temporary_path.replace(path)
    sync_directory(path.parent)
    return file


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)

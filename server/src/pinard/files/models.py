from datetime import datetime

from sqlalchemy.orm import Mapped

from pinard.database import UuidColumn
from pinard.sync.models import PracticeScoped, SyncedRecord, build_table_args


class StoredFile(PracticeScoped):
    """An immutable file. Its content is in `FILE_STORAGE_DIR`, named by `sha256`."""

    __tablename__ = "stored_files"

    sha256: Mapped[str]
    size_bytes: Mapped[int]
    content_type: Mapped[str]
    # No foreign key: a device can upload a file before it has pushed the client.
    client_id: Mapped[UuidColumn | None]
    created_at: Mapped[datetime]


class Attachment(SyncedRecord):
    __tablename__ = "attachments"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    file_id: Mapped[UuidColumn]
    name: Mapped[str]
    category: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]

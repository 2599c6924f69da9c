from datetime import datetime

from sqlalchemy.orm import Mapped

from pinard.database import JsonArray, UuidColumn
from pinard.sync.models import SyncedRecord, build_table_args


class DocumentTemplate(SyncedRecord):
    __tablename__ = "document_templates"
    __table_args__ = build_table_args()

    name: Mapped[str]
    file_id: Mapped[UuidColumn]
    page_count: Mapped[int]
    fields: Mapped[JsonArray]
    active: Mapped[bool]
    order: Mapped[int]
    purpose: Mapped[str]
    client_types: Mapped[JsonArray]


class DocumentRequest(SyncedRecord):
    """Asks one client to sign one template. A signed document that names it resolves it."""

    __tablename__ = "document_requests"
    __table_args__ = build_table_args(client_id="clients", template_id="document_templates")

    client_id: Mapped[UuidColumn]
    template_id: Mapped[UuidColumn]


class SignedDocument(SyncedRecord):
    __tablename__ = "signed_documents"
    __table_args__ = build_table_args(
        client_id="clients",
        episode_id="episodes",
        template_id="document_templates",
        request_id="document_requests",
    )

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn | None]
    template_id: Mapped[UuidColumn]
    request_id: Mapped[UuidColumn | None]
    name: Mapped[str]
    outcome: Mapped[str]
    source: Mapped[str]
    signer_name: Mapped[str | None]
    completed_at: Mapped[datetime]
    values: Mapped[JsonArray | None]
    file_id: Mapped[UuidColumn | None]
    sha256: Mapped[str | None]
    note: Mapped[str | None]

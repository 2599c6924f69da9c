"""Reads the records of the signed-in client, and no other's."""

from sqlalchemy.orm import Session

from pinard.clients.collections import CLIENTS
from pinard.episodes.collections import EPISODES
from pinard.errors import ApiError, ErrorCode
from pinard.history.collections import HEALTH_HISTORIES, derive_health_history_id
from pinard.paperwork.collections import DOCUMENT_REQUESTS, DOCUMENT_TEMPLATES, SIGNED_DOCUMENTS
from pinard.paperwork.outstanding import (
    OutstandingDocument,
    PaperworkRecords,
    is_paperwork_current,
    list_outstanding_documents,
)
from pinard.portal.authentication import PortalClient
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import CollectionDefinition, Document
from pinard.sync.documents import find_documents
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation


def find_own_documents(
    session: Session, principal: PortalClient, definition: CollectionDefinition
) -> list[Document]:
    column = definition.table.c["id" if definition is CLIENTS else "client_id"]
    return find_documents(session, definition, principal.practice_id, column == principal.client_id)


def load_paperwork(session: Session, principal: PortalClient) -> PaperworkRecords:
    clients = find_own_documents(session, principal, CLIENTS)
    if not clients:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the session's client is deleted")
    return PaperworkRecords(
        client=clients[0],
        episodes=find_own_documents(session, principal, EPISODES),
        requests=find_own_documents(session, principal, DOCUMENT_REQUESTS),
        documents=find_own_documents(session, principal, SIGNED_DOCUMENTS),
        templates=find_documents(session, DOCUMENT_TEMPLATES, principal.practice_id),
    )


def load_history(session: Session, principal: PortalClient) -> Document:
    """Return her health history, which is empty until someone starts it."""
    history_id = derive_health_history_id(principal.client_id)
    histories = find_own_documents(session, principal, HEALTH_HISTORIES)
    return next((history for history in histories if history["id"] == history_id), {})


def is_history_due(records: PaperworkRecords, history: Document) -> bool:
    """A review by staff covers a new pregnancy as well as the client's own does."""
    return not any(
        is_paperwork_current(records, episode_id=None, completed_at=history[field])
        for field in ("completedAt", "reviewedAt")
        if history.get(field)
    )


def get_outstanding_document(records: PaperworkRecords, template_id: str) -> OutstandingDocument:
    for outstanding in list_outstanding_documents(records):
        if outstanding.template["id"] == template_id:
            return outstanding
    raise ApiError(ErrorCode.NOT_FOUND, f"template_id={template_id} is not outstanding")


def mark_completed_when_done(batch: WriteBatch, principal: PortalClient) -> None:
    batch.flush()
    records = load_paperwork(batch.session, principal)
    if (
        records.client["portalStatus"] == "completed"
        or list_outstanding_documents(records)
        or is_history_due(records, load_history(batch.session, principal))
    ):
        return
    update_client(batch, principal, {"portalStatus": "completed"})


def update_client(batch: WriteBatch, principal: PortalClient, payload: Document) -> None:
    apply_mutation(
        batch,
        Mutation(
            collection="clients",
            record_id=principal.client_id,
            payload=payload,
            author=principal.author,
        ),
    )

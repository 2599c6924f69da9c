"""A client's forms, and her answers to the health history."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, get_args

from fastapi import APIRouter, Path
from pydantic import BaseModel
from sqlalchemy import update
from sqlalchemy.orm import Session

from pinard.context import Context
from pinard.errors import ApiError, ErrorCode
from pinard.history.collections import derive_health_history_id
from pinard.identifiers import derive_id
from pinard.paperwork.outstanding import list_outstanding_documents
from pinard.portal import records
from pinard.portal.authentication import PortalClient, PortalPrincipal
from pinard.portal.intake_schemas import (
    CreatedEntry,
    EntryCollection,
    HistoryUpdate,
    Intake,
    IntakeClient,
    IntakeEntry,
    IntakeTemplate,
    NewEntry,
    PortalOverview,
    SignedCopy,
)
from pinard.portal.models import PortalAccount
from pinard.practices.service import get_practice
from pinard.registry import COLLECTIONS
from pinard.schemas import RECORD_ID_PATTERN, format_instant
from pinard.sync.batch import WriteBatch, open_write_batch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation

TITLE_FIELDS = {"allergies": "substance", "medications": "name", "priorPregnancies": "year"}
# The client's flag that an entry contradicts.
NONE_FLAGS = {"allergies": "hasNoKnownAllergies", "priorPregnancies": "hasNoPriorPregnancies"}
STAFF_ENTRY_FIELDS = frozenset({"clientId", "source", "isStopped", "deletedAt", "signedOff"})
MAX_ENTRIES_PER_COLLECTION = 100
REMOVAL_WINDOW = timedelta(hours=12)

router = APIRouter()


def pick_fields(document: Document, schema: type[BaseModel]) -> Document:
    return {str(info.alias): document.get(str(info.alias)) for info in schema.model_fields.values()}


def list_entries(session: Session, principal: PortalClient) -> list[IntakeEntry]:
    return [
        IntakeEntry(
            id=entry["id"],
            collection=collection,
            title=str(entry[TITLE_FIELDS[collection]] or "") or None,
        )
        for collection in get_args(EntryCollection)
        for entry in records.find_own_documents(session, principal, COLLECTIONS[collection])
        if not entry.get("isStopped")
    ]


@router.get("/overview")
def get_portal_overview(principal: PortalPrincipal, context: Context) -> PortalOverview:
    with context.sessions.begin() as session:
        practice = get_practice(session, principal.practice_id)
        account = session.get(PortalAccount, (principal.practice_id, principal.client_id))
        paperwork = records.load_paperwork(session, principal)
        history = records.load_history(session, principal)
        entries = list_entries(session, principal)
    intake = Intake(
        practice_name=practice.name,
        client=pick_fields(paperwork.client, IntakeClient),
        answers=history.get("answers") or {},
        entries=entries,
        is_history_due=records.is_history_due(paperwork, history),
        history_step_index=(account and account.history_step_index) or 0,
        templates=[
            pick_fields(outstanding.template, IntakeTemplate)
            for outstanding in list_outstanding_documents(paperwork)
        ],
    )
    return PortalOverview(
        intake=intake,
        signed_copies=[
            pick_fields(document, SignedCopy)
            for document in reversed(paperwork.documents)
            if document["outcome"] == "signed"
        ],
        timezone=practice.timezone,
        units=practice.units or "us",
    )


def write_history(batch: WriteBatch, principal: PortalClient, values: Document) -> None:
    """Merge `values`, and withdraw the staff's review, which did not cover them."""
    key = RecordKey("healthHistories", derive_health_history_id(principal.client_id))
    payload = values | {"clientId": principal.client_id, "source": "portal", "reviewedAt": None}
    if (state := batch.get_record(key)) and state.deleted_at:
        payload["deletedAt"] = None
    apply_mutation(
        batch,
        Mutation(
            collection=key.collection,
            record_id=key.record_id,
            is_new=True,
            payload=payload,
            author=principal.author,
        ),
    )


@router.post("/history", status_code=204)
def update_portal_history(
    body: HistoryUpdate, principal: PortalPrincipal, context: Context
) -> None:
    details = body.details.model_dump(exclude_unset=True) if body.details else {}
    values: Document = {}
    if body.answers and body.answers.model_fields_set:
        values["answers"] = body.answers.model_dump(exclude_unset=True)
    with open_write_batch(context, principal.practice_id) as batch:
        if details:
            records.update_client(batch, principal, details)
        if body.is_complete:
            values["completedAt"] = batch.received_at
        if values:
            write_history(batch, principal, values)
        if body.step_index is not None:
            batch.session.execute(
                update(PortalAccount)
                .filter_by(practice_id=principal.practice_id, client_id=principal.client_id)
                .values(history_step_index=body.step_index)
            )
        if body.is_complete:
            records.mark_completed_when_done(batch, principal)


@router.post("/entries")
def add_portal_entry(body: NewEntry, principal: PortalPrincipal, context: Context) -> CreatedEntry:
    for field in STAFF_ENTRY_FIELDS.intersection(body.values):
        raise ApiError(ErrorCode.FORBIDDEN, "a client cannot set this field", field=field)
    # Derived from her id, so that no id that she sends names another client's record.
    key = RecordKey(body.collection, derive_id(principal.client_id, f"portalEntry:{body.id}"))
    with open_write_batch(context, principal.practice_id) as batch:
        if batch.get_record(key):
            return CreatedEntry(id=key.record_id)
        entries = records.find_own_documents(batch.session, principal, COLLECTIONS[key.collection])
        if len(entries) >= MAX_ENTRIES_PER_COLLECTION:
            message = f"entries exceed MAX_ENTRIES_PER_COLLECTION={MAX_ENTRIES_PER_COLLECTION}"
            raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)
        apply_mutation(
            batch,
            Mutation(
                collection=key.collection,
                record_id=key.record_id,
                is_new=True,
                payload=body.values | {"clientId": principal.client_id, "source": "portal"},
                author=principal.author,
            ),
        )
        client = batch.get_record(RecordKey("clients", principal.client_id))
        flag = NONE_FLAGS.get(key.collection)
        if flag and client and client.document.get(flag):
            records.update_client(batch, principal, {flag: False})
    return CreatedEntry(id=key.record_id)


@router.delete("/entries/{collection}/{entry_id}", status_code=204)
def remove_portal_entry(
    collection: EntryCollection,
    entry_id: Annotated[str, Path(pattern=RECORD_ID_PATTERN)],
    principal: PortalPrincipal,
    context: Context,
) -> None:
    """Remove an entry that she just added, unless staff have since edited or reviewed it."""
    with open_write_batch(context, principal.practice_id) as batch:
        state = batch.get_record(RecordKey(collection, entry_id))
        if state is None or state.document["clientId"] != principal.client_id:
            raise ApiError(ErrorCode.NOT_FOUND, f"entry_id={entry_id} is unknown")
        reviewed_at = records.load_history(batch.session, principal).get("reviewedAt") or ""
        window_start = format_instant(datetime.now(UTC) - REMOVAL_WINDOW)
        if (
            state.created_by != principal.user_id
            or any(stamp.device_id for stamp in state.stamps.values())
            or max(reviewed_at, window_start) > state.created_at
        ):
            raise ApiError(ErrorCode.FORBIDDEN, f"only staff can remove entry_id={entry_id}")
        apply_mutation(
            batch,
            Mutation(
                collection=collection,
                record_id=entry_id,
                op="delete",
                payload={},
                author=principal.author,
            ),
        )

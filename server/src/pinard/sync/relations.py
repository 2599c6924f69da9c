"""Rules that involve a record's parents and children."""

from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import derive_id
from pinard.registry import COLLECTIONS
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import CollectionDefinition, Document, RecordKey
from pinard.sync.documents import select_scoped
from pinard.sync.mutation import Mutation, RecordState, WriteStamp
from pinard.sync.paths import build_change


def load_parents(
    batch: WriteBatch, definition: CollectionDefinition, document: Document
) -> dict[RecordKey, RecordState]:
    """Return the parents of `document`; raise when one is unknown or contradicts it."""
    parents = {}
    for key in definition.get_parents(document):
        state = batch.get_record(key) if key.collection in COLLECTIONS else None
        if state is None:
            raise ApiError(ErrorCode.MISSING_REFERENCE, f"parent id={key.record_id} is unknown")
        parents[key] = state
    if definition.check_parents:
        definition.check_parents(
            document, {key.collection: state.document for key, state in parents.items()}
        )
    return parents


def find_client_id(batch: WriteBatch, key: RecordKey, document: Document) -> str | None:
    """Return the client in whose audit trail the record's events appear."""
    if key.collection == "clients":
        return key.record_id
    if client_id := document.get("clientId"):
        return str(client_id)
    definition = COLLECTIONS[key.collection]
    for parent_key in definition.get_parents(document) if definition.get_dynamic_parents else ():
        if parent := batch.get_record(parent_key):
            return find_client_id(batch, parent_key, parent.document)
    return None


def restore_deleted_parents(batch: WriteBatch, mutation: Mutation, document: Document) -> None:
    """Restore each deleted ancestor of `document`, so that a new child is never orphaned."""
    pending_keys = COLLECTIONS[mutation.collection].get_parents(document)
    while pending_keys:
        key = pending_keys.pop()
        parent = batch.get_record(key)
        if parent is None or parent.deleted_at is None:
            continue
        parent.version = batch.append_event(
            event_id=derive_id(mutation.id, f"restore:{key.collection}:{key.record_id}"),
            action="restore",
            key=key,
            author=mutation.author,
            client_id=find_client_id(batch, key, parent.document),
            at=mutation.created_at,
            sequence=mutation.sequence,
            status="conflict",
            changes=[build_change("deletedAt", parent.deleted_at, None, applied=True)],
        )
        parent.deleted_at = None
        parent.stamps["deletedAt"] = WriteStamp(
            parent.version,
            mutation.author.device_id,
            mutation.sequence,
            batch.clamp_time(mutation.created_at),
        )
        batch.put_record(key, parent)
        pending_keys += COLLECTIONS[key.collection].get_parents(parent.document)


def check_no_live_children(batch: WriteBatch, key: RecordKey) -> None:
    batch.flush()
    for definition in COLLECTIONS.values():
        for field, parent_collection in definition.parent_collections.items():
            if parent_collection != key.collection:
                continue
            children = select_scoped(definition.model, batch.practice_id).where(
                definition.table.c[definition.column_names[field]] == key.record_id,
                definition.model.deleted_at.is_(None),
            )
            if batch.session.scalar(children.exists().select()):
                raise ApiError(
                    ErrorCode.RECORD_IN_USE,
                    f"id={key.record_id} has live children in {definition.name}",
                )


def find_sign_off_stamp(
    batch: WriteBatch, definition: CollectionDefinition, state: RecordState
) -> WriteStamp | None:
    """Return the sign-off that locks the record: its own or its lock parent's."""
    field = definition.lock_parent_field
    if field and (parent_id := state.document.get(field)):
        parent = batch.get_record(RecordKey(definition.parent_collections[field], parent_id))
        if parent and "signedOff" in parent.stamps:
            return parent.stamps["signedOff"]
    return state.stamps.get("signedOff")

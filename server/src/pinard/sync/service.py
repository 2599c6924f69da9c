"""The single write path: validates, merges, versions and audits every change to a record."""

import re
from collections.abc import Iterator, Sequence

from pinard.errors import ApiError
from pinard.registry import COLLECTIONS
from pinard.schemas import RECORD_ID_PATTERN
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import RecordKey
from pinard.sync.mutation import EventStatus, Mutation, MutationResult
from pinard.sync.permissions import authorize_mutation
from pinard.sync.relations import find_client_id, restore_deleted_parents
from pinard.sync.rules import MutationRules


def apply_mutations(batch: WriteBatch, mutations: Sequence[Mutation]) -> list[MutationResult]:
    """Apply `mutations` in order. A rejected one writes nothing and does not stop the rest."""
    batch.load_event_statuses(mutation.id for mutation in mutations)
    batch.load_records(mutation.key for mutation in mutations)
    parent_keys = {key for item in mutations for key in list_parent_keys(batch, item)}
    batch.load_records(key for key in parent_keys if re.fullmatch(RECORD_ID_PATTERN, key.record_id))
    results = []
    for mutation in mutations:
        try:
            results.append(MutationResult(mutation.id, apply_mutation(batch, mutation)))
        except ApiError as error:
            results.append(MutationResult(mutation.id, "rejected", error.detail))
    return results


def apply_mutation(batch: WriteBatch, mutation: Mutation) -> EventStatus:
    """Apply one mutation, or raise ApiError without writing."""
    if first_status := batch.get_event_status(mutation.id):
        return first_status
    definition = COLLECTIONS[mutation.collection]
    authorize_mutation(definition, mutation)
    decision = MutationRules(batch, definition, mutation).decide()

    key, state = mutation.key, decision.state
    status: EventStatus = "conflict" if decision.has_conflict else "applied"
    # The version advances even when the write lost, so that the sender pulls the winner.
    state.version = batch.append_event(
        event_id=mutation.id,
        action=decision.action,
        key=key,
        author=mutation.author,
        client_id=find_client_id(batch, key, state.document),
        at=mutation.created_at,
        sequence=mutation.sequence,
        status=status,
        changes=decision.changes,
    )
    batch.put_record(key, state)
    if state.deleted_at is None:
        restore_deleted_parents(batch, mutation, state.document)
    for addendum in decision.addenda:
        apply_mutation(batch, addendum)
    return status


def list_parent_keys(batch: WriteBatch, mutation: Mutation) -> Iterator[RecordKey]:
    """Yield the parents to preload. The payload is not validated yet."""
    state = batch.get_record(mutation.key)
    for field, collection in COLLECTIONS[mutation.collection].parent_collections.items():
        parent_id = mutation.payload.get(field) or (state and state.document.get(field))
        if isinstance(parent_id, str):
            yield RecordKey(collection, parent_id)

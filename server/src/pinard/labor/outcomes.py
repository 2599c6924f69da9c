"""Derives an episode's outcome and its labor's status from the merged births and transfers.

A device applies the same rule, in `domain/labor/outcome.ts`, to the records that it has seen.
"""

from collections.abc import Iterator, Sequence
from datetime import datetime

from pinard.labor.collections import LABORS, NEWBORNS, TRANSFERS
from pinard.records import get_document, get_timezone, save_record
from pinard.registry import COLLECTIONS
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import CollectionDefinition, Document, RecordKey
from pinard.sync.documents import find_documents, select_scoped
from pinard.sync.mutation import Mutation

ADDENDA = COLLECTIONS["addenda"]
SOURCE_COLLECTIONS = (NEWBORNS.name, TRANSFERS.name)


def reconcile_outcomes(batch: WriteBatch, mutations: Sequence[Mutation]) -> None:
    """Correct each episode whose births, transfers or status `mutations` changed."""
    changed_collections: dict[str, set[str]] = {}
    for mutation in mutations:
        for episode_id, collection in list_changed_sources(batch, mutation):
            changed_collections.setdefault(episode_id, set()).add(collection)
    if changed_collections:
        batch.flush()
    for episode_id, collections in changed_collections.items():
        if collections != {"episodes"} or has_source_records(batch, episode_id):
            reconcile_episode(batch, episode_id, has_changed_newborn=NEWBORNS.name in collections)


def list_changed_sources(batch: WriteBatch, mutation: Mutation) -> Iterator[tuple[str, str]]:
    """Yield `(episode_id, collection)` for each input of the rule that `mutation` changed."""
    state = batch.get_record(mutation.key)
    if state is None or state.version <= batch.initial_version:
        return
    if mutation.collection == "episodes":
        if "status" in mutation.payload and not mutation.is_new:
            yield mutation.record_id, mutation.collection
        return
    definition = COLLECTIONS[mutation.collection]
    if definition is ADDENDA and state.document["kind"] == "note":
        return
    # An addendum amends its parent, and any new child restores a deleted parent.
    for key in (mutation.key, *definition.get_parents(state.document)):
        if key.collection in SOURCE_COLLECTIONS:
            yield get_document(batch, *key)["episodeId"], key.collection


def has_source_records(batch: WriteBatch, episode_id: str) -> bool:
    """Whether a birth or a transfer was ever charted. An imported outcome has neither."""
    return any(
        batch.session.scalar(
            select_scoped(definition.model, batch.practice_id)
            .where(definition.table.c.episode_id == episode_id)
            .exists()
            .select()
        )
        for definition in (NEWBORNS, TRANSFERS)
    )


def list_amended_records(
    batch: WriteBatch, definition: CollectionDefinition, episode_id: str
) -> list[Document]:
    """Return the episode's records with their corrections, without those entered in error."""
    documents = find_documents(
        batch.session, definition, batch.practice_id, definition.table.c.episode_id == episode_id
    )
    records = {document["id"]: document for document in documents}
    if not records:
        return []
    for addendum in find_documents(
        batch.session, ADDENDA, batch.practice_id, ADDENDA.table.c.record_id.in_(records)
    ):
        if addendum["kind"] == "enteredInError":
            records.pop(addendum["recordId"], None)
        elif addendum["kind"] == "correction" and addendum["recordId"] in records:
            for change in addendum["changes"] or []:
                records[addendum["recordId"]][change["field"]] = change.get("value")
    return list(records.values())


def reconcile_episode(batch: WriteBatch, episode_id: str, *, has_changed_newborn: bool) -> None:
    state = batch.get_record(RecordKey("episodes", episode_id))
    if state is None or state.deleted_at is not None:
        return
    outcome, outcome_at = find_outcome(batch, episode_id)
    stored_outcome = state.document.get("outcome")
    # A delivery can be recorded without a baby, so only a changed newborn withdraws one.
    is_recorded_by_hand = stored_outcome in ("loss", "leftCare") or (
        stored_outcome == "delivered" and outcome is None and not has_changed_newborn
    )
    outcome_date = outcome_at and convert_to_practice_date(batch, outcome_at)
    is_changed = (outcome, outcome_date) != (stored_outcome, state.document.get("outcomeDate"))
    if is_changed and not is_recorded_by_hand:
        stays_closed = outcome is not None and state.document["status"] == "closed"
        status = "closed" if stays_closed else outcome or "active"
        values = {"status": status, "outcome": outcome, "outcomeDate": outcome_date}
        save_record(batch, "episodes", episode_id, values)

    labors = list_amended_records(batch, LABORS, episode_id)
    labor = next((labor for labor in labors if labor["status"] != "stopped"), None)
    if labor and not labor["signedOff"]:
        labor_status = "born" if outcome == "delivered" else outcome or "active"
        save_record(batch, LABORS.name, labor["id"], {"status": labor_status})


def find_outcome(batch: WriteBatch, episode_id: str) -> tuple[str | None, str | None]:
    """Return the outcome and its instant: the mother's transfer, or the first attended birth."""
    transfer_times = [
        transfer["decidedAt"]
        for transfer in list_amended_records(batch, TRANSFERS, episode_id)
        if not transfer["cancelledAt"] and not transfer["newbornId"]
    ]
    if transfer_times:
        return "transferred", min(transfer_times)
    births = [
        (newborn["birthOrder"], newborn["birthAt"])
        for newborn in list_amended_records(batch, NEWBORNS, episode_id)
        if not newborn["isAttendedElsewhere"]
    ]
    return ("delivered", min(births)[1]) if births else (None, None)


def convert_to_practice_date(batch: WriteBatch, instant: str) -> str:
    return datetime.fromisoformat(instant).astimezone(get_timezone(batch)).date().isoformat()

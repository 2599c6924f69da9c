"""Preserves edits that a sign-off excludes, as `conflict` addenda."""

from collections.abc import Iterator

from sqlalchemy import or_

from pinard.identifiers import derive_id
from pinard.schemas import format_instant
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import CollectionDefinition, RecordKey
from pinard.sync.documents import select_scoped
from pinard.sync.models import AuditEvent
from pinard.sync.mutation import Author, Mutation
from pinard.sync.paths import PathValues


def build_conflict_addendum(
    *, source_id: str, key: RecordKey, author: Author, at: str | None, values: PathValues
) -> Mutation:
    addendum_id = derive_id(source_id, "conflict")
    return Mutation(
        id=addendum_id,
        collection="addenda",
        record_id=addendum_id,
        is_new=True,
        author=Author(author.user_id, author.device_id, author.submitted_by),
        created_at=at,
        payload={
            "recordType": key.collection,
            "recordId": key.record_id,
            "kind": "conflict",
            "changes": [{"field": path, "value": value} for path, value in values.items()],
        },
    )


def build_unseen_edit_addenda(
    batch: WriteBatch, definition: CollectionDefinition, sign_off: Mutation, signed: PathValues
) -> Iterator[Mutation]:
    """Yield an addendum for each edit that the signer had not seen and that differs."""
    batch.flush()
    events = batch.session.scalars(
        select_scoped(AuditEvent, batch.practice_id)
        .where(
            AuditEvent.record_type == sign_off.collection,
            AuditEvent.record_id == sign_off.record_id,
            AuditEvent.version > sign_off.base_version,
            or_(
                AuditEvent.device_id.is_distinct_from(sign_off.author.device_id),
                AuditEvent.sequence > sign_off.sequence,
            ),
        )
        .order_by(AuditEvent.version)
    )
    for event in events:
        values = {
            change["field"]: change["newValue"]
            for change in event.changes
            if change["field"].partition(".")[0] in definition.column_names
            and change["newValue"] != signed.get(change["field"])
        }
        if values:
            yield build_conflict_addendum(
                source_id=event.id,
                key=sign_off.key,
                author=Author(event.user_id, event.device_id, event.submitted_by),
                at=format_instant(event.at),
                values=values,
            )

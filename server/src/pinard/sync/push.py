"""Turns a device's outbox items into mutations."""

from pinard.accounts.authentication import Principal
from pinard.accounts.authorship import load_device_authors, resolve_author
from pinard.errors import ApiError
from pinard.labor.outcomes import reconcile_outcomes
from pinard.sync.batch import WriteBatch
from pinard.sync.mutation import Mutation, MutationResult
from pinard.sync.schemas import PushItem
from pinard.sync.service import apply_mutations


def apply_push_items(
    batch: WriteBatch, principal: Principal, items: list[PushItem | MutationResult]
) -> list[MutationResult]:
    """Return one result per item. An item that failed parsing is already a result."""
    authors = load_device_authors(batch.session, principal)
    entries: list[Mutation | MutationResult] = []
    for item in items:
        if isinstance(item, MutationResult):
            entries.append(item)
            continue
        try:
            author = resolve_author(authors, item.author_id, item.created_at)
        except ApiError as error:
            entries.append(MutationResult(item.id, "rejected", error.detail))
            continue
        entries.append(
            Mutation(
                id=item.id,
                collection=item.collection,
                record_id=item.record_id,
                op=item.op,
                is_new=item.is_new,
                base_version=item.base_version,
                sequence=item.sequence,
                created_at=item.created_at,
                payload=item.payload or {},
                author=author,
            )
        )
    mutations = [entry for entry in entries if isinstance(entry, Mutation)]
    results = iter(apply_mutations(batch, mutations))
    reconcile_outcomes(batch, mutations)
    return [next(results) if isinstance(entry, Mutation) else entry for entry in entries]

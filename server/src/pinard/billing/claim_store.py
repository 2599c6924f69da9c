"""Reads and writes of a claim that submission, delivery and replies share."""

from sqlalchemy import update

from pinard.billing.models import ClaimTransmission
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import create_id
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import SERVER_AUTHOR, Author, Mutation
from pinard.sync.service import apply_mutation

UNSENT_STATES = ("queued", "staged", "held")


def get_claim(batch: WriteBatch, claim_id: str) -> Document:
    state = batch.get_record(RecordKey("claims", claim_id))
    if state is None:
        raise ApiError(ErrorCode.MISSING_REFERENCE, f"claim_id={claim_id} is unknown")
    if state.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"claim_id={claim_id} is deleted")
    return state.document


def update_claim(
    batch: WriteBatch,
    claim_id: str,
    values: Document,
    *,
    event_id: str | None = None,
    author: Author = SERVER_AUTHOR,
) -> None:
    mutation = Mutation(
        id=event_id or create_id(),
        collection="claims",
        record_id=claim_id,
        payload=values,
        author=author,
    )
    apply_mutation(batch, mutation)


def move_transmission(
    batch: WriteBatch, claim_id: str, from_states: tuple[str, ...], to_state: str
) -> bool:
    """Return whether the claim's transmission was in one of `from_states`."""
    statement = (
        update(ClaimTransmission)
        .where(
            ClaimTransmission.practice_id == batch.practice_id,
            ClaimTransmission.id == claim_id,
            ClaimTransmission.state.in_(from_states),
        )
        .values(state=to_state)
        .returning(ClaimTransmission.id)
    )
    return batch.session.scalar(statement) is not None


def confirm_delivery(batch: WriteBatch, claim_id: str, author: Author = SERVER_AUTHOR) -> None:
    """Record that the clearinghouse has the claim, so that it is never uploaded again."""
    if move_transmission(batch, claim_id, UNSENT_STATES, "sent"):
        values = {"status": "submitted", "delivery": "sent", "responseText": None}
        update_claim(batch, claim_id, values, author=author)

"""Recovery steps after the database is restored from a backup. Call each once per practice."""

from datetime import UTC, datetime

from pinard.billing.claim_store import update_claim
from pinard.billing.models import ClaimTransmission, InterchangeCounter
from pinard.sync.batch import WriteBatch
from pinard.sync.documents import select_scoped

# Seconds since this instant fit the nine digits of ISA13 until 2057.
CONTROL_NUMBER_EPOCH = datetime(2026, 1, 1, tzinfo=UTC)


def get_interchange_counter(batch: WriteBatch) -> InterchangeCounter:
    counter = batch.session.get(InterchangeCounter, batch.practice_id)
    if counter is None:
        counter = InterchangeCounter(practice_id=batch.practice_id, last_control_number=0)
        batch.session.add(counter)
    return counter


def advance_control_numbers(batch: WriteBatch) -> None:
    """Skip past every number issued since the backup: a practice issues under one per second."""
    counter = get_interchange_counter(batch)
    elapsed_seconds = int((datetime.now(UTC) - CONTROL_NUMBER_EPOCH).total_seconds())
    counter.last_control_number = max(counter.last_control_number, elapsed_seconds)


def hold_unsent_claims(batch: WriteBatch) -> int:
    """Hold the unsent claims, which may have gone since the backup. Return their number."""
    statement = select_scoped(ClaimTransmission, batch.practice_id).where(
        ClaimTransmission.state.in_(("queued", "staged"))
    )
    transmissions = batch.session.scalars(statement).all()
    for transmission in transmissions:
        transmission.state = "held"
        update_claim(batch, transmission.id, {"delivery": "held", "responseText": None})
    return len(transmissions)

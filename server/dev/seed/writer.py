"""Writes seed records through the production write path, as a staff device would."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from pinard.context import AppContext
from pinard.identifiers import create_id
from pinard.schemas import format_instant
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document
from pinard.sync.mutation import Author, Mutation
from pinard.sync.service import apply_mutation

TIMEZONE = "America/Los_Angeles"


@dataclass
class SeedWriter:
    context: AppContext
    batch: WriteBatch
    owner: Author
    colleague: Author
    random: Random = field(default_factory=lambda: Random(1))
    now: datetime = field(default_factory=lambda: datetime.now(UTC))
    # Ids by the client's full name, for seed modules that extend an existing chart.
    client_ids: dict[str, str] = field(default_factory=dict)
    episode_ids: dict[str, str] = field(default_factory=dict)

    def get_date(self, *, days_ago: int) -> str:
        today = self.now.astimezone(ZoneInfo(TIMEZONE)).date()
        return (today - timedelta(days=days_ago)).isoformat()

    def get_minutes_since_midnight(self) -> int:
        local_now = self.now.astimezone(ZoneInfo(TIMEZONE))
        return local_now.hour * 60 + local_now.minute

    def get_instant(self, *, days_ago: int = 0, minutes_ago: int = 0) -> str:
        return format_instant(self.now - timedelta(days=days_ago, minutes=minutes_ago))

    def save(
        self,
        collection: str,
        payload: Document,
        *,
        record_id: str | None = None,
        author: Author | None = None,
        at: str | None = None,
    ) -> str:
        """Create or update a record and return its id."""
        mutation = Mutation(
            collection=collection,
            record_id=record_id or create_id(),
            is_new=True,
            payload=payload,
            author=author or self.owner,
            created_at=at,
        )
        apply_mutation(self.batch, mutation)
        return mutation.record_id

"""Commit notifications between processes. They carry identifiers and no health data."""

import logging
from collections.abc import Iterable

from pydantic import BaseModel
from redis import Redis, RedisError

logger = logging.getLogger(__name__)

COMMIT_CHANNEL = "pinard:commits"


class CommitEvent(BaseModel):
    practice_id: str
    version: int
    collections: set[str]
    client_ids: set[str]


def publish_commit(
    redis: Redis,
    *,
    practice_id: str,
    version: int,
    collections: Iterable[str],
    client_ids: Iterable[str],
) -> None:
    event = CommitEvent(
        practice_id=practice_id,
        version=version,
        collections=set(collections),
        client_ids=set(client_ids),
    )
    try:
        redis.publish(COMMIT_CHANNEL, event.model_dump_json())
    except RedisError as error:
        # Devices also poll, so a lost notification only delays them.
        logger.warning("Commit notification for practice_id=%s failed: %s", practice_id, error)

"""Fans one Redis subscription out to the process's WebSocket connections."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from redis import RedisError
from redis.asyncio import Redis

from pinard.live.events import COMMIT_CHANNEL, CommitEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2
HEALTH_CHECK_SECONDS = 15
MAX_QUEUED_EVENTS = 100


class CommitHub:
    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._queues: defaultdict[str, set[asyncio.Queue[CommitEvent]]] = defaultdict(set)

    @contextmanager
    def subscribe(self, practice_id: str) -> Iterator[asyncio.Queue[CommitEvent]]:
        queue: asyncio.Queue[CommitEvent] = asyncio.Queue(MAX_QUEUED_EVENTS)
        self._queues[practice_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[practice_id].discard(queue)

    async def forward_events(self) -> None:
        """Run until cancelled, reconnecting whenever Redis is unavailable."""
        while True:
            try:
                await self._listen()
            except (RedisError, OSError) as error:
                logger.warning("Redis subscription failed: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        redis = Redis.from_url(self._redis_url, health_check_interval=HEALTH_CHECK_SECONDS)
        async with redis, redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(COMMIT_CHANNEL)
            while True:
                if message := await subscription.get_message(timeout=HEALTH_CHECK_SECONDS):
                    event = CommitEvent.model_validate_json(message["data"])
                    for queue in self._queues.get(event.practice_id, ()):
                        if not queue.full():
                            queue.put_nowait(event)

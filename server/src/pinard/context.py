"""Process-wide resources shared by requests, commands and background tasks."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import Session, sessionmaker

from pinard.database import create_database_engine, create_snapshot_engine
from pinard.settings import Settings

REDIS_TIMEOUT_SECONDS = 0.5


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: Engine
    # Open transactions with `sessions.begin()` inside the endpoint. A yield dependency would
    # commit after the response is sent, so a failed commit would return 200.
    sessions: sessionmaker[Session]
    redis: Redis
    # For the token check and the pulls, which are most requests. On the event loop they take half
    # the CPU time that they do in threads contending for the GIL. Only the API connects it.
    snapshot_engine: AsyncEngine

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()


def create_context(settings: Settings) -> AppContext:
    engine = create_database_engine(settings.database_url)
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), 1),
    )
    sessions = sessionmaker(engine, expire_on_commit=False)
    return AppContext(
        settings, engine, sessions, redis, create_snapshot_engine(settings.database_url)
    )


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]

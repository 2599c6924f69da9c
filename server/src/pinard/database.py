"""Engine construction and the declarative base."""

from datetime import datetime
from typing import Annotated, Any, ClassVar

import orjson
import psycopg
from sqlalchemy import (
    URL,
    DateTime,
    Double,
    Engine,
    MetaData,
    Text,
    Uuid,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

UuidColumn = Annotated[str, mapped_column(Uuid(as_uuid=False))]
JsonObject = dict[str, Any]
JsonArray = list[Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        JsonArray: JSONB(none_as_null=True),
    }


ENGINE_OPTIONS: dict[str, Any] = {
    "pool_pre_ping": True,
    "pool_size": 10,
    "hide_parameters": True,
    "json_serializer": orjson.dumps,
    "json_deserializer": orjson.loads,
    "connect_args": {"connect_timeout": 5},
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(build_driver_url(database_url), max_overflow=10, **ENGINE_OPTIONS)
    event.listen(engine, "handle_error", scrub_database_error)
    return engine


def create_snapshot_engine(database_url: str) -> AsyncEngine:
    """Each transaction of this engine reads from one snapshot."""
    engine = create_async_engine(
        build_driver_url(database_url),
        isolation_level="REPEATABLE READ",
        max_overflow=0,
        **ENGINE_OPTIONS,
    )
    event.listen(engine.sync_engine, "handle_error", scrub_database_error)
    return engine


def scrub_database_error(context: ExceptionContext) -> None:
    """Remove PostgreSQL's message and DETAIL, which can quote row values, from the exception."""
    error = context.original_exception
    if not isinstance(error, psycopg.Error) or error.sqlstate is None:
        return
    summary = (
        f"{type(error).__name__}: sqlstate={error.sqlstate} table={error.diag.table_name} "
        f"column={error.diag.column_name} constraint={error.diag.constraint_name}"
    )
    error.args = (summary,)
    if context.sqlalchemy_exception is not None:
        context.sqlalchemy_exception.args = (summary,)

"""Pages of changed records and of audit events."""

from datetime import UTC, datetime
from functools import cache
from typing import Any, cast

import orjson
from sqlalchemy import (
    BigInteger,
    Connection,
    Integer,
    Select,
    Table,
    bindparam,
    literal,
    select,
    union_all,
)

from pinard.registry import COLLECTIONS
from pinard.schemas import format_instant
from pinard.sync.checkpoint import Checkpoint
from pinard.sync.documents import build_json_column
from pinard.sync.models import AuditEvent

EVENT_TABLE = cast(Table, AuditEvent.__table__)
ROW_LIMIT = bindparam("row_limit", type_=Integer)


def select_versions(table: Table) -> Select[int]:
    """Select up to `row_limit` versions of the practice after `since`, in order."""
    return (
        select(table.c.version)
        .where(
            table.c.practice_id == bindparam("practice_id"),
            table.c.version > bindparam("since", type_=BigInteger),
        )
        .order_by(table.c.version)
        .limit(ROW_LIMIT)
    )


@cache
def build_record_version_query() -> Select[int, str]:
    """Select the next versions across all collections, from their indexes alone."""
    versions = union_all(
        *(
            select_versions(definition.table).add_columns(literal(name).label("collection"))
            for name, definition in COLLECTIONS.items()
        )
    ).subquery()
    return (
        select(versions.c.version, versions.c.collection)
        .order_by(versions.c.version)
        .limit(ROW_LIMIT)
    )


@cache
def build_event_version_query() -> Select[int, str]:
    return select_versions(EVENT_TABLE).add_columns(EVENT_TABLE.c.record_type)


@cache
def build_document_query(table: Table) -> Select[int, str]:
    return (
        select_versions(table)
        .add_columns(build_json_column(table))
        .where(table.c.version <= bindparam("cursor", type_=BigInteger))
    )


def read_changes(
    connection: Connection, *, practice_id: str, since: int, limit: int, latest: Checkpoint
) -> dict[str, Any]:
    """Return a `PullResponse` for orjson. `connection` must read from one snapshot."""
    parameters = {"practice_id": practice_id, "since": since, "row_limit": limit + 1}
    # For a device that is nearly current, one index names the changed collections.
    is_recent = latest.version - since <= limit
    query = build_event_version_query() if is_recent else build_record_version_query()
    versions = connection.execute(query, parameters).all() if latest.version > since else []
    has_more = len(versions) > limit
    cursor = versions[limit - 1][0] if has_more else max(latest.version, since)
    changes: dict[int, dict[str, Any]] = {}
    for collection in {name for _, name in versions[:limit]} & COLLECTIONS.keys():
        query = build_document_query(COLLECTIONS[collection].table)
        for version, text in connection.execute(query, parameters | {"cursor": cursor}).all():
            changes[version] = {"collection": collection, "record": orjson.Fragment(text)}
    return {
        "changes": [changes[version] for version in sorted(changes)],
        "cursor": cursor,
        "hasMore": has_more,
        "checkpoint": str(latest),
        "serverTime": format_instant(datetime.now(UTC)),
    }


def read_audit_events(
    connection: Connection, *, practice_id: str, since: int, limit: int, latest: Checkpoint
) -> dict[str, Any]:
    """Return an `AuditResponse` for orjson, with the events up to `latest`."""
    parameters = {
        "practice_id": practice_id,
        "since": since,
        "cursor": latest.version,
        "row_limit": limit + 1,
    }
    query = build_document_query(EVENT_TABLE)
    rows = connection.execute(query, parameters).all() if latest.version > since else []
    page = rows[:limit]
    return {
        "events": [orjson.Fragment(text) for _, text in page],
        "cursor": page[-1][0] if page else since,
        "hasMore": len(rows) > limit,
        "checkpoint": str(latest),
    }

"""Pages of changed records and of audit events."""

from datetime import UTC, datetime
from functools import cache
from typing import Any, cast

import orjson
from sqlalchemy import BigInteger, Integer, Select, Table, bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from pinard.registry import COLLECTIONS
from pinard.schemas import format_instant
from pinard.sync.checkpoint import get_checkpoint
from pinard.sync.documents import build_json_column, select_scoped
from pinard.sync.models import AuditEvent


@cache
def build_version_query() -> Select[int, str]:
    """Select the next `row_limit` versions across all collections, from the indexes alone."""
    row_limit = bindparam("row_limit", type_=Integer)
    versions = union_all(
        *(
            select(definition.model.version, literal(name).label("collection"))
            .where(
                definition.model.practice_id == bindparam("practice_id"),
                definition.model.version > bindparam("since", type_=BigInteger),
            )
            .order_by(definition.model.version)
            .limit(row_limit)
            for name, definition in COLLECTIONS.items()
        )
    ).subquery()
    return (
        select(versions.c.version, versions.c.collection)
        .order_by(versions.c.version)
        .limit(row_limit)
    )


def read_changes(session: Session, *, practice_id: str, since: int, limit: int) -> dict[str, Any]:
    """Return a `PullResponse` for orjson. `session` must read from one snapshot."""
    versions = session.execute(
        build_version_query(), {"practice_id": practice_id, "since": since, "row_limit": limit + 1}
    ).all()
    page = versions[:limit]
    cursor = page[-1].version if page else since
    changes: dict[int, dict[str, Any]] = {}
    for collection in {row.collection for row in page}:
        definition = COLLECTIONS[collection]
        model = definition.model
        statement = (
            select_scoped(model, practice_id)
            .with_only_columns(model.version, build_json_column(definition.table))
            .where(model.version > since, model.version <= cursor)
        )
        for version, text in session.execute(statement):
            changes[version] = {"collection": collection, "record": orjson.Fragment(text)}
    return {
        "changes": [changes[row.version] for row in page],
        "cursor": cursor,
        "hasMore": len(versions) > limit,
        "checkpoint": get_checkpoint(session, practice_id),
        "serverTime": format_instant(datetime.now(UTC)),
    }


def read_audit_events(
    session: Session, *, practice_id: str, since: int, limit: int
) -> dict[str, Any]:
    """Return an `AuditResponse` for orjson."""
    rows = session.execute(
        select_scoped(AuditEvent, practice_id)
        .with_only_columns(AuditEvent.version, build_json_column(cast(Table, AuditEvent.__table__)))
        .where(AuditEvent.version > since)
        .order_by(AuditEvent.version)
        .limit(limit + 1)
    ).all()
    page = rows[:limit]
    return {
        "events": [orjson.Fragment(text) for _, text in page],
        "cursor": page[-1].version if page else since,
        "hasMore": len(rows) > limit,
        "checkpoint": get_checkpoint(session, practice_id),
    }

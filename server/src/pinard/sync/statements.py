"""The statements of the write path, built once. A bulk one takes its rows as one parameter."""

from functools import cache
from typing import Any, cast

from sqlalchemy import (
    ColumnElement,
    Select,
    Table,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from pinard.sync.definition import CollectionDefinition
from pinard.sync.documents import build_json_column
from pinard.sync.models import AuditEvent, PracticeCounter


def build_lookup(table: Table, *columns: ColumnElement[Any]) -> Select[Any, Any]:
    """Select `columns` of the rows of `practice_id` whose ids are in `ids`.

    The lateral join makes one index probe per id. With `id = ANY(...)` and outdated statistics,
    PostgreSQL scans all of the practice's rows. Before a table's first ANALYZE it can still do so.
    """
    ids = (
        func.jsonb_array_elements_text(bindparam("ids", type_=JSONB))
        .table_valued("id")
        .render_derived()
    )
    row = (
        select(*columns)
        .where(table.c.practice_id == bindparam("practice_id"), table.c.id == ids.c.id.cast(Uuid))
        .correlate(ids)
        .limit(1)
        .lateral()
    )
    return select(*row.c).select_from(ids.join(row, true()))


@cache
def build_record_lookup(definition: CollectionDefinition) -> Select[Any, Any]:
    table = definition.table
    return build_lookup(table, table.c.field_versions, build_json_column(table).label("document"))


def build_insert(table: Table) -> Insert:
    """Insert `rows`, a list of JSON objects keyed by column name."""
    rows = func.jsonb_populate_recordset(
        literal_column(f"NULL::{table.name}"), bindparam("rows", type_=JSONB)
    ).table_valued(*table.columns.keys())
    return insert(table).from_select(table.columns.keys(), select(rows))


@cache
def build_upsert(table: Table) -> Insert:
    statement = build_insert(table)
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            column.name: statement.excluded[column.name]
            for column in table.columns
            if not column.primary_key
        },
    )


EVENT_TABLE = cast(Table, AuditEvent.__table__)
EVENT_LOOKUP = build_lookup(EVENT_TABLE, EVENT_TABLE.c.id, EVENT_TABLE.c.status)
EVENT_INSERT = build_insert(EVENT_TABLE)

# FOR NO KEY UPDATE: inserts that only reference the practice must not wait for the lock.
COUNTER_LOCK = (
    select(PracticeCounter.version)
    .where(PracticeCounter.practice_id == bindparam("counter_id"))
    .with_for_update(key_share=True)
)
COUNTER_UPDATE = update(PracticeCounter).where(
    PracticeCounter.practice_id == bindparam("counter_id")
)

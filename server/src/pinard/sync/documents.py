"""Practice-scoped reads. PostgreSQL renders each row as its JSON document."""

from functools import cache
from typing import Any, TypeVar

import orjson
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Select, Table, Text, cast, func, select
from sqlalchemy.orm import Session

from pinard.sync.definition import CollectionDefinition, Document
from pinard.sync.models import PracticeScoped

INTERNAL_COLUMNS = frozenset({"practice_id", "field_versions"})
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

ScopedModel = TypeVar("ScopedModel", bound=PracticeScoped)


def select_scoped(model: type[ScopedModel], practice_id: str) -> Select[ScopedModel]:
    """The base of every query on a practice's data."""
    return select(model).where(model.practice_id == practice_id)


@cache
def build_json_column(table: Table) -> ColumnElement[str]:
    columns: list[ColumnElement[Any]] = [
        (
            func.to_char(func.timezone("UTC", column), INSTANT_FORMAT)
            if isinstance(column.type, DateTime)
            else column
        ).label(to_camel(column.name))
        for column in table.columns
        if column.name not in INTERNAL_COLUMNS
    ]
    row = select(*columns).correlate(table).subquery("document")
    return select(cast(func.row_to_json(row.table_valued()), Text)).scalar_subquery()


def find_documents(
    session: Session,
    definition: CollectionDefinition,
    practice_id: str,
    *conditions: ColumnElement[bool],
) -> list[Document]:
    """Return the live records that match `conditions`, oldest first, as a pull returns them."""
    model = definition.model
    statement = (
        select_scoped(model, practice_id)
        .with_only_columns(build_json_column(definition.table))
        .where(model.deleted_at.is_(None), *conditions)
        .order_by(model.created_at, model.id)
    )
    return [orjson.loads(text) for text in session.scalars(statement)]

"""The description of a collection that the sync code works from."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any, NamedTuple, cast, get_args

from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy import Table

from pinard.errors import ErrorCode, convert_validation_error
from pinard.roles import Role
from pinard.schemas import ApiModel
from pinard.sync.models import SignableRecord, SyncedRecord

# A record as JSON with camelCase keys. A cleared field is absent.
Document = dict[str, Any]


class RecordKey(NamedTuple):
    collection: str
    record_id: str


class RecordFields(ApiModel):
    """Base of a collection's schema, and of the objects nested in it."""

    model_config = ConfigDict(validate_by_name=False)


@dataclass(frozen=True, kw_only=True, eq=False)
class CollectionDefinition:
    model: type[SyncedRecord]
    # One field per model column. A model validator may raise ApiError or set derived fields.
    schema: type[RecordFields]
    writer_roles: frozenset[Role]
    # Top-level fields with fewer writers than `writer_roles`.
    field_roles: Mapping[str, frozenset[Role]] = field(default_factory=dict)
    # Top-level fields that a push cannot set.
    server_fields: frozenset[str] = frozenset()
    # Fields that the schema computes from others; they are neither merged nor audited.
    derived_fields: frozenset[str] = frozenset()
    # Paths that merge as one value.
    atomic_groups: tuple[tuple[str, ...], ...] = ()
    is_immutable: bool = False
    is_deletable: bool = True
    # The field that names a parent whose sign-off also locks this record.
    lock_parent_field: str | None = None
    # Parents that no foreign key can express.
    get_dynamic_parents: Callable[[Document], list[RecordKey]] | None = None
    # Ranks the values of an atomic group; in a conflict a higher rank beats a later time.
    rank_values: Callable[[Document], int] | None = None
    # Raises ApiError when the author's roles do not allow this document.
    authorize: Callable[[Document, frozenset[Role]], None] | None = None
    # Raises ApiError when the document contradicts its parents, which are keyed by collection.
    check_parents: Callable[[Document, Mapping[str, Document]], None] | None = None

    @cached_property
    def table(self) -> Table:
        return cast(Table, self.model.__table__)

    @cached_property
    def name(self) -> str:
        return to_camel(self.table.name)

    @cached_property
    def is_signable(self) -> bool:
        return issubclass(self.model, SignableRecord)

    @cached_property
    def column_names(self) -> dict[str, str]:
        """Column name by document key, for the fields of `schema`."""
        return {to_camel(name): name for name in self.schema.model_fields}

    @cached_property
    def object_fields(self) -> frozenset[str]:
        """Fields whose keys merge one by one: those typed as a nested model."""
        return frozenset(
            to_camel(name)
            for name, info in self.schema.model_fields.items()
            if any(
                isinstance(member, type) and issubclass(member, BaseModel)
                for member in (info.annotation, *get_args(info.annotation))
            )
            and getattr(info.annotation, "__origin__", None) is not list
        )

    @cached_property
    def parent_collections(self) -> dict[str, str]:
        """Parent collection by document key, from the model's foreign keys."""
        return {
            to_camel(key.parent.name): to_camel(key.column.table.name)
            for key in sorted(self.table.foreign_keys, key=lambda key: key.parent.name)
            if key.parent.name != "practice_id"
        }

    def get_parents(self, document: Document) -> list[RecordKey]:
        parents = [
            RecordKey(collection, document[key])
            for key, collection in self.parent_collections.items()
            if document.get(key) is not None
        ]
        return parents + self.get_dynamic_parents(document) if self.get_dynamic_parents else parents

    def validate(self, document: Document) -> Document:
        """Return the normalized document, or raise ApiError for its first invalid field."""
        try:
            record = self.schema.model_validate(document)
        except ValidationError as error:
            first_error = error.errors()[0]
            api_error = convert_validation_error(first_error)
            if first_error["input"] is None and api_error.code is ErrorCode.INVALID_VALUE:
                api_error.code = ErrorCode.REQUIRED
            raise api_error from None
        return record.model_dump(exclude_none=True)

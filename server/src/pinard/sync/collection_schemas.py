"""Derives each collection's OpenAPI schemas from its definition."""

from functools import cache
from typing import Annotated, Any, Literal, Union, get_args

from pydantic import BaseModel, Field, create_model

from pinard.registry import COLLECTIONS
from pinard.schemas import ApiModel, Instant, RecordId
from pinard.sync.definition import CollectionDefinition

RECORD_METADATA: dict[str, Any] = {
    "id": RecordId,
    "version": int,
    "deleted_at": Instant | None,
    "created_at": Instant,
    "created_by": RecordId | None,
}
SIGN_OFF_METADATA: dict[str, Any] = {
    "signed_off": (bool | None, None),
    "signed_at": (Instant | None, None),
    "signed_by": (RecordId | None, None),
}


@cache
def build_record_schema(definition: CollectionDefinition) -> type[BaseModel]:
    metadata = RECORD_METADATA | (SIGN_OFF_METADATA if definition.is_signable else {})
    return create_model(
        f"{definition.model.__name__}Record", __base__=definition.schema, **metadata
    )


def build_patch_schema(definition: CollectionDefinition) -> type[BaseModel]:
    fields: dict[str, Any] = {
        name: (allow_null(info.rebuild_annotation()), None)
        for name, info in definition.schema.model_fields.items()
        if info.alias not in definition.server_fields
    }
    fields["deleted_at"] = (None, None)
    if definition.is_signable:
        fields["signed_off"] = (bool, False)
    return create_model(f"{definition.model.__name__}Patch", __base__=ApiModel, **fields)


def allow_null(annotation: Any) -> Any:
    return annotation if type(None) in get_args(annotation) else annotation | None


def build_collection_union(base: type[BaseModel], suffix: str, **schema_builders: Any) -> Any:
    """Return a union, discriminated by `collection`, of one subclass of `base` per collection."""
    members = []
    for name, definition in COLLECTIONS.items():
        fields: dict[str, Any] = {"collection": Literal[name]}
        fields |= {field: build(definition) for field, build in schema_builders.items()}
        members.append(
            create_model(f"{definition.model.__name__}{suffix}", __base__=base, **fields)
        )
    return Annotated[Union[tuple(members)], Field(discriminator="collection")]  # noqa: UP007

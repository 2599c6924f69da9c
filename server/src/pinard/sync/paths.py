"""Conversion between documents and their merge paths (`phone`, `vitals.pulse`)."""

from typing import Any

from pinard.errors import ApiError, ErrorCode
from pinard.sync.definition import CollectionDefinition, Document

PathValues = dict[str, Any]


def flatten_document(definition: CollectionDefinition, document: Document) -> PathValues:
    values: PathValues = {}
    for field, value in document.items():
        if field in definition.object_fields and isinstance(value, dict):
            for key, nested_value in value.items():
                values[f"{field}.{key}"] = nested_value
        else:
            values[field] = value
    return values


def build_document(values: PathValues) -> Document:
    document: Document = {}
    for path, value in values.items():
        field, separator, key = path.partition(".")
        if separator:
            document.setdefault(field, {})[key] = value
        else:
            document[field] = value
    return document


def flatten_patch(
    definition: CollectionDefinition, patch: Document, current: PathValues
) -> PathValues:
    """Return every path that `patch` writes, including whole atomic groups."""
    for field, value in patch.items():
        if field not in definition.column_names:
            raise ApiError(ErrorCode.UNKNOWN_FIELD, "payload has an unknown field", field=field)
        if field in definition.object_fields and not isinstance(value, dict | None):
            raise ApiError(ErrorCode.INVALID_VALUE, "expected an object or null", field=field)
    values = flatten_document(definition, patch)
    for field in definition.object_fields & values.keys():
        del values[field]
        values |= {path: None for path in current if path.startswith(f"{field}.")}
    for group in definition.atomic_groups:
        if not values.keys().isdisjoint(group):
            values |= {path: current.get(path) for path in group if path not in values}
    return values


def build_change(path: str, old_value: Any, new_value: Any, *, applied: bool) -> Document:
    return {"field": path, "oldValue": old_value, "newValue": new_value, "applied": applied}


def diff_values(current: PathValues, incoming: PathValues, *, applied: bool) -> list[Document]:
    """Return an audit change for each path of `incoming` that differs from `current`."""
    return [
        build_change(path, current.get(path), value, applied=applied)
        for path, value in incoming.items()
        if current.get(path) != value
    ]

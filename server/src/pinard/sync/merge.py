"""Field-by-field merge of concurrent writes. Performs no I/O."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from pinard.sync.definition import CollectionDefinition, Document
from pinard.sync.mutation import WriteStamp
from pinard.sync.paths import PathValues, diff_values


@dataclass(slots=True)
class MergeResult:
    winning_values: PathValues = field(default_factory=dict)
    changes: list[Document] = field(default_factory=list)
    has_conflict: bool = False


def is_superseded(stamps: Iterable[WriteStamp], write: WriteStamp, base_version: int) -> bool:
    """Whether the device of `write` made one of `stamps` later, as when `write` is a retry."""
    return any(
        stamp.version > base_version
        and stamp.device_id == write.device_id
        and stamp.sequence > write.sequence
        for stamp in stamps
    )


def is_concurrent(stamps: Iterable[WriteStamp], write: WriteStamp, base_version: int) -> bool:
    """Whether another device made one of `stamps` after `base_version`."""
    return any(
        stamp.version > base_version and stamp.device_id != write.device_id for stamp in stamps
    )


def group_paths(definition: CollectionDefinition, incoming: PathValues) -> list[tuple[str, ...]]:
    groups = [group for group in definition.atomic_groups if group[0] in incoming]
    grouped_paths = {path for group in groups for path in group}
    return groups + [(path,) for path in incoming if path not in grouped_paths]


def merge_fields(
    *,
    definition: CollectionDefinition,
    current: PathValues,
    stamps: dict[str, WriteStamp],
    incoming: PathValues,
    write: WriteStamp,
    base_version: int,
) -> MergeResult:
    result = MergeResult()
    for group in group_paths(definition, incoming):
        new_values = {path: incoming[path] for path in group}
        stamp = stamps.get(group[0])
        if stamp is None or stamp.version <= base_version:
            is_winner = True
        elif stamp.device_id == write.device_id:
            is_winner = write.sequence >= stamp.sequence
        else:
            old_values = {path: current.get(path) for path in group}
            rank = definition.rank_values or (lambda _: 0)
            is_winner = (rank(new_values), write.at) >= (rank(old_values), stamp.at)
            result.has_conflict |= new_values != old_values
        if is_winner:
            result.winning_values |= new_values
        result.changes += diff_values(current, new_values, applied=is_winner)
    return result

from typing import Annotated, Any, Literal

from pydantic import Field

from pinard.schemas import RecordId, RequiredText, Text
from pinard.sync.definition import RecordFields


class AddendumChange(RecordFields):
    field: RequiredText
    # Validated against the schema of the amended record.
    value: Any = None


class AddendumFields(RecordFields):
    record_type: RequiredText
    record_id: RecordId
    kind: Literal["note", "correction", "enteredInError", "conflict"]
    text: Text | None = None
    changes: Annotated[list[AddendumChange], Field(max_length=500)] | None = None

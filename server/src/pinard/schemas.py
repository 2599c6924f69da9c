"""The base model and the scalar types of every API schema.

Identifiers, dates and instants are validated strings, so a dumped model is a JSON document.
"""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, WithJsonSchema
from pydantic.alias_generators import to_camel

MAX_TEXT_LENGTH = 100_000
MAX_SHORT_TEXT_LENGTH = 200
MAX_SAFE_INTEGER = 2**53 - 1
MIN_YEAR = 1900
MAX_YEAR = 2200
TEXT_PATTERN = r"^[^\x00]*$"
RECORD_ID_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
# The output of `format_instant`.
NORMALIZED_INSTANT = re.compile(r"[0-9-]{10}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def format_instant(instant: datetime) -> str:
    """Format as UTC with milliseconds, so that string order equals time order."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def check_year(year: int) -> None:
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValueError(f"year is outside MIN_YEAR={MIN_YEAR} to MAX_YEAR={MAX_YEAR}")


def normalize_instant(text: str) -> str:
    instant = datetime.fromisoformat(text)
    if instant.tzinfo is None:
        raise ValueError("instant has no UTC offset")
    check_year(instant.year)
    return text if NORMALIZED_INSTANT.fullmatch(text) else format_instant(instant)


def check_calendar_date(text: str) -> str:
    check_year(date.fromisoformat(text).year)
    return text


Text = Annotated[str, Field(max_length=MAX_TEXT_LENGTH, pattern=TEXT_PATTERN)]
ShortText = Annotated[str, Field(max_length=MAX_SHORT_TEXT_LENGTH, pattern=TEXT_PATTERN)]
RequiredText = Annotated[ShortText, Field(min_length=1)]
Integer = Annotated[int, Field(strict=True)]
Number = Annotated[float, Field(strict=True)]
Boolean = Annotated[bool, Field(strict=True)]
Version = Annotated[Integer, Field(ge=0, le=MAX_SAFE_INTEGER)]
RecordId = Annotated[str, Field(pattern=RECORD_ID_PATTERN)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
CalendarDate = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"),
    AfterValidator(check_calendar_date),
    WithJsonSchema({"type": "string", "format": "date"}),
]
Instant = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9:.+Z-]{5,30}$"),
    AfterValidator(normalize_instant),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

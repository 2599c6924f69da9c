"""Reads the fields of parsed segments. An absent field or component is the empty string."""

import logging
from datetime import datetime, tzinfo
from typing import Any

import hl7  # type: ignore[import-untyped]

from pinard.schemas import check_year, format_instant

# \H\ and \N\ switch highlighting, which plain text lacks.
ESCAPES = {"H": "", "N": ""}
EXPLICIT_NULL = '""'
DELIMITERS_END = len("MSH|^~\\&")
DATE_LENGTH = len("YYYYMMDD")

# The library logs parts of malformed messages.
logging.getLogger("hl7").setLevel(logging.CRITICAL)


class Segment:
    """Splits a field only when it is read, since most fields never are."""

    def __init__(self, text: str, delimiters: Any) -> None:
        """`delimiters` is a message from `hl7.parse`, which supplies separators and escapes."""
        self._delimiters = delimiters
        _, field_separator, self._repetition_separator, self._component_separator, _ = (
            delimiters.separators
        )
        self._fields = text.split(field_separator)
        self.name = self._fields[0]
        if self.name == "MSH":
            # MSH-1 is the field separator itself.
            self._fields.insert(1, field_separator)

    def _decode(self, raw_text: str) -> str:
        text: str = hl7.util.unescape(self._delimiters, raw_text, ESCAPES)
        return "" if text == EXPLICIT_NULL else text.replace("\r", "\n").replace("\x00", "").strip()

    def _list_repetitions(self, index: int) -> list[str]:
        is_present = index < len(self._fields)
        return self._fields[index].split(self._repetition_separator) if is_present else []

    def get_text(self, index: int) -> str:
        """Return the whole field, a line per repetition. Unescaped `^` and `&` stay in the text."""
        return "\n".join(map(self._decode, self._list_repetitions(index))).strip()

    def list_components(self, index: int) -> list[list[str]]:
        """Return the components of each repetition."""
        return [
            [self._decode(component) for component in repetition.split(self._component_separator)]
            for repetition in self._list_repetitions(index)
        ]

    def get_component(self, index: int, component_number: int = 1) -> str:
        repetitions = self.list_components(index)
        return pick_component(repetitions[0], component_number) if repetitions else ""

    def get_label(self, index: int) -> str:
        repetitions = self.list_components(index)
        return pick_label(repetitions[0]) if repetitions else ""

    def get_instant(self, index: int, timezone: tzinfo) -> str | None:
        """Return a timestamp in UTC. One without an offset is in `timezone`."""
        value = parse_timestamp(self.get_component(index))
        if value is None:
            return None
        return format_instant(value if value.tzinfo else value.replace(tzinfo=timezone))

    def get_date(self, index: int) -> str | None:
        """Return the date as written, whatever its offset."""
        value = parse_timestamp(self.get_component(index))
        return value.date().isoformat() if value else None


def parse_segments(text: str) -> list[Segment]:
    delimiters = hl7.parse(text[:DELIMITERS_END])
    return [Segment(line, delimiters) for line in text.split("\r")]


EMPTY_SEGMENT = Segment("", hl7.parse("MSH|^~\\&"))


def pick_component(components: list[str], *component_numbers: int) -> str:
    """Return the first non-empty one of the components with these 1-based numbers."""
    present = (components[number - 1] for number in component_numbers if number <= len(components))
    return next(filter(None, present), "")


def pick_label(components: list[str]) -> str:
    """Of a coded element: its text, alternate text, original text, code or alternate code."""
    return pick_component(components, 2, 5, 9, 1, 4)


def parse_timestamp(text: str) -> datetime | None:
    """Return None unless `text` is a valid timestamp with at least a whole date."""
    if len(text) < DATE_LENGTH or not text[:DATE_LENGTH].isdecimal():
        return None
    try:
        value: datetime = hl7.parse_datetime(text)
        # Raises for an offset of 24 hours or more.
        value.utcoffset()
        # The margin keeps the year in range in any time zone.
        check_year(value.year - 1)
        check_year(value.year + 1)
    except (ValueError, OverflowError):
        return None
    return value

"""Reads the fields of parsed segments. An absent field or component is the empty string."""

import logging
from datetime import datetime, tzinfo
from typing import Any

import hl7  # type: ignore[import-untyped]

from pinard.schemas import check_year, format_instant

# \H\ and \N\ switch highlighting, which plain text lacks.
ESCAPES = {"H": "", "N": ""}
EXPLICIT_NULL = '""'
DATE_LENGTH = len("YYYYMMDD")

# The library logs parts of malformed messages.
logging.getLogger("hl7").setLevel(logging.CRITICAL)


class Segment:
    def __init__(self, fields: Any) -> None:
        self._fields = fields
        self.name = str(fields[0])

    def _decode(self, node: object) -> str:
        text: str = hl7.util.unescape(self._fields, str(node), ESCAPES)
        return "" if text == EXPLICIT_NULL else text.replace("\r", "\n").replace("\x00", "").strip()

    def _list_repetitions(self, index: int) -> list[Any]:
        return list(self._fields[index]) if index < len(self._fields) else []

    def get_text(self, index: int) -> str:
        """Return the whole field, a line per repetition. Unescaped `^` and `&` stay in the text."""
        return "\n".join(map(self._decode, self._list_repetitions(index))).strip()

    def list_components(self, index: int) -> list[list[str]]:
        """Return the components of each repetition."""
        return [
            [self._decode(item) for item in ([node] if isinstance(node, str) else node)]
            for node in self._list_repetitions(index)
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
    return [Segment(fields) for fields in hl7.parse(text)]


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

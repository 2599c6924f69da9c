"""Splits an X12 file into segments, with the delimiters that its ISA declares."""

import re
from dataclasses import dataclass
from decimal import Decimal

from pinard.billing.claim_content import MAX_AMOUNT_CENTS

ISA_ELEMENT_COUNT = 16
MAX_ISA_LENGTH = 200
AMOUNT_PATTERN = re.compile(r"-?([0-9]{1,15}\.?[0-9]{0,2}|\.[0-9]{1,2})")


class X12Error(Exception):
    """An unreadable file. The message names segments and positions, never their values."""


@dataclass(frozen=True, slots=True)
class Segment:
    elements: list[str]
    component_separator: str

    @property
    def tag(self) -> str:
        return self.elements[0]

    def get_text(self, position: int) -> str:
        """Return the element at the 1-based `position`, or "" when it is absent."""
        return self.elements[position].strip() if position < len(self.elements) else ""

    def get_components(self, position: int) -> list[str]:
        return self.get_text(position).split(self.component_separator)

    def get_cents(self, position: int) -> int:
        text = self.get_text(position) or "0"
        if AMOUNT_PATTERN.fullmatch(text):
            cents = int(Decimal(text).scaleb(2))
            if abs(cents) <= MAX_AMOUNT_CENTS:
                return cents
        raise X12Error(f"{self.tag}{position:02} is not an amount within MAX_AMOUNT_CENTS")

    def get_integer(self, position: int) -> int | None:
        text = self.get_text(position)
        return int(text) if re.fullmatch("[0-9]{1,9}", text) else None


def is_x12(text: str) -> bool:
    return re.match(r"\s*ISA[^\w\s]", text) is not None


def parse_segments(text: str) -> list[Segment]:
    """Return the segments of one or more complete interchanges."""
    if not is_x12(text):
        raise X12Error("the file does not start with ISA")
    text = text.lstrip()
    element_separator = text[3]
    header = text[:MAX_ISA_LENGTH].split(element_separator, ISA_ELEMENT_COUNT)
    if len(header) <= ISA_ELEMENT_COUNT or len(header[-1]) < 2:
        raise X12Error(f"ISA has fewer than {ISA_ELEMENT_COUNT} elements")
    component_separator, terminator = header[-1][0], header[-1][1]

    segments: list[Segment] = []
    is_open = False
    for raw_segment in text.split(terminator):
        # Some senders wrap lines at a fixed width, or end the file with a DOS EOF character.
        line = re.sub("[\r\n\x00\x1a]", "", raw_segment).strip()
        if not line:
            continue
        elements = line.split(element_separator)
        if (elements[0] == "ISA") == is_open:
            raise X12Error(f"segment {len(segments) + 1} breaks the ISA/IEA nesting")
        if elements[0] == "ISA":
            component_separator = elements[-1][:1] or component_separator
        is_open = elements[0] != "IEA"
        segments.append(Segment(elements, component_separator))
    if is_open:
        raise X12Error("the file ends before IEA")
    return segments

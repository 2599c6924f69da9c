"""Writes one transaction set in its functional group and interchange."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True, kw_only=True)
class Envelope:
    sender_id: str
    receiver_id: str
    receiver_name: str
    # Serves as ISA13, GS06 and ST02.
    control_number: int
    created_at: datetime
    is_test: bool


def build_segment(*elements: str | int | None) -> str:
    """Join elements that are already free of delimiters, without trailing empty ones."""
    return "*".join("" if element is None else str(element) for element in elements).rstrip("*")


def write_interchange(
    envelope: Envelope, *, group_code: str, set_code: str, version: str, segments: Sequence[str]
) -> str:
    number, at = envelope.control_number, envelope.created_at
    sender_id, receiver_id = envelope.sender_id, envelope.receiver_id
    blank = " " * 10
    interchange = [
        f"ISA*00*{blank}*00*{blank}*ZZ*{sender_id:<15}*ZZ*{receiver_id:<15}*{at:%y%m%d*%H%M}"
        f"*^*00501*{number:09}*0*{'T' if envelope.is_test else 'P'}*:",
        f"GS*{group_code}*{sender_id}*{receiver_id}*{at:%Y%m%d*%H%M}*{number}*X*{version}",
        f"ST*{set_code}*{number:04}*{version}",
        *segments,
        f"SE*{len(segments) + 2}*{number:04}",
        f"GE*1*{number}",
        f"IEA*1*{number:09}",
    ]
    return "".join(f"{segment}~" for segment in interchange)

"""Splits a file into messages and decodes each one."""

import codecs
import re
from dataclasses import dataclass, field

from pinard.labs.hl7.types import UnreadableMessageError

# Whitespace, MLLP framing, the DOS end-of-file mark and NUL padding.
FRAMING_BYTES = b" \t\x0b\x0c\x1a\x1c\x00"
HEADER_PATTERN = re.compile(rb"MSH[^\w\s]")
BATCH_PATTERN = re.compile(rb"(FHS|BHS|BTS|FTS)($|[^\w\s])")
SEGMENT_ID_PATTERN = re.compile(r"[A-Z][A-Z0-9]{2}")
CHARACTER_SET_INDEX = 17
OBX_STATUS_INDEX = 11
ENCODINGS = {
    **dict.fromkeys(("", "ASCII", "UNICODE", "UNICODE UTF-8", "UTF-8"), "utf-8"),
    **{f"8859/{part}": f"iso8859-{part}" for part in (*range(1, 10), 15)},
}


@dataclass
class RawMessage:
    lines: list[bytes] = field(default_factory=list)
    has_byte_order_mark: bool = False
    # The file ends inside this message's last segment, or inside its batch.
    is_unterminated: bool = False
    is_in_unclosed_batch: bool = False

    @property
    def content(self) -> bytes:
        return b"".join(line + b"\r\n" for line in self.lines)


def split_messages(content: bytes) -> list[RawMessage]:
    """Split at each MSH segment. Lines before the first one form a message of their own."""
    messages: list[RawMessage] = []
    has_byte_order_mark = content.startswith(codecs.BOM_UTF8)
    is_batch_open = is_unterminated = False
    for raw_line in content.splitlines(keepends=True):
        line = raw_line.rstrip(b"\r\n").removeprefix(codecs.BOM_UTF8).strip(FRAMING_BYTES)
        if not line:
            continue
        is_unterminated = False
        if BATCH_PATTERN.match(line):
            is_batch_open = line.startswith(b"BHS")
            continue
        if HEADER_PATTERN.match(line) or not messages:
            messages.append(RawMessage(has_byte_order_mark=has_byte_order_mark))
        messages[-1].lines.append(line)
        is_unterminated = not raw_line.endswith((b"\r", b"\n", b"\x1c"))
    if messages:
        messages[-1].is_unterminated = is_unterminated
        messages[-1].is_in_unclosed_batch = is_batch_open
    return messages


def decode_message(message: RawMessage) -> str:
    """Return the segments as CR-separated text, or raise UnreadableMessageError."""
    header = message.lines[0]
    if not HEADER_PATTERN.match(header):
        raise UnreadableMessageError("labNotHl7", "the text does not start with an MSH segment")
    encoding = "utf-8" if message.has_byte_order_mark else find_encoding(header)
    try:
        text = b"\r".join(message.lines).decode(encoding)
    except UnicodeDecodeError as error:
        raise UnreadableMessageError(
            "labEncoding", f"byte offset={error.start} is not {encoding}; MSH-18 must name the set"
        ) from None
    segments = text.split("\r")
    check_delimiters(segments[0])
    check_completeness(message, segments)
    return text


def find_encoding(header: bytes) -> str:
    fields = header.split(header[3:4])
    name = fields[CHARACTER_SET_INDEX] if len(fields) > CHARACTER_SET_INDEX else b""
    encoding = ENCODINGS.get(name.split(b"~")[0].strip().upper().decode("latin-1"))
    if encoding is None:
        raise UnreadableMessageError("labEncoding", "MSH-18 names an unsupported character set")
    return encoding


def check_delimiters(header: str) -> None:
    delimiters = header[3] + header[4:].split(header[3])[0]
    is_punctuation = re.fullmatch(r"[!-/:-@\[-`{-~]{4,6}", delimiters)
    # The parser uses "&" for subcomponents when MSH-2 omits the fourth character.
    is_ambiguous = len(set(delimiters)) < len(delimiters) or (
        len(delimiters) == 4 and "&" in delimiters[:3]
    )
    if not is_punctuation or is_ambiguous:
        raise UnreadableMessageError("labNotHl7", "MSH-2 does not hold distinct delimiters")


def check_completeness(message: RawMessage, segments: list[str]) -> None:
    """Refuse damage that would silently shorten a value or drop its flag."""
    separator = segments[0][3]
    for index, segment in enumerate(segments):
        if not SEGMENT_ID_PATTERN.fullmatch(segment.partition(separator)[0]):
            raise UnreadableMessageError(
                "labBrokenSegment", f"line {index + 1} of the message has no segment ID"
            )
    if message.is_in_unclosed_batch:
        raise UnreadableMessageError("labTruncated", "the batch has no BTS segment")
    fields = segments[-1].split(separator)
    is_cut_result = fields[0] == "OBX" and len(fields) <= OBX_STATUS_INDEX and fields[2:3] != ["ED"]
    if message.is_unterminated and is_cut_result:
        raise UnreadableMessageError("labTruncated", "the file ends in an OBX before OBX-11")

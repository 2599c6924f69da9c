"""Fetches a clearinghouse's files and detects their type by content."""

import hashlib
import lzma
import zlib
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from pinard.billing.gateway import ClaimGateway
from pinard.billing.posting import post_replies
from pinard.billing.x12.reply_reader import read_replies
from pinard.billing.x12.segments import X12Error, is_x12
from pinard.context import AppContext
from pinard.errors import ApiError
from pinard.gateways.sftp import MAX_REMOTE_FILE_BYTES
from pinard.messaging.review import file_review_item
from pinard.sync.batch import open_write_batch

MAX_ARCHIVE_MEMBERS = 1000
ZIP_SIGNATURE = b"PK\x03\x04"
# What ZipFile raises for a damaged, encrypted or unsupported archive.
ARCHIVE_ERRORS = (
    BadZipFile,
    EOFError,
    OSError,
    RuntimeError,
    ValueError,
    lzma.LZMAError,
    zlib.error,
)


def fetch_replies(context: AppContext, gateway: ClaimGateway, practice_id: str) -> None:
    """Import each file, and archive it only after its import has committed."""
    with gateway.open_session(context, practice_id) as session:
        for file in session.list_files():
            if file.size > MAX_REMOTE_FILE_BYTES:
                key = f"{file.name}:{file.size}".encode(errors="replace")
                report_file(context, practice_id, file.name, key, "claimFileTooLarge")
            else:
                import_file(context, practice_id, file.name, session.download_file(file.name))
            session.archive_file(file.name, file.size)


def import_file(context: AppContext, practice_id: str, name: str, content: bytes) -> None:
    try:
        members = extract_archive(content) if content.startswith(ZIP_SIGNATURE) else [("", content)]
    except ARCHIVE_ERRORS:
        report_file(context, practice_id, name, content, "claimFileUnreadable")
        return
    for member_name, member in members:
        import_document(context, practice_id, f"{name} {member_name}".strip(), member)


def extract_archive(content: bytes) -> list[tuple[str, bytes]]:
    with ZipFile(BytesIO(content)) as archive:
        members = [member for member in archive.infolist() if not member.is_dir()]
        size = sum(member.file_size for member in members)
        if len(members) > MAX_ARCHIVE_MEMBERS or size > MAX_REMOTE_FILE_BYTES:
            raise BadZipFile(f"member_count={len(members)} or size={size} exceeds its limit")
        files = []
        for member in members:
            with archive.open(member) as stream:
                files.append((member.filename, stream.read(member.file_size)))
        return files


def import_document(context: AppContext, practice_id: str, name: str, content: bytes) -> None:
    text = content.decode("utf-8-sig", errors="replace")
    if not text.strip():
        return
    if not is_x12(text):
        is_binary = "\x00" in text or text.startswith("%PDF")
        cause, details = ("claimFileUnreadable", None) if is_binary else ("claimReport", text)
        report_file(context, practice_id, name, content, cause, details)
        return
    try:
        replies = read_replies(text)
        with open_write_batch(context, practice_id) as batch:
            post_replies(batch, replies)
    except (X12Error, ApiError):
        report_file(context, practice_id, name, content, "claimFileUnreadable", text)


def report_file(
    context: AppContext,
    practice_id: str,
    name: str,
    content: bytes,
    cause: str,
    details: str | None = None,
) -> None:
    with open_write_batch(context, practice_id) as batch:
        file_review_item(
            batch,
            kind="claimReply",
            key=hashlib.sha256(content).hexdigest(),
            cause=cause,
            summary=name,
            details=details,
        )

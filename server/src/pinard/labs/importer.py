"""Imports an HL7 file: the one path for SFTP, the fake lab and `pinard import-labs`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from hashlib import sha256
from itertools import islice
from zoneinfo import ZoneInfo

from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.files.storage import BINARY_CONTENT_TYPE, store_file
from pinard.gateways.sftp import MAX_REMOTE_FILE_BYTES
from pinard.labs.filing import ReportFiler, derive_file_id
from pinard.labs.hl7.reader import read_hl7_file
from pinard.labs.hl7.types import Report, UnreadableMessage
from pinard.labs.matching import ClientIndex
from pinard.messaging.review import file_review_item
from pinard.practices.models import Practice
from pinard.sync.batch import open_write_batch

# Reports per transaction, which bounds how long an import delays the practice's devices.
CHUNK_SIZE = 25
MAX_UNREADABLE_COUNT = 100
MAX_PREVIEW_BYTES = 2000


@dataclass
class ImportSummary:
    result_count: int = 0
    changed_report_ids: set[str] = field(default_factory=set)
    unassigned_report_ids: set[str] = field(default_factory=set)
    refusals: list[UnreadableMessage] = field(default_factory=list)


def load_timezone(context: AppContext, practice_id: str) -> ZoneInfo:
    with context.sessions() as session:
        practice = session.get(Practice, (practice_id, practice_id))
    if practice is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"practice_id={practice_id} is unknown")
    return ZoneInfo(practice.timezone)


def import_lab_file(
    context: AppContext, practice_id: str, file_name: str, content: bytes
) -> ImportSummary:
    """An interrupted import can run again: what it has committed is not filed twice."""
    items = read_hl7_file(content, load_timezone(context, practice_id))
    if len(content) > MAX_REMOTE_FILE_BYTES:
        return ImportSummary(refusals=[report_oversized_file(context, practice_id, file_name)])

    with context.sessions() as session:
        client_index = ClientIndex(session, practice_id)
    summary = ImportSummary()
    while chunk := list(islice(items, CHUNK_SIZE)):
        summary.refusals += [item for item in chunk if isinstance(item, UnreadableMessage)]
        if reports := [item for item in chunk if isinstance(item, Report)]:
            file_reports(context, practice_id, reports, client_index, summary)
    for message in summary.refusals[:MAX_UNREADABLE_COUNT]:
        keep_unreadable_message(context, practice_id, file_name, message)
    if len(summary.refusals) > MAX_UNREADABLE_COUNT:
        # One item with the whole file stands for the rest, so that they do not flood the inbox.
        first = summary.refusals[MAX_UNREADABLE_COUNT]
        whole_file = UnreadableMessage(content, first.cause, first.reason)
        keep_unreadable_message(context, practice_id, file_name, whole_file)
    return summary


def store_content(context: AppContext, practice_id: str, content: bytes, content_type: str) -> str:
    """The file has no owner, so no portal session can read it, wherever its report is filed."""
    file_id = derive_file_id(practice_id, content)
    with context.sessions.begin() as session:
        store_file(
            session,
            context.settings,
            practice_id=practice_id,
            file_id=file_id,
            content=content,
            content_type=content_type,
        )
    return file_id


def file_reports(
    context: AppContext,
    practice_id: str,
    reports: Sequence[Report],
    client_index: ClientIndex,
    summary: ImportSummary,
) -> None:
    for report in reports:
        for document in report.documents:
            store_content(context, practice_id, document, "application/pdf")
    with open_write_batch(context, practice_id) as batch:
        filer = ReportFiler(batch, reports, client_index)
        for report in reports:
            filer.file_report(report)
    summary.result_count += filer.result_count
    summary.changed_report_ids |= filer.changed_report_ids
    summary.unassigned_report_ids |= filer.unassigned_report_ids


def keep_unreadable_message(
    context: AppContext, practice_id: str, file_name: str, message: UnreadableMessage
) -> None:
    content = message.content
    preview_lines = content[:MAX_PREVIEW_BYTES].decode(errors="replace").splitlines()
    file_id = store_content(context, practice_id, content, BINARY_CONTENT_TYPE) if content else None
    with open_write_batch(context, practice_id) as batch:
        file_review_item(
            batch,
            kind="unreadableLab",
            key=sha256(content).hexdigest() if content else f"{message.cause}:{file_name}",
            cause=message.cause,
            summary=file_name,
            details="\n".join(preview_lines) or None,
            original_file_id=file_id,
            original_file_name=file_name if file_id else None,
        )


def report_oversized_file(
    context: AppContext, practice_id: str, file_name: str
) -> UnreadableMessage:
    """List the file in the review inbox. It stays where it is."""
    message = UnreadableMessage(
        b"", "labTooLarge", f"file exceeds MAX_REMOTE_FILE_BYTES={MAX_REMOTE_FILE_BYTES}"
    )
    keep_unreadable_message(context, practice_id, file_name, message)
    return message

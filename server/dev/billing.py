"""A fake clearinghouse. The start of a claim's member ID selects its replies (docs/billing.md)."""

import os
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter

from dev.clearinghouse_replies import (
    ReceivedClaim,
    read_claim,
    write_acknowledgment,
    write_remittance,
    write_status_report,
)
from pinard.billing.tasks import build_claim_jobs
from pinard.context import AppContext, Context
from pinard.gateways.sftp import RemoteFile
from pinard.jobs.definition import PeriodicJob

REMITTANCE_DELAY_SECONDS = 120
SLOW_DELAY_SECONDS = 3600

router = APIRouter(prefix="/dev", include_in_schema=False)


def plan_replies(claim: ReceivedClaim) -> list[tuple[int, str]]:
    """Return each reply with its delay in seconds."""
    if claim.member_id.startswith("SYNTAX"):
        return [(0, write_acknowledgment(claim, is_accepted=False))]
    if claim.member_id.startswith("REJECT"):
        return [(0, write_acknowledgment(claim)), (0, write_status_report(claim, "A7:164:IL"))]
    remittance = write_remittance(claim)
    if claim.member_id.startswith("DENY"):
        remittance = write_remittance(claim, "4", {"CO*197": claim.total_cents})
    delay = SLOW_DELAY_SECONDS if claim.member_id.startswith("SLOW") else 0
    return [
        (delay, write_acknowledgment(claim)),
        (delay, write_status_report(claim)),
        (delay + REMITTANCE_DELAY_SECONDS, remittance),
    ]


class FakeClaimSession:
    """Keeps files on disk, which the API and the worker share. A reply is due at its mtime."""

    def __init__(self, directory: Path) -> None:
        self.staged_directory = directory / "staged"
        self.reply_directory = directory / "replies"
        for path in (self.staged_directory, self.reply_directory):
            path.mkdir(parents=True, exist_ok=True)

    def stage_file(self, name: str, content: bytes) -> None:
        (self.staged_directory / name).write_bytes(content)

    def publish_file(self, name: str) -> bool:
        path = self.staged_directory / name
        if not path.exists():
            return False
        for index, (delay_seconds, text) in enumerate(plan_replies(read_claim(path.read_text()))):
            reply_path = self.staged_directory / f"{name}.{index}"
            reply_path.write_text(text)
            due_time = time.time() + delay_seconds
            os.utime(reply_path, (due_time, due_time))
            reply_path.rename(self.reply_directory / reply_path.name)
        path.unlink()
        return True

    def list_files(self) -> list[RemoteFile]:
        stats = {path.name: path.stat() for path in self.reply_directory.iterdir()}
        files = [RemoteFile(int(item.st_mtime), name, item.st_size) for name, item in stats.items()]
        return sorted(file for file in files if file.modified_at <= time.time())

    def download_file(self, name: str) -> bytes:
        return (self.reply_directory / name).read_bytes()

    def archive_file(self, name: str, imported_size: int | None = None) -> None:
        (self.reply_directory / name).unlink(missing_ok=True)

    def skip_delays(self) -> None:
        for path in self.reply_directory.iterdir():
            os.utime(path)


def get_root_directory(context: AppContext) -> Path:
    return context.settings.file_storage_dir / "fake-clearinghouse"


class FakeClaimGateway:
    def list_practice_ids(self, context: AppContext) -> list[str]:
        return [path.name for path in get_root_directory(context).glob("*")]

    @contextmanager
    def open_session(self, context: AppContext, practice_id: str) -> Iterator[FakeClaimSession]:
        yield FakeClaimSession(get_root_directory(context) / practice_id)


@router.post("/practices/{practice_id}/claim-replies")
def deliver_delayed_replies(practice_id: UUID, context: Context) -> None:
    with FakeClaimGateway().open_session(context, str(practice_id)) as session:
        session.skip_delays()


def create_dev_billing_jobs() -> list[PeriodicJob]:
    return build_claim_jobs(FakeClaimGateway(), send_interval_seconds=2, fetch_interval_seconds=3)

"""A fake lab. "Check for results" answers each open order with canned results.

Its state is in the file directory, because the API and the worker are separate processes.
"""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body
from pydantic import Field

from dev.canned_labs import build_ordered_panels, build_oru_message
from pinard.clients.collections import CLIENTS
from pinard.clients.models import Client
from pinard.context import AppContext, Context
from pinard.gateways.errors import GatewayError, GatewayFailure
from pinard.gateways.sftp import RemoteFile
from pinard.identifiers import create_id
from pinard.jobs.definition import PeriodicJob
from pinard.labs.collections import LAB_ORDERS
from pinard.labs.gateway import LabSession
from pinard.labs.models import LabOrder
from pinard.labs.tasks import create_labs_jobs
from pinard.schemas import ApiModel
from pinard.sync.documents import find_documents

router = APIRouter(prefix="/dev", include_in_schema=False)


class FakeLabBehavior(ApiModel):
    delay_seconds: float = Field(default=0, ge=0, le=60)
    failure: GatewayFailure | None = None


def prepare_directory(context: AppContext, practice_id: str) -> Path:
    directory = context.settings.file_storage_dir / "fake-lab" / practice_id
    directory.mkdir(parents=True, exist_ok=True)
    return directory


@router.put("/labs/{practice_id}", status_code=204)
def set_lab_behavior(practice_id: UUID, behavior: FakeLabBehavior, context: Context) -> None:
    path = prepare_directory(context, str(practice_id)) / "behavior.json"
    path.write_text(behavior.model_dump_json())


@router.post("/labs/{practice_id}/files", status_code=204)
def add_lab_file(
    practice_id: UUID, hl7: Annotated[str, Body(embed=True)], context: Context
) -> None:
    (prepare_directory(context, str(practice_id)) / f"{create_id()}.hl7").write_bytes(hl7.encode())


class FakeLabSession:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def list_files(self) -> list[RemoteFile]:
        stats = {path.name: path.stat() for path in self._directory.glob("*.hl7")}
        return sorted(
            RemoteFile(int(stat.st_mtime), name, stat.st_size) for name, stat in stats.items()
        )

    def download_file(self, name: str) -> bytes:
        return (self._directory / name).read_bytes()

    def archive_file(self, name: str, imported_size: int) -> None:
        (self._directory / name).rename(self._directory / f"{name}.archived")


class FakeLabGateway:
    def list_practice_ids(self, context: AppContext) -> list[str]:
        """No timed polls, so that an order stays open until somebody checks."""
        return []

    @contextmanager
    def open_session(self, context: AppContext, practice_id: str) -> Iterator[LabSession]:
        directory = prepare_directory(context, practice_id)
        behavior_path = directory / "behavior.json"
        if behavior_path.exists():
            behavior = FakeLabBehavior.model_validate_json(behavior_path.read_text())
            time.sleep(behavior.delay_seconds)
            if behavior.failure:
                raise GatewayError(behavior.failure, "the fake lab is set to fail")
        answer_open_orders(context, practice_id, directory)
        yield FakeLabSession(directory)


def answer_open_orders(context: AppContext, practice_id: str, directory: Path) -> None:
    with context.sessions() as session:
        for order in find_documents(session, LAB_ORDERS, practice_id, LabOrder.status == "ordered"):
            if (directory / f"{order['id']}.hl7.archived").exists():
                continue
            [client] = find_documents(session, CLIENTS, practice_id, Client.id == order["clientId"])
            panels = build_ordered_panels(order, client["bloodType"] or "O-")
            message = build_oru_message(
                client, panels, order_number=order["orderNumber"], has_pdf=True
            )
            (directory / f"{order['id']}.hl7").write_bytes(message)


def create_dev_labs_jobs() -> list[PeriodicJob]:
    return create_labs_jobs(FakeLabGateway())

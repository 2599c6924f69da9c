"""Fetches lab results: on a timer, and when staff ask."""

import logging
from collections.abc import Iterable
from dataclasses import dataclass, field

from sqlalchemy import select

from pinard.context import AppContext
from pinard.gateways.errors import GatewayError, GatewayFailure
from pinard.gateways.service import record_check
from pinard.jobs.definition import PeriodicJob
from pinard.labs.gateway import LabGateway, LabSession, SftpLabGateway
from pinard.labs.importer import import_lab_file, report_oversized_file
from pinard.labs.models import LabCheck
from pinard.records import get_document, save_record
from pinard.sync.batch import open_write_batch

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 300
REQUEST_INTERVAL_SECONDS = 2


@dataclass
class FetchOutcome:
    report_ids: set[str] = field(default_factory=set)
    failure: GatewayFailure | None = None


def create_labs_jobs(gateway: LabGateway | None = None) -> list[PeriodicJob]:
    lab_gateway = gateway or SftpLabGateway()

    def poll_all(context: AppContext) -> None:
        check_practices(context, lab_gateway, lab_gateway.list_practice_ids(context))

    def serve_requests(context: AppContext) -> None:
        with context.sessions() as session:
            practice_ids = list(
                session.scalars(select(LabCheck.id).where(LabCheck.is_requested.is_(True)))
            )
        check_practices(context, lab_gateway, practice_ids)

    return [
        PeriodicJob("poll-labs", POLL_INTERVAL_SECONDS, poll_all),
        PeriodicJob("serve-lab-checks", REQUEST_INTERVAL_SECONDS, serve_requests),
    ]


def check_practices(context: AppContext, gateway: LabGateway, practice_ids: Iterable[str]) -> None:
    for practice_id in practice_ids:
        outcome = FetchOutcome()
        try:
            with gateway.open_session(context, practice_id) as session:
                fetch_files(context, practice_id, session, outcome)
        except GatewayError as error:
            logger.warning("Lab check of practice_id=%s failed: %s", practice_id, error)
            outcome.failure = error.failure
        record_outcome(context, practice_id, outcome)


def fetch_files(
    context: AppContext, practice_id: str, session: LabSession, outcome: FetchOutcome
) -> None:
    """Archive a file only after its import has committed. A failing file does not stop the rest."""
    for file in session.list_files():
        try:
            content = session.download_file(file.name)
            summary = import_lab_file(context, practice_id, file.name, content)
            outcome.report_ids |= summary.changed_report_ids
            session.archive_file(file.name, len(content))
        except GatewayError as error:
            if error.failure == "connectionLost":
                raise
            if error.failure == "fileTooLarge":
                report_oversized_file(context, practice_id, file.name)
            # The other job can archive a listed file first.
            if error.failure != "pathNotFound" or file in session.list_files():
                outcome.failure = error.failure
        except Exception:
            logger.exception("Lab import of practice_id=%s failed", practice_id)
            outcome.failure = "importFailed"


def record_outcome(context: AppContext, practice_id: str, outcome: FetchOutcome) -> None:
    """An uneventful timed poll writes no record, which would sync to every device."""
    record_check(context, practice_id, "labs", outcome.failure)
    with open_write_batch(context, practice_id) as batch:
        stored = get_document(batch, "labChecks", practice_id)
        is_unchanged = stored.get("failure") == outcome.failure and not outcome.report_ids
        if is_unchanged and not stored.get("isRequested"):
            return
        values = {
            "isRequested": None,
            "checkedAt": batch.received_at,
            "failure": outcome.failure,
            "reportCount": len(outcome.report_ids),
        }
        save_record(batch, "labChecks", practice_id, values)

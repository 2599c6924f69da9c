"""Commands that a device queues in its outbox."""

from fastapi import APIRouter

from pinard.accounts.dependencies import StaffPrincipal
from pinard.context import Context
from pinard.labs.assignment import assign_report
from pinard.roles import CLINICAL_ROLES, STAFF_ROLES
from pinard.schemas import RecordId
from pinard.sync.batch import open_write_batch
from pinard.sync.commands import CommandRequest, authorize_command
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation

router = APIRouter(tags=["labs"])


class LabAssignmentRequest(CommandRequest):
    report_id: RecordId
    # None returns the report to the review inbox.
    client_id: RecordId | None


@router.post("/labs/checks", status_code=204)
def request_lab_check(body: CommandRequest, principal: StaffPrincipal, context: Context) -> None:
    """Asks the worker to fetch results. The outcome syncs as the `labChecks` record."""
    with open_write_batch(context, principal.practice_id) as batch:
        mutation = Mutation(
            id=body.id,
            collection="labChecks",
            record_id=principal.practice_id,
            is_new=True,
            payload={"isRequested": True},
            author=authorize_command(batch, principal, body, STAFF_ROLES),
        )
        apply_mutation(batch, mutation)


@router.post("/labs/assignments", status_code=204)
def assign_lab_report(
    body: LabAssignmentRequest, principal: StaffPrincipal, context: Context
) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        assign_report(
            batch,
            command_id=body.id,
            report_id=body.report_id,
            client_id=body.client_id,
            author=authorize_command(batch, principal, body, CLINICAL_ROLES),
        )

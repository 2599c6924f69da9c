"""Records that staff read or disclosed data. Devices queue these events, also while offline."""

from typing import Literal

from fastapi import APIRouter

from pinard.accounts.dependencies import StaffPrincipal
from pinard.context import Context
from pinard.roles import STAFF_ROLES
from pinard.schemas import RecordId, ShortText
from pinard.sync.batch import open_write_batch
from pinard.sync.commands import CommandRequest, authorize_command
from pinard.sync.definition import RecordKey

router = APIRouter(tags=["audit"])


class AccessEventRequest(CommandRequest):
    action: Literal["unlock", "view", "print", "email", "export"]
    # Absent for an event that concerns the whole practice, such as a spreadsheet export.
    client_id: RecordId | None = None
    # What was printed, emailed or exported.
    subject: ShortText | None = None


@router.post("/access-events", status_code=204)
def record_access_event(
    body: AccessEventRequest, principal: StaffPrincipal, context: Context
) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, body, STAFF_ROLES)
        if batch.get_event_status(body.id):
            return
        subject = {"field": "subject", "oldValue": None, "newValue": body.subject, "applied": True}
        batch.append_event(
            event_id=body.id,
            action=body.action,
            key=(
                RecordKey("clients", body.client_id)
                if body.client_id
                else RecordKey("practices", principal.practice_id)
            ),
            author=author,
            client_id=body.client_id,
            at=body.created_at,
            changes=[subject] if body.subject else [],
        )

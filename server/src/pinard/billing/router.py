from fastapi import APIRouter

from pinard.accounts.dependencies import StaffPrincipal
from pinard.billing import submission
from pinard.billing.commands import ClaimCommand, ClaimStatusCommand, SubmitClaimCommand
from pinard.context import Context
from pinard.roles import ADMIN_ROLES
from pinard.sync.batch import open_write_batch
from pinard.sync.commands import authorize_command

router = APIRouter(prefix="/claims", tags=["billing"])


@router.post("/submit", status_code=204)
def submit_claim(command: SubmitClaimCommand, principal: StaffPrincipal, context: Context) -> None:
    """Checks the claim, fixes its content and queues its X12 file."""
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, command, ADMIN_ROLES)
        submission.submit_claim(batch, command, author)


@router.post("/status", status_code=204)
def record_claim_status(
    command: ClaimStatusCommand, principal: StaffPrincipal, context: Context
) -> None:
    """Sets a status that did not arrive electronically."""
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, command, ADMIN_ROLES)
        submission.record_claim_status(batch, command, author)


@router.post("/release", status_code=204)
def release_claim(command: ClaimCommand, principal: StaffPrincipal, context: Context) -> None:
    """Sends a claim that was held after a database restore."""
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, command, ADMIN_ROLES)
        submission.release_claim(batch, command, author)

"""The bodies of the claim commands that a device queues."""

from typing import Literal

from pinard.billing.claim_content import ClaimContent
from pinard.schemas import Boolean, RecordId, ShortText, Text
from pinard.sync.commands import CommandRequest


class ClaimCommand(CommandRequest):
    claim_id: RecordId


class SubmitClaimCommand(ClaimCommand):
    content: ClaimContent
    # Records a claim that the biller mailed or entered on a payer's site; nothing is uploaded.
    is_manual: Boolean = False


class ClaimStatusCommand(ClaimCommand):
    status: Literal["submitted", "accepted", "rejected", "paid"]
    is_denied: Boolean = False
    payer_claim_number: ShortText | None = None
    response_text: Text | None = None

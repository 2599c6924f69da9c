"""The claim commands. Each runs under the practice's write lock and ignores a replay."""

from datetime import UTC, datetime

from sqlalchemy import or_

from pinard.billing.claim_content import ClaimContent, get_claim_number
from pinard.billing.claim_problems import find_claim_problems
from pinard.billing.claim_store import confirm_delivery, get_claim, move_transmission, update_claim
from pinard.billing.collections import CLAIMS
from pinard.billing.commands import ClaimCommand, ClaimStatusCommand, SubmitClaimCommand
from pinard.billing.models import Claim, ClaimTransmission
from pinard.billing.restore import get_interchange_counter
from pinard.billing.x12.claim_writer import write_claim
from pinard.billing.x12.envelope import Envelope
from pinard.billing.x12.text import transliterate_text
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import derive_id
from pinard.records import get_document, get_timezone
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.documents import find_documents
from pinard.sync.mutation import Author

DEFAULT_FILE_NAME_PATTERN = "claim-{number}.837"


def submit_claim(batch: WriteBatch, command: SubmitClaimCommand, author: Author) -> None:
    claim_id, content = command.claim_id, command.content
    claim = get_claim(batch, claim_id)
    content_document = content.model_dump(exclude_none=True)
    if claim.get("content") == content_document:
        return
    if "content" in claim:
        raise ApiError(ErrorCode.ALREADY_SUBMITTED, f"claim_id={claim_id} has other content")
    if problem := next(find_claim_problems(content), None):
        raise ApiError(ErrorCode.CLAIM_INCOMPLETE, f"cause={problem.cause}", field=problem.field)
    check_charges(batch, claim, content)

    values = {
        "content": content_document,
        "form": content.form,
        "chargeIds": [line.charge_id for line in content.lines],
        "claimNumber": get_claim_number(claim_id),
        "submittedAt": batch.clamp_time(command.created_at),
    }
    if command.is_manual:
        values |= {"status": "submitted", "delivery": "manual"}
    else:
        values["delivery"] = queue_transmission(batch, command)
    update_claim(batch, claim_id, values, event_id=command.id, author=author)
    if replaced_id := claim.get("replacesClaimId"):
        is_cancelled = move_transmission(batch, replaced_id, ("queued", "held"), "cancelled")
        if not is_cancelled and content.frequency == "original" and "frequency" not in claim:
            check_claim_was_returned(get_claim(batch, replaced_id))
        update_claim(batch, replaced_id, {"isReplaced": True}, author=author)


def check_claim_was_returned(replaced: Document) -> None:
    """An offline device can correct a claim without knowing that it has since been uploaded."""
    if replaced.get("status") != "rejected" or replaced.get("isDenied"):
        message = "the replaced claim has been sent, so frequency=original would repeat it"
        raise ApiError(ErrorCode.CLAIM_INCOMPLETE, message, field="originalClaimNumber")


def check_charges(batch: WriteBatch, claim: Document, content: ClaimContent) -> None:
    """Each line must be a posted charge of the claim's client that no live claim holds."""
    live_claims = find_documents(
        batch.session,
        CLAIMS,
        batch.practice_id,
        Claim.client_id == claim["clientId"],
        Claim.content.is_not(None),
        Claim.is_replaced.is_not(True),
        or_(Claim.content["frequency"].astext != "void", Claim.status == "rejected"),
    )
    claimed_ids = {
        charge_id
        for other in live_claims
        if other["id"] != claim.get("replacesClaimId")
        for charge_id in other["chargeIds"]
    }
    batch.load_records(RecordKey("charges", line.charge_id) for line in content.lines)
    for index, line in enumerate(content.lines):
        field = f"lines.{index}.chargeId"
        charge = batch.get_record(RecordKey("charges", line.charge_id))
        if charge is None:
            raise ApiError(ErrorCode.MISSING_REFERENCE, "the charge is unknown", field=field)
        if charge.document["clientId"] != claim["clientId"]:
            raise ApiError(ErrorCode.INVALID_VALUE, "the charge has another client", field=field)
        if "voidedAt" in charge.document and content.frequency != "void":
            raise ApiError(ErrorCode.CLAIM_INCOMPLETE, "the charge is voided", field=field)
        if line.charge_id in claimed_ids:
            raise ApiError(ErrorCode.ALREADY_SUBMITTED, "a live claim has the charge", field=field)
        claimed_ids.add(line.charge_id)


def queue_transmission(batch: WriteBatch, command: SubmitClaimCommand) -> str:
    """Store the claim's X12 file, and return its state."""
    profile = get_document(batch, "billingProfiles", derive_id(batch.practice_id, "billingProfile"))
    for field in ("senderId", "receiverId"):
        if field not in profile:
            raise ApiError(ErrorCode.NOT_CONFIGURED, "the billing profile lacks it", field=field)
    timezone = get_timezone(batch)
    counter = get_interchange_counter(batch)
    counter.last_control_number += 1
    envelope = Envelope(
        sender_id=profile["senderId"],
        receiver_id=profile["receiverId"],
        receiver_name=transliterate_text(profile.get("receiverName")) or "CLEARINGHOUSE",
        control_number=counter.last_control_number,
        created_at=datetime.now(UTC).astimezone(timezone),
        is_test=profile.get("isTestMode", False),
    )
    transmission = ClaimTransmission(
        practice_id=batch.practice_id,
        id=command.claim_id,
        control_number=envelope.control_number,
        file_name=profile.get("fileNamePattern", DEFAULT_FILE_NAME_PATTERN).format(
            number=f"{envelope.control_number:09}", date=f"{envelope.created_at:%Y%m%d}"
        ),
        content=write_claim(command.content, get_claim_number(command.claim_id), envelope),
        state="held" if batch.predates_restore(command.created_at) else "queued",
    )
    batch.session.add(transmission)
    return transmission.state


def record_claim_status(batch: WriteBatch, command: ClaimStatusCommand, author: Author) -> None:
    """Store a status that the biller learned on paper, by phone or on a payer's site."""
    if batch.get_event_status(command.id):
        return
    if "content" not in get_claim(batch, command.claim_id):
        raise ApiError(ErrorCode.INVALID_VALUE, "the claim is a draft", field="claimId")
    confirm_delivery(batch, command.claim_id, author)
    values: Document = {
        "status": command.status,
        "isDenied": (command.status == "rejected" and command.is_denied) or None,
        "responseText": command.response_text,
    }
    if command.payer_claim_number:
        values["payerClaimNumber"] = command.payer_claim_number
    update_claim(batch, command.claim_id, values, event_id=command.id, author=author)


def release_claim(batch: WriteBatch, command: ClaimCommand, author: Author) -> None:
    get_claim(batch, command.claim_id)
    if batch.get_event_status(command.id) or batch.predates_restore(command.created_at):
        return
    if move_transmission(batch, command.claim_id, ("held",), "queued"):
        values = {"delivery": "queued"}
        update_claim(batch, command.claim_id, values, event_id=command.id, author=author)

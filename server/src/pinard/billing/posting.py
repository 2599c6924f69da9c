"""Applies replies to claims and the ledger.

Every write takes an id derived from what the reply says, so a reply that arrives again, in any
envelope, writes nothing.
"""

from collections import Counter
from collections.abc import Sequence

from pinard.billing.claim_store import confirm_delivery, get_claim, update_claim
from pinard.billing.collections import PAYMENTS
from pinard.billing.models import Claim, ClaimTransmission, Payment
from pinard.billing.x12.reasons import describe_remittance, format_dollars
from pinard.billing.x12.replies import (
    Acknowledgment,
    ClaimRemittance,
    ProviderAdjustment,
    Reply,
    StatusReport,
)
from pinard.identifiers import derive_id
from pinard.messaging.review import file_review_item, sanitize_text, shorten_text
from pinard.schemas import MAX_SHORT_TEXT_LENGTH
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document
from pinard.sync.documents import find_documents, select_scoped
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation

# Replies arrive in any order; an acknowledgment never lowers a claim's rank.
STATUS_RANKS = {"draft": 0, "submitted": 1, "accepted": 2, "rejected": 3, "paid": 4}
PAYMENT_METHODS = {"ACH": "bankTransfer", "FWT": "bankTransfer", "CHK": "check"}


def post_replies(batch: WriteBatch, replies: Sequence[Reply]) -> None:
    occurrences: Counter[str] = Counter()
    for reply in replies:
        identity = describe_identity(reply)
        occurrences[identity] += 1
        reply_id = derive_id(batch.practice_id, f"reply:{occurrences[identity]}:{identity}")
        if batch.get_event_status(reply_id):
            continue
        match reply:
            case Acknowledgment():
                post_acknowledgment(batch, reply, reply_id)
            case StatusReport():
                post_status_report(batch, reply, reply_id)
            case ClaimRemittance():
                post_remittance(batch, reply, reply_id)
            case ProviderAdjustment():
                file_provider_adjustment(batch, reply, reply_id)


def describe_identity(reply: Reply) -> str:
    """Return the values that make two replies the same. They are stored as ids: keep the format."""
    match reply:
        case Acknowledgment():
            values: list[object] = [999, reply.group_number, reply.set_number, reply.is_accepted]
        case StatusReport():
            values = [277, reply.claim_number, reply.status, reply.payer_claim_number]
            values += reply.reasons
        case ClaimRemittance():
            values = [835, reply.claim_number, reply.status_code, reply.paid_cents]
            values += [reply.payer_claim_number]
        case ProviderAdjustment():
            values = ["PLB", reply.reason_code, reply.reference, reply.amount_cents]
    if isinstance(reply, ClaimRemittance | ProviderAdjustment):
        values += [reply.header.issuer_id, reply.header.trace_number, reply.header.paid_on]
    return "*".join(map(str, values))


def find_claim_id(batch: WriteBatch, claim_number: str) -> str | None:
    claims = select_scoped(Claim, batch.practice_id).with_only_columns(Claim.id)
    return batch.session.scalar(claims.where(Claim.claim_number == claim_number.upper()))


def file_unmatched_reply(batch: WriteBatch, reply_id: str, summary: str, details: str) -> None:
    file_review_item(
        batch, kind="claimReply", key=reply_id, cause="noClaim", summary=summary, details=details
    )


def raise_status(batch: WriteBatch, claim_id: str, reply_id: str, values: Document) -> None:
    confirm_delivery(batch, claim_id)
    claim = get_claim(batch, claim_id)
    rank = STATUS_RANKS["paid" if claim.get("isDenied") else claim["status"]]
    if STATUS_RANKS[values["status"]] >= rank:
        update_claim(batch, claim_id, values, event_id=reply_id)


def post_acknowledgment(batch: WriteBatch, reply: Acknowledgment, reply_id: str) -> None:
    transmission = batch.session.scalar(
        select_scoped(ClaimTransmission, batch.practice_id).where(
            ClaimTransmission.control_number == reply.group_number
        )
    )
    verdict = "accepted the file." if reply.is_accepted else "could not read the file."
    text = sanitize_text("\n".join([f"The clearinghouse {verdict}", *reply.reasons]))
    if transmission is None or reply.set_number not in (None, transmission.control_number):
        file_unmatched_reply(batch, reply_id, f"Reply to claim file {reply.group_number}", text)
    elif reply.is_accepted:
        confirm_delivery(batch, transmission.id)
    else:
        raise_status(batch, transmission.id, reply_id, {"status": "rejected", "responseText": text})


def post_status_report(batch: WriteBatch, reply: StatusReport, reply_id: str) -> None:
    summaries = {
        "submitted": "The claim was received and is waiting for the payer.",
        "accepted": "The payer accepted the claim for processing.",
        "rejected": "The claim was returned unprocessed.",
    }
    text = sanitize_text("\n".join([summaries[reply.status], *dict.fromkeys(reply.reasons)]))
    claim_id = find_claim_id(batch, reply.claim_number)
    if claim_id is None:
        summary = f"Status of claim {reply.claim_number} {reply.patient_name}".strip()
        file_unmatched_reply(batch, reply_id, summary, text)
        return
    values = {"status": reply.status, "responseText": text}
    if reply.status == "accepted" and reply.payer_claim_number:
        values["payerClaimNumber"] = reply.payer_claim_number[:MAX_SHORT_TEXT_LENGTH]
    raise_status(batch, claim_id, reply_id, values)


def post_remittance(batch: WriteBatch, reply: ClaimRemittance, reply_id: str) -> None:
    text = sanitize_text(describe_remittance(reply))
    claim_id = find_claim_id(batch, reply.claim_number)
    summary = f"Remittance for claim {reply.claim_number} {reply.patient_name}".strip()
    details = f"{reply.header.payer_name}, payment {reply.header.trace_number}\n{text}"
    if claim_id is None:
        file_unmatched_reply(batch, reply_id, summary, details)
        return
    batch.flush()
    entries = find_documents(
        batch.session,
        PAYMENTS,
        batch.practice_id,
        Payment.claim_id == claim_id,
        Payment.party == "insurer",
        Payment.voided_at.is_(None),
    )
    if cause := find_review_cause(reply, entries):
        file_review_item(
            batch, kind="claimReply", key=reply_id, cause=cause, summary=summary, details=details
        )
        return

    confirm_delivery(batch, claim_id)
    post_ledger_entries(batch, reply, reply_id, claim_id)
    payments = [entry["amountCents"] for entry in entries if entry["kind"] == "payment"]
    is_paid = sum(payments) + reply.paid_cents > 0 or (reply.is_processed and not reply.is_denied)
    values: Document = {
        "status": "paid" if is_paid else "rejected" if reply.is_denied else "accepted",
        "isDenied": (reply.is_denied and not is_paid) or None,
        "responseText": text,
    }
    if reply.payer_claim_number:
        values["payerClaimNumber"] = shorten_text(reply.payer_claim_number)
    update_claim(batch, claim_id, values, event_id=reply_id)


def find_review_cause(reply: ClaimRemittance, entries: list[Document]) -> str | None:
    """Return why a remittance for a known claim must not post automatically."""
    if reply.is_reversal:
        return None
    if not (reply.is_processed or reply.is_denied):
        return "remittanceUndecided"
    # The biller may have entered the same remittance from its paper copy.
    return "remittanceEntered" if any(entry["createdBy"] for entry in entries) else None


def post_ledger_entries(
    batch: WriteBatch, reply: ClaimRemittance, reply_id: str, claim_id: str
) -> None:
    amounts = {
        "payment": reply.paid_cents,
        "adjustment": reply.write_off_cents,
        "transfer": reply.client_share_cents,
    }
    for kind, amount_cents in amounts.items():
        if amount_cents == 0:
            continue
        payload = {
            "clientId": get_claim(batch, claim_id)["clientId"],
            "claimId": claim_id,
            "kind": kind,
            "party": "insurer",
            "amountCents": amount_cents,
            "at": batch.received_at,
            "reference": shorten_text(reply.header.trace_number),
            "note": shorten_text(reply.header.payer_name),
        }
        if kind == "payment":
            payload["method"] = PAYMENT_METHODS.get(reply.header.method_code, "other")
        entry_id = derive_id(reply_id, kind)
        apply_mutation(
            batch, Mutation(collection="payments", record_id=entry_id, is_new=True, payload=payload)
        )


def file_provider_adjustment(batch: WriteBatch, reply: ProviderAdjustment, reply_id: str) -> None:
    amount = format_dollars(abs(reply.amount_cents))
    change = "withheld from" if reply.amount_cents > 0 else "added to"
    file_review_item(
        batch,
        kind="claimReply",
        key=reply_id,
        cause="providerAdjustment",
        summary=f"{amount} {change} payment {reply.header.trace_number}",
        details=f"{reply.header.payer_name}\nReason {reply.reason_code} {reply.reference}".strip(),
    )

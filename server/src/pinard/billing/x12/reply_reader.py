"""Reads TA1, 999, 277CA and 835 files. Any input gives replies or raises X12Error."""

from collections.abc import Callable, Iterator

from pinard.billing.x12.reasons import describe_status, describe_syntax_error
from pinard.billing.x12.replies import (
    Acknowledgment,
    Adjustment,
    ClaimRemittance,
    ProviderAdjustment,
    RemittanceHeader,
    Reply,
    StatusReport,
)
from pinard.billing.x12.segments import Segment, X12Error, parse_segments

ACCEPTED_CODES = ("A", "E")
ACCEPTED_CATEGORIES = ("A2", "A5")
REJECTED_CATEGORIES = ("A3", "A4", "A6", "A7", "A8")


def read_replies(text: str) -> list[Reply]:
    replies: list[Reply] = []
    transaction: list[Segment] = []
    for segment in parse_segments(text):
        if transaction and segment.tag in ("ST", "GE", "IEA"):
            raise X12Error("a transaction set has no SE")
        if transaction and segment.tag == "SE":
            read_transaction = READERS.get(transaction[0].get_text(1))
            if read_transaction is None:
                raise X12Error(f"ST01 is not one of {sorted(READERS)}")
            replies += read_transaction(transaction)
            transaction = []
        elif transaction or segment.tag == "ST":
            transaction.append(segment)
        elif segment.tag == "TA1":
            replies.append(read_interchange_acknowledgment(segment))
        elif segment.tag not in ("ISA", "GS", "GE", "IEA"):
            raise X12Error("a data segment is outside any transaction set")
    return replies


def read_interchange_acknowledgment(segment: Segment) -> Acknowledgment:
    is_accepted = segment.get_text(4) in ACCEPTED_CODES
    return Acknowledgment(
        group_number=segment.get_integer(1),
        set_number=None,
        is_accepted=is_accepted,
        reasons=[] if is_accepted else [describe_syntax_error(segment)],
    )


def read_acknowledgments(segments: list[Segment]) -> Iterator[Reply]:
    group_number = set_number = None
    reasons: list[str] = []
    has_rejected_set = has_set = False
    for segment in segments:
        if segment.tag == "AK1":
            group_number = segment.get_integer(2)
        elif segment.tag == "AK2":
            set_number, reasons = segment.get_integer(2), []
        elif segment.tag in ("IK3", "IK4", "AK3", "AK4"):
            reasons.append(describe_syntax_error(segment))
        elif segment.tag in ("IK5", "AK5", "AK9"):
            is_group = segment.tag == "AK9"
            is_accepted = segment.get_text(1) in ACCEPTED_CODES
            is_group_rejected = segment.get_text(1) not in (*ACCEPTED_CODES, "P")
            # AK9 adds a verdict only when no set has given it already.
            if not is_group or not has_set or (is_group_rejected and not has_rejected_set):
                yield Acknowledgment(
                    group_number=group_number,
                    set_number=None if is_group else set_number,
                    is_accepted=is_accepted,
                    reasons=reasons,
                )
            has_set, has_rejected_set, reasons = True, has_rejected_set or not is_accepted, []


def read_name(segment: Segment) -> str:
    return f"{segment.get_text(4)} {segment.get_text(3)}".strip()


def read_status_reports(segments: list[Segment]) -> Iterator[Reply]:
    claims: list[StatusReport] = []
    batches: list[StatusReport] = []
    report: StatusReport | None = None
    level = patient_name = ""
    for segment in segments:
        if segment.tag == "HL":
            level, patient_name, report = segment.get_text(3), "", None
        elif segment.tag == "NM1" and segment.get_text(1) == "QC":
            patient_name = read_name(segment)
        elif segment.tag == "TRN" and level == "PT":
            report = StatusReport(claim_number=segment.get_text(2), patient_name=patient_name)
            claims.append(report)
        elif segment.tag == "TRN" and level == "21":
            # The receiver level echoes BHT03, which holds the claim number.
            report = StatusReport(claim_number=segment.get_text(2), patient_name="")
            batches.append(report)
        elif segment.tag == "STC" and (report or batches):
            add_status(report or batches[-1], segment)
        elif segment.tag == "REF" and segment.get_text(1) == "1K" and report:
            report.payer_claim_number = segment.get_text(2)
    # A batch that is refused whole has no patient level.
    yield from claims or [batch for batch in batches if batch.status == "rejected"]


def add_status(report: StatusReport, segment: Segment) -> None:
    for position in (1, 10, 11):
        category, code, entity = [*segment.get_components(position), "", ""][:3]
        if category in REJECTED_CATEGORIES:
            report.status = "rejected"
            report.reasons.append(describe_status(category, code, entity))
        elif category in ACCEPTED_CATEGORIES and report.status != "rejected":
            report.status = "accepted"
    if segment.get_text(12):
        report.reasons.append(segment.get_text(12))


def read_remittance_header(segments: list[Segment]) -> RemittanceHeader:
    def get_element(tag: str, position: int, qualifier: str | None = None) -> str:
        matches = (
            segment.get_text(position)
            for segment in segments
            if segment.tag == tag and qualifier in (None, segment.get_text(1))
        )
        return next(matches, "")

    return RemittanceHeader(
        payer_name=get_element("N1", 2, "PR"),
        trace_number=get_element("TRN", 2),
        issuer_id=get_element("TRN", 3),
        method_code=get_element("BPR", 4),
        paid_on=get_element("BPR", 16),
    )


def read_remittances(segments: list[Segment]) -> Iterator[Reply]:
    header = read_remittance_header(segments)
    claims: list[ClaimRemittance] = []
    provider_adjustments: list[ProviderAdjustment] = []
    for segment in segments:
        if segment.tag == "CLP":
            claims.append(read_claim_payment(header, segment))
        elif segment.tag == "CAS" and claims:
            claims[-1].adjustments += [
                Adjustment(segment.get_text(1), reason_code, segment.get_cents(position + 1))
                for position in range(2, 20, 3)
                if (reason_code := segment.get_text(position))
            ]
        elif segment.tag == "NM1" and segment.get_text(1) == "QC" and claims:
            claims[-1].patient_name = read_name(segment)
        elif segment.tag == "PLB":
            provider_adjustments += [
                ProviderAdjustment(
                    header=header,
                    reason_code=segment.get_components(position)[0],
                    reference=" ".join(segment.get_components(position)[1:]),
                    amount_cents=segment.get_cents(position + 1),
                )
                for position in range(3, 15, 2)
                if segment.get_text(position)
            ]
    # A reversal comes first, so that the correction beside it decides the claim's status.
    yield from sorted(claims, key=lambda claim: not claim.is_reversal)
    yield from provider_adjustments


def read_claim_payment(header: RemittanceHeader, segment: Segment) -> ClaimRemittance:
    return ClaimRemittance(
        header=header,
        claim_number=segment.get_text(1),
        status_code=segment.get_text(2),
        charged_cents=segment.get_cents(3),
        paid_cents=segment.get_cents(4),
        client_cents=segment.get_cents(5),
        payer_claim_number=segment.get_text(7),
    )


READERS: dict[str, Callable[[list[Segment]], Iterator[Reply]]] = {
    "277": read_status_reports,
    "835": read_remittances,
    "997": read_acknowledgments,
    "999": read_acknowledgments,
}

"""Common reply codes in a biller's words. Every text also quotes its code, for look-up."""

from pinard.billing.x12.replies import Adjustment, ClaimRemittance, is_write_off
from pinard.billing.x12.segments import Segment

SEGMENT_SUBJECTS = {
    "CLM": "the claim's totals or place of service",
    "DMG": "a birth date or sex",
    "DTP": "a date",
    "HI": "the diagnosis codes",
    "N3": "a street address",
    "N4": "a city, state or ZIP code",
    "NM1": "a name or ID",
    "PRV": "a taxonomy code",
    "REF": "a tax ID or reference number",
    "SBR": "the policy details",
    "SV1": "a service line",
    "SV2": "a service line",
}
ELEMENT_FAULTS = {
    "1": "A required value is missing",
    "2": "A required value is missing",
    "4": "A value is too short",
    "5": "A value is too long",
    "6": "A value has a character that is not allowed",
    "7": "A code is not recognized",
    "8": "A date is not valid",
}
CATEGORY_TEXTS = {
    "A4": "The payer cannot find the claim",
    "A6": "Information is missing",
    "A7": "Information is not valid",
    "A8": "Two details contradict each other",
}
STATUS_TEXTS = {
    "26": "The person was not found in the payer's records",
    "33": "The subscriber or member ID was not found",
    "54": "The payer already has this claim",
    "78": "The payer already has this claim",
    "88": "There is no coverage on the service date",
    "97": "The client is not covered by this payer",
    "116": "The claim went to the wrong payer",
    "125": "Check the name",
    "126": "Check the address",
    "128": "Check the tax ID",
    "145": "Check the taxonomy code",
    "153": "Check the ID number",
    "156": "Check the relationship to the subscriber",
    "157": "Check the sex",
    "158": "Check the birth date",
    "164": "Check the member ID",
    "178": "Check the amounts",
    "187": "Check the service dates",
    "249": "Check the place of service",
    "252": "Check the prior authorization number",
    "254": "Check the first diagnosis code",
    "255": "Check the diagnosis codes",
    "453": "Check the modifiers",
    "454": "Check the procedure codes",
    "455": "Check the revenue codes",
    "464": "Check the payer's number for the earlier claim",
    "500": "Check the ZIP code",
    "562": "Check the NPI",
}
ENTITY_NAMES = {
    "71": "the attending provider",
    "77": "the service location",
    "82": "the rendering provider",
    "85": "the billing provider",
    "IL": "the subscriber",
    "PR": "the payer",
    "QC": "the client",
}
ADJUSTMENT_TEXTS = {
    "1": "deductible",
    "2": "coinsurance",
    "3": "copay",
    "4": "the modifier does not fit the procedure",
    "11": "the diagnosis does not fit the procedure",
    "16": "information is missing from the claim",
    "18": "duplicate claim",
    "22": "another payer may be primary",
    "26": "coverage had not begun",
    "27": "coverage had ended",
    "29": "filed too late",
    "31": "the payer cannot identify the client",
    "45": "above the allowed amount",
    "50": "not found medically necessary",
    "96": "not covered",
    "97": "included in another service",
    "109": "wrong payer",
    "181": "the code was not valid on the service date",
    "197": "no prior authorization",
    "204": "not covered by this plan",
    "242": "out of network",
}


def format_dollars(cents: int) -> str:
    return f"{'-' if cents < 0 else ''}${abs(cents) / 100:,.2f}"


def describe_syntax_error(segment: Segment) -> str:
    if segment.tag == "TA1":
        return f"Check the sender and receiver IDs in billing settings (TA1 {segment.get_text(5)})."
    if segment.tag in ("IK3", "AK3"):
        tag, position = segment.get_text(1), segment.get_text(2)
        subject = SEGMENT_SUBJECTS.get(tag, "part of the claim")
        return f"There is a problem with {subject} (segment {tag}, position {position})."
    fault = ELEMENT_FAULTS.get(segment.get_text(3), "A value is not valid")
    value = f": {segment.get_text(4)}" if segment.get_text(4) else ""
    return f"{fault}{value} (element {segment.get_components(1)[0]})."


def describe_status(category: str, code: str, entity: str) -> str:
    text = STATUS_TEXTS.get(code) or CATEGORY_TEXTS.get(category, "The claim was returned")
    subject = f" for {ENTITY_NAMES[entity]}" if entity in ENTITY_NAMES else ""
    return f"{text}{subject} ({':'.join(filter(None, [category, code, entity]))})."


def describe_adjustment(adjustment: Adjustment) -> str:
    amount = format_dollars(adjustment.amount_cents)
    reason = ADJUSTMENT_TEXTS.get(adjustment.reason_code, "see the payer's remittance")
    outcome = "Left for you to review"
    if adjustment.group == "PR":
        outcome = "Client owes"
    elif is_write_off(adjustment):
        outcome = "Written off"
    return f"{outcome}: {amount}, {reason} ({adjustment.group}-{adjustment.reason_code})."


def describe_remittance(remittance: ClaimRemittance) -> str:
    paid, charged = map(format_dollars, (remittance.paid_cents, remittance.charged_cents))
    if remittance.is_reversal:
        return f"The payer took back {format_dollars(-remittance.paid_cents)}."
    totals: dict[tuple[str, str], int] = {}
    for group, reason_code, cents in remittance.adjustments:
        totals[group, reason_code] = totals.get((group, reason_code), 0) + cents
    summary = (
        "The payer denied the claim." if remittance.is_denied else f"Paid {paid} of {charged}."
    )
    details = (describe_adjustment(Adjustment(*key, cents)) for key, cents in totals.items())
    return "\n".join([summary, *details])

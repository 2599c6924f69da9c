"""What a clearinghouse's files say, independent of X12 syntax."""

from dataclasses import dataclass, field
from typing import Literal, NamedTuple


@dataclass(frozen=True, kw_only=True)
class Acknowledgment:
    """A 999's or TA1's verdict on one transaction set, or on all of a group."""

    group_number: int | None
    # None when the verdict covers the whole group or interchange.
    set_number: int | None
    is_accepted: bool
    reasons: list[str]


@dataclass(kw_only=True)
class StatusReport:
    """A 277CA's verdict on one claim, or on a batch that the receiver refused whole."""

    claim_number: str
    patient_name: str
    status: Literal["submitted", "accepted", "rejected"] = "submitted"
    payer_claim_number: str = ""
    reasons: list[str] = field(default_factory=list)


class Adjustment(NamedTuple):
    group: str
    reason_code: str
    amount_cents: int


@dataclass(frozen=True, kw_only=True)
class RemittanceHeader:
    payer_name: str
    # The check or transfer number (TRN02), and its issuer (TRN03).
    trace_number: str
    issuer_id: str
    method_code: str
    paid_on: str


@dataclass(kw_only=True)
class ClaimRemittance:
    """An 835's decision on one claim."""

    header: RemittanceHeader
    claim_number: str
    status_code: str
    charged_cents: int
    paid_cents: int
    client_cents: int
    payer_claim_number: str
    patient_name: str = ""
    # Of the claim and of its service lines.
    adjustments: list[Adjustment] = field(default_factory=list)

    @property
    def is_reversal(self) -> bool:
        return self.status_code == "22"

    @property
    def is_processed(self) -> bool:
        return self.status_code in ("1", "2", "3", "19", "20", "21")

    @property
    def is_denied(self) -> bool:
        has_cost_share = any(
            item.group == "PR" and item.reason_code in ("1", "2", "3") for item in self.adjustments
        )
        is_unpaid = self.paid_cents == 0 and not has_cost_share
        return self.status_code == "4" or (self.is_processed and is_unpaid)

    @property
    def client_share_cents(self) -> int:
        shares = [item.amount_cents for item in self.adjustments if item.group == "PR"]
        return sum(shares) if shares else self.client_cents

    @property
    def write_off_cents(self) -> int:
        return sum(item.amount_cents for item in self.adjustments if is_write_off(item))


def is_write_off(adjustment: Adjustment) -> bool:
    return (adjustment.group, adjustment.reason_code) == ("CO", "45")


@dataclass(frozen=True, kw_only=True)
class ProviderAdjustment:
    """A PLB amount, which belongs to no claim. A positive one reduces the payment."""

    header: RemittanceHeader
    reason_code: str
    reference: str
    amount_cents: int


Reply = Acknowledgment | StatusReport | ClaimRemittance | ProviderAdjustment

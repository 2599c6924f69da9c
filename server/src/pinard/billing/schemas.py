from typing import Annotated, Literal

from pydantic import Field

from pinard.billing.claim_content import (
    MAX_AMOUNT_CENTS,
    MAX_CLAIM_LINES,
    Cents,
    ClaimContent,
    ClaimForm,
    Codes,
    DischargeStatus,
    Frequency,
    Hour,
    PlaceOfService,
    PlanType,
    Relationship,
    Sex,
    Units,
)
from pinard.practices.schemas import Address
from pinard.schemas import (
    Boolean,
    CalendarDate,
    Instant,
    Integer,
    RecordId,
    RequiredText,
    ShortText,
    Text,
)
from pinard.sync.definition import RecordFields

ServiceKind = Literal[
    "prenatal", "postpartumMother", "postpartumInfant", "primary", "labor", "birth", "newborn"
]
ServiceKinds = Annotated[list[ServiceKind], Field(max_length=20)]
Party = Literal["client", "insurer"]
PaymentKind = Literal["payment", "refund", "adjustment", "transfer"]
ClaimStatus = Literal["draft", "submitted", "accepted", "rejected", "paid"]
InterchangeId = Annotated[str, Field(pattern=r"^[A-Za-z0-9._-]{2,15}$")]
# One path segment that contains {number}, so that no two claims share a file name.
FileNamePattern = Annotated[
    ShortText,
    Field(pattern=r"^([A-Za-z0-9_.-]|\{date\})*\{number\}([A-Za-z0-9_.-]|\{date\})*$"),
]


class BillingProfileFields(RecordFields):
    legal_name: ShortText | None = None
    phone: ShortText | None = None
    address: Address | None = None
    tax_id: ShortText | None = None
    npi: ShortText | None = None
    taxonomy: ShortText | None = None
    facility_npi: ShortText | None = None
    sender_id: InterchangeId | None = None
    receiver_id: InterchangeId | None = None
    receiver_name: ShortText | None = None
    file_name_pattern: FileNamePattern | None = None
    is_test_mode: Boolean | None = None


class BillingProviderFields(RecordFields):
    user_id: RecordId
    first_name: ShortText | None = None
    last_name: ShortText | None = None
    npi: ShortText | None = None
    taxonomy: ShortText | None = None


class PayerFields(RecordFields):
    name: RequiredText
    # One name per line. A client's `insurerName` selects the payer by any of its names.
    other_names: Text | None = None
    payer_code: ShortText | None = None
    plan_type: PlanType | None = None
    address: Address | None = None
    requires_modifier_th: Boolean | None = None


class FeeFields(RecordFields):
    kind: Literal["service", "package"] = "service"
    description: RequiredText
    code: ShortText | None = None
    modifiers: ShortText | None = None
    revenue_code: ShortText | None = None
    amount_cents: Cents
    effective_from: CalendarDate | None = None
    effective_to: CalendarDate | None = None
    default_for: ServiceKinds | None = None
    covered_services: ServiceKinds | None = None


class CoverageFields(RecordFields):
    client_id: RecordId
    group_number: ShortText | None = None
    authorization_number: ShortText | None = None
    relationship: Relationship | None = None
    subscriber_first_name: ShortText | None = None
    subscriber_last_name: ShortText | None = None
    subscriber_dob: CalendarDate | None = None
    subscriber_sex: Sex | None = None
    address: Address | None = None


class ChargeFields(RecordFields):
    client_id: RecordId
    episode_id: RecordId | None = None
    visit_id: RecordId | None = None
    labor_id: RecordId | None = None
    newborn_id: RecordId | None = None
    provider_id: RecordId | None = None
    service_kind: ServiceKind | None = None
    # Set on a package: the kinds of service in its episode that add no client charge.
    covered_services: ServiceKinds | None = None
    service_date: CalendarDate | None = None
    description: ShortText | None = None
    code: ShortText | None = None
    modifiers: ShortText | None = None
    revenue_code: ShortText | None = None
    place_of_service: PlaceOfService | None = None
    units: Units | None = None
    diagnosis_codes: Codes | None = None
    # The total for all units.
    amount_cents: Cents
    party: Party = "client"
    voided_at: Instant | None = None
    void_reason: ShortText | None = None


class PaymentFields(RecordFields):
    client_id: RecordId
    claim_id: RecordId | None = None
    kind: PaymentKind = "payment"
    # Whose balance the entry changes. A transfer moves the amount from `party` to the other.
    party: Party = "client"
    # Negative when a remittance reverses an earlier entry.
    amount_cents: Annotated[Integer, Field(ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS)]
    method: Literal["cash", "check", "card", "bankTransfer", "other"] | None = None
    at: Instant
    reference: ShortText | None = None
    note: ShortText | None = None
    voided_at: Instant | None = None
    void_reason: ShortText | None = None


class ClaimFields(RecordFields):
    client_id: RecordId
    form: ClaimForm
    charge_ids: Annotated[list[RecordId], Field(max_length=MAX_CLAIM_LINES)] | None = None
    replaces_claim_id: RecordId | None = None
    frequency: Frequency | None = None
    original_claim_number: ShortText | None = None
    note: ShortText | None = None
    admission_hour: Hour | None = None
    discharge_hour: Hour | None = None
    discharge_status: DischargeStatus | None = None
    status: ClaimStatus = "draft"
    delivery: Literal["queued", "retrying", "held", "sent", "manual"] | None = None
    content: ClaimContent | None = None
    claim_number: ShortText | None = None
    payer_claim_number: ShortText | None = None
    response_text: Text | None = None
    is_denied: Boolean | None = None
    is_replaced: Boolean | None = None
    submitted_at: Instant | None = None

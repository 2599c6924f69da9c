from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pinard.database import Base, JsonArray, JsonObject, UuidColumn
from pinard.sync.models import PracticeScoped, SyncedRecord, build_table_args


class BillingProfile(SyncedRecord):
    """The practice's identifiers. One per practice, with an id derived from the practice's."""

    __tablename__ = "billing_profiles"
    __table_args__ = build_table_args()

    legal_name: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[JsonObject | None]
    tax_id: Mapped[str | None]
    npi: Mapped[str | None]
    taxonomy: Mapped[str | None]
    facility_npi: Mapped[str | None]
    sender_id: Mapped[str | None]
    receiver_id: Mapped[str | None]
    receiver_name: Mapped[str | None]
    file_name_pattern: Mapped[str | None]
    is_test_mode: Mapped[bool | None]


class BillingProvider(SyncedRecord):
    """A provider's identifiers, with an id derived from the user's."""

    __tablename__ = "billing_providers"
    __table_args__ = build_table_args(user_id="users")

    user_id: Mapped[UuidColumn]
    first_name: Mapped[str | None]
    last_name: Mapped[str | None]
    npi: Mapped[str | None]
    taxonomy: Mapped[str | None]


class Payer(SyncedRecord):
    __tablename__ = "payers"
    __table_args__ = build_table_args()

    name: Mapped[str]
    other_names: Mapped[str | None]
    payer_code: Mapped[str | None]
    plan_type: Mapped[str | None]
    address: Mapped[JsonObject | None]
    requires_modifier_th: Mapped[bool | None]


class Fee(SyncedRecord):
    __tablename__ = "fees"
    __table_args__ = build_table_args()

    kind: Mapped[str]
    description: Mapped[str]
    code: Mapped[str | None]
    modifiers: Mapped[str | None]
    revenue_code: Mapped[str | None]
    amount_cents: Mapped[int]
    effective_from: Mapped[date | None]
    effective_to: Mapped[date | None]
    default_for: Mapped[JsonArray | None]
    covered_services: Mapped[JsonArray | None]


class Coverage(SyncedRecord):
    """The policy details that the client record lacks, with an id derived from the client's."""

    __tablename__ = "coverages"
    __table_args__ = build_table_args(client_id="clients")

    client_id: Mapped[UuidColumn]
    group_number: Mapped[str | None]
    authorization_number: Mapped[str | None]
    relationship: Mapped[str | None]
    subscriber_first_name: Mapped[str | None]
    subscriber_last_name: Mapped[str | None]
    subscriber_dob: Mapped[date | None]
    subscriber_sex: Mapped[str | None]
    address: Mapped[JsonObject | None]


class Charge(SyncedRecord):
    __tablename__ = "charges"
    __table_args__ = build_table_args(
        client_id="clients",
        episode_id="episodes",
        visit_id="visits",
        labor_id="labors",
        newborn_id="newborns",
        provider_id="users",
    )

    client_id: Mapped[UuidColumn]
    episode_id: Mapped[UuidColumn | None]
    visit_id: Mapped[UuidColumn | None]
    labor_id: Mapped[UuidColumn | None]
    newborn_id: Mapped[UuidColumn | None]
    provider_id: Mapped[UuidColumn | None]
    service_kind: Mapped[str | None]
    covered_services: Mapped[JsonArray | None]
    service_date: Mapped[date | None]
    description: Mapped[str | None]
    code: Mapped[str | None]
    modifiers: Mapped[str | None]
    revenue_code: Mapped[str | None]
    place_of_service: Mapped[str | None]
    units: Mapped[int | None]
    diagnosis_codes: Mapped[JsonArray | None]
    amount_cents: Mapped[int]
    party: Mapped[str]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]


class Payment(SyncedRecord):
    """Any ledger entry other than a charge: a payment, refund, adjustment or transfer."""

    __tablename__ = "payments"
    __table_args__ = build_table_args(client_id="clients", claim_id="claims")

    client_id: Mapped[UuidColumn]
    claim_id: Mapped[UuidColumn | None]
    kind: Mapped[str]
    party: Mapped[str]
    amount_cents: Mapped[int]
    method: Mapped[str | None]
    at: Mapped[datetime]
    reference: Mapped[str | None]
    note: Mapped[str | None]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]


class Claim(SyncedRecord):
    __tablename__ = "claims"
    __table_args__ = (
        *build_table_args(client_id="clients", replaces_claim_id="claims"),
        UniqueConstraint("practice_id", "claim_number"),
    )

    client_id: Mapped[UuidColumn]
    form: Mapped[str]
    charge_ids: Mapped[JsonArray | None]
    replaces_claim_id: Mapped[UuidColumn | None]
    frequency: Mapped[str | None]
    original_claim_number: Mapped[str | None]
    note: Mapped[str | None]
    admission_hour: Mapped[int | None]
    discharge_hour: Mapped[int | None]
    discharge_status: Mapped[str | None]
    status: Mapped[str]
    delivery: Mapped[str | None]
    content: Mapped[JsonObject | None]
    claim_number: Mapped[str | None]
    payer_claim_number: Mapped[str | None]
    response_text: Mapped[str | None]
    is_denied: Mapped[bool | None]
    is_replaced: Mapped[bool | None]
    submitted_at: Mapped[datetime | None]


class ClaimTransmission(PracticeScoped):
    """The X12 file of one claim. Its `id` is the claim's. It does not sync to devices."""

    __tablename__ = "claim_transmissions"
    __table_args__ = (UniqueConstraint("practice_id", "control_number"), Index(None, "state"))

    control_number: Mapped[int]
    file_name: Mapped[str]
    content: Mapped[str]
    # queued -> staged -> sent; held until an admin releases it; cancelled when never to be sent.
    state: Mapped[str]


class InterchangeCounter(Base):
    """Written only under the practice's write lock."""

    __tablename__ = "interchange_counters"

    practice_id: Mapped[UuidColumn] = mapped_column(
        ForeignKey("practice_counters.practice_id"), primary_key=True
    )
    last_control_number: Mapped[int]

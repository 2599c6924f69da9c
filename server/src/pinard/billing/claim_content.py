"""Everything that a claim states, as the device assembled it at submission.

Most fields are optional so that `find_claim_problems` can name each one that is missing.
"""

from typing import Annotated, Literal

from pydantic import Field

from pinard.practices.schemas import Address
from pinard.schemas import CalendarDate, Integer, RecordId, ShortText
from pinard.sync.definition import RecordFields

MAX_AMOUNT_CENTS = 99_999_999
MAX_CLAIM_LINES = 999

Cents = Annotated[Integer, Field(ge=0, le=MAX_AMOUNT_CENTS)]
Units = Annotated[Integer, Field(ge=1, le=999)]
Hour = Annotated[Integer, Field(ge=0, le=23)]
Codes = Annotated[list[ShortText], Field(max_length=50)]
ClaimForm = Literal["cms1500", "ub04"]
Frequency = Literal["original", "replacement", "void"]
Relationship = Literal["self", "spouse", "child", "other"]
PlanType = Literal["commercial", "medicaid", "medicare", "tricare", "champva"]
PlaceOfService = Literal["11", "12", "25", "21", "10"]
DischargeStatus = Literal["home", "hospital"]
Sex = Literal["female", "male", "intersex", "unknown"]


class ClaimPerson(RecordFields):
    first_name: ShortText | None = None
    last_name: ShortText | None = None
    dob: CalendarDate | None = None
    sex: Sex | None = None
    phone: ShortText | None = None
    address: Address | None = None


class ClaimPractice(RecordFields):
    name: ShortText | None = None
    phone: ShortText | None = None
    address: Address | None = None
    tax_id: ShortText | None = None
    npi: ShortText | None = None
    taxonomy: ShortText | None = None


class ClaimPayer(RecordFields):
    name: ShortText | None = None
    payer_code: ShortText | None = None
    plan_type: PlanType | None = None
    address: Address | None = None


class ClaimProvider(RecordFields):
    user_id: RecordId
    first_name: ShortText | None = None
    last_name: ShortText | None = None
    npi: ShortText | None = None
    taxonomy: ShortText | None = None


class ClaimLine(RecordFields):
    charge_id: RecordId
    service_date: CalendarDate | None = None
    place_of_service: PlaceOfService | None = None
    description: ShortText | None = None
    code: ShortText | None = None
    modifiers: Codes
    revenue_code: ShortText | None = None
    units: Units
    amount_cents: Cents
    diagnosis_codes: Codes
    provider: ClaimProvider | None = None


class ClaimContent(RecordFields):
    form: ClaimForm
    frequency: Frequency
    original_claim_number: ShortText | None = None
    practice: ClaimPractice
    payer: ClaimPayer
    member_id: ShortText | None = None
    group_number: ShortText | None = None
    authorization_number: ShortText | None = None
    relationship: Relationship
    patient: ClaimPerson
    # Absent when `relationship` is "self".
    subscriber: ClaimPerson | None = None
    lmp: CalendarDate | None = None
    note: ShortText | None = None
    admission_hour: Hour | None = None
    discharge_hour: Hour | None = None
    discharge_status: DischargeStatus | None = None
    lines: Annotated[list[ClaimLine], Field(max_length=MAX_CLAIM_LINES)]

    @property
    def total_cents(self) -> int:
        return sum(line.amount_cents for line in self.lines)

    @property
    def diagnosis_codes(self) -> list[str]:
        """The lines' distinct codes in order of first use; the first is the principal one."""
        return list(dict.fromkeys(code for line in self.lines for code in line.diagnosis_codes))


def get_claim_number(claim_id: str) -> str:
    """Return the patient control number (CLM01), as the app's `getClaimNumber` does."""
    return claim_id.replace("-", "")[-14:].upper()

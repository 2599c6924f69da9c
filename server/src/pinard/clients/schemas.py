from typing import Literal, Self

from pydantic import model_validator

from pinard.practices.schemas import Address
from pinard.schemas import Boolean, CalendarDate, RecordId, RequiredText, ShortText, Text
from pinard.sync.definition import RecordFields


class ClientFields(RecordFields):
    type: Literal["prenatal", "primary", "newborn"]
    first_name: ShortText | None = None
    last_name: RequiredText
    name: Text | None = None
    preferred_name: ShortText | None = None
    pronouns: ShortText | None = None
    sex: Literal["female", "male", "intersex", "unknown"] | None = None
    dob: CalendarDate | None = None
    phone: ShortText | None = None
    email: ShortText | None = None
    address: Address | None = None
    emergency_contact_name: ShortText | None = None
    emergency_contact_phone: ShortText | None = None
    mother_client_id: RecordId | None = None
    blood_type: Literal["O+", "O-", "A+", "A-", "B+", "B-", "AB+", "AB-"] | None = None
    has_no_known_allergies: Boolean | None = None
    has_no_prior_pregnancies: Boolean | None = None
    is_inactive: Boolean | None = None
    payer: Literal["self", "insurance"] | None = None
    insurer_name: ShortText | None = None
    member_id: ShortText | None = None
    portal_status: Literal["none", "invited", "completed"] | None = None

    @model_validator(mode="after")
    def derive_name(self) -> Self:
        self.name = " ".join(filter(None, [self.first_name, self.last_name]))
        return self

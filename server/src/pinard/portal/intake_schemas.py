"""What a client sees and sends. Each model lists its fields, so a new column stays private."""

from typing import Annotated, Any, Literal

from pydantic import Field

from pinard.history.answers import HistoryAnswers
from pinard.paperwork.schemas import BoxValues, TemplateBox
from pinard.practices.schemas import Address
from pinard.schemas import (
    ApiModel,
    Boolean,
    CalendarDate,
    Instant,
    Integer,
    RecordId,
    ShortText,
    Text,
)

EntryCollection = Literal["allergies", "medications", "priorPregnancies"]
StepIndex = Annotated[Integer, Field(ge=0, le=100)]


class IntakeDetails(ApiModel):
    """The part of her client record that she can change."""

    preferred_name: ShortText | None = None
    pronouns: ShortText | None = None
    dob: CalendarDate | None = None
    phone: ShortText | None = None
    address: Address | None = None
    emergency_contact_name: ShortText | None = None
    emergency_contact_phone: ShortText | None = None
    has_no_known_allergies: Boolean | None = None
    has_no_prior_pregnancies: Boolean | None = None


class IntakeClient(IntakeDetails):
    type: Literal["prenatal", "primary", "newborn"]
    first_name: ShortText | None = None
    last_name: ShortText
    sex: Literal["female", "male", "intersex", "unknown"] | None = None


class IntakeEntry(ApiModel):
    """An allergy, medication or prior pregnancy: only what keeps her from adding it twice."""

    id: RecordId
    collection: EntryCollection
    # The substance, the medication's name or the pregnancy's year.
    title: str | None = None


class IntakeTemplate(ApiModel):
    id: RecordId
    name: str
    page_count: int
    fields: list[TemplateBox]


class Intake(ApiModel):
    practice_name: str
    client: IntakeClient
    answers: HistoryAnswers
    entries: list[IntakeEntry]
    is_history_due: bool
    history_step_index: int
    # Those that she has yet to sign, in order.
    templates: list[IntakeTemplate]


class SignedCopy(ApiModel):
    id: RecordId
    name: str
    completed_at: Instant


class PortalOverview(ApiModel):
    intake: Intake
    signed_copies: list[SignedCopy]
    timezone: str
    units: Literal["us", "metric"]


class HistoryUpdate(ApiModel):
    """`details` and `answers` are merge patches."""

    details: IntakeDetails | None = None
    answers: HistoryAnswers | None = None
    step_index: StepIndex | None = None
    is_complete: Boolean = False


class NewEntry(ApiModel):
    # Chosen by the browser, so that a retry adds nothing.
    id: RecordId
    collection: EntryCollection
    values: dict[str, Any]


class CreatedEntry(ApiModel):
    id: RecordId


class SigningRequest(ApiModel):
    # Chosen by the browser, so that a retry adds nothing.
    id: RecordId
    template_id: RecordId
    signer_name: Annotated[Text, Field(min_length=1)]
    values: BoxValues

from datetime import date

from sqlalchemy.orm import Mapped

from pinard.database import JsonObject, UuidColumn
from pinard.sync.models import SyncedRecord, build_table_args


class Client(SyncedRecord):
    __tablename__ = "clients"
    __table_args__ = build_table_args(mother_client_id="clients")

    type: Mapped[str]
    first_name: Mapped[str | None]
    last_name: Mapped[str]
    name: Mapped[str | None]
    preferred_name: Mapped[str | None]
    pronouns: Mapped[str | None]
    sex: Mapped[str | None]
    dob: Mapped[date | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[JsonObject | None]
    emergency_contact_name: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]
    mother_client_id: Mapped[UuidColumn | None]
    blood_type: Mapped[str | None]
    has_no_known_allergies: Mapped[bool | None]
    has_no_prior_pregnancies: Mapped[bool | None]
    is_inactive: Mapped[bool | None]
    payer: Mapped[str | None]
    insurer_name: Mapped[str | None]
    member_id: Mapped[str | None]
    portal_status: Mapped[str | None]

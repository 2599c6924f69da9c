from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from pinard.accounts.schemas import LinkTokenText, NewPassword
from pinard.mail.models import MailFailure, MailStatus
from pinard.schemas import ApiModel, Boolean, Instant, RecordId, RequiredText

StaffRole = Literal["provider", "assistant", "admin"]
StaffRoles = Annotated[list[StaffRole], Field(min_length=1, max_length=3)]
Name = Annotated[RequiredText, StringConstraints(strip_whitespace=True)]


class InvitationRequest(ApiModel):
    name: Name
    email: RequiredText
    roles: StaffRoles


class Invitation(ApiModel):
    id: RecordId
    name: str
    email: str
    roles: list[StaffRole]
    expires_at: Instant
    mail_status: MailStatus
    mail_failure: MailFailure | None


class InvitationPreview(ApiModel):
    practice_name: str
    email: str
    roles: list[StaffRole]
    # False when the address already has an account, whose password stays as it is.
    needs_password: bool
    server_url: str


class AcceptInvitationRequest(ApiModel):
    token: LinkTokenText
    password: NewPassword | None = None


class MemberPatch(ApiModel):
    """Absent fields stay unchanged."""

    name: Name | None = None
    roles: StaffRoles | None = None
    is_active: Boolean | None = None


class StaffDevice(ApiModel):
    id: RecordId
    label: str
    # Accurate to a minute.
    last_sync_at: Instant
    revoked_at: Instant | None
    user_names: list[str]


class DevicePatch(ApiModel):
    label: Name

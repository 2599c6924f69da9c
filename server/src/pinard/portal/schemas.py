from typing import Annotated

from pydantic import Field

from pinard.accounts.schemas import NewPassword, Password
from pinard.schemas import TEXT_PATTERN, ApiModel, RecordId, RequiredText
from pinard.sync.commands import CommandRequest

EmailText = Annotated[str, Field(max_length=320, pattern=TEXT_PATTERN)]


class PortalAccessCommand(CommandRequest):
    client_id: RecordId


class PortalInviteCommand(PortalAccessCommand):
    # The address that the author confirmed. Default: the client's current one.
    email: EmailText | None = None


class PortalLinkRequest(ApiModel):
    token: RequiredText


class PortalLinkDetails(ApiModel):
    email: str
    practice_name: str
    has_password: bool


class PortalPasswordRequest(PortalLinkRequest):
    password: NewPassword


class PortalResetRequest(ApiModel):
    email: EmailText


class PortalLoginRequest(PortalResetRequest):
    password: Password


class PortalSessionDetails(ApiModel):
    token: str
    client_name: str
    practice_name: str


class PortalLoginResponse(ApiModel):
    # One for each client whose account has this address and password.
    sessions: list[PortalSessionDetails]

from typing import Annotated

from pydantic import Field

from pinard.roles import Role
from pinard.schemas import TEXT_PATTERN, ApiModel, RecordId, RequiredText

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH, pattern=TEXT_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]
LinkTokenText = Annotated[str, Field(max_length=200, pattern=TEXT_PATTERN)]


class LoginRequest(ApiModel):
    email: Annotated[str, Field(max_length=320, pattern=TEXT_PATTERN)]
    password: Password
    device_key: RequiredText
    device_label: RequiredText


class PracticeSummary(ApiModel):
    id: RecordId
    name: str
    roles: list[Role]


class LoginResponse(ApiModel):
    token: str
    practices: list[PracticeSummary]


class SelectPracticeRequest(ApiModel):
    practice_id: RecordId


class SelectPracticeResponse(ApiModel):
    token: str
    user_id: RecordId
    user_name: str
    device_id: RecordId


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class ForgotPasswordRequest(ApiModel):
    email: RequiredText


class LinkTokenRequest(ApiModel):
    token: LinkTokenText


class ResetPreview(ApiModel):
    email: str


class ResetPasswordRequest(LinkTokenRequest):
    password: NewPassword

from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from pinard.roles import Role
from pinard.schemas import Instant, Integer, RequiredText, ShortText, Text, TimeOfDay
from pinard.sync.definition import RecordFields

get_timezone_names = cache(available_timezones)


def check_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("expected an IANA time zone name, such as America/Chicago")
    return name


Minutes = Annotated[Integer, Field(ge=1, le=60)]


class Address(RecordFields):
    street: ShortText | None = None
    city: ShortText | None = None
    state: ShortText | None = None
    postal_code: ShortText | None = None


class PracticeFields(RecordFields):
    name: RequiredText
    timezone: Annotated[ShortText, AfterValidator(check_timezone)]
    address: Address | None = None
    on_call_phone: ShortText | None = None
    quiet_start: TimeOfDay | None = None
    quiet_end: TimeOfDay | None = None
    units: Literal["us", "metric"] | None = None
    lock_timeout_minutes: Minutes | None = None
    active_heart_tones_minutes: Minutes | None = None
    pushing_heart_tones_minutes: Minutes | None = None


class UserFields(RecordFields):
    name: RequiredText
    email: Text
    roles: list[Role]
    alert_email: ShortText | None = None
    deactivated_at: Instant | None = None


class DeviceFields(RecordFields):
    label: RequiredText
    revoked_at: Instant | None = None

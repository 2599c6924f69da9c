from typing import Literal

from pinard.schemas import Boolean, Instant, RecordId, RequiredText, ShortText
from pinard.sync.definition import RecordFields


class ReminderFields(RecordFields):
    """A reminder that staff added, or what they did with one that the schedule suggested."""

    client_id: RecordId | None = None
    kind: Literal["visit", "lab", "document", "rhImmuneGlobulin", "other"] | None = None
    text: RequiredText
    due_at: Instant
    done: Boolean | None = None
    done_at: Instant | None = None
    resolution: Literal["given", "declined", "handedOver", "notNeeded"] | None = None
    # For a suggestion: the record that it follows from, and the schedule rule.
    source_id: RecordId | None = None
    rule: ShortText | None = None
    # Staff chose `due_at`, so it no longer follows the schedule.
    is_rescheduled: Boolean | None = None

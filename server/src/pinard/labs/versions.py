"""Decides which version of an observation is current."""

from pinard.sync.definition import Document

CONTENT_FIELDS = ("value", "unit", "referenceRange", "flag", "rawFlag", "status", "notes")
STATUS_RANKS = {"preliminary": 0, None: 1, "final": 1, "corrected": 2}
WITHOUT_VALUE_STATUSES = frozenset({"notObtained", "deleted", "wrongPatient"})


def is_newer_version(incoming: Document, current: Document) -> bool:
    """Files arrive in any order, so the status decides first, then the lab's report time."""
    incoming_status, current_status = incoming.get("status"), current.get("status")
    if (incoming_status == "preliminary") != (current_status == "preliminary"):
        return current_status == "preliminary"
    incoming_rank, current_rank = (
        STATUS_RANKS.get(incoming_status),
        STATUS_RANKS.get(current_status),
    )
    if incoming_rank is not None and current_rank is not None and incoming_rank != current_rank:
        return incoming_rank > current_rank
    incoming_time, current_time = incoming.get("reportedAt"), current.get("reportedAt")
    if incoming_time and current_time and incoming_time != current_time:
        return bool(incoming_time > current_time)
    # Without times, the later arrival wins, but only a correction undoes a withdrawal.
    return current_rank is not None or incoming_rank is None or incoming_status == "corrected"


def is_repeat(incoming: Document, stored: Document, *, is_current: bool) -> bool:
    """Whether `incoming` adds nothing to the stored version `stored` of its observation.

    A later report can return to a superseded value, which then is a new version.
    """
    if any(incoming.get(field) != stored.get(field) for field in CONTENT_FIELDS):
        return False
    is_same_issue = incoming.get("reportedAt") == stored.get("reportedAt")
    return not (stored.get("isSuperseded") and is_current) or is_same_issue


def calculate_severity(current_results: list[Document]) -> str | None:
    standing = [
        item for item in current_results if item.get("status") not in WITHOUT_VALUE_STATUSES
    ]
    if any(result.get("isCritical") for result in standing):
        return "critical"
    return "abnormal" if any(result.get("flag", "N") != "N" for result in standing) else None

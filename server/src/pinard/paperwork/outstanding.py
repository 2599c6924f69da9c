"""Which documents a client has yet to sign. The app's rule shares test-cases/paperwork.json."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from pinard.sync.definition import Document

# How long before a pregnancy is opened its paperwork can have been completed.
EARLY_PAPERWORK_WINDOW = timedelta(days=90)


class OutstandingDocument(NamedTuple):
    template: Document
    request: Document | None


@dataclass(frozen=True)
class PaperworkRecords:
    """One client's live records, oldest first, and the practice's templates."""

    client: Document
    episodes: list[Document]
    requests: list[Document]
    documents: list[Document]
    templates: list[Document]

    @property
    def active_episode(self) -> Document | None:
        return next((item for item in reversed(self.episodes) if item["status"] == "active"), None)


def is_paperwork_current(
    records: PaperworkRecords, *, episode_id: str | None, completed_at: str
) -> bool:
    """Whether paperwork covers the active pregnancy.

    Paperwork without an episode belongs to the next pregnancy that is opened.
    """
    episode = records.active_episode
    if episode is None or episode_id is not None:
        return episode is None or episode_id == episode["id"]
    has_episode_between = any(
        completed_at < other["createdAt"] < episode["createdAt"] for other in records.episodes
    )
    lead = datetime.fromisoformat(episode["createdAt"]) - datetime.fromisoformat(completed_at)
    return lead <= EARLY_PAPERWORK_WINDOW and not has_episode_between


def is_due_at_intake(records: PaperworkRecords, template: Document) -> bool:
    return (
        template["purpose"] == "intake"
        and not records.client.get("isInactive")
        and records.client["type"] in template["clientTypes"]
        and not any(
            document["templateId"] == template["id"]
            and is_paperwork_current(
                records, episode_id=document.get("episodeId"), completed_at=document["completedAt"]
            )
            for document in records.documents
        )
    )


def list_outstanding_documents(records: PaperworkRecords) -> list[OutstandingDocument]:
    resolved_ids = {document.get("requestId") for document in records.documents}
    requests_by_template = {
        request["templateId"]: request
        for request in reversed(records.requests)
        if request["id"] not in resolved_ids
    }
    return [
        OutstandingDocument(template, requests_by_template.get(template["id"]))
        for template in sorted(records.templates, key=lambda item: (item["order"], item["id"]))
        if template["active"]
        and (template["id"] in requests_by_template or is_due_at_intake(records, template))
    ]

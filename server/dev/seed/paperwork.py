"""Consent templates, and the signatures of every pregnant client but the newest."""

from dev.seed.clients import PRENATAL_CLIENTS
from dev.seed.consent_pdf import build_boxes, build_consent_pdf
from dev.seed.writer import SeedWriter
from pinard.files.models import StoredFile
from pinard.files.storage import store_file
from pinard.identifiers import create_id
from pinard.paperwork.pdf import PDF_CONTENT_TYPE

UNSIGNED_CLIENTS = ("Marisol Reyes", "Elena Petrova", "Josie Lindqvist")
# The others signed on paper, which keeps the seed from writing a file for each.
KIOSK_CLIENT = "Priya Raman"
INTAKE_TEXTS = {
    "Privacy notice": (
        "We keep a record of the care that you receive, and use it to plan your care, to work "
        "with the hospitals and laboratories that you choose, and to bill your insurer.",
        "You can ask to see your record, to have a copy of it, or to have it corrected. We share "
        "it with nobody else without your written permission, unless the law requires us to.",
    ),
    "Informed consent": (
        "Our midwives care for healthy people through pregnancy, birth and the first six weeks. "
        "They carry oxygen and medicines for bleeding, and are trained in newborn resuscitation.",
        "Some complications can only be treated in a hospital, and the time that it takes to get "
        "there can affect the outcome. If your midwife advises a transfer, she will explain why.",
        "You can accept or decline any test or treatment, and change your mind at any time.",
    ),
    "Fee agreement": (
        "The global fee covers prenatal visits, attendance at the birth and postpartum visits. "
        "Laboratory tests and ultrasound scans are billed by those who perform them.",
        "We bill your insurer for you. Any balance is due by the 36th week of pregnancy.",
    ),
}
REQUEST_TEXTS = {
    "Refusal of recommended care": (
        "My midwife has explained the test or treatment that she recommends, its benefits, its "
        "risks and the alternatives. I have decided to decline it.",
    ),
}


def store_pdf(writer: SeedWriter, content: bytes, client_id: str | None = None) -> StoredFile:
    return store_file(
        writer.batch.session,
        writer.context.settings,
        practice_id=writer.batch.practice_id,
        file_id=create_id(),
        content=content,
        content_type=PDF_CONTENT_TYPE,
        client_id=client_id,
    )


def seed_paperwork(writer: SeedWriter) -> None:
    for order, (name, paragraphs) in enumerate((INTAKE_TEXTS | REQUEST_TEXTS).items()):
        template = {
            "name": name,
            "fileId": store_pdf(writer, build_consent_pdf(name, paragraphs)).id,
            "pageCount": 1,
            "fields": build_boxes(),
            "active": True,
            "order": order,
            "purpose": "intake" if name in INTAKE_TEXTS else "onRequest",
            "clientTypes": ["prenatal"],
        }
        template_id = writer.save("documentTemplates", template)
        if name in INTAKE_TEXTS:
            seed_signatures(writer, template_id, name)


def seed_signatures(writer: SeedWriter, template_id: str, template_name: str) -> None:
    gestation_days = dict(PRENATAL_CLIENTS)
    for name, episode_id in writer.episode_ids.items():
        if name in UNSIGNED_CLIENTS:
            continue
        at = writer.get_instant(days_ago=gestation_days.get(name, 280) - 56)
        document = {
            "clientId": writer.client_ids[name],
            "episodeId": episode_id,
            "templateId": template_id,
            "name": template_name,
            "outcome": "paper",
            "source": "staff",
            "completedAt": at,
        }
        if name == KIOSK_CLIENT:
            content = build_consent_pdf(template_name, INTAKE_TEXTS[template_name], name)
            file = store_pdf(writer, content, writer.client_ids[name])
            document |= {"outcome": "signed", "source": "kiosk", "signerName": name}
            document |= {"fileId": file.id, "sha256": file.sha256}
        writer.save("signedDocuments", document, at=at)

from dev.canned_labs import build_pdf
from dev.seed.writer import SeedWriter
from pinard.files.storage import store_file
from pinard.identifiers import create_id

ULTRASOUND_FINDINGS = (
    "Single live intrauterine pregnancy, cephalic.",
    "Biometry agrees with dates. Anatomy survey without abnormal findings.",
    "Placenta posterior, clear of the internal os. Amniotic fluid normal.",
)


def seed_files(writer: SeedWriter) -> None:
    for name in ("Marisol Reyes", "Nadia Okafor"):
        content = build_pdf(
            ["Capitol Imaging: obstetric ultrasound", f"Patient: {name}", "", *ULTRASOUND_FINDINGS]
        )
        file = store_file(
            writer.batch.session,
            writer.context.settings,
            practice_id=writer.batch.practice_id,
            file_id=create_id(),
            content=content,
            content_type="application/pdf",
            client_id=writer.client_ids[name],
        )
        writer.save(
            "attachments",
            {
                "clientId": file.client_id,
                "fileId": file.id,
                "name": "Anatomy scan",
                "category": "ultrasound",
                "contentType": file.content_type,
                "sizeBytes": file.size_bytes,
            },
            at=writer.get_instant(days_ago=80),
        )

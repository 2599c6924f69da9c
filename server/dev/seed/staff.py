"""Sessions for the seeded devices, and reads and disclosures for the audit log."""

from datetime import timedelta

from dev.seed.writer import SeedWriter
from pinard.accounts.service import start_session
from pinard.identifiers import create_id
from pinard.sync.definition import RecordKey


def seed_staff(writer: SeedWriter) -> None:
    batch = writer.batch
    batch.flush()
    for author, idle_time in (
        (writer.owner, timedelta(minutes=4)),
        (writer.colleague, timedelta(hours=20)),
    ):
        auth_session = start_session(
            batch.session,
            account_id=str(author.user_id),
            device_key_hash=create_id(),
            device_label="Tablet",
            practice_id=batch.practice_id,
            device_id=author.device_id,
        )
        auth_session.last_used_at = writer.now - idle_time
    for index, client_id in enumerate(list(writer.client_ids.values())[:4]):
        batch.append_event(
            event_id=create_id(),
            action="view",
            key=RecordKey("clients", client_id),
            client_id=client_id,
            author=writer.colleague,
            at=writer.get_instant(days_ago=1, minutes_ago=index * 35),
        )

"""Reminders that staff added, and the suggestions that they have completed."""

from datetime import datetime
from zoneinfo import ZoneInfo

from dev.seed.clients import PRENATAL_CLIENTS
from dev.seed.writer import TIMEZONE, SeedWriter
from pinard.identifiers import derive_id
from pinard.records import get_document
from pinard.schemas import format_instant

# Rule, kind, text and the gestational day on which it was done.
COMPLETED_SUGGESTIONS = (
    ("initialLabs", "lab", "Initial prenatal labs", 58),
    ("anatomyScan", "lab", "Anatomy scan (18 to 22 weeks)", 140),
    ("glucoseScreen", "lab", "Glucose screen and blood count (24 to 28 weeks)", 182),
    ("rhAt28Weeks", "rhImmuneGlobulin", "Rh immune globulin at 28 weeks", 203),
)
# Client, kind, text, days from today and time.
ADDED_REMINDERS = (
    ("Nadia Okafor", "other", "Drop off the birth pool", -1, "16:00"),
    ("Lena Brandt", "visit", "Recheck blood pressure", 1, "10:30"),
    (
        "Hannah Yoder",
        "rhImmuneGlobulin",
        "Rh immune globulin within 72 hours of her fall",
        0,
        "12:00",
    ),
    (None, "other", "Refill the oxygen tank", 0, "17:00"),
)


def get_local_instant(writer: SeedWriter, days_ahead: int, time: str = "09:00") -> str:
    local_time = datetime.fromisoformat(f"{writer.get_date(days_ago=-days_ahead)}T{time}")
    return format_instant(local_time.replace(tzinfo=ZoneInfo(TIMEZONE)))


def seed_reminders(writer: SeedWriter) -> None:
    for name, gestation_days in PRENATAL_CLIENTS:
        client_id, episode_id = writer.client_ids[name], writer.episode_ids[name]
        is_rh_positive = get_document(writer.batch, "clients", client_id)["bloodType"].endswith("+")
        for rule, kind, text, done_day in COMPLETED_SUGGESTIONS:
            is_dose = kind == "rhImmuneGlobulin"
            if done_day >= gestation_days or (is_dose and is_rh_positive):
                continue
            done_at = get_local_instant(writer, done_day - gestation_days)
            reminder = {"clientId": client_id, "sourceId": episode_id, "rule": rule, "kind": kind}
            completion = {
                "done": True,
                "doneAt": done_at,
                "resolution": "given" if is_dose else None,
            }
            writer.save(
                "reminders",
                reminder | completion | {"text": text, "dueAt": done_at},
                record_id=derive_id(episode_id, f"reminder:{rule}"),
                at=done_at,
            )
    for client_name, kind, text, days_ahead, time in ADDED_REMINDERS:
        due_at = get_local_instant(writer, days_ahead, time)
        owner_id = writer.client_ids[client_name] if client_name else None
        writer.save(
            "reminders", {"clientId": owner_id, "kind": kind, "text": text, "dueAt": due_at}
        )

"""Writes the records of one birth, with the ids that the app derives."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from dev.seed.writer import TIMEZONE, SeedWriter
from pinard.identifiers import derive_id
from pinard.labor.newborn_schemas import NewbornExam
from pinard.sync.definition import Document

APGAR_SIGNS = ("color", "heartRate", "reflex", "tone", "breathing")
NORMAL_EXAM = {name: "normal" for name in NewbornExam.model_fields if name != "findings"}
MINUTES_PER_DAY = 24 * 60


def build_apgar(subscores: str) -> Document:
    return dict(zip(APGAR_SIGNS, map(int, subscores), strict=True))


@dataclass
class BirthWriter:
    """Times are minutes relative to an origin, such as the birth; negative ones precede it."""

    writer: SeedWriter
    name: str
    origin_minutes_ago: int

    def __post_init__(self) -> None:
        self.client_id = self.writer.client_ids[self.name]
        self.episode_id = self.writer.episode_ids[self.name]
        self.labor_id = derive_id(self.episode_id, "labor:0")
        self.parent_ids = {"clientId": self.client_id, "episodeId": self.episode_id}
        self.entry_ids: list[str] = []

    def get_instant(self, minute: int) -> str:
        return self.writer.get_instant(minutes_ago=self.origin_minutes_ago - minute)

    def get_date(self, minute: int) -> str:
        instant = datetime.fromisoformat(self.get_instant(minute))
        return instant.astimezone(ZoneInfo(TIMEZONE)).date().isoformat()

    def save(self, collection: str, record_id: str, minute: int, values: Document) -> str:
        return self.writer.save(
            collection, self.parent_ids | values, record_id=record_id, at=self.get_instant(minute)
        )

    def save_labor(self, minute: int, **values: object) -> None:
        self.save("labors", self.labor_id, minute, values)

    def add_entry(self, minute: int, kind: str, **values: object) -> None:
        at = self.get_instant(minute)
        entry = self.parent_ids | {"laborId": self.labor_id, "kind": kind, "at": at} | values
        author = self.writer.colleague if len(self.entry_ids) % 3 == 2 else None
        self.entry_ids.append(self.writer.save("laborEntries", entry, author=author, at=at))

    def add_stages(self, **minutes_by_stage: int) -> None:
        for stage, minute in minutes_by_stage.items():
            self.add_entry(minute, "stage", stage=stage)

    def add_heart_tones(self, rates_by_minute: dict[int, int], baby: str = "A") -> None:
        for minute, rate in rates_by_minute.items():
            self.add_entry(minute, "heartTones", fhr=rate, baby=baby)

    def add_newborn(self, minute: int, values: Document, birth_order: int = 1) -> str:
        """Record a baby and, when it has a first name, its client."""
        newborn_id = derive_id(self.episode_id, f"newborn:{birth_order}")
        birth_at = self.get_instant(minute)
        newborn = {"birthOrder": birth_order, "birthAt": birth_at} | values
        if first_name := values.get("firstName"):
            last_name = self.name.split(" ", 1)[1]
            client = {
                "type": "newborn",
                "firstName": first_name,
                "lastName": last_name,
                "sex": values["sex"],
                "dob": self.get_date(minute),
                "motherClientId": self.client_id,
            }
            child_id = self.writer.save(
                "clients", client, record_id=derive_id(newborn_id, "client"), at=birth_at
            )
            self.writer.client_ids[f"{first_name} {last_name}"] = child_id
            newborn["childClientId"] = child_id
        return self.save("newborns", newborn_id, minute, newborn)

    def add_checklist_item(self, newborn_id: str, minute: int, item: str, **values: object) -> None:
        at = self.get_instant(minute)
        record = {"clientId": self.client_id, "newbornId": newborn_id, "item": item, "at": at}
        self.writer.save(
            "newbornChecklistItems",
            record | {"status": "done"} | values,
            record_id=derive_id(newborn_id, f"checklist:{item}"),
            at=at,
        )

    def add_postpartum_record(self, minute: int, values: Document) -> None:
        record_id = derive_id(self.labor_id, "postpartum")
        self.save("postpartumRecords", record_id, minute, {"laborId": self.labor_id} | values)

    def add_transfer(self, minute: int, values: Document) -> str:
        transfer = {"decidedAt": self.get_instant(minute), "destination": "Capital Medical Center"}
        transfer_id = derive_id(values.get("newbornId", self.episode_id), "transfer:0")
        return self.save("transfers", transfer_id, minute, transfer | values)

    def add_hospital_birth(self, transfer_id: str, mode: str, newborn: Document) -> None:
        """Record a birth in hospital at the origin."""
        outcome = {
            "transferId": transfer_id,
            "place": "Capital Medical Center",
            "attendant": "Dr. Helen Marsh",
            "birthAt": self.get_instant(0),
            "birthMode": mode,
            "babyCount": 1,
            "complications": ["none"],
        }
        self.save("hospitalOutcomes", derive_id(transfer_id, "outcome"), 20, outcome)
        self.add_newborn(0, {"isAttendedElsewhere": True, "birthMode": mode} | newborn)

    def set_outcome(self, outcome: str, minute: int, *, is_closed: bool = False) -> None:
        values = {
            "status": "closed" if is_closed else outcome,
            "outcome": outcome,
            "outcomeDate": self.get_date(minute),
        }
        self.writer.save("episodes", values, record_id=self.episode_id, at=self.get_instant(minute))

    def sign_labor(self, minute: int, status: str) -> None:
        self.save_labor(minute, status=status, signedOff=True, signedEntryIds=self.entry_ids)

"""Finds the client of a report: one whose identifier, last name and birth date all agree."""

import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from typing import Literal

from sqlalchemy.orm import Session

from pinard.clients.models import Client
from pinard.labs.hl7.types import Patient
from pinard.sync.documents import select_scoped

UnmatchedCause = Literal[
    "labUnknownPatient", "labNoIdentifier", "labIdentityMismatch", "labUpdated"
]

# Lab systems hold at most 20 characters, so the requisition prints the random end of the id.
LAB_CLIENT_ID_LENGTH = 12
MAX_SUGGESTION_COUNT = 5
# HL7 senders transliterate to ASCII, and these letters have no decomposition.
TRANSLITERATIONS = str.maketrans({"đ": "d", "ł": "l", "ø": "o", "æ": "ae", "\u0131": "i"})


@dataclass(frozen=True)
class Candidate:
    id: str
    last_name: str
    first_name: str
    dob: str | None
    mother_id: str | None


@dataclass(frozen=True)
class Unmatched:
    cause: UnmatchedCause
    suggested_client_ids: list[str]


def normalize_text(text: str | None) -> str:
    """Keep only letters and digits, without case or accents."""
    decomposed = unicodedata.normalize("NFKD", (text or "").casefold().translate(TRANSLITERATIONS))
    return "".join(filter(str.isalnum, decomposed))


def get_lab_client_id(client_id: str) -> str:
    return normalize_text(client_id)[-LAB_CLIENT_ID_LENGTH:].upper()


class ClientIndex:
    """The practice's clients, loaded once for many reports."""

    def __init__(self, session: Session, practice_id: str) -> None:
        self._by_identifier: dict[str, list[Candidate]] = defaultdict(list)
        self._by_last_name: dict[str, list[Candidate]] = defaultdict(list)
        self._by_dob: dict[str | None, list[Candidate]] = defaultdict(list)
        statement = (
            select_scoped(Client, practice_id)
            .with_only_columns(
                Client.id, Client.last_name, Client.first_name, Client.dob, Client.mother_client_id
            )
            .where(Client.deleted_at.is_(None))
        )
        for client_id, last_name, first_name, dob, mother_id in session.execute(statement):
            candidate = Candidate(
                client_id,
                normalize_text(last_name),
                normalize_text(first_name),
                dob.isoformat() if dob else None,
                mother_id,
            )
            identifier = client_id.replace("-", "")
            self._by_identifier[identifier].append(candidate)
            self._by_identifier[identifier[-LAB_CLIENT_ID_LENGTH:]].append(candidate)
            self._by_last_name[candidate.last_name].append(candidate)
            self._by_dob[candidate.dob].append(candidate)

    def find_identified(self, patient: Patient, order_client_ids: list[str]) -> list[Candidate]:
        """`order_client_ids` are the clients who have an order with the report's order number."""
        return list(
            dict.fromkeys(
                candidate
                for identifier in (*order_client_ids, *patient.identifiers)
                for candidate in self._by_identifier.get(normalize_text(identifier), ())
            )
        )

    def match_patient(self, patient: Patient, order_client_ids: list[str]) -> str | Unmatched:
        identified = self.find_identified(patient, order_client_ids)
        last_name = normalize_text(patient.last_name)
        same_birthday = self._by_dob.get(patient.dob, []) if patient.dob else []
        agreeing = [item for item in same_birthday if last_name and item.last_name == last_name]
        if len(identified) == 1 and identified[0] in agreeing:
            return identified[0].id

        mother_ids = self._find_named_ids(patient.mother_last_name, patient.mother_first_name)
        first_name = normalize_text(patient.first_name)
        suggestions = [
            *(item.id for item in identified + agreeing),
            *(item.id for item in same_birthday if item.mother_id in mother_ids),
            *self._find_named_ids(patient.last_name, patient.first_name),
            *(item.id for item in same_birthday if first_name and item.first_name == first_name),
        ]
        cause: UnmatchedCause = "labUnknownPatient"
        if identified:
            cause = "labIdentityMismatch"
        elif agreeing:
            cause = "labNoIdentifier"
        return Unmatched(cause, list(dict.fromkeys(suggestions))[:MAX_SUGGESTION_COUNT])

    def _find_named_ids(self, last_name: str, first_name: str) -> list[str]:
        candidates = self._by_last_name.get(normalize_text(last_name), []) if last_name else []
        return [item.id for item in candidates if item.first_name == normalize_text(first_name)]

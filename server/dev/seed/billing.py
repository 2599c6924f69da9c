"""A fee schedule, payers, packages and claims in each state. Fees and identifiers are invented."""

from collections.abc import Callable
from datetime import datetime
from zoneinfo import ZoneInfo

from dev.clearinghouse_replies import (
    ReceivedClaim,
    read_claim,
    write_remittance,
    write_status_report,
)
from dev.seed.writer import TIMEZONE, SeedWriter
from pinard.billing.commands import SubmitClaimCommand
from pinard.billing.models import ClaimTransmission
from pinard.billing.posting import post_replies
from pinard.billing.submission import submit_claim
from pinard.billing.x12.reply_reader import read_replies
from pinard.identifiers import create_id, derive_id
from pinard.records import get_document
from pinard.sync.definition import Document
from pinard.sync.documents import find_documents
from pinard.visits.collections import VISITS
from pinard.visits.models import Visit

PRACTICE = {
    "phone": "3605550100",
    "taxId": "911234567",
    "npi": "1234567893",
    "taxonomy": "176B00000X",
    "address": {
        "street": "410 River Road",
        "city": "Olympia",
        "state": "WA",
        "postalCode": "985011234",
    },
}
LEGAL_NAME = "Riverbend Midwifery LLC"
PAYER = {
    "name": "Cascade Health Plan",
    "payerCode": "91001",
    "planType": "commercial",
    "address": {"street": "PO Box 9100", "city": "Seattle", "state": "WA", "postalCode": "98111"},
}
PRENATAL_FEE: Document = {"description": "Prenatal visit", "code": "99213", "amountCents": 16500}
# Description, code, cents and the kinds of service for which it is the default.
OTHER_FEES = (
    ("Labor care", "59080", 110000, ["labor"]),
    ("Birth", "59431", 240000, ["birth"]),
    ("Newborn exam at birth", "99461", 25000, ["newborn"]),
    ("Postpartum visit", "99214", 21000, ["postpartumMother"]),
    ("Infant visit", "99391", 17500, ["postpartumInfant"]),
    ("Primary care visit", "99213", 15000, ["primary"]),
    ("Blood draw", "36415", 2000, None),
)
PACKAGE: Document = {
    "description": "Complete midwifery care",
    "amountCents": 520000,
    "coveredServices": ["prenatal", "labor", "birth", "postpartumMother"],
}
# Client, days since the package was charged, and cents paid.
PACKAGE_CLIENTS = (
    ("Linh Nguyễn", 200, 400000),
    ("Maeve O'Brien", 75, 250000),
    ("Hannah Yoder", 50, 150000),
    ("Imani Carter", 20, 50000),
    ("Chloe Bergstrom", 130, 520000),
    ("Willa Redcloud", 100, 520000),
)
CLAIM_REPLIES: dict[str, Callable[[ReceivedClaim], str]] = {
    "Marisol Reyes": write_remittance,
    "Priya Raman": lambda claim: write_status_report(claim, "A7:164:IL"),
    "Yuki Tanaka": write_status_report,
    "Sofía Sánchez": lambda claim: write_remittance(claim, "4", {"CO*197": claim.total_cents}),
}


def seed_billing(writer: SeedWriter) -> None:
    providers = seed_settings(writer)
    for name, days_ago, paid_cents in PACKAGE_CLIENTS:
        seed_package(writer, name, days_ago, paid_cents)
    for index, name in enumerate([*CLAIM_REPLIES, "Noor Haddad"]):
        coverage = {"payer": "insurance", "insurerName": PAYER["name"]}
        if name in CLAIM_REPLIES:
            coverage["memberId"] = f"CHP{48210377 + index * 1013}"
        writer.save("clients", coverage, record_id=writer.client_ids[name])
    writer.batch.flush()
    for name, write_reply in CLAIM_REPLIES.items():
        claim_id = seed_claim(writer, name, providers)
        key = (writer.batch.practice_id, claim_id)
        writer.batch.flush()
        received = read_claim(writer.batch.session.get_one(ClaimTransmission, key).content)
        post_replies(writer.batch, read_replies(write_reply(received)))


def seed_settings(writer: SeedWriter) -> dict[str, Document]:
    """Return the providers' identifiers by user id."""
    interchange = {"senderId": "RIVERBEND", "receiverId": "FAKEHOUSE", "legalName": LEGAL_NAME}
    profile_id = derive_id(writer.batch.practice_id, "billingProfile")
    writer.save("billingProfiles", PRACTICE | interchange, record_id=profile_id)
    typed_values = {"phone": "(360) 555-0100", "address": {"postalCode": "98501-1234"}}
    writer.save("billingProfiles", typed_values, record_id=profile_id)
    writer.save("payers", PAYER)
    medicaid = {"name": "Evergreen Medicaid", "payerCode": "77045", "planType": "medicaid"}
    writer.save("payers", {**medicaid, "requiresModifierTh": True})
    writer.save("fees", PRENATAL_FEE | {"defaultFor": ["prenatal"]})
    writer.save("fees", PACKAGE | {"kind": "package"})
    facility_fee = {"description": "Birth center stay", "revenueCode": "0724"}
    writer.save("fees", {**facility_fee, "amountCents": 300000})
    for description, code, cents, kinds in OTHER_FEES:
        fee = {"description": description, "code": code, "amountCents": cents, "defaultFor": kinds}
        writer.save(
            "fees", fee | {"effectiveFrom": "2027-01-01" if code.startswith("59") else None}
        )

    providers = {}
    for author, npi in ((writer.owner, "1999999984"), (writer.colleague, "1245319599")):
        user_id = str(author.user_id)
        first_name, last_name = get_document(writer.batch, "users", user_id)["name"].split()
        provider = {"userId": user_id, "firstName": first_name, "lastName": last_name}
        providers[user_id] = provider | {"npi": npi, "taxonomy": "176B00000X"}
        record_id = derive_id(user_id, "billingProvider")
        writer.save("billingProviders", providers[user_id], record_id=record_id)
    return providers


def seed_package(writer: SeedWriter, name: str, days_ago: int, paid_cents: int) -> None:
    client_id = writer.client_ids[name]
    writer.save("clients", {"payer": "self"}, record_id=client_id)
    charge = {"clientId": client_id, "episodeId": writer.episode_ids[name], "units": 1}
    writer.save("charges", PACKAGE | charge | {"serviceDate": writer.get_date(days_ago=days_ago)})
    for divisor, method in ((1, "check"), (3, "bankTransfer")):
        payment = {"clientId": client_id, "method": method, "amountCents": paid_cents // 2}
        writer.save("payments", payment | {"at": writer.get_instant(days_ago=days_ago // divisor)})


def seed_claim(writer: SeedWriter, name: str, providers: dict[str, Document]) -> str:
    """Submit one claim for the client's early prenatal visits; the latest stays unbilled."""
    batch, client_id = writer.batch, writer.client_ids[name]
    conditions = Visit.client_id == client_id, Visit.kind == "prenatal"
    lines = []
    for visit in find_documents(batch.session, VISITS, batch.practice_id, *conditions)[:-1][:7]:
        week = visit["gestationalAgeDays"] // 7
        date = datetime.fromisoformat(visit["date"]).astimezone(ZoneInfo(TIMEZONE)).date()
        service = PRENATAL_FEE | {
            "serviceDate": date.isoformat(),
            "placeOfService": "11",
            "units": 1,
            "diagnosisCodes": [f"Z34.0{min(week // 14 + 1, 3)}", f"Z3A.{week:02}"],
        }
        source = {"clientId": client_id, "episodeId": visit["episodeId"], "visitId": visit["id"]}
        billing = {"serviceKind": "prenatal", "party": "insurer", "providerId": visit["createdBy"]}
        charge_id = writer.save("charges", service | source | billing)
        provider = providers[visit["createdBy"]]
        lines.append(service | {"chargeId": charge_id, "modifiers": [], "provider": provider})

    client = get_document(batch, "clients", client_id)
    content = {
        "form": "cms1500",
        "frequency": "original",
        "practice": PRACTICE | {"name": LEGAL_NAME},
        "payer": PAYER,
        "memberId": client["memberId"],
        "relationship": "self",
        "patient": {key: client[key] for key in ("firstName", "lastName", "dob", "sex", "address")},
        "lines": lines,
    }
    claim_id = writer.save("claims", {"clientId": client_id, "form": "cms1500"})
    command = {"id": create_id(), "claimId": claim_id, "content": content}
    submit_claim(batch, SubmitClaimCommand.model_validate(command), writer.owner)
    return claim_id

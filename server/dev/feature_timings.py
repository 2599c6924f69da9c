"""Times the lab import and claim submission for `npm run bench`, and prints JSON."""

import json
from collections.abc import Callable
from contextlib import closing
from pathlib import Path
from random import Random
from statistics import median
from tempfile import TemporaryDirectory
from time import perf_counter

import typer

from dev.canned_labs import build_blood_count, build_oru_message
from dev.databases import create_temporary_database
from dev.seed.practices import seed_practice
from dev.settings import SERVER_DIRECTORY, DevSettings
from pinard.billing.commands import SubmitClaimCommand
from pinard.billing.submission import submit_claim
from pinard.context import AppContext, create_context
from pinard.identifiers import create_id, derive_id
from pinard.labs.importer import import_lab_file
from pinard.labs.matching import get_lab_client_id
from pinard.migrations.runner import upgrade_database
from pinard.records import save_record
from pinard.sync.batch import open_write_batch
from pinard.sync.definition import Document
from pinard.sync.mutation import SERVER_AUTHOR

ROUND_COUNT = 3
CLAIM_CASES_PATH = SERVER_DIRECTORY.parent / "test-cases" / "claims.json"
UNMATCHED_FRACTION = 0.05


def measure_ms(work: Callable[[], object]) -> float:
    start = perf_counter()
    work()
    return (perf_counter() - start) * 1000


def create_clients(
    context: AppContext, practice_id: str, random: Random, client_count: int
) -> dict[str, Document]:
    clients: dict[str, Document] = {
        create_id(): {
            "type": "prenatal",
            "firstName": f"First{index}",
            "lastName": f"Last{random.randrange(client_count)}",
            "dob": f"{random.randint(1980, 2004)}-{random.randint(1, 12):02}-15",
        }
        for index in range(client_count)
    }
    with open_write_batch(context, practice_id) as batch:
        for client_id, client in clients.items():
            save_record(batch, "clients", client_id, client)
    return clients


def measure_lab_import_ms(
    context: AppContext,
    practice_id: str,
    random: Random,
    clients: dict[str, Document],
    message_count: int,
) -> float:
    """Import one file of blood counts, five results each. Some lack the client's identifier."""
    content = b"".join(
        build_oru_message(
            clients[client_id],
            {"CBC": build_blood_count(random.randint(95, 140) / 10)},
            client_identifier=(
                "" if random.random() < UNMATCHED_FRACTION else get_lab_client_id(client_id)
            ),
            accession=create_id()[-12:],
        )
        for client_id in random.choices(list(clients), k=message_count)
    )

    def import_file() -> None:
        summary = import_lab_file(context, practice_id, "results.hl7", content)
        if (report_count := len(summary.changed_report_ids)) != message_count:
            raise RuntimeError(f"filed {report_count=} of {message_count=}")

    return measure_ms(import_file)


def measure_claim_ms(
    context: AppContext, practice_id: str, client_id: str, line_count: int
) -> float:
    """Validate a claim, write its 837 file and commit both."""
    content = json.loads(CLAIM_CASES_PATH.read_text())["content"]
    line = content["lines"][0]
    content["lines"] = [line | {"chargeId": create_id()} for _ in range(line_count)]
    charge = {key: line[key] for key in ("serviceDate", "code", "units", "amountCents")}
    charge |= {"clientId": client_id, "description": "Birth", "party": "insurer"}
    profile = {"senderId": "RIVERBEND", "receiverId": "FAKEHOUSE"}
    claim_id = create_id()
    with open_write_batch(context, practice_id) as batch:
        save_record(batch, "billingProfiles", derive_id(practice_id, "billingProfile"), profile)
        save_record(batch, "claims", claim_id, {"clientId": client_id, "form": "cms1500"})
        for item in content["lines"]:
            save_record(batch, "charges", item["chargeId"], charge)

    def submit() -> None:
        body = {"id": create_id(), "claimId": claim_id, "content": content}
        command = SubmitClaimCommand.model_validate(body)
        with open_write_batch(context, practice_id) as batch:
            submit_claim(batch, command, SERVER_AUTHOR)

    return measure_ms(submit)


def print_timings(seed: int, client_count: int, message_count: int, line_count: int) -> None:
    random = Random(seed)
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory() as directory,
    ):
        upgrade_database(database_url)
        settings = DevSettings(database_url=database_url, file_storage_dir=Path(directory))
        with closing(create_context(settings)) as context:
            practice_id = seed_practice(context, email_tag="", is_populated=False).id
            clients = create_clients(context, practice_id, random, client_count)
            timings = {
                "labImportMs": median(
                    measure_lab_import_ms(context, practice_id, random, clients, message_count)
                    for _ in range(ROUND_COUNT)
                ),
                "claimSubmissionMs": median(
                    measure_claim_ms(context, practice_id, client_id, line_count)
                    for client_id in list(clients)[:ROUND_COUNT]
                ),
            }
    typer.echo(json.dumps(timings))


if __name__ == "__main__":
    typer.run(print_timings)

import json
from pathlib import Path

import pytest

from pinard.identifiers import create_id

SHARED = json.loads((Path(__file__).parents[3] / "test-cases/outcomes.json").read_text())
BIRTH = {"birthOrder": 1, "birthAt": "2027-03-10T08:05:00.000Z"}
TRANSFER = {"phase": "intrapartum", "decidedAt": "2027-03-10T07:50:00.000Z"}
CANCELLATION = {"cancelledAt": "2027-03-10T08:00:00.000Z", "cancellationReason": "Resolved"}
ACTIVE = {"status": "active", "outcome": None, "outcomeDate": None}
DELIVERED = {"status": "delivered", "outcomeDate": "2027-03-10", "laborStatus": "born"}


@pytest.fixture(autouse=True)
def set_timezone(device, practice):
    device.write("practices", practice.id, {"timezone": SHARED["timezone"]}, baseVersion=10**6)


def start_labor(device, client_id, episode=None, labor=None):
    episode_id = device.create("episodes", {"clientId": client_id} | (episode or {}))
    parent_ids = {"clientId": client_id, "episodeId": episode_id}
    device.create("labors", parent_ids | (labor or {}))
    return parent_ids


def create_amended(device, collection, values):
    addendum = values.pop("addendum", None)
    record_id = device.create(collection, values)
    if addendum:
        device.create("addenda", addendum | {"recordType": collection, "recordId": record_id})


def read_outcome(device):
    [episode], [labor] = device.pull("episodes"), device.pull("labors")
    return {
        "status": episode["status"],
        "outcomeDate": episode["outcomeDate"],
        "laborStatus": labor["status"],
    }


def build_cancellation(device, episode_id, transfer_id):
    """The items that the app writes when it cancels a transfer before any birth."""
    [episode], [labor] = device.pull("episodes"), device.pull("labors")
    return [
        device.build_item("transfers", transfer_id, CANCELLATION),
        device.build_item("episodes", episode_id, ACTIVE, baseVersion=episode["version"]),
        device.build_item(
            "labors", labor["id"], {"status": "active"}, baseVersion=labor["version"]
        ),
    ]


@pytest.mark.parametrize("case", SHARED["cases"], ids=lambda case: case["name"])
def test_shared_case(device, client_id, case):
    parent_ids = start_labor(device, client_id, case.get("episode"), case.get("labor"))

    for transfer in case.get("transfers", []):
        create_amended(device, "transfers", parent_ids | TRANSFER | transfer)
    for birth_order, newborn in enumerate(case.get("newborns", []), start=1):
        create_amended(device, "newborns", parent_ids | {"birthOrder": birth_order} | newborn)

    assert read_outcome(device) == case["expected"]


@pytest.mark.parametrize("birth_index", range(4))
def test_birth_during_offline_cancellation_is_a_delivery(
    device, other_device, client_id, birth_index
):
    parent_ids = start_labor(device, client_id)
    transfer_id = device.create("transfers", parent_ids | TRANSFER)
    items = build_cancellation(device, parent_ids["episodeId"], transfer_id)

    for item in items[:birth_index]:
        device.push(item)
    other_device.create("newborns", parent_ids | BIRTH)
    for item in items[birth_index:]:
        device.push(item)

    assert read_outcome(device) == DELIVERED


def test_deleted_birth_withdraws_delivery(device, client_id):
    newborn_id = device.create("newborns", start_labor(device, client_id) | BIRTH)

    device.write("newborns", newborn_id, None, op="delete")

    assert read_outcome(device)["status"] == "active"


def test_restored_birth_restores_delivery(device, other_device, client_id):
    parent_ids = start_labor(device, client_id)
    newborn_id = device.create("newborns", parent_ids | BIRTH)
    device.write("newborns", newborn_id, None, op="delete")

    transfer = TRANSFER | {"phase": "newborn", "newbornId": newborn_id}
    other_device.create("transfers", parent_ids | transfer)

    assert read_outcome(device) == DELIVERED


def test_writes_nothing_when_device_derived_the_outcome(device, client_id):
    parent_ids = start_labor(device, client_id)
    outcome = {"status": "delivered", "outcome": "delivered", "outcomeDate": "2027-03-10"}

    device.push(
        device.build_item("newborns", create_id(), parent_ids | BIRTH, isNew=True),
        device.build_item("episodes", parent_ids["episodeId"], outcome),
    )

    events = device.get_events(parent_ids["episodeId"])
    assert [event["userId"] for event in events] == [device.user_id] * 2

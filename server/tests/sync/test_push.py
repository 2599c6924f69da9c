import json
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest

from pinard.identifiers import create_id
from tests.devices import sign_in_device

VITALS_CASES = json.loads((Path(__file__).parents[3] / "test-cases/vitals.json").read_text())


def build_client_item(device, **values):
    payload = {"type": "primary", "lastName": "Lane"} | values
    return device.build_item("clients", create_id(), payload, isNew=True)


@pytest.mark.parametrize("case", VITALS_CASES, ids=lambda case: case["name"])
def test_vitals_limits(device, visit_values, case):
    payload = visit_values | {"vitals": case["vitals"]}

    result = device.write("visits", create_id(), payload, isNew=True)

    assert result.get("error", {}).get("field") == case["invalidField"]


def test_concurrent_replays_write_one_event(device):
    item = build_client_item(device)

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(lambda _: device.push(item)[0]["status"], range(4)))

    assert results == ["applied"] * 4
    assert len(device.get_events(item["recordId"])) == 1


@pytest.mark.parametrize(
    "values",
    [
        {"phone": "a\x00b"},
        {"phone": "\ud800"},
        {"\ud800": 1},
        {"unknown": None},
        {"phone": "x" * 100_001},
        {"dob": "2027-02-30"},
        {"address": {"city": float("nan")}},
        {"address": 10**40},
        {"portalStatus": "completed"},
        {"lastName": None},
    ],
    ids=range(10),
)
def test_invalid_item_does_not_reject_the_batch(http, device, values):
    items = [build_client_item(device, **values), build_client_item(device)]

    response = http.post(
        "/sync/push",
        content=json.dumps({"items": items}),
        headers=device.headers | {"Content-Type": "application/json"},
    )

    assert [result["status"] for result in response.json()["results"]] == ["rejected", "applied"]


def test_oversized_batch_returns_413(http, device):
    items = [build_client_item(device) for _ in range(501)]

    response = http.post("/sync/push", json={"items": items}, headers=device.headers)

    assert response.status_code == 413


def test_unknown_parent_is_a_missing_reference(device, visit_values):
    payload = visit_values | {"clientId": create_id()}

    result = device.write("visits", create_id(), payload, isNew=True)

    assert result["error"]["code"] == "missing_reference"


def test_visit_cannot_join_another_clients_episode(device, visit_values):
    other_client_id = device.create("clients", {"type": "prenatal", "lastName": "Moss"})
    episode_id = device.create("episodes", {"clientId": other_client_id})

    result = device.write(
        "visits", create_id(), visit_values | {"episodeId": episode_id}, isNew=True
    )

    assert result["error"]["field"] == "episodeId"


def test_author_is_kept_when_another_user_submits(http, practice, device):
    submitter = sign_in_device(http, practice, "provider", device.device_key)
    item = build_client_item(device)

    submitter.push(item)

    [event] = device.get_events(item["recordId"])
    assert (event["userId"], event["submittedBy"]) == (device.user_id, submitter.user_id)


def test_author_must_have_signed_in_on_the_device(device, other_device):
    [result] = device.push(build_client_item(other_device))

    assert (result["error"]["code"], result["error"]["field"]) == ("forbidden", "authorId")


def test_admin_cannot_write_clinical_records(http, practice, visit_values):
    admin = sign_in_device(http, practice, "admin")

    result = admin.write("visits", create_id(), visit_values, isNew=True)

    assert result["error"]["code"] == "forbidden"

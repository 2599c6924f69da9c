import pytest

from pinard.history.collections import derive_health_history_id
from pinard.identifiers import create_id
from tests.devices import get_instant, sign_in_device


@pytest.fixture
def visit_values(client_id):
    return {"clientId": client_id, "kind": "primary", "date": get_instant()}


def build_dose(client_id, visit_id):
    return {"clientId": client_id, "visitId": visit_id, "drug": "tdap", "at": get_instant()}


def test_two_devices_merge_answers_into_one_history(device, other_device, client_id):
    history_id = derive_health_history_id(client_id)
    history = {"clientId": client_id}

    device.create("healthHistories", history | {"answers": {"diet": "Vegan"}}, history_id)
    other_device.create("healthHistories", history | {"answers": {"menarcheAge": 12}}, history_id)

    assert [record["answers"] for record in device.pull("healthHistories")] == [
        {"diet": "Vegan", "menarcheAge": 12}
    ]


def test_critical_event_keeps_reading_outside_vitals_limits(device, client_id):
    event = {"clientId": client_id, "at": get_instant(), "readings": {"tempC": 33.5, "pulse": 20}}

    event_id = device.create("criticalEvents", event)

    assert device.get_record("criticalEvents", event_id)["readings"] == event["readings"]


def test_visit_sign_off_locks_its_dose(device, client_id, visit_values):
    visit_id = device.create("visits", visit_values)
    dose_id = device.create("visitDoses", build_dose(client_id, visit_id))
    device.write("visits", visit_id, visit_values | {"signedOff": True})
    version = device.get_record("visits", visit_id)["version"]

    result = device.write("visitDoses", dose_id, {"lot": "A1"}, baseVersion=version)

    assert result["error"]["code"] == "record_locked"


def test_rejects_dose_in_visit_of_another_client(device, visit_values):
    visit_id = device.create("visits", visit_values)
    other_id = device.create("clients", {"type": "primary", "lastName": "Pike"})

    result = device.write("visitDoses", create_id(), build_dose(other_id, visit_id), isNew=True)

    assert result["error"]["field"] == "visitId"


def test_admin_cannot_write_allergy(http, practice, client_id):
    admin = sign_in_device(http, practice, "admin")
    allergy = {"clientId": client_id, "substance": "Latex"}

    result = admin.write("allergies", create_id(), allergy, isNew=True)

    assert result["error"]["code"] == "forbidden"

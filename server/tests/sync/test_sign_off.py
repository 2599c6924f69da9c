import pytest

from pinard.identifiers import create_id
from tests.devices import sign_in_device


@pytest.fixture
def sign_off(device, visit, visit_values):
    def push_sign_off():
        payload = visit_values | {"signedOff": True}
        return device.write("visits", visit["id"], payload, baseVersion=visit["version"])

    return push_sign_off


@pytest.mark.parametrize("is_edit_first", [True, False])
def test_concurrent_edit_becomes_a_conflict_addendum(
    device, other_device, visit, sign_off, is_edit_first
):
    def edit():
        payload = {"vitals": {"pulse": 99}}
        other_device.write("visits", visit["id"], payload, baseVersion=visit["version"])

    for step in [edit, sign_off] if is_edit_first else [sign_off, edit]:
        step()

    [addendum] = device.pull("addenda")
    assert device.get_record("visits", visit["id"])["vitals"]["pulse"] == 70
    assert (addendum["kind"], addendum["createdBy"]) == ("conflict", other_device.user_id)
    assert addendum["changes"] == [{"field": "vitals.pulse", "value": 99}]


def test_sign_off_records_the_signer(device, visit, sign_off):
    sign_off()

    signed_visit = device.get_record("visits", visit["id"])
    assert (signed_visit["signedOff"], signed_visit["signedBy"]) == (True, device.user_id)


def test_edit_of_a_record_seen_as_signed_is_rejected(device, visit, sign_off):
    sign_off()
    version = device.get_record("visits", visit["id"])["version"]

    result = device.write("visits", visit["id"], {"vitals": {"pulse": 99}}, baseVersion=version)

    assert result["error"]["code"] == "record_locked"


def test_concurrent_delete_leaves_a_signed_record(device, other_device, visit, sign_off):
    sign_off()

    other_device.write("visits", visit["id"], {}, op="delete", baseVersion=visit["version"])

    assert device.get_record("visits", visit["id"])["deletedAt"] is None


def test_assistant_cannot_sign_off(http, practice, visit, visit_values):
    assistant = sign_in_device(http, practice, "assistant")

    result = assistant.write("visits", visit["id"], visit_values | {"signedOff": True})

    assert result["error"]["code"] == "forbidden"


def test_addendum_is_immutable(device, visit):
    note = {"recordType": "visits", "recordId": visit["id"], "kind": "note", "text": "Called."}
    addendum_id = device.create("addenda", note)

    result = device.write("addenda", addendum_id, {"text": "Changed."})

    assert result["error"]["code"] == "record_locked"


def test_correction_is_validated_against_the_amended_record(device, visit):
    correction = {
        "recordType": "visits",
        "recordId": visit["id"],
        "kind": "correction",
        "changes": [{"field": "vitals.pulse", "value": 500}],
    }

    result = device.write("addenda", create_id(), correction, isNew=True)

    assert (result["error"]["code"], result["error"]["field"]) == ("out_of_range", "vitals.pulse")

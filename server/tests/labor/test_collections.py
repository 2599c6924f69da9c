import pytest

from pinard.identifiers import create_id
from tests.devices import get_instant, sign_in_device

APGAR = {"color": 2, "heartRate": 2, "reflex": 1, "tone": 1, "breathing": 0}


@pytest.fixture
def parent_ids(device, client_id):
    return {"clientId": client_id, "episodeId": device.create("episodes", {"clientId": client_id})}


@pytest.fixture
def labor_id(device, parent_ids):
    return device.create("labors", parent_ids)


@pytest.fixture
def entry(parent_ids, labor_id):
    return parent_ids | {"laborId": labor_id, "kind": "heartTones", "at": get_instant(), "fhr": 140}


@pytest.fixture
def newborn(parent_ids):
    return parent_ids | {"birthOrder": 1, "birthAt": get_instant()}


def sign_labor(device, labor_id, parent_ids):
    version = device.get_record("labors", labor_id)["version"]
    payload = parent_ids | {"status": "born", "signedOff": True}
    assert device.write("labors", labor_id, payload, baseVersion=version)["status"] == "applied"


def test_late_start_does_not_reopen_labor(device, other_device, parent_ids, labor_id):
    device.write("labors", labor_id, {"status": "born"})

    other_device.create("labors", parent_ids, labor_id)

    assert [labor["status"] for labor in device.pull("labors")] == ["born"]


def test_birth_outranks_later_concurrent_stop(device, other_device, labor_id):
    device.write("labors", labor_id, {"status": "born"})

    other_device.write("labors", labor_id, {"status": "stopped"})

    assert device.get_record("labors", labor_id)["status"] == "born"


def test_late_birth_tap_keeps_recorded_stillbirth(device, other_device, newborn):
    newborn_id = device.create("newborns", newborn | {"outcome": "stillbirth"})

    other_device.create("newborns", newborn, newborn_id)

    assert device.get_record("newborns", newborn_id)["outcome"] == "stillbirth"


def test_concurrent_apgar_scores_are_not_mixed(device, other_device, newborn):
    newborn_id = device.create("newborns", newborn)
    device.write("newborns", newborn_id, {"apgar1": APGAR})
    partial_score = dict.fromkeys(APGAR) | {"color": 0}

    other_device.write("newborns", newborn_id, {"apgar1": partial_score})

    assert device.get_record("newborns", newborn_id)["apgar1"] == {"color": 0}


def test_entry_arriving_after_sign_off_is_kept(device, other_device, parent_ids, labor_id, entry):
    sign_labor(device, labor_id, parent_ids)

    entry_id = other_device.create("laborEntries", entry)

    assert device.get_record("laborEntries", entry_id)["fhr"] == 140


def test_edit_of_signed_labor_entry_becomes_addendum(
    device, other_device, parent_ids, labor_id, entry
):
    entry_id = device.create("laborEntries", entry)
    sign_labor(device, labor_id, parent_ids)

    other_device.write("laborEntries", entry_id, {"fhr": 90})

    assert device.get_record("laborEntries", entry_id)["fhr"] == 140
    assert [addendum["recordId"] for addendum in device.pull("addenda")] == [entry_id]


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"dilationCm": 12}, "dilationCm"),
        ({"fhr": 261}, "fhr"),
        ({"details": {"station": 6}}, "details.station"),
        ({"vitals": {"tempC": 33.5}}, "vitals.tempC"),
        ({"kind": "stage"}, "stage"),
    ],
)
def test_impossible_entry_is_rejected(device, entry, values, expected_field):
    result = device.write("laborEntries", create_id(), entry | values, isNew=True)

    assert (result["status"], result["error"]["field"]) == ("rejected", expected_field)


def test_entry_in_labor_of_another_client_is_rejected(device, entry):
    other_client_id = device.create("clients", {"type": "prenatal", "lastName": "Other"})

    result = device.write(
        "laborEntries", create_id(), entry | {"clientId": other_client_id}, isNew=True
    )

    assert (result["status"], result["error"]["field"]) == ("rejected", "clientId")


def test_cancellation_without_reason_is_rejected(device, parent_ids):
    transfer = parent_ids | {"phase": "antepartum", "decidedAt": get_instant()}
    transfer_id = device.create("transfers", transfer)

    result = device.write("transfers", transfer_id, {"cancelledAt": get_instant()})

    assert result["error"]["field"] == "cancellationReason"


def test_admin_cannot_chart_labor(http, practice, entry):
    admin_device = sign_in_device(http, practice, "admin")

    result = admin_device.write("laborEntries", create_id(), entry, isNew=True)

    assert result["error"]["code"] == "forbidden"

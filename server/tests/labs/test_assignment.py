import pytest

from pinard.identifiers import create_id
from tests.devices import sign_in_device
from tests.labs.messages import build_message, build_obx


@pytest.fixture
def report_id(device, import_file):
    import_file(build_message(build_obx(), build_obx(test="777-3^Platelets")))
    return device.pull("labReports")[0]["id"]


@pytest.fixture
def assign(http, device, report_id):
    def send(client_id, *, command_id=None, sender=device):
        body = {"id": command_id or create_id(), "reportId": report_id, "clientId": client_id}
        return http.post("/labs/assignments", json=body, headers=sender.headers)

    return send


@pytest.fixture
def other_client_id(device):
    return device.create("clients", {"type": "prenatal", "lastName": "Lane"})


def find_client_ids(device):
    return {record["clientId"] for record in device.pull("labReports") + device.pull("labResults")}


def test_assignment_files_every_result_and_resolves_the_item(device, client_id, assign):
    assign(client_id)

    [item] = device.pull("reviewItems")
    assert (find_client_ids(device), item["status"]) == ({client_id}, "resolved")


def test_correction_follows_the_assigned_report(device, client_id, assign, import_file):
    assign(client_id)

    import_file(build_message(build_obx("9", status="C")))

    assert (find_client_ids(device), len(device.pull("labResults"))) == ({client_id}, 3)


def test_reassignment_is_in_both_audit_trails(
    device, client_id, other_client_id, assign, report_id
):
    assign(client_id)

    assign(other_client_id)

    actions = {(event["action"], event["clientId"]) for event in device.get_events(report_id)}
    assert {("labReportRemoved", client_id), ("labReportAssigned", other_client_id)} <= actions


def test_removal_reopens_the_item(device, client_id, assign):
    assign(client_id)

    assign(None)

    [item] = device.pull("reviewItems")
    assert (find_client_ids(device), item["status"]) == ({None}, "open")


def test_replayed_assignment_does_not_undo_a_later_one(device, client_id, other_client_id, assign):
    command_id = create_id()
    assign(client_id, command_id=command_id)
    assign(other_client_id)

    assign(client_id, command_id=command_id)

    assert find_client_ids(device) == {other_client_id}


def test_unknown_client_is_refused(device, assign):
    response = assign(create_id())

    assert (response.json()["error"]["code"], find_client_ids(device)) == (
        "missing_reference",
        {None},
    )


def test_admin_cannot_assign(http, practice, client_id, assign):
    assert assign(client_id, sender=sign_in_device(http, practice, "admin")).status_code == 403


def test_report_of_another_practice_is_not_found(http, create_practice, assign):
    assert assign(None, sender=sign_in_device(http, create_practice(), "owner")).status_code == 404

import pytest

from pinard.identifiers import create_id
from tests.devices import sign_in_device


@pytest.fixture
def foreign_device(http, create_practice):
    return sign_in_device(http, create_practice(), "owner")


def test_pull_omits_other_practices(foreign_device, client_id):
    assert foreign_device.pull("clients") == []


def test_audit_omits_other_practices(foreign_device, client_id):
    assert foreign_device.get_events(client_id) == []


def test_edit_cannot_reach_another_practice(foreign_device, client_id):
    result = foreign_device.write("clients", client_id, {"phone": "1"})

    assert result["error"]["code"] == "missing_reference"


def test_create_with_a_foreign_id_leaves_the_original(device, foreign_device, client_id):
    foreign_device.create("clients", {"type": "primary", "lastName": "Other"}, client_id)

    assert device.get_record("clients", client_id)["lastName"] == "Lane"


def test_child_cannot_reference_another_practice(foreign_device, visit_values):
    result = foreign_device.write("visits", create_id(), visit_values, isNew=True)

    assert result["error"]["code"] == "missing_reference"


def test_selecting_another_practice_is_forbidden(http, practice, foreign_device):
    response = http.post(
        "/auth/practice", json={"practiceId": practice.id}, headers=foreign_device.headers
    )

    assert response.status_code == 403

import pytest
from fastapi.testclient import TestClient
from starlette.websockets import WebSocketDisconnect

from pinard.app import create_app
from pinard.sync.batch import open_write_batch
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation
from tests.devices import get_instant, log_in, sign_in_device
from tests.portal_clients import PORTAL_PASSWORD, sign_in_client


def update_record(context, practice, collection, record_id, payload):
    with open_write_batch(context, practice.id) as batch:
        apply_mutation(batch, Mutation(collection=collection, record_id=record_id, payload=payload))


def get_pull_error(http, device):
    return http.get("/sync/pull", headers=device.headers).json().get("error", {}).get("code")


def test_login_lists_practices_with_roles(http, practice):
    response = log_in(http, practice.emails["owner"].upper(), practice.password)

    assert response.json()["practices"] == [
        {"id": practice.id, "name": practice.name, "roles": ["admin", "provider"]}
    ]


def test_unknown_email_and_wrong_password_get_the_same_response(http, practice):
    wrong_password = log_in(http, practice.emails["owner"], "incorrect")
    unknown_email = log_in(http, "unknown@example.com", "incorrect")

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_email.json())


def test_portal_password_gets_no_staff_session(http, context, practice, client_id):
    email = sign_in_client(context, practice.id, client_id).email

    response = log_in(http, email, PORTAL_PASSWORD)

    assert (response.status_code, response.json()["error"]["field"]) == (403, "portal")


def test_login_is_rate_limited_after_ten_failures(http, practice):
    for _ in range(10):
        log_in(http, practice.emails["owner"], "incorrect")

    assert log_in(http, practice.emails["owner"], practice.password).status_code == 429


def test_login_reports_an_unavailable_database(settings, tmp_path):
    database_url = f"postgresql:///pinard?host={tmp_path}"
    with TestClient(create_app(settings.model_copy(update={"database_url": database_url}))) as http:
        response = log_in(http, "rosa@example.com", "password")

    assert (response.status_code, response.json()["error"]["code"]) == (503, "database_unavailable")


def test_logout_ends_the_session(http, device):
    http.post("/auth/logout", headers=device.headers)

    assert get_pull_error(http, device) == "unauthenticated"


def test_deactivation_applies_to_the_next_request(http, context, practice, device):
    update_record(context, practice, "users", device.user_id, {"deactivatedAt": get_instant()})

    assert get_pull_error(http, device) == "user_deactivated"


def test_revoked_device_gets_device_revoked(http, context, practice, device):
    update_record(context, practice, "devices", device.device_id, {"revokedAt": get_instant()})

    assert get_pull_error(http, device) == "device_revoked"


def test_password_sign_in_reinstates_a_device_but_not_its_old_token(
    http, context, practice, device
):
    update_record(context, practice, "devices", device.device_id, {"revokedAt": get_instant()})

    reinstated_device = sign_in_device(http, practice, "owner", device.device_key)

    assert get_pull_error(http, reinstated_device) is None
    assert get_pull_error(http, device) == "unauthenticated"


def test_socket_sends_the_version_of_a_commit(http, device, other_device):
    with http.websocket_connect("/ws") as socket:
        socket.send_json({"token": device.token})
        initial_version = socket.receive_json()["version"]

        other_device.create("clients", {"type": "primary", "lastName": "Lane"})

        while (version := socket.receive_json()["version"]) <= initial_version:
            pass
        assert version == initial_version + 1


def test_socket_closes_on_an_invalid_token(http):
    with http.websocket_connect("/ws") as socket:
        socket.send_json({"token": "invalid"})

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 4401


def test_devices_that_report_one_name_get_distinct_labels(device, other_device):
    labels = [record["label"] for record in device.pull("devices")]

    assert sorted(labels) == ["iPad", "iPad 2"]

from dataclasses import replace

import pytest
from pydantic import SecretStr

from pinard.gateways.errors import GatewayError
from pinard.gateways.models import GatewayConnection
from pinard.gateways.schemas import ImapSettings, SftpSettings
from pinard.gateways.service import load_connection
from tests.devices import sign_in_device

PATH = "/gateways/sftp/labs"
PASSWORD = "a lab password"


@pytest.fixture
def options(sftp_settings):
    return sftp_settings.model_dump(exclude={"password", "private_key"})


@pytest.fixture
def save(http, device, options):
    return lambda **values: http.put(PATH, json=options | values, headers=device.headers)


def test_response_has_the_options_and_no_secret(http, device, save, options):
    save(password=PASSWORD)

    response = http.get(PATH, headers=device.headers)

    assert response.json() == {"options": options, "checkedAt": None, "failure": None}


def test_secret_is_encrypted_at_rest(context, practice, save):
    save(password=PASSWORD)

    with context.sessions() as session:
        row = session.get_one(GatewayConnection, (practice.id, "labs"))
    assert PASSWORD.encode() not in row.encrypted_settings


def test_saving_without_a_secret_keeps_the_stored_one(context, practice, save):
    save(password=PASSWORD)

    save(inboundDirectory="results")

    settings = load_connection(context, practice.id, "labs", SftpSettings)
    assert (settings.inbound_directory, settings.password) == ("results", PASSWORD)


@pytest.mark.parametrize(
    "change", [{"username": "b"}, {"hostKeyFingerprint": "SHA256:" + "A" * 43}]
)
def test_changing_the_peer_needs_the_secret_again(save, change):
    save(password=PASSWORD)

    assert save(**change).json()["error"]["code"] == "password_required"


def test_unreadable_private_key_is_refused(save):
    assert save(privateKey="not a key").json()["error"]["field"] == "privateKey"


def test_check_signs_in_to_the_server(http, device, save, sshd):
    save(privateKey=sshd.private_key)

    status = http.post(f"{PATH}/check", headers=device.headers).json()

    assert (status["failure"], status["checkedAt"] is not None) == (None, True)


def test_check_reports_the_failure(http, device, save):
    save(password=PASSWORD)

    status = http.post(f"{PATH}/check", headers=device.headers).json()

    assert status["failure"] == "authenticationFailed"


def test_host_key_is_fetched_for_pinning(http, device, sshd):
    address = {"host": "127.0.0.1", "port": sshd.port}

    response = http.post("/gateways/host-key", json=address, headers=device.headers)

    assert response.json() == {"fingerprint": sshd.fingerprints["ed25519"]}


def test_delete_removes_the_connection(http, device, save):
    save(password=PASSWORD)

    http.delete(PATH, headers=device.headers)

    assert http.get(PATH, headers=device.headers).json()["options"] is None


def test_provider_cannot_read_the_connection(http, other_device):
    assert http.get(PATH, headers=other_device.headers).status_code == 403


def test_connection_belongs_to_one_practice(http, save, create_practice):
    save(password=PASSWORD)
    outsider = sign_in_device(http, create_practice(), "owner")

    assert http.get(PATH, headers=outsider.headers).json()["options"] is None


def test_changed_secret_key_makes_the_settings_unreadable(context, practice, save):
    save(password=PASSWORD)
    settings = context.settings.model_copy(update={"secret_key": SecretStr("k" * 32)})

    with pytest.raises(GatewayError) as raised:
        load_connection(replace(context, settings=settings), practice.id, "labs", SftpSettings)

    assert raised.value.failure == "settingsUnreadable"


def test_imap_password_is_stored_and_not_returned(http, context, practice, device, sshd):
    body = {"host": "127.0.0.1", "port": sshd.port, "username": "care", "password": PASSWORD}

    response = http.put("/gateways/imap", json=body, headers=device.headers)

    stored = load_connection(context, practice.id, "mailbox", ImapSettings)
    assert (stored.password, PASSWORD in response.text) == (PASSWORD, False)

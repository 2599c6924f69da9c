import pytest

from pinard.identifiers import create_id
from tests.messaging.dovecot import dovecot, imap_account  # noqa: F401
from tests.portal_clients import sign_in_client


@pytest.fixture
def portal(context, practice, client_id):
    return sign_in_client(context, practice.id, client_id)


@pytest.fixture
def other_portal(context, practice, device):
    client_id = device.create("clients", {"type": "prenatal", "lastName": "Moss"})
    return sign_in_client(context, practice.id, client_id)


@pytest.fixture
def send_as_client(http, portal):
    def send(body="Hello", *, sender=portal, **fields):
        request = {"id": create_id(), "body": body} | fields
        response = http.post("/portal/messages", json=request, headers=sender.headers)
        assert response.status_code == 204, response.text
        return request["id"]

    return send


@pytest.fixture
def send_as_staff(http, device, client_id):
    def send(body="Hello", **fields):
        request = {
            "id": create_id(),
            "clientId": client_id,
            "channel": "chat",
            "body": body,
        } | fields
        response = http.post("/messages", json=request, headers=device.headers)
        assert response.status_code == 204, response.text
        return request["id"]

    return send


@pytest.fixture
def read_thread(http, portal):
    return lambda reader=portal: http.get("/portal/messages", headers=reader.headers).json()

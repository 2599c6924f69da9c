from datetime import UTC, datetime, timedelta

import pytest

from pinard.identifiers import create_id
from pinard.messaging.escalation import escalate_urgent_messages
from pinard.sync.batch import open_write_batch
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation
from tests.devices import get_instant, sign_in_device


@pytest.fixture
def update_user(context, practice):
    def update(user_id, payload):
        with open_write_batch(context, practice.id) as batch:
            apply_mutation(batch, Mutation(collection="users", record_id=user_id, payload=payload))

    return update


@pytest.fixture
def pager_address(update_user, device):
    address = f"{create_id()[:8]}@pager.example.com"
    update_user(device.user_id, {"alertEmail": address})
    return address


@pytest.fixture
def escalate(context):
    return lambda **delay: escalate_urgent_messages(context, datetime.now(UTC) + timedelta(**delay))


@pytest.fixture
def respond(http):
    def post(device, message_id):
        request = {"id": create_id(), "messageIds": [message_id]}
        return http.post("/messages/respond", json=request, headers=device.headers)

    return post


def test_pages_the_alert_address_after_a_minute(send_as_client, escalate, pager_address, read_mail):
    send_as_client("I am bleeding", urgent=True)

    escalate(seconds=61)

    [page] = read_mail(pager_address)
    assert page["Subject"] == "Urgent message in Pinard"
    assert page.get_content().strip() == (
        'A client has waited 1 min. Open Pinard and tap "I\'m responding". New Leaf Midwifery'
    )


def test_does_not_page_within_the_first_minute(send_as_client, escalate, pager_address, read_mail):
    send_as_client(urgent=True)

    escalate(seconds=30)

    assert read_mail(pager_address) == []


def test_does_not_page_for_a_routine_message(send_as_client, escalate, pager_address, read_mail):
    send_as_client()

    escalate(hours=1)

    assert read_mail(pager_address) == []


def test_pages_every_provider_and_nobody_else(send_as_client, escalate, practice, read_mail):
    send_as_client(urgent=True)

    escalate(seconds=61)

    counts = {login: len(read_mail(email)) for login, email in practice.emails.items()}
    assert counts == {"owner": 1, "provider": 1, "assistant": 0, "admin": 0}


def test_skips_a_deactivated_provider(
    send_as_client, escalate, update_user, other_device, practice, read_mail
):
    update_user(other_device.user_id, {"deactivatedAt": get_instant()})
    send_as_client(urgent=True)

    escalate(seconds=61)

    assert read_mail(practice.emails["provider"]) == []


def test_repeats_once_per_interval(send_as_client, escalate, pager_address, read_mail):
    send_as_client(urgent=True)
    send_as_client(urgent=True)

    for seconds in (61, 90, 181, 200, 301):
        escalate(seconds=seconds)

    assert len(read_mail(pager_address)) == 3


def test_reading_does_not_end_the_pages(send_as_client, device, escalate, pager_address, read_mail):
    device.write("messages", send_as_client(urgent=True), {"isRead": True})

    escalate(seconds=61)

    assert len(read_mail(pager_address)) == 1


def test_responding_ends_the_pages(
    send_as_client, other_device, respond, escalate, pager_address, read_mail
):
    respond(other_device, send_as_client(urgent=True))

    escalate(minutes=10)

    assert read_mail(pager_address) == []


def test_client_learns_who_responded_first(
    send_as_client, device, other_device, respond, read_thread
):
    message_id = send_as_client(urgent=True)
    assert read_thread()["hasUnansweredUrgent"]

    respond(other_device, message_id)
    respond(device, message_id)

    thread = read_thread()
    assert not thread["hasUnansweredUrgent"]
    assert thread["messages"][0]["responderName"] == "Kim Dawson"


def test_response_does_not_cover_a_later_urgent_message(
    send_as_client, device, respond, read_thread
):
    first_id = send_as_client(urgent=True)
    send_as_client(urgent=True)

    respond(device, first_id)

    assert read_thread()["hasUnansweredUrgent"]


def test_assistant_cannot_respond(http, practice, send_as_client, respond):
    assistant = sign_in_device(http, practice, "assistant")

    assert respond(assistant, send_as_client(urgent=True)).status_code == 403


def test_test_page_reports_that_it_was_sent(http, device, pager_address, read_mail):
    page_id = http.post("/pages", headers=device.headers).json()["id"]

    assert [page["Subject"] for page in read_mail(pager_address)] == ["Test page from Pinard"]
    assert http.get(f"/pages/{page_id}", headers=device.headers).json()["status"] == "sent"


def test_page_goes_to_saved_alert_address(http, device):
    http.put("/alert-address", json={"alertEmail": "pager@example.com"}, headers=device.headers)

    assert http.post("/pages", headers=device.headers).json()["recipient"] == "pager@example.com"


def test_alert_address_can_be_cleared(http, device, pager_address):
    http.put("/alert-address", json={"alertEmail": None}, headers=device.headers)

    assert http.post("/pages", headers=device.headers).json()["recipient"] != pager_address


def test_refuses_malformed_alert_address(http, device):
    response = http.put("/alert-address", json={"alertEmail": "555-0100"}, headers=device.headers)

    assert response.json()["error"]["field"] == "alertEmail"


def test_test_page_is_visible_only_to_its_sender(http, device, other_device):
    page_id = http.post("/pages", headers=device.headers).json()["id"]

    assert http.get(f"/pages/{page_id}", headers=other_device.headers).status_code == 404

from datetime import UTC, datetime, timedelta

import pytest

from pinard.identifiers import create_id
from pinard.messaging.chat import send_reply_notices
from tests.devices import sign_in_device


def test_client_message_reaches_staff_devices(send_as_client, device, client_id):
    message_id = send_as_client("My waters broke", urgent=True)

    message = device.get_record("messages", message_id)
    assert (message["clientId"], message["direction"], message["urgent"]) == (client_id, "in", True)


def test_retried_client_message_is_stored_once(send_as_client, device):
    send_as_client(id=send_as_client())

    assert len(device.pull("messages")) == 1


def test_replayed_staff_message_is_stored_once(send_as_staff, device):
    send_as_staff(id=send_as_staff())

    assert len(device.pull("messages")) == 1


def test_reused_id_does_not_change_another_clients_message(
    send_as_client, other_portal, read_thread
):
    send_as_client("Second", id=send_as_client("First"), sender=other_portal)

    assert [message["body"] for message in read_thread()["messages"]] == ["First"]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(" \n", "required"), ("a" * 10_001, "text_too_long"), ("a\x00", "invalid_value")],
    ids=["blank", "long", "nul"],
)
def test_refuses_an_invalid_body(http, portal, body, expected_code):
    request = {"id": create_id(), "body": body}

    response = http.post("/portal/messages", json=request, headers=portal.headers)

    assert response.json()["error"]["code"] == expected_code


def test_thread_holds_only_the_clients_own_chat(
    send_as_client, send_as_staff, other_portal, read_thread
):
    send_as_client("Not hers", sender=other_portal)
    send_as_staff("To her doctor", channel="email", emailAddress="doctor@example.com")
    send_as_staff("Hers")

    [message] = read_thread()["messages"]

    assert (message["body"], message["authorName"]) == ("Hers", "Rosa Mendel")


def test_thread_pages_from_the_newest_message(http, portal, send_as_client):
    for body in ("First", "Second", "Third"):
        send_as_client(body)

    thread = http.get("/portal/messages?limit=2", headers=portal.headers).json()

    assert [message["body"] for message in thread["messages"]] == ["Third", "Second"]
    assert thread["hasMore"]


def test_seen_clears_the_unread_count(http, portal, send_as_staff, read_thread):
    request = {"messageIds": [send_as_staff()]}
    assert read_thread()["unreadCount"] == 1

    http.post("/portal/messages/seen", json=request, headers=portal.headers)

    assert read_thread()["unreadCount"] == 0


def test_client_cannot_mark_another_thread_seen(http, other_portal, send_as_staff, read_thread):
    request = {"messageIds": [send_as_staff()]}

    http.post("/portal/messages/seen", json=request, headers=other_portal.headers)

    assert read_thread()["unreadCount"] == 1


def test_client_sees_that_staff_read_her_message(send_as_client, device, read_thread):
    device.write("messages", send_as_client(), {"isRead": True})

    assert read_thread()["messages"][0]["isSeen"]


def test_two_devices_reading_one_message_do_not_conflict(send_as_client, device, other_device):
    message_id = send_as_client()
    device.write("messages", message_id, {"isRead": True})

    assert other_device.write("messages", message_id, {"isRead": True})["status"] == "applied"


@pytest.mark.parametrize("payload", [{"body": "Changed"}, {"urgent": False}, {"clientId": None}])
def test_push_cannot_alter_a_message(send_as_client, device, payload):
    assert device.write("messages", send_as_client(), payload)["error"]["code"] == "forbidden"


def test_staff_cannot_write_to_another_practices_client(http, create_practice, client_id):
    outsider = sign_in_device(http, create_practice(), "owner")
    request = {"id": create_id(), "clientId": client_id, "channel": "chat", "body": "Hello"}

    response = http.post("/messages", json=request, headers=outsider.headers)

    assert response.json()["error"]["code"] == "missing_reference"


def test_portal_token_cannot_send_as_staff(http, portal):
    request = {"id": create_id(), "clientId": portal.client_id, "channel": "chat", "body": "Hello"}

    assert http.post("/messages", json=request, headers=portal.headers).status_code == 401


@pytest.fixture
def read_notices(context, portal, read_mail):
    due_at = datetime.now(UTC) + timedelta(minutes=5)

    def read():
        send_reply_notices(context, due_at)
        return read_mail(portal.email)

    return read


def test_unread_reply_sends_an_email_without_its_content(send_as_staff, read_notices):
    send_as_staff("Your iron is low")

    [notice] = read_notices()

    assert notice["Subject"] == "You have a new message"
    assert "iron" not in notice.as_string()


def test_run_of_unread_replies_sends_one_email(send_as_staff, read_notices):
    send_as_staff()
    read_notices()
    send_as_staff()

    assert len(read_notices()) == 1


def test_seen_reply_sends_no_email(http, portal, send_as_staff, read_notices):
    http.post(
        "/portal/messages/seen", json={"messageIds": [send_as_staff()]}, headers=portal.headers
    )

    assert read_notices() == []


def test_notice_waits_for_the_delay(context, portal, send_as_staff, read_mail):
    send_as_staff()

    send_reply_notices(context, datetime.now(UTC))

    assert read_mail(portal.email) == []


def test_portal_thread_is_not_cached(http, portal):
    response = http.get("/portal/messages", headers=portal.headers)

    assert response.headers["cache-control"] == "no-store"

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from pinard.files.schemas import MAX_FILE_BYTES
from pinard.identifiers import create_id
from pinard.messaging.email.incoming import file_email
from tests.messaging.emails import build_email


@pytest.fixture
def receive(context, practice):
    return lambda message: file_email(context, practice.id, bytes(message))


@pytest.fixture
def send_email(send_as_staff, read_mail):
    """Returns the Message-ID of an email about the client."""

    def send(address):
        send_as_staff(channel="email", emailAddress=address)
        return read_mail(address)[-1]["Message-ID"]

    return send


@pytest.fixture
def baby_id(device, portal):
    return device.create("clients", {"type": "newborn", "lastName": "Lane", "email": portal.email})


def get_incoming(device):
    [message] = [message for message in device.pull("messages") if message["direction"] == "in"]
    return message


def get_cause(device):
    [item] = device.pull("reviewItems")
    return item["cause"]


def test_matches_the_sender_in_any_case(receive, device, portal):
    receive(build_email(f"Ada <{portal.email.upper()}>"))

    assert get_incoming(device)["clientId"] == portal.client_id
    assert device.pull("reviewItems") == []


def test_ignores_an_address_in_the_display_name(receive, device, portal):
    receive(build_email(f'"{portal.email}" <stranger@example.com>'))

    assert get_cause(device) == "unknownSender"


def test_does_not_match_a_client_of_another_practice(context, create_practice, device, portal):
    file_email(context, create_practice().id, bytes(build_email(portal.email)))

    assert device.pull("messages") == []


def test_matches_a_reply_from_another_address(receive, send_email, device, client_id):
    receive(build_email("nurse@example.com", In_Reply_To=send_email("hospital@example.com")))

    assert get_incoming(device)["clientId"] == client_id


def test_shared_address_goes_to_review_with_both_clients(receive, device, portal, baby_id):
    receive(build_email(portal.email))

    [item] = device.pull("reviewItems")
    assert get_incoming(device)["clientId"] is None
    assert item["cause"] == "ambiguousSender"
    assert set(item["suggestedClientIds"]) == {portal.client_id, baby_id}


def test_reply_headers_decide_a_shared_address(receive, send_email, device, portal, baby_id):
    receive(build_email(portal.email, References=send_email(portal.email)))

    assert get_incoming(device)["clientId"] == portal.client_id


def test_reply_from_another_client_goes_to_review(
    receive, send_email, device, portal, other_portal
):
    receive(build_email(other_portal.email, In_Reply_To=send_email(portal.email)))

    assert get_cause(device) == "conflictingSender"


def test_mail_that_failed_dmarc_goes_to_review(receive, device, portal):
    receive(build_email(portal.email, Authentication_Results="mx.example.com; dmarc=fail"))

    assert get_cause(device) == "failedSenderCheck"


def test_mail_without_a_sender_goes_to_review(receive, device):
    receive(build_email(None))

    assert get_cause(device) == "missingSender"


def test_two_deliveries_of_one_email_file_once(receive, device):
    message = build_email()
    receive(message)
    message["Received"] = "from another.example.com"

    receive(message)

    assert (len(device.pull("messages")), len(device.pull("reviewItems"))) == (1, 1)


def test_reused_message_id_loses_no_email(receive, device):
    receive(build_email(body="First", Message_ID="<1@example.com>"))
    receive(build_email(body="Second", Message_ID="<1@example.com>"))

    assert len(device.pull("messages")) == 2


def test_attachment_can_be_downloaded(http, receive, device):
    message = build_email()
    message.add_attachment(b"%PDF-1", maintype="application", subtype="pdf", filename="Scan.pdf")

    receive(message)

    [attachment] = get_incoming(device)["attachments"]
    assert http.get(f"/files/{attachment['fileId']}", headers=device.headers).content == b"%PDF-1"


def test_overlong_text_keeps_the_original(receive, device):
    receive(build_email(body="word\n" * 30_000))

    assert [item["name"] for item in get_incoming(device)["attachments"]] == ["Original email.eml"]


def test_unreadable_email_is_kept_once_with_its_cause(http, receive, device):
    content = b"From: ada@example.com\r\nContent-Type: text/plain; charset=unknown-9\r\n\r\nHello"

    receive(content)
    receive(content)

    [item] = device.pull("reviewItems")
    assert (item["cause"], item["summary"]) == ("unreadableEmail", "ada@example.com")
    assert http.get(f"/files/{item['originalFileId']}", headers=device.headers).content == content


def test_oversized_email_is_named_in_review(receive, device):
    receive(bytes(build_email()) + bytes(MAX_FILE_BYTES))

    [item] = device.pull("reviewItems")
    assert (item["cause"], item["summary"]) == ("oversizedEmail", "Question · ada@example.com")


@settings(max_examples=60, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(position=st.floats(0, 1), damage=st.binary(min_size=1, max_size=12))
def test_damaged_email_always_reaches_review(receive, device, position, damage):
    message = build_email(f"{create_id()}@example.com", "Grüße")
    message.add_attachment(b"data", maintype="image", subtype="png", filename="Bild ü.png")
    content = bytes(message)
    index = int(position * len(content))
    previous_count = len(device.pull("reviewItems"))

    receive(content[:index] + damage + content[index:])

    assert len(device.pull("reviewItems")) == previous_count + 1


def test_assigning_files_the_email_under_the_client(http, receive, device, client_id):
    receive(build_email("stranger@example.com"))
    request = {"id": create_id(), "messageId": get_incoming(device)["id"], "clientId": client_id}

    http.post("/messages/assign", json=request, headers=device.headers)

    assert get_incoming(device)["clientId"] == client_id


def test_chat_message_cannot_move_to_another_client(http, device, send_as_client, other_portal):
    request = {"id": create_id(), "messageId": send_as_client(), "clientId": other_portal.client_id}

    assert http.post("/messages/assign", json=request, headers=device.headers).status_code == 403

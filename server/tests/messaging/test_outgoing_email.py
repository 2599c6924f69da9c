from datetime import UTC, datetime

import pytest

from pinard.identifiers import create_id
from pinard.mail.models import MailFailure
from pinard.mail.smtp import DeliveryError
from pinard.mail.tasks import send_due_mail
from pinard.messaging.email.incoming import file_email
from pinard.messaging.email.outgoing import update_email_statuses
from pinard.sync.models import PracticeCounter
from tests.devices import get_instant
from tests.messaging.emails import build_email


@pytest.fixture
def send_email(http, device, portal):
    def send(**fields):
        request = {
            "id": create_id(),
            "clientId": portal.client_id,
            "channel": "email",
            "emailAddress": portal.email,
            "subject": "Class dates",
            "body": "Tuesday at 6",
        }
        return http.post("/messages", json=request | fields, headers=device.headers)

    return send


@pytest.fixture
def upload_attachment(http, device):
    def upload(client_id):
        file_id = create_id()
        http.put(
            f"/files/{file_id}?clientId={client_id}", content=b"%PDF-1", headers=device.headers
        )
        return {"fileId": file_id, "name": "Record.pdf", "contentType": "application/pdf"}

    return upload


def test_sends_once_when_the_command_is_replayed(send_email, portal, read_mail):
    message_id = create_id()

    send_email(id=message_id)
    send_email(id=message_id)

    assert [mail.get_content().strip() for mail in read_mail(portal.email)] == ["Tuesday at 6"]


def test_sends_an_uploaded_attachment(send_email, upload_attachment, portal, read_mail):
    send_email(attachments=[upload_attachment(portal.client_id)])

    [attachment] = read_mail(portal.email)[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("Record.pdf", b"%PDF-1")


def test_refuses_another_clients_file(send_email, upload_attachment, other_portal):
    response = send_email(attachments=[upload_attachment(other_portal.client_id)])

    assert response.json()["error"]["code"] == "forbidden"


@pytest.mark.parametrize(
    "address", ["ada", "a@example.com, b@example.com", "a@example.com\nBcc: b"]
)
def test_refuses_anything_but_one_address(send_email, address):
    assert send_email(emailAddress=address).json()["error"]["field"] == "emailAddress"


def test_stores_nothing_without_a_mail_server(context, send_email, device, monkeypatch):
    monkeypatch.setattr(context.settings, "smtp_url", None)

    assert send_email().json()["error"]["code"] == "not_configured"
    assert device.pull("messages") == []


def test_status_becomes_sent_only_after_delivery(context, send_email, device, portal, read_mail):
    send_email()
    update_email_statuses(context)
    assert device.pull("messages")[0]["emailStatus"] == "queued"

    read_mail(portal.email)
    update_email_statuses(context)

    assert device.pull("messages")[0]["emailStatus"] == "sent"


def test_status_becomes_failed_after_a_refusal(context, send_email, device):
    def refuse(*_):
        raise DeliveryError(MailFailure.RECIPIENT_REFUSED, "code=550", is_permanent=True)

    send_email()

    send_due_mail(context, gateway=refuse)
    update_email_statuses(context)

    assert device.pull("messages")[0]["emailStatus"] == "failed"


def test_reply_continues_the_senders_thread(
    context, practice, send_email, device, portal, read_mail
):
    question = build_email(portal.email)
    file_email(context, practice.id, bytes(question))

    send_email(replyToId=device.pull("messages")[0]["id"])

    assert read_mail(portal.email)[0]["In-Reply-To"] == question["Message-ID"]


def test_holds_an_email_that_predates_a_restore(context, practice, send_email, portal, read_mail):
    with context.sessions.begin() as session:
        session.get_one(PracticeCounter, practice.id).restored_at = datetime.now(UTC)

    assert send_email(createdAt=get_instant(hours=-1)).status_code == 204

    assert read_mail(portal.email) == []

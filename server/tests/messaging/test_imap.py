from datetime import UTC, datetime, timedelta

import pytest

from pinard.messaging.email import imap
from pinard.messaging.email.polling import poll_mailbox
from tests.devices import sign_in_device
from tests.gateways.proxy import run_fault_proxy
from tests.messaging.emails import build_email


@pytest.fixture
def connect_mailbox(http, device, imap_account):
    def connect(**overrides):
        settings = imap_account.settings.model_copy(update=overrides).model_dump()
        assert http.put("/gateways/imap", json=settings, headers=device.headers).status_code == 200

    connect()
    return connect


@pytest.fixture
def poll(context, practice, http, device, connect_mailbox):
    """Polls once and returns the recorded failure."""

    def run():
        poll_mailbox(context, practice.id)
        return http.get("/gateways/imap", headers=device.headers).json()["failure"]

    return run


def list_bodies(device):
    return [message["body"] for message in device.pull("messages")]


def test_files_mail_under_its_sender(imap_account, poll, device, portal):
    imap_account.deliver(build_email(portal.email, "Can I swim?"))

    assert poll() is None

    [message] = device.pull("messages")
    assert (message["clientId"], message["body"]) == (portal.client_id, "Can I swim?")


def test_reads_over_starttls(imap_account, dovecot, connect_mailbox, poll, device):
    connect_mailbox(security="startTls", port=dovecot.start_tls_port)
    imap_account.deliver(build_email())

    poll()

    assert list_bodies(device) == ["Hello"]


def test_later_poll_fetches_only_new_mail(imap_account, poll, device, monkeypatch):
    imap_account.deliver(build_email(body="First"))
    poll()
    imap_account.deliver(build_email(body="Second"))
    poll()
    monkeypatch.setattr(imap.ImapSession, "fetch_email", lambda *_: pytest.fail("fetched again"))

    poll()

    assert list_bodies(device) == ["First", "Second"]


def test_leaves_mail_unread_in_the_mailbox(imap_account, poll):
    imap_account.deliver(build_email())

    poll()

    with imap_account.connect() as client:
        client.select()
        assert client.search(None, "UNSEEN")[1] == [b"1"]


def test_first_poll_skips_mail_older_than_the_lookback(imap_account, poll, device):
    imap_account.deliver(
        build_email(body="Old"), received_at=datetime.now(UTC) - timedelta(days=30)
    )
    poll()
    imap_account.deliver(build_email(body="New"))

    poll()

    assert list_bodies(device) == ["New"]


def test_dates_mail_by_its_arrival_in_the_mailbox(imap_account, poll, device):
    received_at = datetime.now(UTC).replace(microsecond=0) - timedelta(days=2)
    imap_account.deliver(build_email(), received_at=received_at)

    poll()

    assert datetime.fromisoformat(device.pull("messages")[0]["at"]) == received_at


def test_rereads_a_renumbered_mailbox_without_duplicates(
    imap_account, connect_mailbox, poll, device
):
    first = build_email(body="First")
    connect_mailbox(mailbox="Clients")
    with imap_account.connect() as client:
        client.create("Clients")
    imap_account.deliver(first, mailbox="Clients")
    poll()
    with imap_account.connect() as client:
        client.delete("Clients")
        client.create("Clients")
    imap_account.deliver(build_email(body="Second"), mailbox="Clients")
    imap_account.deliver(first, mailbox="Clients")

    poll()

    assert list_bodies(device) == ["First", "Second"]


def test_unreadable_mail_does_not_stop_the_rest(imap_account, poll, device):
    imap_account.deliver(b"Content-Type: multipart/mixed\r\n\r\n\xff\xfe")
    imap_account.deliver(build_email(body="After"))

    poll()

    assert list_bodies(device) == ["After"]


def test_resumes_after_a_dropped_connection(imap_account, connect_mailbox, poll, device):
    large = build_email(body="Large")
    large.add_attachment(bytes(500_000), maintype="image", subtype="jpeg", filename="scan.jpg")
    for message in (build_email(body="Small"), large, build_email(body="Last")):
        imap_account.deliver(message)
    with run_fault_proxy(imap_account.settings.port, byte_limit=100_000) as port:
        connect_mailbox(port=port)
        assert poll() == "connectionLost"
    assert list_bodies(device) == ["Small"]
    connect_mailbox()

    assert poll() is None

    assert list_bodies(device) == ["Small", "Large", "Last"]


def test_gives_up_on_a_stalled_connection(imap_account, connect_mailbox, poll, monkeypatch):
    monkeypatch.setattr(imap, "TIMEOUT_SECONDS", 2)
    imap_account.deliver(build_email(body="line\n" * 50_000))

    with run_fault_proxy(imap_account.settings.port, byte_limit=100_000, stalls=True) as port:
        connect_mailbox(port=port)
        assert poll() == "connectionLost"


@pytest.mark.parametrize(
    ("overrides", "expected_failure"),
    [
        ({"password": "incorrect"}, "authenticationFailed"),
        ({"password": "pässword"}, "authenticationFailed"),
        ({"mailbox": "Missing"}, "pathNotFound"),
        ({}, None),
    ],
)
def test_check_names_the_failure(http, device, connect_mailbox, overrides, expected_failure):
    connect_mailbox(**overrides)

    response = http.post("/gateways/imap/check", headers=device.headers)

    assert response.json()["failure"] == expected_failure


def test_check_requires_an_admin(http, practice):
    provider = sign_in_device(http, practice, "provider")

    assert http.post("/gateways/imap/check", headers=provider.headers).status_code == 403


def test_refuses_an_untrusted_certificate(poll, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert poll() == "certificateInvalid"


def test_lasting_failure_appears_once_in_the_review_inbox(connect_mailbox, poll, device):
    connect_mailbox(mailbox="Missing")

    poll()
    poll()

    assert [item["cause"] for item in device.pull("reviewItems")] == ["mailboxUnavailable"]


def test_outgoing_email_asks_for_replies_at_the_mailbox(
    imap_account, connect_mailbox, send_as_staff, portal, read_mail
):
    send_as_staff(channel="email", emailAddress=portal.email)

    assert read_mail(portal.email)[0]["Reply-To"] == imap_account.settings.username

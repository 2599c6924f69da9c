from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from aiosmtpd.smtp import AuthResult

from dev.mail_sink import MailSink
from pinard.identifiers import create_id
from pinard.mail.models import MailStatus, OutgoingMail
from pinard.mail.queue import MailAttachment, queue_mail
from pinard.mail.tasks import lease_next_mail, send_due_mail

LOGIN_PREFIX = "smtp://rosa%40example.com:p%2Fss@"


class FailingOnceSink(MailSink):
    def __init__(self, reply):
        super().__init__()
        self.replies = [reply]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.replies:
            return await super().handle_DATA(server, session, envelope)
        reply = self.replies.pop()
        if reply == "disconnect":
            server.transport.abort()
        return reply


class LoginRecorder:
    def __init__(self):
        self.logins = []

    def __call__(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)


def queue(context, **overrides):
    values = {"recipient": "ada@example.com", "subject": "Hello", "body": "Text"} | overrides
    with context.sessions.begin() as session:
        return queue_mail(session, context.settings, **values).id


def update_mail(context, mail_id, **values):
    with context.sessions.begin() as session:
        mail = session.get_one(OutgoingMail, mail_id)
        for name, value in values.items():
            setattr(mail, name, value)


def deliver(context, mail_id):
    """Make the mail due, run the job and return the status and the failure."""
    update_mail(context, mail_id, next_attempt_at=datetime.now(UTC))
    send_due_mail(context)
    with context.sessions() as session:
        mail = session.get_one(OutgoingMail, mail_id)
    return mail.status, mail.failure


@pytest.fixture
def sink():
    return MailSink()


@pytest.fixture
def smtp_context(start_smtp_server, sink):
    return start_smtp_server(sink)


@pytest.fixture
def send(smtp_context, sink):
    def send_one(**values):
        assert deliver(smtp_context, queue(smtp_context, **values)) == ("sent", None)
        return sink.messages[0][1]

    return send_one


@pytest.fixture
def trust_certificate(monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


def test_accented_text_arrives_unchanged(send):
    message = send(subject="Für Nguyễn", body="Bébé 👶")

    assert (message["Subject"], message.get_content().strip()) == ("Für Nguyễn", "Bébé 👶")


def test_attachment_arrives_unchanged(send, settings):
    path = settings.file_storage_dir / create_id()
    path.write_bytes(bytes(range(256)))

    message = send(attachments=[MailAttachment("Résumé.pdf", "application/pdf", path)])

    [part] = message.iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("Résumé.pdf", bytes(range(256)))


def test_reply_names_its_thread(send):
    references = ["<first@example.com>", f"<{'x' * 120}@example.com>"]

    message = send(references=references)

    assert (message["In-Reply-To"], message["References"].split()) == (references[1], references)


@pytest.mark.parametrize("text", ["Hi\r\nBcc: x@example.com", "=?utf-8?q?=0ABcc:_x@example.com?="])
def test_line_break_in_a_header_adds_no_header(send, text):
    assert "Bcc" not in send(subject=text, sender_name=text, references=[text])


def test_same_mail_id_is_sent_once(smtp_context, sink):
    mail_id = queue(smtp_context)
    send_due_mail(smtp_context)

    queue(smtp_context, mail_id=mail_id)
    send_due_mail(smtp_context)

    assert len(sink.messages) == 1


def test_overlapping_runs_send_each_mail_once(smtp_context, sink):
    for _ in range(8):
        queue(smtp_context)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_due_mail, [smtp_context] * 3))

    assert len(sink.messages) == 8


def test_refused_recipient_fails_without_blocking_the_next(smtp_context):
    refused_id = queue(smtp_context, recipient="refused@example.com")

    assert deliver(smtp_context, queue(smtp_context)) == ("sent", None)
    assert deliver(smtp_context, refused_id) == ("failed", "recipient_refused")


def test_oversized_message_fails(start_smtp_server, sink):
    context = start_smtp_server(sink, data_size_limit=100)

    assert deliver(context, queue(context)) == ("failed", "message_refused")


@pytest.mark.parametrize(
    ("reply", "failure"),
    [("451 Try later", "message_refused"), ("disconnect", "server_unavailable")],
)
def test_temporary_failure_is_retried(start_smtp_server, reply, failure):
    context = start_smtp_server(FailingOnceSink(reply))
    mail_id = queue(context)

    assert deliver(context, mail_id) == ("queued", failure)
    assert deliver(context, mail_id) == ("sent", None)


def test_retry_waits_for_its_delay(start_smtp_server):
    context = start_smtp_server(FailingOnceSink("451 Try later"))

    deliver(context, queue(context))

    assert lease_next_mail(context) is None


def test_mail_fails_after_its_retry_window(smtp_context):
    mail_id = queue(smtp_context, retry_window=timedelta(0))

    assert deliver(smtp_context, mail_id) == ("failed", "server_unavailable")


def test_mail_is_not_sent_without_its_attachment(smtp_context, settings):
    attachment = MailAttachment("a.pdf", "application/pdf", settings.file_storage_dir / "missing")

    mail_id = queue(smtp_context, attachments=[attachment])

    assert deliver(smtp_context, mail_id) == ("queued", "attachment_missing")


def test_held_mail_waits_for_an_admin(http, smtp_context, practice, device):
    mail_id = queue(smtp_context, practice_id=practice.id)
    update_mail(smtp_context, mail_id, status=MailStatus.HELD)

    assert deliver(smtp_context, mail_id) == ("held", None)
    assert http.get("/mail/queue", headers=device.headers).json()["heldCount"] == 1
    http.post("/mail/release", headers=device.headers)
    assert deliver(smtp_context, mail_id) == ("sent", None)


@pytest.mark.usefixtures("trust_certificate")
def test_login_is_sent_after_starttls(start_smtp_server, sink, tls_context):
    recorder = LoginRecorder()
    context = start_smtp_server(
        sink, LOGIN_PREFIX, tls_context=tls_context, require_starttls=True, authenticator=recorder
    )

    assert deliver(context, queue(context)) == ("sent", None)
    assert recorder.logins == [(b"rosa@example.com", b"p/ss")]


@pytest.mark.usefixtures("trust_certificate")
def test_smtps_uses_implicit_tls(start_smtp_server, sink, tls_context):
    context = start_smtp_server(sink, "smtps://", ssl_context=tls_context)

    assert deliver(context, queue(context)) == ("sent", None)


@pytest.mark.parametrize("offers_untrusted_tls", [False, True])
def test_login_is_withheld_without_trusted_tls(
    start_smtp_server, sink, tls_context, offers_untrusted_tls
):
    recorder = LoginRecorder()
    context = start_smtp_server(
        sink,
        LOGIN_PREFIX,
        tls_context=tls_context if offers_untrusted_tls else None,
        authenticator=recorder,
        auth_require_tls=False,
    )

    assert deliver(context, queue(context)) == ("queued", "server_unavailable")
    assert recorder.logins == []

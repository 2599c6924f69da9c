import ssl
from contextlib import ExitStack
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.controller import Controller
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import delete

from dev.mail_sink import find_free_port
from pinard.mail.models import MailStatus, OutgoingMail


@pytest.fixture(autouse=True)
def clear_mail_queue(context):
    """The job sends every practice's mail, including what earlier tests queued."""
    with context.sessions.begin() as session:
        session.execute(delete(OutgoingMail).where(OutgoingMail.status == MailStatus.QUEUED))


@pytest.fixture(scope="session")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    path.write_bytes(
        certificate.public_bytes(serialization.Encoding.PEM)
        + key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
    )
    return path


@pytest.fixture
def tls_context(certificate_path):
    server_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    server_context.load_cert_chain(certificate_path)
    return server_context


@pytest.fixture
def start_smtp_server(context):
    """Starts aiosmtpd on loopback, and returns a context whose SMTP_URL names it."""
    with ExitStack() as cleanup:

        def start(handler, url_prefix="smtp://", **options):
            controller = Controller(
                handler, "127.0.0.1", find_free_port(), ready_timeout=30, **options
            )
            controller.start()
            cleanup.callback(controller.stop)
            update = {"smtp_url": f"{url_prefix}127.0.0.1:{controller.port}"}
            return replace(context, settings=context.settings.model_copy(update=update))

        yield start

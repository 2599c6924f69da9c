"""Fixtures for a real Dovecot IMAP server on loopback, with a certificate of its own."""

import grp
import imaplib
import os
import pwd
import shutil
import socket
import ssl
import subprocess
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.mail_sink import find_free_port
from pinard.gateways.schemas import ImapSettings
from pinard.identifiers import create_id

PASSWORD = "imap-test-password"
START_TIMEOUT_SECONDS = 20
CONFIG = """
base_dir = {directory}/run
state_dir = {directory}/state
log_path = {directory}/dovecot.log
listen = 127.0.0.1
protocols = imap
default_internal_user = {internal_user}
default_internal_group = {internal_group}
default_login_user = {login_user}
first_valid_uid = 1
auth_failure_delay = 0
ssl = required
ssl_cert = <{directory}/certificate.pem
ssl_key = <{directory}/key.pem
mail_location = maildir:{directory}/mail/%u
passdb {{
  driver = static
  args = password={password}
}}
userdb {{
  driver = static
  args = uid={uid} gid={gid} home={directory}/mail/%u
}}
service anvil {{
  chroot =
  unix_listener anvil-auth-penalty {{
    mode = 0
  }}
}}
service imap-login {{
  chroot =
  inet_listener imap {{
    port = {start_tls_port}
  }}
  inet_listener imaps {{
    port = {tls_port}
  }}
}}
"""


@dataclass(frozen=True)
class Dovecot:
    tls_port: int
    start_tls_port: int
    certificate_path: Path


@dataclass(frozen=True)
class ImapAccount:
    settings: ImapSettings

    @contextmanager
    def connect(self):
        settings = self.settings
        context = ssl.create_default_context()
        with imaplib.IMAP4_SSL(settings.host, settings.port, ssl_context=context) as client:
            client.login(settings.username, PASSWORD)
            yield client

    def deliver(self, message, *, received_at=None, mailbox="INBOX"):
        with self.connect() as client:
            assert client.append(mailbox, None, received_at, bytes(message))[0] == "OK"


def write_configuration(directory, server):
    subprocess.run(
        [
            *("openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "2"),
            *("-subj", "/CN=127.0.0.1", "-addext", "subjectAltName=IP:127.0.0.1"),
            *("-keyout", directory / "key.pem", "-out", server.certificate_path),
        ],
        check=True,
        capture_output=True,
    )
    # Dovecot refuses to access mail as root.
    is_root = os.geteuid() == 0
    owner = pwd.getpwnam("nobody") if is_root else pwd.getpwuid(os.geteuid())
    directory.chmod(0o755)
    (directory / "mail").mkdir()
    os.chown(directory / "mail", owner.pw_uid, owner.pw_gid)
    config_path = directory / "dovecot.conf"
    config_path.write_text(
        CONFIG.format(
            directory=directory,
            password=PASSWORD,
            uid=owner.pw_uid,
            gid=owner.pw_gid,
            internal_user="dovecot" if is_root else owner.pw_name,
            internal_group="dovecot" if is_root else grp.getgrgid(owner.pw_gid).gr_name,
            login_user="dovenull" if is_root else owner.pw_name,
            tls_port=server.tls_port,
            start_tls_port=server.start_tls_port,
        )
    )
    return config_path


def wait_until_listening(process, port):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while True:
        with suppress(ConnectionError), socket.create_connection(("127.0.0.1", port)):
            return
        assert process.poll() is None, "dovecot exited"
        assert time.monotonic() < deadline, "dovecot did not start"
        time.sleep(0.02)


@pytest.fixture(scope="session")
def dovecot():
    executable = shutil.which("dovecot", path=f"{os.environ['PATH']}:/usr/sbin")
    if executable is None:
        pytest.fail("dovecot is not installed (Debian package dovecot-imapd)")
    # Not tmp_path, whose parents only the current user can enter.
    with TemporaryDirectory(prefix="dovecot-", dir="/tmp", ignore_cleanup_errors=True) as name:
        directory = Path(name)
        server = Dovecot(find_free_port(), find_free_port(), directory / "certificate.pem")
        config_path = write_configuration(directory, server)
        with subprocess.Popen([executable, "-F", "-c", config_path]) as process:
            try:
                wait_until_listening(process, server.tls_port)
                yield server
            finally:
                process.terminate()


@pytest.fixture
def imap_account(dovecot, monkeypatch):
    """An empty mailbox, on a server whose certificate the test trusts."""
    monkeypatch.setenv("SSL_CERT_FILE", str(dovecot.certificate_path))
    username = f"office-{create_id()[:8]}@example.com"
    return ImapAccount(
        ImapSettings(host="127.0.0.1", port=dovecot.tls_port, username=username, password=PASSWORD)
    )

import os

import pytest

from pinard.gateways.errors import GatewayError
from pinard.gateways.sftp import SftpSession, open_sftp
from pinard.gateways.ssh import parse_private_key
from tests.gateways.proxy import run_fault_proxy
from tests.gateways.sshd import generate_key

LARGE_CONTENT = os.urandom(400_000)
INTERRUPTION_BYTES = 100_000


def get_failure(settings, operation=SftpSession.list_files, timeout_seconds=10, **overrides):
    with (
        pytest.raises(GatewayError) as raised,
        open_sftp(settings.model_copy(update=overrides), timeout_seconds) as session,
    ):
        operation(session)
    return raised.value.failure


def test_download_returns_the_whole_file(sftp_settings, tmp_path):
    (tmp_path / "inbound/a.hl7").write_bytes(LARGE_CONTENT)

    with open_sftp(sftp_settings) as session:
        assert session.download_file("a.hl7") == LARGE_CONTENT


def test_list_omits_directories_and_partial_uploads(sftp_settings, tmp_path):
    (tmp_path / "inbound/archive").mkdir()
    for name in ("a.hl7", ".b.hl7", "c.hl7.filepart"):
        (tmp_path / "inbound" / name).write_text("x")

    with open_sftp(sftp_settings) as session:
        assert [file.name for file in session.list_files()] == ["a.hl7"]


def test_upload_leaves_only_the_complete_file(sftp_settings, tmp_path):
    with open_sftp(sftp_settings) as session:
        session.stage_file("claim.837", LARGE_CONTENT)
        session.publish_file("claim.837")

    files = {path.name: path.read_bytes() for path in (tmp_path / "outbound").iterdir()}
    assert files == {"claim.837": LARGE_CONTENT}


def test_archive_keeps_an_earlier_file_of_the_same_name(sftp_settings, tmp_path):
    with open_sftp(sftp_settings) as session:
        for content in ("first", "second"):
            (tmp_path / "inbound/a.hl7").write_text(content)
            session.archive_file("a.hl7")

    contents = {path.read_text() for path in (tmp_path / "inbound/archive").iterdir()}
    assert contents == {"first", "second"}


def test_publish_reports_a_missing_staged_file(sftp_settings):
    with open_sftp(sftp_settings) as session:
        assert session.publish_file("claim.837") is False


def test_archive_leaves_a_file_that_grew_after_its_download(sftp_settings, tmp_path):
    (tmp_path / "inbound/a.hl7").write_text("longer")

    with open_sftp(sftp_settings) as session:
        session.archive_file("a.hl7", imported_size=4)

    assert (tmp_path / "inbound/a.hl7").exists()


def test_any_host_key_type_can_be_pinned(sftp_settings, sshd):
    sftp_settings.host_key_fingerprint = sshd.fingerprints["ecdsa"]

    with open_sftp(sftp_settings) as session:
        assert session.list_files() == []


def test_unknown_host_key_is_refused(sftp_settings):
    failure = get_failure(sftp_settings, host_key_fingerprint="SHA256:" + "A" * 43)

    assert failure == "hostKeyMismatch"


def test_unauthorized_key_fails_authentication(sftp_settings, tmp_path):
    private_key = generate_key(tmp_path / "other", "ecdsa").read_text()

    assert get_failure(sftp_settings, private_key=private_key) == "authenticationFailed"


def test_refused_password_fails_authentication(sftp_settings):
    failure = get_failure(sftp_settings, private_key=None, password="not accepted")

    assert failure == "authenticationFailed"


def test_missing_directory_is_reported(sftp_settings, tmp_path):
    assert get_failure(sftp_settings, inbound_directory=str(tmp_path / "none")) == "pathNotFound"


def test_file_above_the_limit_is_refused(sftp_settings, tmp_path):
    (tmp_path / "inbound/a.hl7").write_bytes(b"x" * 11)

    failure = get_failure(sftp_settings, lambda session: session.download_file("a.hl7", 10))

    assert failure == "fileTooLarge"


def test_connection_dropped_in_the_handshake_is_unreachable(sftp_settings):
    with run_fault_proxy(sftp_settings.port, byte_limit=0) as port:
        assert get_failure(sftp_settings, port=port) == "unreachable"


@pytest.mark.parametrize("stalls", [False, True])
def test_interrupted_download_fails(sftp_settings, tmp_path, stalls):
    (tmp_path / "inbound/a.hl7").write_bytes(LARGE_CONTENT)

    with run_fault_proxy(sftp_settings.port, byte_limit=INTERRUPTION_BYTES, stalls=stalls) as port:
        failure = get_failure(
            sftp_settings, lambda session: session.download_file("a.hl7"), 3, port=port
        )

    assert failure == "connectionLost"


def test_interrupted_upload_creates_no_file(sftp_settings, tmp_path):
    with run_fault_proxy(sftp_settings.port, byte_limit=INTERRUPTION_BYTES) as port:
        failure = get_failure(
            sftp_settings, lambda session: session.stage_file("a.837", LARGE_CONTENT), port=port
        )

    assert (failure, (tmp_path / "outbound/a.837").exists()) == ("connectionLost", False)


@pytest.mark.parametrize("key_type", ["ed25519", "ecdsa", "rsa"])
@pytest.mark.parametrize("passphrase", [None, "a passphrase"])
def test_private_key_of_each_type_is_read(tmp_path, key_type, passphrase):
    path = generate_key(tmp_path / "key", key_type, passphrase or "")

    key = parse_private_key(path.read_text().replace("\n", "\r\n"), passphrase)

    assert key.get_base64() == path.with_suffix(".pub").read_text().split()[1]

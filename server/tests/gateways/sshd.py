"""Fixtures for a real OpenSSH server on loopback. A conftest imports them."""

import getpass
import os
import shutil
import socket
import subprocess
import time
from dataclasses import dataclass
from pathlib import Path

import pytest
from paramiko import PKey

from pinard.gateways.schemas import SftpSettings

START_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Sshd:
    port: int
    private_key: str
    # By key type: ed25519 and ecdsa.
    fingerprints: dict[str, str]


def generate_key(path, key_type="ed25519", passphrase=""):
    subprocess.run(["ssh-keygen", "-q", "-t", key_type, "-N", passphrase, "-f", path], check=True)
    return path


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until_listening(process, log_path):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while "Server listening" not in log_path.read_text():
        assert process.poll() is None, log_path.read_text()
        assert time.monotonic() < deadline, "sshd did not start"
        time.sleep(0.02)


@pytest.fixture(scope="session")
def sshd(tmp_path_factory):
    executable = shutil.which("sshd", path=f"{os.environ['PATH']}:/usr/sbin")
    if executable is None:
        pytest.fail("sshd is not installed (Debian package openssh-server)")
    if os.geteuid() == 0:
        Path("/run/sshd").mkdir(mode=0o755, exist_ok=True)
    directory = tmp_path_factory.mktemp("sshd")
    host_keys = {name: generate_key(directory / name, name) for name in ("ed25519", "ecdsa")}
    user_key = generate_key(directory / "user")
    port = find_free_port()
    config_lines = [
        f"ListenAddress 127.0.0.1:{port}",
        *(f"HostKey {path}" for path in host_keys.values()),
        f"AuthorizedKeysFile {user_key}.pub",
        "AuthenticationMethods publickey",
        "StrictModes no",
        "PidFile none",
        "DisableForwarding yes",
        "Subsystem sftp internal-sftp",
        "ForceCommand internal-sftp",
    ]
    config_path, log_path = directory / "sshd_config", directory / "sshd.log"
    config_path.write_text("\n".join(config_lines) + "\n")
    # OpenSSH 9.8 and later block an address after failed sign-ins, which tests cause on purpose.
    command = [executable, "-f", config_path]
    penalty_option = ["-o", "PerSourcePenalties=no"]
    if subprocess.run([*command, "-t", *penalty_option], capture_output=True).returncode == 0:
        command += penalty_option
    log_path.touch()
    with subprocess.Popen([*command, "-D", "-E", log_path]) as process:
        try:
            wait_until_listening(process, log_path)
            fingerprints = {
                name: PKey.from_path(key).fingerprint for name, key in host_keys.items()
            }
            yield Sshd(port, user_key.read_text(), fingerprints)
        finally:
            process.terminate()


@pytest.fixture
def sftp_settings(sshd, tmp_path):
    """Settings whose directories are `tmp_path / "inbound"` and `tmp_path / "outbound"`."""
    (tmp_path / "inbound").mkdir()
    (tmp_path / "outbound").mkdir()
    return SftpSettings(
        host="127.0.0.1",
        port=sshd.port,
        username=getpass.getuser(),
        private_key=sshd.private_key,
        host_key_fingerprint=sshd.fingerprints["ed25519"],
        inbound_directory=str(tmp_path / "inbound"),
        outbound_directory=str(tmp_path / "outbound"),
    )

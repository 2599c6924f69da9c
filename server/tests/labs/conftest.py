import pytest

from pinard.labs.importer import import_lab_file
from tests.gateways.sshd import sftp_settings, sshd
from tests.labs.messages import CLIENT

__all__ = ["sftp_settings", "sshd"]


@pytest.fixture
def client_id(device):
    return device.create("clients", CLIENT)


@pytest.fixture
def import_file(context, practice):
    return lambda content, name="results.hl7": import_lab_file(context, practice.id, name, content)

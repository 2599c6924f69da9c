import pytest

from tests.paperwork.factories import create_template
from tests.portal_clients import sign_in_client


@pytest.fixture
def login(context, practice, client_id):
    return sign_in_client(context, practice.id, client_id)


@pytest.fixture
def other_login(context, practice, device):
    client_id = device.create("clients", {"type": "prenatal", "lastName": "Moss"})
    return sign_in_client(context, practice.id, client_id)


@pytest.fixture
def template(device):
    return create_template(device)

import pytest

from tests.portal_clients import sign_in_client


@pytest.fixture
def login(context, practice, client_id):
    return sign_in_client(context, practice.id, client_id)

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.seed.practices import seed_practice
from dev.settings import DevSettings
from pinard.accounts.passwords import PASSWORD_CONTEXT
from pinard.app import create_app
from pinard.identifiers import create_id
from pinard.mail.tasks import send_due_mail
from pinard.migrations.runner import upgrade_database
from tests.devices import sign_in_device

# The minimum Argon2 cost, because nearly every test signs in.
PASSWORD_CONTEXT.update(argon2__memory_cost=8, argon2__rounds=1, argon2__parallelism=1)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        upgrade_database(database_url)
        yield DevSettings(
            database_url=database_url, file_storage_dir=tmp_path_factory.mktemp("files")
        )


@pytest.fixture(scope="session")
def http(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture(scope="session")
def context(http):
    return http.app.state.context


@pytest.fixture
def create_practice(context):
    """Tests share one database; a practice of its own isolates each."""

    def create(*, is_populated=False):
        return seed_practice(context, email_tag=f"+{create_id()[:8]}", is_populated=is_populated)

    return create


@pytest.fixture
def practice(create_practice):
    return create_practice()


@pytest.fixture
def device(http, practice):
    """The owner's device: provider and admin."""
    return sign_in_device(http, practice, "owner")


@pytest.fixture
def other_device(http, practice):
    """A second provider's device in the same practice."""
    return sign_in_device(http, practice, "provider")


@pytest.fixture
def client_id(device):
    return device.create("clients", {"type": "prenatal", "firstName": "Ada", "lastName": "Lane"})


@pytest.fixture
def new_email():
    return f"new+{create_id()[:8]}@example.com"


@pytest.fixture
def read_mail(context):
    """Sends the queued mail to a list, and returns one recipient's messages, oldest first."""
    messages = []

    def read(recipient):
        send_due_mail(context, gateway=lambda _, message: messages.append(message))
        return [message for message in messages if message["To"] == recipient]

    return read

import pytest

from dev.seed.practices import seed_practice
from pinard.identifiers import create_id
from pinard.sync.batch import open_write_batch
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation
from tests.devices import get_instant, sign_in_device
from tests.portal_clients import sign_in_client


class Callers:
    """Signs in each kind of caller against one populated practice."""

    def __init__(self, http, context):
        self.http, self.context = http, context
        self.practice = self.create_practice(is_populated=True)
        self.owner = sign_in_device(http, self.practice, "owner")
        self.foreign_practice = self.create_practice(is_populated=False)
        self.records = {}
        for change in self.owner.read_pages("/sync/pull", "changes"):
            self.records.setdefault(change["collection"], change["record"])

    def create_practice(self, *, is_populated):
        tag = f"+{create_id()[:8]}"
        return seed_practice(self.context, email_tag=tag, is_populated=is_populated)

    def sign_in(self, kind):
        """Return a new session, because a route such as logout ends the caller's."""
        if kind == "client":
            client_id = self.owner.create("clients", {"type": "prenatal", "lastName": "Lane"})
            return sign_in_client(self.context, self.practice.id, client_id)
        if kind != "deactivated":
            return sign_in_device(self.http, self.practice, kind)
        practice = self.create_practice(is_populated=False)
        device = sign_in_device(self.http, practice, "owner")
        payload = {"deactivatedAt": get_instant()}
        with open_write_batch(self.context, practice.id) as batch:
            apply_mutation(
                batch, Mutation(collection="users", record_id=device.user_id, payload=payload)
            )
        return device

    def sign_in_foreign(self):
        """Sign in as the provider and admin of another practice."""
        return sign_in_device(self.http, self.foreign_practice, "owner")

    def get_headers(self, kind):
        return {} if kind == "anonymous" else self.sign_in(kind).headers


@pytest.fixture(scope="package")
def callers(http, context):
    return Callers(http, context)

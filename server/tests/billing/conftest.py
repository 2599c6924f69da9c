from dataclasses import dataclass
from typing import Any

import pytest

from dev.clearinghouse_replies import read_claim
from pinard.billing.delivery import send_claims
from pinard.billing.gateway import SftpClaimGateway
from pinard.billing.reply_files import import_file
from pinard.gateways.service import save_connection
from pinard.identifiers import create_id, derive_id
from tests.billing.content import build_content
from tests.gateways.sshd import sftp_settings, sshd

__all__ = ["sftp_settings", "sshd"]


@dataclass
class ClaimFixture:
    """One draft claim with one charge of $2,400, in a practice that is connected to sshd."""

    context: Any
    practice_id: str
    device: Any
    client_id: str
    outbound_directory: Any
    charge_id: str
    id: str

    def post(self, action, device=None, **body):
        device = device or self.device
        body = {"id": create_id(), "claimId": self.id} | body
        return device.http.post(f"/claims/{action}", json=body, headers=device.headers)

    def submit(self, values=None, **body):
        content = build_content({"lines.0.chargeId": self.charge_id} | (values or {}))
        return self.post("submit", content=content, **body)

    def create_other(self, **values):
        claim = {"clientId": self.client_id, "form": "cms1500", "chargeIds": [self.charge_id]}
        return self.device.create("claims", claim | values)

    def send(self, gateway=None):
        send_claims(self.context, gateway or SftpClaimGateway(), self.practice_id)

    def collect_files(self):
        """Remove and return the published files, as a clearinghouse does."""
        paths = sorted(self.outbound_directory.glob("[!.]*"))
        texts = [path.read_text() for path in paths]
        for path in paths:
            path.unlink()
        return texts

    def receive(self, content):
        content = content.encode() if isinstance(content, str) else content
        import_file(self.context, self.practice_id, "reply.txt", content)

    def get_record(self):
        return self.device.get_record("claims", self.id)

    def list_entries(self):
        return sorted((item["kind"], item["amountCents"]) for item in self.device.pull("payments"))

    def list_review_causes(self):
        return [item["cause"] for item in self.device.pull("reviewItems")]


@pytest.fixture
def claim(context, practice, device, client_id, sftp_settings, tmp_path):
    with context.sessions.begin() as session:
        save_connection(context, session, practice.id, "claims", sftp_settings)
    profile = {"senderId": "SUBMITTER1", "receiverId": "RECEIVER1"}
    device.create("billingProfiles", profile, derive_id(practice.id, "billingProfile"))
    charge = {"clientId": client_id, "amountCents": 240000, "party": "insurer"}
    charge_id = device.create("charges", charge)
    claim_id = device.create(
        "claims", {"clientId": client_id, "form": "cms1500", "chargeIds": [charge_id]}
    )
    return ClaimFixture(
        context, practice.id, device, client_id, tmp_path / "outbound", charge_id, claim_id
    )


@pytest.fixture
def sent(claim):
    """The claim as the clearinghouse received it."""
    assert claim.submit().status_code == 204
    claim.send()
    [text] = claim.collect_files()
    return read_claim(text)

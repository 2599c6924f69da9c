from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime

import pytest

from dev.clearinghouse_replies import read_claim, write_status_report
from pinard.billing.gateway import SftpClaimGateway
from pinard.billing.restore import advance_control_numbers, hold_unsent_claims
from pinard.gateways.service import delete_connection
from pinard.identifiers import create_id, derive_id
from pinard.sync.batch import open_write_batch
from pinard.sync.models import PracticeCounter
from tests.devices import get_instant, sign_in_device


class WorkerKilled(BaseException):
    pass


class CrashingGateway(SftpClaimGateway):
    """Stops the worker before or after one method of the session."""

    def __init__(self, method_name, is_after):
        self.method_name, self.is_after = method_name, is_after

    @contextmanager
    def open_session(self, context, practice_id):
        with super().open_session(context, practice_id) as session:
            method = getattr(session, self.method_name)

            def crash(name, *content):
                if self.is_after:
                    method(name, *content)
                elif content:
                    method(name, content[0][:100])
                raise WorkerKilled

            setattr(session, self.method_name, crash)
            yield session


def get_error(response):
    error = response.json()["error"]
    return error["code"], error["field"]


def finish_restore(claim):
    """Do for one practice what the command does for all, since tests share the database."""
    with open_write_batch(claim.context, claim.practice_id) as batch:
        batch.session.get_one(PracticeCounter, claim.practice_id).restored_at = datetime.now(UTC)
        advance_control_numbers(batch)
        hold_unsent_claims(batch)


def test_claim_is_submitted_only_after_its_upload(claim):
    claim.submit()
    assert (claim.get_record()["status"], claim.get_record()["delivery"]) == ("draft", "queued")

    claim.send()

    assert (claim.get_record()["status"], claim.get_record()["delivery"]) == ("submitted", "sent")


def test_server_names_missing_member_id(claim):
    assert get_error(claim.submit({"memberId": None})) == ("claim_incomplete", "memberId")


def test_sends_content_as_submitted_despite_later_edits(claim):
    claim.submit()
    claim.device.write("charges", claim.charge_id, {"amountCents": 1})

    claim.send()

    assert [read_claim(text).total_cents for text in claim.collect_files()] == [240000]


@pytest.mark.parametrize("is_same_id", [True, False], ids=["retry", "double tap"])
def test_repeated_command_sends_once(claim, is_same_id):
    command_id = create_id()
    for _ in range(2):
        assert claim.submit(id=command_id if is_same_id else create_id()).status_code == 204
        claim.send()

    assert len(claim.collect_files()) == 1


def test_two_devices_send_once(claim, http, practice):
    devices = [claim.device, sign_in_device(http, practice, "admin")]

    with ThreadPoolExecutor() as pool:
        list(pool.map(lambda device: claim.submit(device=device), devices))
    claim.send()

    assert len(claim.collect_files()) == 1


def test_overlapping_workers_send_once(claim):
    claim.submit()

    with ThreadPoolExecutor() as pool:
        list(pool.map(lambda _: claim.send(), range(3)))

    assert len(claim.collect_files()) == 1
    assert claim.get_record()["responseText"] is None


@pytest.mark.parametrize("is_after", [False, True])
@pytest.mark.parametrize("method_name", ["stage_file", "publish_file"])
def test_killed_worker_sends_once(claim, method_name, is_after):
    claim.submit()
    with pytest.raises(WorkerKilled):
        claim.send(CrashingGateway(method_name, is_after))
    files = claim.collect_files()

    claim.send()

    assert [read_claim(text).total_cents for text in files + claim.collect_files()] == [240000]
    assert claim.get_record()["status"] == "submitted"


def test_refuses_other_content_for_submitted_claim(claim, sent):
    assert get_error(claim.submit({"memberId": "OTHER"})) == ("already_submitted", None)


def test_refuses_charge_that_is_on_live_claim(claim, sent):
    response = claim.submit(claimId=claim.create_other())

    assert get_error(response) == ("already_submitted", "lines.0.chargeId")


def test_refuses_voided_charge(claim):
    claim.device.write("charges", claim.charge_id, {"voidedAt": get_instant()})

    assert get_error(claim.submit()) == ("claim_incomplete", "lines.0.chargeId")


def test_correction_replaces_claim_under_new_numbers(claim, sent):
    claim.submit(claimId=claim.create_other(replacesClaimId=claim.id, frequency="original"))
    claim.send()

    [correction] = map(read_claim, claim.collect_files())
    assert correction.control_number == sent.control_number + 1
    assert correction.claim_number != sent.claim_number
    assert claim.get_record()["isReplaced"] is True


def test_refuses_correction_that_assumes_sent_claim_is_unsent(claim, sent):
    response = claim.submit(claimId=claim.create_other(replacesClaimId=claim.id))

    assert get_error(response) == ("claim_incomplete", "originalClaimNumber")


def test_correction_cancels_unsent_claim(claim):
    claim.submit()
    claim.submit({"memberId": "NEW1"}, claimId=claim.create_other(replacesClaimId=claim.id))

    claim.send()

    assert [read_claim(text).member_id for text in claim.collect_files()] == ["NEW1"]


def test_manual_claim_is_not_uploaded(claim):
    claim.submit(isManual=True)
    claim.send()

    assert (claim.get_record()["status"], claim.collect_files()) == ("submitted", [])


def test_reports_missing_connection(claim):
    with claim.context.sessions.begin() as session:
        delete_connection(session, claim.practice_id, "claims")
    claim.submit()

    claim.send()

    record = claim.get_record()
    assert (record["status"], record["delivery"]) == ("draft", "retrying")
    assert "set up the clearinghouse connection" in record["responseText"]


def test_refuses_submission_without_sender_id(claim):
    profile_id = derive_id(claim.practice_id, "billingProfile")
    claim.device.write("billingProfiles", profile_id, {"senderId": None})

    assert get_error(claim.submit()) == ("not_configured", "senderId")


@pytest.mark.parametrize("action", ["submit", "status", "release"])
def test_provider_without_admin_role_is_refused(claim, other_device, action):
    body = {"status": "paid"} if action == "status" else {}

    response = (
        claim.submit(device=other_device)
        if action == "submit"
        else claim.post(action, other_device, **body)
    )

    assert response.status_code == 403


def test_other_practice_cannot_submit_claim(claim, http, create_practice):
    device = sign_in_device(http, create_practice(), "owner")

    assert get_error(claim.submit(device=device)) == ("missing_reference", None)


@pytest.mark.parametrize("item", [{"payload": {"note": "x"}}, {"payload": {}, "op": "delete"}])
def test_push_cannot_change_submitted_claim(claim, sent, item):
    version = claim.get_record()["version"]

    result = claim.device.write("claims", claim.id, baseVersion=version, **item)

    assert result["error"]["code"] == "already_submitted"


def test_push_cannot_set_status(claim):
    assert (
        claim.device.write("claims", claim.id, {"status": "paid"})["error"]["code"] == "forbidden"
    )


def test_posted_charge_cannot_be_deleted(claim):
    result = claim.device.write("charges", claim.charge_id, {}, op="delete")

    assert result["error"]["code"] == "record_locked"


def test_records_status_entered_by_hand(claim, sent):
    claim.post("status", status="rejected", isDenied=True, responseText="By letter")

    record = claim.get_record()
    assert (record["status"], record["isDenied"]) == ("rejected", True)


def test_restore_holds_claim_until_release(claim):
    claim.submit()
    finish_restore(claim)
    claim.send()
    assert (claim.get_record()["delivery"], claim.collect_files()) == ("held", [])

    claim.post("release")
    claim.send()

    assert len(claim.collect_files()) == 1


def test_restore_holds_submission_that_a_device_resends(claim):
    finish_restore(claim)

    claim.submit(createdAt=get_instant(hours=-1))

    assert claim.get_record()["delivery"] == "held"


def test_restore_advances_control_numbers(claim):
    finish_restore(claim)

    claim.submit(createdAt=get_instant(seconds=1))
    claim.send()

    assert read_claim(*claim.collect_files()).control_number > 1_000_000


def test_reply_ends_the_hold_without_an_upload(claim):
    claim.submit()
    with pytest.raises(WorkerKilled):
        claim.send(CrashingGateway("publish_file", is_after=True))
    sent = read_claim(*claim.collect_files())
    finish_restore(claim)

    claim.receive(write_status_report(sent))
    claim.post("release")
    claim.send()

    assert (claim.get_record()["status"], claim.collect_files()) == ("accepted", [])

from dataclasses import replace
from io import BytesIO
from itertools import permutations
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from dev.billing import FakeClaimGateway
from dev.clearinghouse_replies import write_acknowledgment, write_remittance, write_status_report
from pinard.billing.gateway import SftpClaimGateway
from pinard.billing.reply_files import fetch_replies
from tests.devices import get_instant

PAID_ENTRIES = [("adjustment", 48000), ("payment", 172800), ("transfer", 19200)]


def build_archive(**members):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, text in members.items():
            archive.writestr(name, text)
    return buffer.getvalue()


def get_status(claim):
    record = claim.get_record()
    return "denied" if record["isDenied"] else record["status"]


def test_accepted_999_leaves_claim_submitted(claim, sent):
    claim.receive(write_acknowledgment(sent))

    assert (get_status(claim), claim.list_review_causes()) == ("submitted", [])


def test_rejected_999_names_the_segment(claim, sent):
    claim.receive(write_acknowledgment(sent, is_accepted=False))

    assert get_status(claim) == "rejected"
    assert "a name or ID (segment NM1, position 14)" in claim.get_record()["responseText"]


@pytest.mark.parametrize(
    ("category", "expected"),
    [("A1", "submitted"), ("A2", "accepted"), ("A5", "accepted"), ("A3", "rejected")],
)
def test_277_category_sets_status(claim, sent, category, expected):
    claim.receive(write_status_report(sent, f"{category}:20"))

    assert get_status(claim) == expected


def test_277_acceptance_stores_payer_claim_number(claim, sent):
    claim.receive(write_status_report(sent))

    assert claim.get_record()["payerClaimNumber"] == sent.payer_claim_number


def test_late_acceptance_does_not_hide_rejection(claim, sent):
    claim.receive(write_status_report(sent, "A7:164:IL"))
    claim.receive(write_status_report(sent))

    assert get_status(claim) == "rejected"


def test_835_posts_payment_write_off_and_client_share(claim, sent):
    claim.receive(write_remittance(sent))

    assert claim.list_entries() == PAID_ENTRIES
    assert claim.get_record()["responseText"].splitlines() == [
        "Paid $1,728.00 of $2,400.00.",
        "Written off: $480.00, above the allowed amount (CO-45).",
        "Client owes: $192.00, coinsurance (PR-2).",
    ]


def test_same_835_in_another_envelope_posts_once(claim, sent):
    text = write_remittance(sent)

    for copy in (text, text, "\ufeff" + text.replace("000000001", "000000777").replace("~", "~\n")):
        claim.receive(copy)

    assert claim.list_entries() == PAID_ENTRIES


@pytest.mark.parametrize(
    "writers", list(permutations([write_acknowledgment, write_status_report, write_remittance]))
)
def test_replies_in_any_order_end_as_paid(claim, sent, writers):
    for write_reply in writers:
        claim.receive(write_reply(sent))

    assert get_status(claim) == "paid"


@pytest.mark.parametrize(
    ("status_code", "adjustment", "expected_status", "expected_entries"),
    [
        ("4", "CO*197", "denied", []),
        ("1", "CO*97", "denied", []),
        ("1", "PR*1", "paid", [("transfer", 240000)]),
        ("1", "PR*27", "denied", [("transfer", 240000)]),
    ],
)
def test_zero_payment(claim, sent, status_code, adjustment, expected_status, expected_entries):
    claim.receive(write_remittance(sent, status_code, {adjustment: 240000}))

    assert (get_status(claim), claim.list_entries()) == (expected_status, expected_entries)


def test_reversal_cancels_the_entries(claim, sent):
    claim.receive(write_remittance(sent))
    claim.receive(write_remittance(sent, "22"))

    reversals = [(kind, -cents) for kind, cents in PAID_ENTRIES]
    assert claim.list_entries() == sorted(PAID_ENTRIES + reversals)
    assert get_status(claim) == "accepted"


def test_reversal_after_its_correction_leaves_claim_paid(claim, sent):
    claim.receive(write_remittance(sent))
    claim.receive(write_remittance(sent, "1", {"CO*45": 100}))
    claim.receive(write_remittance(sent, "22"))

    assert get_status(claim) == "paid"


def test_835_for_remittance_entered_by_hand_goes_to_review(claim, sent):
    payment = {"clientId": claim.client_id, "claimId": claim.id, "party": "insurer"}
    claim.device.create("payments", payment | {"amountCents": 172800, "at": get_instant()})

    claim.receive(write_remittance(sent))

    assert claim.list_entries() == [("payment", 172800)]
    assert claim.list_review_causes() == ["remittanceEntered"]


@pytest.mark.parametrize(
    "write_reply", [write_acknowledgment, write_status_report, write_remittance]
)
def test_unmatched_reply_goes_to_review_once(claim, sent, write_reply):
    text = write_reply(replace(sent, claim_number="UNKNOWN", control_number=99))

    claim.receive(text)
    claim.receive(text)

    assert (claim.list_review_causes(), get_status(claim)) == (["noClaim"], "submitted")


def test_provider_adjustment_goes_to_review(claim, sent):
    claim.receive(write_remittance(sent).replace("~SE*", "~PLB*1*20271231*WO:OLD*25~SE*"))

    assert claim.list_review_causes() == ["providerAdjustment"]


def test_truncated_835_posts_nothing(claim, sent):
    claim.receive(write_remittance(sent)[:-40])

    assert (claim.list_entries(), claim.list_review_causes()) == ([], ["claimFileUnreadable"])


def test_reads_replies_and_reports_in_zip_archive(claim, sent):
    claim.receive(build_archive(first=write_remittance(sent), second="Daily report: 1 claim"))

    assert (claim.list_entries(), claim.list_review_causes()) == (PAID_ENTRIES, ["claimReport"])


@pytest.mark.parametrize(
    "content",
    [build_archive(large="0" * 11_000_000), build_archive(short="text")[:-10], b"\x00\xff"],
    ids=["oversized archive", "truncated archive", "binary"],
)
def test_unreadable_file_goes_to_review(claim, content):
    claim.receive(content)

    assert claim.list_review_causes() == ["claimFileUnreadable"]


def test_fetches_and_archives_reply_over_sftp(claim, sent, tmp_path):
    (tmp_path / "inbound/era.dat").write_text(write_remittance(sent))

    fetch_replies(claim.context, SftpClaimGateway(), claim.practice_id)

    assert get_status(claim) == "paid"
    assert list((tmp_path / "inbound").rglob("*.dat")) == [tmp_path / "inbound/archive/era.dat"]


@pytest.mark.parametrize(
    ("member_id", "expected"),
    [
        ("ABC1", ["accepted", "paid"]),
        ("DENY1", ["accepted", "denied"]),
        ("REJECT1", ["rejected", "rejected"]),
        ("SYNTAX1", ["rejected", "rejected"]),
        ("SLOW1", ["submitted", "paid"]),
    ],
)
def test_fake_clearinghouse_answers_by_member_id(claim, member_id, expected):
    gateway, statuses = FakeClaimGateway(), []
    claim.submit({"memberId": member_id})
    claim.send(gateway)

    for _ in range(2):
        fetch_replies(claim.context, gateway, claim.practice_id)
        statuses.append(get_status(claim))
        with gateway.open_session(claim.context, claim.practice_id) as session:
            session.skip_delays()

    assert statuses == expected

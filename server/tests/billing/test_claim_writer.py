from datetime import UTC, datetime
from io import StringIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pyx12.params import params
from pyx12.x12n_document import x12n_document

from dev import clearinghouse_replies as replies
from pinard.billing.claim_content import ClaimContent
from pinard.billing.claim_problems import find_claim_problems
from pinard.billing.x12.claim_writer import write_claim
from pinard.billing.x12.envelope import Envelope
from pinard.billing.x12.segments import parse_segments
from pinard.billing.x12.text import format_amount
from tests.billing.content import CASES, build_content

ENVELOPE = Envelope(
    sender_id="SUBMITTER1",
    receiver_id="RECEIVER1",
    receiver_name="Example Clearinghouse",
    control_number=7,
    created_at=datetime(2027, 1, 11, 9, tzinfo=UTC),
    is_test=True,
)
NEWBORN = {
    "relationship": "child",
    "subscriber": CASES["content"]["patient"],
    "patient.firstName": "Emma",
    "patient.dob": "2027-01-05",
    "lmp": None,
    "lines.0.diagnosisCodes": ["Z38.1"],
}
FACILITY = {"form": "ub04", "lines.0.revenueCode": "0724", "practice.taxonomy": "261QB0400X"}
REPLACEMENT = {"frequency": "replacement", "originalClaimNumber": "PAYERCLAIM1"}
OPTIONAL_VALUES = {"note": "See notes", "groupNumber": "G-1", "authorizationNumber": "AUTH1"}
VARIANTS = {
    "837P subscriber": {},
    "837P newborn dependent": NEWBORN,
    "837P replacement": REPLACEMENT | OPTIONAL_VALUES,
    "837P void": REPLACEMENT | {"frequency": "void"},
    "837P sole proprietor": {"practice.npi": "1999999984"},
    "837P accents and delimiters": {"patient.lastName": "Nguyễn*O’Neil~:^", "note": "a*b~"},  # noqa: RUF001
    "837P long values": {"patient.lastName": "x" * 200, "patient.address.street": "Elm " * 50},
    "837I": FACILITY,
    "837I newborn": FACILITY | NEWBORN | {"lines.0.revenueCode": "0171", "lines.0.code": None},
    "837I replacement with hours": FACILITY
    | REPLACEMENT
    | OPTIONAL_VALUES
    | {"admissionHour": 0, "dischargeHour": 14, "dischargeStatus": "hospital"},
}


def write_file(values=None, line_count=1):
    content = ClaimContent.model_validate(build_content(values, line_count))
    assert list(find_claim_problems(content)) == []
    return write_claim(content, "C0001", ENVELOPE)


def is_accepted_by_pyx12(text):
    return x12n_document(params(), StringIO(text), fd_997=None, fd_html=None)


@pytest.mark.parametrize("values", VARIANTS.values(), ids=VARIANTS)
def test_pyx12_accepts_claim(values):
    assert is_accepted_by_pyx12(write_file(values))


def test_pyx12_accepts_fifty_lines_with_mixed_providers_and_places():
    values = {
        "lines.1.provider.npi": "1245319599",
        "lines.1.placeOfService": "11",
        "lines.2.modifiers": ["TH", "25"],
    }

    assert is_accepted_by_pyx12(write_file(values, line_count=50))


def test_pyx12_rejects_wrong_segment_count():
    assert not is_accepted_by_pyx12(write_file().replace("~SE*", "~SE*1"))


@pytest.mark.parametrize(
    "write_reply",
    [replies.write_acknowledgment, replies.write_status_report, replies.write_remittance],
)
def test_pyx12_accepts_fake_clearinghouse_reply(write_reply):
    assert is_accepted_by_pyx12(write_reply(replies.read_claim(write_file())))


def test_lines_point_to_their_diagnoses_and_sum_to_the_total():
    values = {"lines.1.diagnosisCodes": ["Z3A.39", "O70.0"], "lines.1.amountCents": 25050}

    segments = write_file(values, line_count=2).split("~")

    assert [text for text in segments if text.startswith(("CLM", "HI", "SV1"))] == [
        "CLM*C0001*2650.5***12:B:1*Y*A*Y*Y",
        "HI*ABK:O80*ABF:Z370*ABF:Z3A39*ABF:O700",
        "SV1*HC:59431*2400*UN*1***1:2:3",
        "SV1*HC:59431*250.5*UN*1***3:4",
    ]


def test_newborn_is_the_patient_under_the_mother():
    text = write_file(NEWBORN)

    assert "HL*2*1*22*1~SBR*P********CI~NM1*IL*1*DOE*JANE****MI*ABC123456~" in text
    assert "HL*3*2*23*0~PAT*19~NM1*QC*1*DOE*EMMA~" in text


@pytest.mark.parametrize(("cents", "expected"), [(0, "0"), (5, "0.05"), (100000, "1000")])
def test_formats_amount(cents, expected):
    assert format_amount(cents) == expected


@settings(derandomize=True, deadline=None, database=None)
@given(st.text(st.characters(exclude_characters="\0", codec="utf-8"), max_size=100))
def test_no_name_changes_the_file_structure(name):
    def list_shapes(text):
        return [(segment.tag, len(segment.elements)) for segment in parse_segments(text)]

    text = write_file({"patient.lastName": f"{name} A", "payer.name": f"B {name}"})

    assert text.isascii()
    assert list_shapes(text) == list_shapes(write_file())

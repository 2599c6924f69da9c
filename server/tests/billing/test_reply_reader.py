from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pinard.billing.x12.reasons import describe_remittance
from pinard.billing.x12.reply_reader import read_replies
from pinard.billing.x12.segments import X12Error

ISA = (
    "ISA*00*          *00*          *ZZ*SENDER         *ZZ*RECEIVER       "
    "*270111*0900*^*00501*000000001*0*T*:~"
)


def build_file(set_code, body):
    return f"{ISA}GS*XX~ST*{set_code}*0001~{body}~SE*9*0001~GE*1*1~IEA*1*000000001~"


PARTIAL_999 = build_file(
    999, "AK1*HC*17~AK2*837*0001~IK5*A~AK2*837*0002~IK3*N4*9**8~IK4*3*116*1~IK5*R*5~AK9*P*2*2*1"
)
REJECTED_277 = build_file(
    277,
    "HL*2*1*21*1~TRN*2*BATCH~STC*A1:20*20270111*WQ~HL*4*3*PT~NM1*QC*1*DOE*JANE~TRN*2*C1~"
    "STC*A7:562:85*20270111*WQ~REF*1K*P9",
)
PAID_835 = build_file(
    835,
    "BPR*I*450*C*ACH~TRN*1*777*1999~N1*PR*PLAN~CLP*C1*1*800*450.5*249.5*12*P9~CAS*CO*A2*50~"
    "SVC*HC:99213*800*500~CAS*PR*1*200**2*49.5~CAS*CO*45*50~PLB*1*20271231*WO:OLD*-1.27",
)


def test_reads_each_set_of_partly_accepted_group():
    accepted, rejected = read_replies(PARTIAL_999)

    assert (accepted.group_number, accepted.set_number, accepted.is_accepted) == (17, 1, True)
    assert (rejected.set_number, rejected.is_accepted) == (2, False)
    assert rejected.reasons == [
        "There is a problem with a city, state or ZIP code (segment N4, position 9).",
        "A required value is missing (element 3).",
    ]


@pytest.mark.parametrize("body", ["AK1*HC*17~AK9*R*1*1*0", "AK1*HC*17~AK2*837*17~IK5*A~AK9*R"])
def test_reads_rejection_of_whole_group(body):
    reply = read_replies(build_file(999, body))[-1]

    assert (reply.group_number, reply.set_number, reply.is_accepted) == (17, None, False)


def test_reads_rejected_interchange():
    [reply] = read_replies(f"{ISA}TA1*000000017*270111*0900*R*006~IEA*0*000000001~")

    assert (reply.group_number, reply.is_accepted) == (17, False)


def test_claim_category_outranks_batch_category_and_action_code():
    [report] = read_replies(REJECTED_277)

    assert (report.claim_number, report.status) == ("C1", "rejected")
    assert report.reasons == ["Check the NPI for the billing provider (A7:562:85)."]


def test_reads_batch_rejected_without_patient_level():
    body = "HL*2*1*21*1~TRN*2*C1~STC*A1:20~HL*3*2*19*0~TRN*1*0~STC*A7:128:85"

    [report] = read_replies(build_file(277, body))

    assert (report.claim_number, report.status) == ("C1", "rejected")


def test_sums_claim_and_line_adjustments():
    claim, _ = read_replies(PAID_835)

    assert (claim.paid_cents, claim.client_share_cents, claim.write_off_cents) == (
        45050,
        24950,
        5000,
    )


def test_reads_provider_adjustment():
    _, adjustment = read_replies(PAID_835)

    assert (adjustment.reason_code, adjustment.amount_cents) == ("WO", -127)


@pytest.mark.parametrize(
    "text",
    [
        REJECTED_277.replace("~", "~\r\n"),
        REJECTED_277.replace("~", "\n"),
        REJECTED_277.replace("~", "\r\n"),
        REJECTED_277.replace("*", "|").replace(":", ">"),
        "\n".join(REJECTED_277[start : start + 80] for start in range(0, len(REJECTED_277), 80)),
        f"\n{REJECTED_277}\x1a",
    ],
)
def test_delimiters_and_line_breaks_do_not_change_the_result(text):
    assert read_replies(text) == read_replies(REJECTED_277)


def test_reads_concatenated_interchanges():
    assert len(read_replies(PARTIAL_999 + PAID_835)) == 4


def test_every_truncation_is_refused():
    for length in range(PAID_835.index("IEA") + 2):
        with pytest.raises(X12Error):
            read_replies(PAID_835[:length])


@pytest.mark.parametrize("amount", ["NaN", "1e9", "1,200", "0.001", "9" * 40, "--1"])
def test_refuses_malformed_amount(amount):
    with pytest.raises(X12Error, match="CLP04"):
        read_replies(PAID_835.replace("*450.5*", f"*{amount}*"))


def read_and_describe(text):
    with suppress(X12Error):
        for reply in read_replies(text):
            if hasattr(reply, "paid_cents"):
                describe_remittance(reply)


FUZZ_SETTINGS = settings(derandomize=True, database=None, deadline=2000, max_examples=300)
TAGS = ["AK1", "AK2", "IK3", "IK4", "IK5", "AK9", "HL", "TRN", "STC", "REF", "CLP", "CAS", "PLB"]
ELEMENTS = st.sampled_from(["", "1", "-5", "PT", "21", "A7:", "1K", "²", "."]) | st.text(max_size=4)
SEGMENTS = st.tuples(st.sampled_from(TAGS), st.lists(ELEMENTS, max_size=20))


@FUZZ_SETTINGS
@given(st.sampled_from(["", "ISA", "ISA*", ISA]), st.text())
def test_arbitrary_text_raises_only_x12_error(prefix, text):
    read_and_describe(prefix + text)


@FUZZ_SETTINGS
@given(st.sampled_from([277, 835, 999]), st.lists(SEGMENTS, max_size=12))
def test_arbitrary_segments_raise_only_x12_error(set_code, segments):
    body = "~".join("*".join([tag, *elements]) for tag, elements in segments)

    read_and_describe(build_file(set_code, body))


@FUZZ_SETTINGS
@given(st.sampled_from([PARTIAL_999, REJECTED_277, PAID_835]), st.data())
def test_damaged_file_raises_only_x12_error(text, data):
    start = data.draw(st.integers(0, len(text)))
    end = start + data.draw(st.integers(0, 20))

    read_and_describe(text[:start] + data.draw(st.text("*~:\nISAE09-.", max_size=8)) + text[end:])


def test_reads_ten_thousand_claims():
    body = "~".join(f"CLP*C{index}*1*10*10~CAS*CO*45*0" for index in range(10_000))

    assert len(read_replies(build_file(835, body))) == 10_000

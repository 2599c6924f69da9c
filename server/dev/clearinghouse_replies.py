"""Writes the X12 replies of the fake clearinghouse."""

from dataclasses import dataclass
from datetime import UTC, datetime

from pinard.billing.x12.envelope import Envelope, write_interchange
from pinard.billing.x12.segments import parse_segments
from pinard.billing.x12.text import format_amount


@dataclass(frozen=True)
class ReceivedClaim:
    control_number: int
    version: str
    claim_number: str
    member_id: str
    last_name: str
    payer_name: str
    total_cents: int

    @property
    def payer_claim_number(self) -> str:
        return f"PCN{self.control_number:07}"


def read_claim(text: str) -> ReceivedClaim:
    segments = {
        f"NM1*{segment.get_text(1)}" if segment.tag == "NM1" else segment.tag: segment
        for segment in parse_segments(text)
    }
    return ReceivedClaim(
        control_number=int(segments["GS"].get_text(6)),
        version=segments["GS"].get_text(8),
        claim_number=segments["CLM"].get_text(1),
        member_id=segments["NM1*IL"].get_text(9),
        last_name=segments["NM1*IL"].get_text(3),
        payer_name=segments["NM1*PR"].get_text(3),
        total_cents=segments["CLM"].get_cents(2),
    )


def write_reply(claim: ReceivedClaim, codes: tuple[str, str, str], segments: list[str]) -> str:
    envelope = Envelope(
        sender_id="FAKEHOUSE",
        receiver_id="PRACTICE",
        receiver_name="PRACTICE",
        control_number=claim.control_number,
        created_at=datetime.now(UTC),
        is_test=True,
    )
    group_code, set_code, version = codes
    text = write_interchange(
        envelope, group_code=group_code, set_code=set_code, version=version, segments=segments
    )
    # An 835's ST has no third element.
    return text.replace(f"*{version}~BPR", "~BPR")


def write_acknowledgment(claim: ReceivedClaim, *, is_accepted: bool = True) -> str:
    verdict = ["IK3*NM1*14**8", "IK4*9*67*7", "IK5*R*5", "AK9*R*1*1*0"]
    segments = [
        f"AK1*HC*{claim.control_number}*{claim.version}",
        f"AK2*837*{claim.control_number:04}*{claim.version}",
        *(["IK5*A", "AK9*A*1*1*1"] if is_accepted else verdict),
    ]
    return write_reply(claim, ("FA", "999", "005010X231A1"), segments)


def write_status_report(claim: ReceivedClaim, status: str = "A2:20") -> str:
    today, total = f"{datetime.now(UTC):%Y%m%d}", format_amount(claim.total_cents)
    segments = [
        f"BHT*0085*08*{claim.control_number}*{today}*0900*TH",
        "HL*1**20*1",
        f"NM1*PR*2*{claim.payer_name}*****PI*12345",
        f"TRN*1*{claim.control_number}",
        f"DTP*050*D8*{today}",
        f"DTP*009*D8*{today}",
        "HL*2*1*21*1",
        "NM1*41*2*PRACTICE*****46*PRACTICE",
        f"TRN*2*{claim.claim_number}",
        f"STC*A1:20*{today}*WQ*{total}",
        "HL*3*2*19*1",
        "NM1*85*2*PRACTICE*****XX*1234567893",
        "TRN*1*0",
        f"STC*A1:20**WQ*{total}",
        "HL*4*3*PT",
        f"NM1*QC*1*{claim.last_name}*****MI*{claim.member_id}",
        f"TRN*2*{claim.claim_number}",
        f"STC*{status}*{today}*{'WQ' if status < 'A3' else 'U'}*{total}",
        f"REF*1K*{claim.payer_claim_number}",
        f"DTP*472*D8*{today}",
    ]
    return write_reply(claim, ("HN", "277", "005010X214"), segments)


def write_remittance(
    claim: ReceivedClaim, status_code: str = "1", adjustments: dict[str, int] | None = None
) -> str:
    """`adjustments` is in cents by "GROUP*REASON"; the default allows 80% and pays 90% of that."""
    sign = -1 if status_code == "22" else 1
    charged_cents = sign * claim.total_cents
    if adjustments is None:
        adjustments = {"CO*45": claim.total_cents // 5, "PR*2": claim.total_cents * 8 // 100}
    adjustments = {code: sign * cents for code, cents in adjustments.items()}
    paid_cents = charged_cents - sum(adjustments.values())
    client_cents = sum(cents for code, cents in adjustments.items() if code.startswith("PR"))
    amounts = "*".join(map(format_amount, (charged_cents, paid_cents, client_cents)))
    segments = [
        f"BPR*I*{format_amount(max(paid_cents, 0))}*C*CHK************{datetime.now(UTC):%Y%m%d}",
        f"TRN*1*{status_code}{claim.control_number:06}*1512345678",
        f"N1*PR*{claim.payer_name}",
        "N3*1 MAIN STREET",
        "N4*SEATTLE*WA*98101",
        "PER*BL*CLAIMS*TE*8005550100",
        "N1*PE*PRACTICE*XX*1234567893",
        "LX*1",
        f"CLP*{claim.claim_number}*{status_code}*{amounts}*12*{claim.payer_claim_number}",
        *(f"CAS*{code}*{format_amount(cents)}" for code, cents in adjustments.items()),
        f"NM1*QC*1*{claim.last_name}*****MI*{claim.member_id}",
    ]
    return write_reply(claim, ("HP", "835", "005010X221A1"), segments)

"""Writes a claim as an 837P or 837I. The content must pass `find_claim_problems`."""

from collections.abc import Iterator

from pinard.billing.claim_content import ClaimContent, ClaimLine, ClaimPerson, ClaimProvider
from pinard.billing.x12.envelope import Envelope, build_segment, write_interchange
from pinard.billing.x12.text import format_amount, format_date, format_text
from pinard.practices.schemas import Address

VERSIONS = {"cms1500": "005010X222A1", "ub04": "005010X223A2"}
FREQUENCY_CODES = {"original": "1", "replacement": "7", "void": "8"}
FILING_CODES = {"medicaid": "MC", "medicare": "MB", "tricare": "CH", "champva": "VA"}
RELATIONSHIP_CODES = {"spouse": "01", "child": "19", "other": "G8"}
SEX_CODES = {"female": "F", "male": "M"}
HOME_PLACE_OF_SERVICE = "12"


def write_claim(content: ClaimContent, claim_number: str, envelope: Envelope) -> str:
    build_claim = build_professional_claim if content.form == "cms1500" else build_facility_claim
    return write_interchange(
        envelope,
        group_code="HC",
        set_code="837",
        version=VERSIONS[content.form],
        segments=[
            *build_header(content, claim_number, envelope),
            *build_billing_provider(content),
            *build_subscriber_and_patient(content),
            *build_claim(content, claim_number),
        ],
    )


def build_organization(entity: str, name: str | None, *identifier: str | None) -> str:
    return build_segment("NM1", entity, 2, format_text(name, 60), "", "", "", "", *identifier)


def build_person(entity: str, person: ClaimPerson | ClaimProvider, *identifier: str | None) -> str:
    names = format_text(person.last_name, 60), format_text(person.first_name, 35)
    return build_segment("NM1", entity, 1, *names, "", "", "", *identifier)


def build_address(address: Address | None) -> Iterator[str]:
    if address:
        street = format_text(address.street, 110)
        yield build_segment("N3", street[:55].strip(), street[55:].strip())
        yield build_segment("N4", format_text(address.city, 30), address.state, address.postal_code)


def build_demographics(person: ClaimPerson) -> Iterator[str]:
    yield from build_address(person.address)
    yield build_segment("DMG", "D8", format_date(person.dob), SEX_CODES.get(person.sex or "", "U"))


def build_provider(entity: str, role: str, provider: ClaimProvider | None) -> Iterator[str]:
    if provider:
        yield build_person(entity, provider, "XX", provider.npi)
        yield build_segment("PRV", role, "PXC", provider.taxonomy)


def build_header(content: ClaimContent, claim_number: str, envelope: Envelope) -> Iterator[str]:
    yield f"BHT*0019*00*{claim_number}*{envelope.created_at:%Y%m%d*%H%M}*CH"
    yield build_organization("41", content.practice.name, "46", envelope.sender_id)
    yield build_segment("PER", "IC", "BILLING", "TE", content.practice.phone)
    yield build_organization("40", envelope.receiver_name, "46", envelope.receiver_id)


def build_billing_provider(content: ClaimContent) -> Iterator[str]:
    practice, provider = content.practice, content.lines[0].provider
    yield "HL*1**20*1"
    yield build_segment("PRV", "BI", "PXC", practice.taxonomy)
    # A sole proprietor bills under her individual NPI, and is then named as a person.
    if content.form == "cms1500" and provider and provider.npi == practice.npi:
        yield build_person("85", provider, "XX", practice.npi)
    else:
        yield build_organization("85", practice.name, "XX", practice.npi)
    yield from build_address(practice.address)
    yield build_segment("REF", "EI", practice.tax_id)


def build_subscriber_and_patient(content: ClaimContent) -> Iterator[str]:
    is_self = content.relationship == "self"
    subscriber = content.patient if is_self else content.subscriber or content.patient
    filing_code = FILING_CODES.get(content.payer.plan_type or "", "CI")
    if filing_code == "MB" and content.form == "ub04":
        filing_code = "MA"
    group_number = format_text(content.group_number, 50)
    yield f"HL*2*1*22*{0 if is_self else 1}"
    yield f"SBR*P*{'18' if is_self else ''}*{group_number}******{filing_code}"
    yield build_person("IL", subscriber, "MI", content.member_id)
    if is_self:
        yield from build_demographics(subscriber)
    yield build_organization("PR", content.payer.name, "PI", content.payer.payer_code)
    if not is_self:
        yield "HL*3*2*23*0"
        yield build_segment("PAT", RELATIONSHIP_CODES[content.relationship])
        yield build_person("QC", content.patient)
        yield from build_demographics(content.patient)


def build_references(content: ClaimContent) -> Iterator[str]:
    if authorization_number := format_text(content.authorization_number, 50):
        yield build_segment("REF", "G1", authorization_number)
    if content.frequency != "original":
        yield build_segment("REF", "F8", content.original_claim_number)
    if note := format_text(content.note, 80):
        yield build_segment("NTE", "ADD", note)


def list_diagnoses(content: ClaimContent) -> list[str]:
    return [
        f"{'ABF' if index else 'ABK'}:{code.replace('.', '')}"
        for index, code in enumerate(content.diagnosis_codes)
    ]


def format_procedure(line: ClaimLine) -> str:
    return ":".join(["HC", line.code, *line.modifiers]) if line.code else ""


def build_professional_claim(content: ClaimContent, claim_number: str) -> Iterator[str]:
    first_line, diagnosis_codes = content.lines[0], content.diagnosis_codes
    place = f"{first_line.place_of_service}:B:{FREQUENCY_CODES[content.frequency]}"
    yield f"CLM*{claim_number}*{format_amount(content.total_cents)}***{place}*Y*A*Y*Y"
    if content.lmp:
        yield build_segment("DTP", 484, "D8", format_date(content.lmp))
    yield from build_references(content)
    yield build_segment("HI", *list_diagnoses(content))
    if first_line.provider and first_line.provider.npi != content.practice.npi:
        yield from build_provider("82", "PE", first_line.provider)
    for number, line in enumerate(content.lines, start=1):
        pointers = (diagnosis_codes.index(code) + 1 for code in dict.fromkeys(line.diagnosis_codes))
        is_same_place = line.place_of_service == first_line.place_of_service
        yield build_segment("LX", number)
        yield build_segment(
            *("SV1", format_procedure(line), format_amount(line.amount_cents), "UN", line.units),
            *("" if is_same_place else line.place_of_service, "", ":".join(map(str, pointers))),
        )
        yield build_segment("DTP", 472, "D8", format_date(line.service_date))
        yield build_segment("REF", "6R", f"{claim_number}-{number}")
        if line.provider != first_line.provider:
            yield from build_provider("82", "PE", line.provider)
        if line.place_of_service == HOME_PLACE_OF_SERVICE:
            yield build_organization("77", "PATIENT HOME")
            yield from build_address(content.patient.address)


def build_facility_claim(content: ClaimContent, claim_number: str) -> Iterator[str]:
    dates = sorted(format_date(line.service_date) for line in content.lines)
    bill_type = f"84:A:{FREQUENCY_CODES[content.frequency]}"
    principal_diagnosis, *other_diagnoses = list_diagnoses(content)
    yield f"CLM*{claim_number}*{format_amount(content.total_cents)}***{bill_type}**A*Y*Y"
    if content.discharge_hour is not None:
        yield f"DTP*096*TM*{content.discharge_hour:02}00"
    yield f"DTP*434*RD8*{dates[0]}-{dates[-1]}"
    if content.admission_hour is not None:
        yield f"DTP*435*DT*{dates[0]}{content.admission_hour:02}00"
    # Priority and origin: newborn, born inside the facility; or elective, from home.
    admission = "4*5" if format_date(content.patient.dob) == dates[0] else "3*1"
    yield f"CL1*{admission}*{'02' if content.discharge_status == 'hospital' else '01'}"
    yield from build_references(content)
    yield build_segment("HI", principal_diagnosis)
    if other_diagnoses:
        yield build_segment("HI", *other_diagnoses)
    yield from build_provider("71", "AT", content.lines[0].provider)
    for number, line in enumerate(content.lines, start=1):
        amount = format_amount(line.amount_cents)
        yield build_segment("LX", number)
        yield build_segment(
            "SV2", line.revenue_code, format_procedure(line), amount, "UN", line.units
        )
        yield build_segment("DTP", 472, "D8", format_date(line.service_date))

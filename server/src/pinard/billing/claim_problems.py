"""What a claim needs before it is sent. The app has the same rules; see test-cases/claims.json."""

import re
from collections.abc import Callable, Iterator
from typing import Literal, NamedTuple

from pinard.billing.claim_content import (
    MAX_AMOUNT_CENTS,
    ClaimContent,
    ClaimLine,
    ClaimPerson,
    ClaimProvider,
)
from pinard.billing.x12.text import transliterate_text
from pinard.practices.schemas import Address

MAX_CLAIM_DIAGNOSES = 12
MAX_LINE_DIAGNOSES = 4
MAX_MODIFIERS = 4
MAX_PROFESSIONAL_LINES = 50
NPI_PREFIX = "80840"


class ClaimProblem(NamedTuple):
    # A path in the claim's content, such as "lines.0.code".
    field: str
    cause: Literal["missing", "invalid", "tooMany"]


Problems = Iterator[ClaimProblem]


def is_valid_npi(npi: str) -> bool:
    """Apply the Luhn check to the card issuer prefix and the ten digits."""
    if not re.fullmatch("[0-9]{10}", npi):
        return False
    products = (
        int(digit) * (1 + index % 2) for index, digit in enumerate((NPI_PREFIX + npi)[::-1])
    )
    return sum(product - 9 if product > 9 else product for product in products) % 10 == 0


FORMATS: dict[str, Callable[[str], object]] = {
    "text": lambda value: re.search("[A-Z0-9]", transliterate_text(value)),
    "city": lambda value: re.search("[A-Z].", transliterate_text(value)),
    "npi": is_valid_npi,
    "taxId": re.compile("[0-9]{9}").fullmatch,
    "taxonomy": re.compile("[0-9]{3}[0-9A-Z]{6}X").fullmatch,
    "phone": re.compile("[0-9]{10}").fullmatch,
    "state": re.compile("[A-Z]{2}").fullmatch,
    "zip": re.compile("[0-9]{5}([0-9]{4})?").fullmatch,
    "zip9": re.compile("[0-9]{9}").fullmatch,
    "identifier": re.compile("[A-Za-z0-9][A-Za-z0-9 ./-]{0,48}[A-Za-z0-9]").fullmatch,
    "procedure": re.compile("[0-9A-Z][0-9]{3}[0-9A-Z]").fullmatch,
    "modifier": re.compile("[0-9A-Z]{2}").fullmatch,
    "revenueCode": re.compile("[0-9]{4}").fullmatch,
    "diagnosis": re.compile(r"[A-Z][0-9][0-9A-Z](\.[0-9A-Z]{1,4})?").fullmatch,
}


def check_value(field: str, value: str | None, format_name: str = "text") -> Problems:
    if not value:
        yield ClaimProblem(field, "missing")
    elif not FORMATS[format_name](value):
        yield ClaimProblem(field, "invalid")


def check_codes(field: str, codes: list[str], format_name: str, max_count: int) -> Problems:
    if len(codes) > max_count:
        yield ClaimProblem(field, "tooMany")
    elif not all(map(FORMATS[format_name], codes)):
        yield ClaimProblem(field, "invalid")


def check_address(owner: str, address: Address | None, zip_format: str = "zip") -> Problems:
    address = address or Address()
    yield from check_value(f"{owner}.address.street", address.street)
    yield from check_value(f"{owner}.address.city", address.city, "city")
    yield from check_value(f"{owner}.address.state", address.state, "state")
    yield from check_value(f"{owner}.address.postalCode", address.postal_code, zip_format)


def check_name(owner: str, person: ClaimPerson | ClaimProvider) -> Problems:
    yield from check_value(f"{owner}.firstName", person.first_name)
    yield from check_value(f"{owner}.lastName", person.last_name)


def check_person(owner: str, person: ClaimPerson) -> Problems:
    yield from check_name(owner, person)
    yield from check_value(f"{owner}.dob", person.dob)
    yield from check_address(owner, person.address)


def check_line(path: str, line: ClaimLine, is_facility_claim: bool) -> Problems:
    yield from check_value(f"{path}.serviceDate", line.service_date)
    if is_facility_claim:
        yield from check_value(f"{path}.revenueCode", line.revenue_code, "revenueCode")
    else:
        yield from check_value(f"{path}.placeOfService", line.place_of_service)
    if line.code or not is_facility_claim:
        yield from check_value(f"{path}.code", line.code, "procedure")
    yield from check_codes(f"{path}.modifiers", line.modifiers, "modifier", MAX_MODIFIERS)
    if not line.diagnosis_codes:
        yield ClaimProblem(f"{path}.diagnosisCodes", "missing")
    yield from check_codes(
        f"{path}.diagnosisCodes", line.diagnosis_codes, "diagnosis", MAX_LINE_DIAGNOSES
    )
    if line.provider is None:
        yield ClaimProblem(f"{path}.provider", "missing")
    else:
        yield from check_name(f"{path}.provider", line.provider)
        yield from check_value(f"{path}.provider.npi", line.provider.npi, "npi")
        yield from check_value(f"{path}.provider.taxonomy", line.provider.taxonomy, "taxonomy")


def check_lines(content: ClaimContent) -> Problems:
    is_facility_claim = content.form == "ub04"
    if not content.lines:
        yield ClaimProblem("lines", "missing")
    elif not is_facility_claim and len(content.lines) > MAX_PROFESSIONAL_LINES:
        yield ClaimProblem("lines", "tooMany")
    if content.total_cents > MAX_AMOUNT_CENTS:
        yield ClaimProblem("total", "tooMany")
    if len(content.diagnosis_codes) > MAX_CLAIM_DIAGNOSES:
        yield ClaimProblem("diagnosisCodes", "tooMany")
    for index, line in enumerate(content.lines):
        yield from check_line(f"lines.{index}", line, is_facility_claim)


def find_claim_problems(content: ClaimContent) -> Problems:
    practice = content.practice
    yield from check_value("memberId", content.member_id, "identifier")
    yield from check_value("payer.name", content.payer.name)
    yield from check_value("payer.payerCode", content.payer.payer_code, "identifier")
    yield from check_person("patient", content.patient)
    yield from check_value("patient.sex", content.patient.sex)
    if content.relationship != "self":
        yield from check_person("subscriber", content.subscriber or ClaimPerson())
    yield from check_value("practice.name", practice.name)
    yield from check_value("practice.phone", practice.phone, "phone")
    yield from check_value("practice.taxId", practice.tax_id, "taxId")
    yield from check_value("practice.npi", practice.npi, "npi")
    yield from check_value("practice.taxonomy", practice.taxonomy, "taxonomy")
    yield from check_address("practice", practice.address, "zip9")
    if content.frequency != "original":
        yield from check_value("originalClaimNumber", content.original_claim_number, "identifier")
    yield from check_lines(content)

"""Invented lab results, as the ORU^R01 messages that a lab would send."""

import base64
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from io import BytesIO
from typing import NamedTuple

from pypdf import PdfWriter
from pypdf.generic import ContentStream, DictionaryObject, NameObject

from pinard.identifiers import create_id
from pinard.sync.definition import Document

LAB_NAME = "Cascade Clinical Lab"
HL7_ESCAPES = str.maketrans(
    {"\\": "\\E\\", "|": "\\F\\", "^": "\\S\\", "&": "\\T\\", "~": "\\R\\", "\n": " ", "\r": " "}
)


class CannedResult(NamedTuple):
    test: str
    value: str
    unit: str = ""
    reference_range: str = ""
    flag: str = ""
    status: str = "F"
    note: str = ""


Panels = Mapping[str, Sequence[CannedResult]]


def build_blood_count(hemoglobin: float, platelets: int = 248) -> list[CannedResult]:
    flag = "L" if hemoglobin < 11 else ""
    platelet_flag = "LL" if platelets < 100 else ""
    return [
        CannedResult("WBC", "9.4", "10^3/uL", "3.4-10.8"),
        CannedResult("Hemoglobin", str(hemoglobin), "g/dL", "11.0-15.9", flag),
        CannedResult("Hematocrit", f"{hemoglobin * 3:.1f}", "%", "33.0-46.6", flag),
        CannedResult("MCV", "86", "fL", "79-97"),
        CannedResult("Platelets", str(platelets), "10^3/uL", "150-450", platelet_flag),
    ]


def build_blood_type(blood_type: str) -> list[CannedResult]:
    return [
        CannedResult("ABO Grouping", blood_type[:-1]),
        CannedResult("Rh Factor", "Positive" if blood_type.endswith("+") else "Negative"),
        CannedResult("Antibody Screen", "Negative", reference_range="Negative"),
    ]


INFECTION_SCREEN = [
    CannedResult("HBsAg Screen", "Negative", reference_range="Negative"),
    CannedResult("HIV Ab/p24 Ag Screen", "Non Reactive", reference_range="Non Reactive"),
    CannedResult("RPR", "Non Reactive", reference_range="Non Reactive"),
    CannedResult("Rubella Antibodies, IgG", "3.42", "index", ">0.99"),
]
GLUCOSE_SCREEN = [CannedResult("Glucose, 1 hour after 50 g", "112", "mg/dL", "65-139")]
GBS_POSITIVE = [
    CannedResult(
        "Group B Strep Culture",
        "Positive",
        reference_range="Negative",
        flag="A",
        note="Susceptibility testing is done on request for patients allergic to penicillin.",
    )
]


def build_ordered_panels(order: Document, blood_type: str) -> Panels:
    panels_by_test: dict[str, Panels] = {
        "prenatalPanel": {
            "Blood type and antibody screen": build_blood_type(blood_type),
            "CBC": build_blood_count(12.4),
            "Infection screen": INFECTION_SCREEN,
        },
        "bloodType": {"Blood type and antibody screen": build_blood_type(blood_type)},
        "bloodCount": {"CBC": build_blood_count(10.6)},
        "ferritin": {"Ferritin": [CannedResult("Ferritin", "11", "ng/mL", "15-150", "L")]},
        "glucoseScreen": {"Gestational diabetes screen": GLUCOSE_SCREEN},
        "gbsCulture": {"GBS culture": GBS_POSITIVE},
        "thyroid": {"TSH": [CannedResult("TSH", "1.8", "uIU/mL", "0.45-4.5")]},
    }
    not_performed = {"Other tests": [CannedResult("Other tests", "Not performed", status="X")]}
    panels: dict[str, Sequence[CannedResult]] = {}
    for test in order.get("tests") or ["other"]:
        panels |= panels_by_test.get(test, not_performed)
    return panels


def build_pdf(lines: Sequence[str]) -> bytes:
    writer = PdfWriter()
    page = writer.add_blank_page(612, 792)
    font = {"/Type": "/Font", "/Subtype": "/Type1", "/BaseFont": "/Courier"}
    font_object = DictionaryObject({NameObject(k): NameObject(v) for k, v in font.items()})
    page[NameObject("/Resources")] = DictionaryObject(
        {NameObject("/Font"): DictionaryObject({NameObject("/F1"): font_object})}
    )
    text = " ".join(f"<{line.encode('ascii', 'replace').hex()}> '" for line in lines)
    stream = ContentStream(None, writer)
    stream.set_data(f"BT /F1 11 Tf 18 TL 54 740 Td {text} ET".encode())
    page.replace_contents(stream)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_segment(name: str, values: Mapping[int, str]) -> str:
    return "|".join([name, *(values.get(index, "") for index in range(1, max(values) + 1))])


def escape_text(text: str | None) -> str:
    return (text or "").translate(HL7_ESCAPES)


def build_oru_message(
    client: Document,
    panels: Panels,
    *,
    order_number: str = "",
    client_identifier: str = "",
    accession: str | None = None,
    collected_at: datetime | None = None,
    reported_at: datetime | None = None,
    has_pdf: bool = False,
) -> bytes:
    now = datetime.now(UTC)
    collected, reported = (
        (instant or now).strftime("%Y%m%d%H%M%S%z") for instant in (collected_at, reported_at)
    )
    accession = accession or create_id()[:8].upper()
    name = f"{escape_text(client['lastName'])}^{escape_text(client.get('firstName'))}"
    dob = (client.get("dob") or "").replace("-", "")
    segments = [
        f"MSH|^~\\&|LIS|{LAB_NAME}|PINARD||{reported}||ORU^R01|{create_id()[:8]}|P|2.5.1",
        build_segment("PID", {1: "1", 3: escape_text(client_identifier), 5: name, 7: dob}),
    ]
    pdf_lines = [LAB_NAME, f"{name.replace('^', ', ')}   Accession {accession}"]
    for panel, results in panels.items():
        order = {2: escape_text(order_number), 3: accession, 4: f"^{panel}", 7: collected}
        segments.append(build_segment("OBR", order))
        pdf_lines += ["", panel.upper()]
        for result in results:
            values = {2: "ST", 3: f"^{result.test}", 5: result.value, 6: escape_text(result.unit)}
            values |= {7: result.reference_range, 8: result.flag, 11: result.status}
            segments.append(build_segment("OBX", values))
            if result.note:
                segments.append(f"NTE|1||{result.note}")
            pdf_lines.append(f"  {result.test:<32}{result.value} {result.unit} {result.flag}")
    if has_pdf:
        payload = base64.b64encode(build_pdf(pdf_lines)).decode()
        segments.append(build_segment("OBX", {2: "ED", 5: f"^AP^PDF^Base64^{payload}", 11: "F"}))
    return "".join(f"{segment}\r" for segment in segments).encode()

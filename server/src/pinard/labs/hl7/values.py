"""Interprets the value, unit, flag and status of an OBX segment."""

import base64
import re

from pinard.labs.hl7.segments import Segment, pick_component, pick_label
from pinard.labs.hl7.types import Flag, Report
from pinard.labs.schemas import LabFlag, ResultStatus

CODED_TYPES = frozenset({"CE", "CWE", "CNE", "CF"})
TEXT_TYPES = frozenset({"", "NM", "ST", "TX", "FT"})
FLAGS: dict[str, LabFlag] = {
    "N": "N",
    **dict.fromkeys(("H", "HH", ">"), "H"),
    **dict.fromkeys(("L", "LL", "<"), "L"),
}
CRITICAL_FLAGS = frozenset({"HH", "LL", "AA"})
SUSCEPTIBILITY_FLAGS = frozenset({"S", "I", "R"})
STATUSES: dict[str, ResultStatus] = {
    **dict.fromkeys("PIRS", "preliminary"),
    **dict.fromkeys("FU", "final"),
    **dict.fromkeys("CA", "corrected"),
    "X": "notObtained",
    "D": "deleted",
    "W": "wrongPatient",
}
PDF_SIGNATURE = b"%PDF-"
PDF_BASE64_SIGNATURE = "JVBER"
PDF_TRAILER_BYTES = 2048


def read_value(obx: Segment) -> str:
    value_type = obx.get_component(2).upper()
    if value_type in TEXT_TYPES:
        return obx.get_text(5)
    values = (format_components(value_type, components) for components in obx.list_components(5))
    return ", ".join(filter(None, values))


def format_components(value_type: str, components: list[str]) -> str:
    if value_type in CODED_TYPES:
        return pick_label(components)
    if value_type == "SN":
        # Comparator, number, separator and number: ">=^32" or "^1^:^128".
        return "".join(components).removeprefix("=")
    return " ".join(filter(None, components))


def read_unit(obx: Segment) -> str:
    code, text = obx.get_component(6), obx.get_component(6, 2)
    # Labs leave the exponent sign of "10^3/uL" unescaped.
    if code.endswith("10") and text[:1].isdecimal():
        return f"{code}^{text}"
    return code or text


def read_flag(obx: Segment) -> Flag:
    """Of repeated flags, the most severe one counts."""
    codes = [code for item in obx.list_components(8) if (code := pick_component(item, 1).upper())]
    rated_codes = [code for code in codes if code not in SUSCEPTIBILITY_FLAGS]
    worst_code = max(
        rated_codes, key=lambda code: (code in CRITICAL_FLAGS, code != "N"), default=""
    )
    value = FLAGS.get(worst_code, "A") if worst_code else None
    raw = ", ".join(codes)
    return Flag(value, worst_code in CRITICAL_FLAGS, "" if raw == value else raw)


def read_documents(report: Report, segments: list[Segment]) -> None:
    """Add the PDFs of a report's ED segments. A lab can split one PDF across several."""
    payloads: list[list[str]] = []
    for obx in segments:
        components = next(iter(obx.list_components(5)), [""])
        data = components[-1]
        is_declared_pdf = "PDF" in " ".join(components[:-1]).upper()
        if data.startswith(PDF_BASE64_SIGNATURE) or (is_declared_pdf and not payloads):
            payloads.append([data])
        elif is_declared_pdf:
            payloads[-1].append(data)
        else:
            report.document_problem = "unsupported"
    for chunks in payloads:
        if content := decode_pdf("".join(chunks)):
            report.documents.append(content)
        else:
            report.document_problem = "damaged"


def decode_pdf(payload: str) -> bytes | None:
    """Return None unless `payload` is the base64 of a PDF that has its end marker."""
    try:
        content = base64.b64decode(re.sub(r"\s", "", payload), validate=True)
    except ValueError:
        return None
    is_complete = content.startswith(PDF_SIGNATURE) and b"%%EOF" in content[-PDF_TRAILER_BYTES:]
    return content if is_complete else None

import base64
from zoneinfo import ZoneInfo

import pytest

from dev.canned_labs import build_pdf
from pinard.labs.hl7.reader import read_hl7_file
from pinard.labs.hl7.types import Flag, Report
from tests.labs.messages import build_message, build_obr, build_obx, build_pid, build_text

PDF = build_pdf(["Report"])
PDF_BASE64 = base64.b64encode(PDF).decode()


def read_items(content):
    return list(read_hl7_file(content, ZoneInfo("America/Los_Angeles")))


def read_report(*segments, **options):
    [report] = read_items(build_message(*segments, **options))
    return report


def read_observation(**options):
    [observation] = read_report(build_obx(**options)).observations
    return observation


@pytest.mark.parametrize(
    "convert",
    [
        lambda content: content.replace(b"\r", b"\n"),
        lambda content: content.replace(b"\r", b"\r\n"),
        lambda content: content.replace(b"\r", b"\r\n\r\n"),
        lambda content: content.rstrip(),
        lambda content: b"\xef\xbb\xbf" + content,
        lambda content: b"\x0b" + content + b"\x1c\r",
        lambda content: b"FHS|^~\\&\rBHS|^~\\&\r" + content + b"BTS|1\rFTS|1\r",
        lambda content: content.replace(b"|", b"!").replace(b"^", b"@"),
    ],
    ids=["lf", "crlf", "blank_lines", "unterminated", "bom", "mllp", "batch", "delimiters"],
)
def test_file_variants_read_the_same(convert):
    assert read_items(convert(build_message())) == read_items(build_message())


def test_msh_18_names_the_character_set():
    text = build_text(build_obx("reacción positiva", kind="ST"), character_set="8859/1")

    [report] = read_items(text.encode("latin-1"))

    assert report.observations[0].value == "reacción positiva"


@pytest.mark.parametrize(
    ("kind", "value", "expected"),
    [
        ("SN", "^182", "182"),
        ("SN", ">=^32", ">=32"),
        ("SN", "^1^:^128", "1:128"),
        ("CWE", "260373001^Detected^SCT", "Detected"),
        ("CE", "POS", "POS"),
        ("CWE", "1^Cough~2^Fever", "Cough, Fever"),
        ("ST", "<1", "<1"),
        ("ST", ">10^5 CFU/mL, E. coli & flora", ">10^5 CFU/mL, E. coli & flora"),
        ("TX", "one\\.br\\two~three \\T\\ \\H\\four\\N\\", "one\ntwo\nthree & four"),
        ("", "5", "5"),
        ("NM", '""', ""),
    ],
)
def test_value_by_type(kind, value, expected):
    assert read_observation(kind=kind, value=value).value == expected


@pytest.mark.parametrize(
    ("unit", "expected"),
    [
        ("g^gram^UCUM", "g"),
        ("x10^3/uL", "x10^3/uL"),
        ("10\\S\\9/L", "10^9/L"),
        ("µmol/L", "µmol/L"),
    ],
)
def test_unit(unit, expected):
    assert read_observation(unit=unit).unit == expected


@pytest.mark.parametrize(
    ("flag", "expected"),
    [
        ("", Flag()),
        ("N", Flag("N")),
        ("h", Flag("H")),
        ("<", Flag("L", raw="<")),
        ("LL^Below panic limit^HL70078", Flag("L", is_critical=True, raw="LL")),
        ("AA", Flag("A", is_critical=True, raw="AA")),
        ("POS", Flag("A", raw="POS")),
        ("R", Flag(raw="R")),
        ("N~HH", Flag("H", is_critical=True, raw="N, HH")),
    ],
)
def test_flag(flag, expected):
    assert read_observation(flag=flag).flag == expected


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2024011509-0500", "2024-01-15T14:00:00.000Z"),
        ("202401150900", "2024-01-15T17:00:00.000Z"),
        ("20241345", None),
        ("2024", None),
        ("202401150900+9900", None),
    ],
)
def test_collection_time(timestamp, expected):
    assert read_report(obr=build_obr(collected=timestamp)).collected_at == expected


def test_birth_date_ignores_its_offset():
    assert read_report(pid=build_pid(dob="199104092330-1000")).patient.dob == "1991-04-09"


def test_social_security_number_is_not_kept():
    assert read_report(pid=build_pid("7^^^^MR~444333333^^^^SS")).patient.identifiers == ("7",)


def test_note_belongs_to_the_segment_before_it():
    report = read_report("NTE|1||Hemolyzed", build_obx(), "NTE|1||Repeated", "NTE|2||twice")

    assert (report.notes, report.observations[0].notes) == (["Hemolyzed"], ["Repeated", "twice"])


def test_each_patient_of_a_message_has_her_own_report():
    content = build_message(build_obx("1"), build_pid(name="Lane^Ada"), build_obr(), build_obx("2"))

    reports = read_items(content)

    values = {report.patient.first_name: report.observations[0].value for report in reports}
    assert values == {"MARIA": "1", "Ada": "2"}


def test_pdf_split_across_segments_is_joined():
    chunks = (PDF_BASE64[:101], PDF_BASE64[101:])

    report = read_report(*(build_obx(f"^AP^PDF^Base64^{chunk}", kind="ED") for chunk in chunks))

    assert (report.documents, report.observations) == ([PDF], [])


@pytest.mark.parametrize(
    ("value", "expected"),
    [(f"^^PDF^Base64^{PDF_BASE64[:200]}", "damaged"), ("^TEXT^html^Base64^PHA+", "unsupported")],
    ids=["truncated", "html"],
)
def test_unusable_document_does_not_lose_the_results(value, expected):
    report = read_report(build_obx(), build_obx(value, kind="ED"))

    assert (report.document_problem, report.documents, len(report.observations)) == (
        expected,
        [],
        1,
    )


def test_header_without_an_escape_character_is_read():
    [report] = read_items(build_message().replace(b"^~\\&", b"^~&"))

    assert report.observations[0].value == "11.8"


UNREADABLE_FILES = {
    "empty": (b"", "labNotHl7"),
    "spreadsheet": (b"name,result\nAda,5\n", "labNotHl7"),
    "utf16": (build_text().encode("utf-16"), "labNotHl7"),
    "repeated_delimiter": (build_message().replace(b"^~\\&", b"^^\\&"), "labNotHl7"),
    "order": (build_message(kind="ORM^O01"), "labNotResult"),
    "undeclared_latin1": (build_text(build_obx("é")).encode("latin-1"), "labEncoding"),
    "unknown_character_set": (build_message(character_set="EBCDIC"), "labEncoding"),
    "line_break_in_value": (build_message(build_obx("1\n40", flag="HH")), "labBrokenSegment"),
    "cut_in_value": (build_message(build_obx("140")).partition(b"0|g/dL")[0], "labTruncated"),
    "cut_batch": (b"BHS|^~\\&\r" + build_message(), "labTruncated"),
    "header_only": (build_message().partition(b"OBR")[0], "labNoResults"),
}


@pytest.mark.parametrize(("content", "cause"), UNREADABLE_FILES.values(), ids=UNREADABLE_FILES)
def test_unreadable_file_is_returned_with_its_cause(content, cause):
    [message] = read_items(content)

    assert (message.cause, message.content) == (cause, content)


def test_unreadable_message_does_not_stop_the_rest():
    items = read_items(build_message() + build_message(kind="ADT^A01") + build_message())

    assert [isinstance(item, Report) for item in items] == [True, False, True]


def test_empty_batch_is_no_error():
    assert read_items(b"FHS|^~\\&\rBHS|^~\\&\rBTS|0\rFTS|1\r") == []

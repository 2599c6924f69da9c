from datetime import UTC, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from pinard.labs.hl7.reader import read_hl7_file
from pinard.labs.hl7.types import Report, UnreadableMessage
from tests.labs.messages import build_message, build_obx

VALID_MESSAGE = build_message(
    "NK1|1|Lane^Ada|MTH",
    build_obx("140", flag="HH"),
    "NTE|1||Repeated",
    build_obx("^1^:^128", kind="SN", test="2^Titer"),
    build_obx("^AP^PDF^Base64^JVBERi0=", kind="ED"),
)
TOKENS = [
    *(bytes([byte]) for byte in b'|^~\\&\r\n\x00\x0b\xff"'),
    *(name + b"|" for name in (b"MSH", b"PID", b"ORC", b"OBR", b"OBX", b"NTE", b"SPM", b"BHS")),
    b"\\.sp999999999\\",
    b"\\X00\\",
    b"\\X-1\\",
    b"00010101-2359",
    b"9" * 300,
]
# The deadline is far above the normal time, and fails only on a hang.
PROPERTY_SETTINGS = settings(
    derandomize=True,
    database=None,
    deadline=timedelta(seconds=10),
    suppress_health_check=list(HealthCheck),
)


@st.composite
def damage_message(draw):
    content = VALID_MESSAGE
    for _ in range(draw(st.integers(1, 6))):
        start = draw(st.integers(0, len(content)))
        replacement = draw(st.sampled_from(TOKENS) | st.binary(max_size=4))
        content = content[:start] + replacement + content[start + draw(st.integers(0, 12)) :]
    return content


@settings(PROPERTY_SETTINGS, max_examples=600)
@given(st.binary(max_size=300) | damage_message())
def test_any_input_gives_reports_or_causes(content):
    items = list(read_hl7_file(content, UTC))

    assert all(isinstance(item, Report | UnreadableMessage) for item in items)


def test_cut_file_never_gives_a_different_result():
    [complete] = read_hl7_file(VALID_MESSAGE, UTC)
    expected = [(item.value, item.flag) for item in complete.observations]

    for length in range(len(VALID_MESSAGE)):
        for item in read_hl7_file(VALID_MESSAGE[:length], UTC):
            observations = item.observations if isinstance(item, Report) else []
            actual = [(observation.value, observation.flag) for observation in observations]
            assert actual == expected[: len(actual)]


@settings(PROPERTY_SETTINGS, max_examples=60)
@given(content=damage_message())
def test_any_input_imports_once(import_file, content):
    import_file(content)

    assert import_file(content).result_count == 0

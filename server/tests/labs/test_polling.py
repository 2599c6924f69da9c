import pytest

from dev.labs import FakeLabBehavior, FakeLabGateway, set_lab_behavior
from pinard.gateways.service import save_connection
from pinard.gateways.sftp import MAX_REMOTE_FILE_BYTES
from pinard.identifiers import create_id
from pinard.labs.gateway import SftpLabGateway
from pinard.labs.tasks import check_practices, create_labs_jobs
from tests.devices import get_instant
from tests.gateways.proxy import run_fault_proxy
from tests.labs.messages import build_message, build_obx


@pytest.fixture
def inbound(sftp_settings, tmp_path):
    return tmp_path / "inbound"


@pytest.fixture
def poll(context, practice, sftp_settings):
    def run(**overrides):
        with context.sessions.begin() as session:
            settings = sftp_settings.model_copy(update=overrides)
            save_connection(context, session, practice.id, "labs", settings)
        check_practices(context, SftpLabGateway(), [practice.id])

    return run


@pytest.fixture
def request_check(http, context, device):
    def run(gateway):
        http.post("/labs/checks", json={"id": create_id()}, headers=device.headers)
        [job] = [job for job in create_labs_jobs(gateway) if job.name == "serve-lab-checks"]
        job.run(context)
        return device.pull("labChecks")[0]

    return run


def test_file_is_imported_and_archived(device, inbound, poll):
    (inbound / "a.hl7").write_bytes(build_message())

    poll()

    paths = [str(path.relative_to(inbound)) for path in inbound.rglob("*.hl7")]
    assert (len(device.pull("labResults")), paths) == (1, ["archive/a.hl7"])


def test_dropped_connection_loses_nothing(device, inbound, poll, sshd):
    (inbound / "a.hl7").write_bytes(build_message(build_obx(), *["NTE|1||" + "x" * 999] * 90))
    with run_fault_proxy(sshd.port, byte_limit=40_000) as port:
        poll(port=port)
    assert device.pull("labChecks")[0]["failure"] == "connectionLost"

    poll()

    assert (len(device.pull("labResults")), device.pull("labChecks")[0]["failure"]) == (1, None)


def test_file_that_cannot_be_archived_files_once(device, inbound, poll):
    (inbound / "a.hl7").write_bytes(build_message())

    for _ in range(2):
        poll(archive_directory=str(inbound / "missing/archive"))

    [check] = device.pull("labChecks")
    assert (len(device.pull("labResults")), check["failure"]) == (1, "pathNotFound")


def test_file_stays_when_its_import_fails(device, inbound, poll, monkeypatch):
    (inbound / "a.hl7").write_bytes(build_message())
    monkeypatch.setattr("pinard.labs.importer.open_write_batch", None)

    poll()

    [check] = device.pull("labChecks")
    assert ((inbound / "a.hl7").exists(), check["failure"]) == (True, "importFailed")


def test_bad_files_do_not_stop_the_rest(device, inbound, poll):
    (inbound / "a.hl7").write_bytes(bytes(MAX_REMOTE_FILE_BYTES + 1))
    (inbound / "b.hl7").write_text("not a message")
    (inbound / "c.hl7").write_bytes(build_message())

    poll()

    causes = {item["cause"] for item in device.pull("reviewItems")}
    assert causes == {"labTooLarge", "labNotHl7", "labUnknownPatient"}


def test_uneventful_poll_writes_no_record(device, poll):
    poll()

    assert device.pull("labChecks") == []


def test_check_without_a_connection_says_so(request_check):
    check = request_check(SftpLabGateway())

    assert (check["isRequested"], check["failure"]) == (None, "notConfigured")


def test_fake_lab_answers_an_open_order(device, client_id, request_check):
    order = {"orderNumber": "P1", "orderedAt": get_instant(), "tests": ["gbsCulture"]}
    device.create("labOrders", order | {"clientId": client_id})

    check = request_check(FakeLabGateway())

    [result] = device.pull("labResults")
    assert (check["reportCount"], result["clientId"], result["flag"]) == (1, client_id, "A")


def test_fake_lab_refuses_on_request(context, practice, request_check):
    set_lab_behavior(practice.id, FakeLabBehavior(failure="authenticationFailed"), context)

    assert request_check(FakeLabGateway())["failure"] == "authenticationFailed"

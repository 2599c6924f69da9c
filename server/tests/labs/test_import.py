import base64

import pytest

from dev.canned_labs import build_pdf
from pinard.gateways.sftp import MAX_REMOTE_FILE_BYTES
from pinard.labs.importer import MAX_UNREADABLE_COUNT
from tests.devices import get_instant, sign_in_device
from tests.labs.messages import CLIENT, build_message, build_obr, build_obx, build_pid


def create_order(device, client_id, order_number="P100"):
    order = {"clientId": client_id, "orderNumber": order_number, "orderedAt": get_instant()}
    return device.create("labOrders", order)


def list_client_ids(device):
    return [result["clientId"] for result in device.pull("labResults")]


def list_versions(device):
    return {result["value"]: not result["isSuperseded"] for result in device.pull("labResults")}


def build_pdf_segment(content):
    return build_obx(f"^AP^PDF^Base64^{base64.b64encode(content).decode()}", kind="ED")


@pytest.mark.parametrize("format_id", [str, lambda client_id: client_id[-12:].upper()])
def test_client_id_with_last_name_and_birth_date_files(device, client_id, import_file, format_id):
    import_file(build_message(pid=build_pid(format_id(client_id))))

    assert (list_client_ids(device), device.pull("reviewItems")) == ([client_id], [])


def test_order_number_files_and_completes_the_order(device, client_id, import_file):
    order_id = create_order(device, client_id)

    import_file(build_message(obr=build_obr("p100^PINARD")))

    status = device.get_record("labOrders", order_id)["status"]
    assert (list_client_ids(device), status) == ([client_id], "resulted")


def test_preliminary_result_leaves_the_order_open(device, client_id, import_file):
    order_id = create_order(device, client_id)

    import_file(build_message(build_obx(status="P"), obr=build_obr("P100")))

    assert device.get_record("labOrders", order_id)["status"] == "ordered"


def test_name_and_birth_date_alone_only_suggest(device, client_id, import_file):
    import_file(build_message())

    [item] = device.pull("reviewItems")
    assert (list_client_ids(device), item["cause"]) == ([None], "labNoIdentifier")
    assert item["suggestedClientIds"] == [client_id]


@pytest.mark.parametrize("difference", [{"name": "Lane^Maria"}, {"dob": "19910904"}, {"dob": ""}])
def test_identifier_with_other_demographics_is_not_filed(
    device, client_id, import_file, difference
):
    import_file(build_message(pid=build_pid(client_id, **difference)))

    [item] = device.pull("reviewItems")
    assert (list_client_ids(device), item["cause"]) == ([None], "labIdentityMismatch")


def test_identifiers_of_two_twins_are_not_filed(device, client_id, import_file):
    create_order(device, device.create("clients", CLIENT | {"firstName": "Eva"}))

    import_file(build_message(pid=build_pid(client_id), obr=build_obr("P100")))

    assert list_client_ids(device) == [None]


def test_client_of_another_practice_is_not_matched(http, device, create_practice, import_file):
    outsider_id = sign_in_device(http, create_practice(), "owner").create("clients", CLIENT)

    import_file(build_message(pid=build_pid(outsider_id)))

    [item] = device.pull("reviewItems")
    assert (item["cause"], item["suggestedClientIds"]) == ("labUnknownPatient", None)


def test_newborn_screen_suggests_the_baby_of_the_named_mother(device, client_id, import_file):
    baby = {"type": "newborn", "lastName": "Ruiz", "dob": "2024-01-14", "motherClientId": client_id}
    baby_id = device.create("clients", baby)
    pid = build_pid(name="LOPEZ^BABY GIRL", dob="20240114") + "\rNK1|1|ONeil-Lopez^Maria|MTH"

    import_file(build_message(pid=pid))

    assert device.pull("reviewItems")[0]["suggestedClientIds"] == [baby_id]


def test_same_message_again_writes_nothing(device, import_file):
    content = build_message("NTE|1||Fasting", build_obx(), build_pdf_segment(build_pdf(["A"])))
    import_file(content)
    events = device.read_pages("/sync/audit", "events")

    import_file(content + content)

    assert device.read_pages("/sync/audit", "events") == events


def test_repeated_test_code_gives_a_result_per_obx(device, import_file):
    import_file(build_message(build_obx("first"), build_obx("second")))

    assert list_versions(device) == {"first": True, "second": True}


@pytest.mark.parametrize("other_pid", [build_pid("1", name="Lane^Ada"), build_pid("2")])
def test_accession_reused_for_another_patient_is_another_report(device, import_file, other_pid):
    import_file(build_message(build_obx("1"), pid=build_pid("1")))

    import_file(build_message(build_obx("2", status="C"), pid=other_pid))

    assert (list_versions(device), len(device.pull("labReports"))) == ({"1": True, "2": True}, 2)


@pytest.mark.parametrize("is_reversed", [False, True])
@pytest.mark.parametrize(
    ("earlier", "later"), [("P", "F"), ("F", "C"), ("C", "C"), ("F", "W"), ("F", "D"), ("X", "F")]
)
def test_later_version_is_current_in_any_arrival_order(
    device, import_file, earlier, later, is_reversed
):
    messages = [
        build_message(build_obx("earlier", status=earlier), sent="202401160800"),
        build_message(build_obx("later", status=later), sent="202401170800"),
    ]

    for message in reversed(messages) if is_reversed else messages:
        import_file(message)

    assert list_versions(device) == {"earlier": False, "later": True}


def test_late_preliminary_never_replaces_a_final(device, import_file):
    import_file(build_message(build_obx("final")))

    import_file(build_message(build_obx("late", status="P"), sent="202402010800"))

    assert list_versions(device) == {"final": True, "late": False}


def test_correction_can_return_to_an_earlier_value(device, import_file):
    for day, value in enumerate("565", start=16):
        import_file(build_message(build_obx(value, status="C"), sent=f"202401{day}0800"))

    current = [
        result["value"] for result in device.pull("labResults") if not result["isSuperseded"]
    ]
    assert current == ["5"]


def test_status_u_makes_the_preliminary_value_final(device, import_file):
    import_file(build_message(build_obx("9", flag="LL", status="P")))

    import_file(build_message(build_obx("", status="U")))

    [current] = [result for result in device.pull("labResults") if not result["isSuperseded"]]
    assert (current["value"], current["isCritical"], current["status"]) == ("9", True, "final")


def test_review_made_before_a_correction_does_not_cover_it(device, client_id, import_file):
    import_file(build_message(pid=build_pid(client_id)))
    [seen] = device.pull("labReports")
    import_file(build_message(build_obx("6", flag="LL", status="C"), pid=build_pid(client_id)))

    review = {"reviewedRevision": seen["revision"], "reviewedAt": get_instant(), "reviewedBy": None}
    device.write("labReports", seen["id"], review, baseVersion=seen["version"])

    [report] = device.pull("labReports")
    assert (report["revision"], report["reviewedRevision"], report["severity"]) == (
        2,
        1,
        "critical",
    )


def test_embedded_pdf_can_be_downloaded(http, device, import_file):
    content = build_pdf(["Report"])

    import_file(build_message(build_obx(), build_pdf_segment(content)))

    [result] = device.pull("labResults")
    assert http.get(result["attachmentPath"], headers=device.headers).content == content


def test_complete_pdf_replaces_a_damaged_one(device, import_file):
    content = build_pdf(["Report"])
    import_file(build_message(build_obx(), build_pdf_segment(content[:100])))

    import_file(build_message(build_obx(), build_pdf_segment(content)))

    [report] = device.pull("labReports")
    assert (report["documentProblem"], len(report["documentFileIds"])) == (None, 1)


def test_unreadable_message_is_kept_once(http, device, import_file):
    content = build_message(kind="ORM^O01")
    import_file(content)

    import_file(content, "again.hl7")

    [item] = device.pull("reviewItems")
    original = http.get(f"/files/{item['originalFileId']}", headers=device.headers).content
    assert (item["kind"], item["cause"], original) == ("unreadableLab", "labNotResult", content)


def test_many_unreadable_messages_do_not_flood_the_inbox(device, import_file):
    messages = (build_message(kind=f"ADT^A{index}") for index in range(MAX_UNREADABLE_COUNT + 20))

    import_file(b"".join(messages))

    assert len(device.pull("reviewItems")) == MAX_UNREADABLE_COUNT + 1


def test_oversized_file_is_refused(device, import_file):
    import_file(build_message() + b" " * MAX_REMOTE_FILE_BYTES)

    assert [item["cause"] for item in device.pull("reviewItems")] == ["labTooLarge"]


def test_device_cannot_edit_an_imported_result(device, client_id, import_file):
    import_file(build_message(pid=build_pid(client_id)))
    [result] = device.pull("labResults")

    outcome = device.write("labResults", result["id"], {"value": "1"})

    assert outcome["error"]["code"] == "record_locked"

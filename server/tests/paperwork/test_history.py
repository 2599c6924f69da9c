from pinard.identifiers import create_id
from pinard.sync.mutation import LATEST_VERSION
from tests.paperwork.factories import add_allergy, get_error_code, get_overview


def update_history(http, login, **body):
    return http.post("/portal/history", json=body, headers=login.headers)


def remove_allergy(http, login, entry_id):
    return http.delete(f"/portal/entries/allergies/{entry_id}", headers=login.headers)


def test_answers_sync_with_source_portal(http, device, login):
    update_history(http, login, answers={"diet": "Vegetarian"})

    [history] = device.pull("healthHistories")
    assert (history["answers"], history["source"]) == ({"diet": "Vegetarian"}, "portal")


def test_update_keeps_other_answers_and_clears_null(http, device, login):
    update_history(http, login, answers={"diet": "Vegetarian", "occupation": "Baker"})

    update_history(http, login, answers={"occupation": None})

    assert device.pull("healthHistories")[0]["answers"] == {"diet": "Vegetarian"}


def test_update_keeps_other_parts_of_the_address(http, device, login):
    update_history(http, login, details={"address": {"city": "Olympia"}})

    update_history(http, login, details={"address": {"state": "WA"}})

    address = device.get_record("clients", login.client_id)["address"]
    assert address == {"city": "Olympia", "state": "WA"}


def test_audit_names_the_client(http, device, login):
    update_history(http, login, details={"phone": "555-0101"})

    user_id = device.get_events(login.client_id)[-1]["userId"]
    assert device.get_record("users", user_id)["name"] == "Ada Lane"


def test_client_cannot_change_her_email(http, login):
    response = update_history(http, login, details={"email": "other@example.com"})

    assert get_error_code(response) == "unknown_field"


def test_overview_resumes_at_the_saved_step(http, login):
    update_history(http, login, stepIndex=3)

    assert get_overview(http, login)["intake"]["historyStepIndex"] == 3


def test_completed_history_is_not_due(http, login):
    update_history(http, login, isComplete=True)

    assert get_overview(http, login)["intake"]["isHistoryDue"] is False


def test_status_stays_incomplete_while_a_document_is_outstanding(http, device, login, template):
    update_history(http, login, isComplete=True)

    assert device.get_record("clients", login.client_id)["portalStatus"] != "completed"


def test_retried_entry_is_stored_once(http, device, login):
    entry_id = create_id()
    add_allergy(http, login, entry_id)
    add_allergy(http, login, entry_id)

    assert len(device.pull("allergies")) == 1


def test_allergy_clears_no_known_allergies(http, device, login):
    update_history(http, login, details={"hasNoKnownAllergies": True})

    add_allergy(http, login)

    assert device.get_record("clients", login.client_id)["hasNoKnownAllergies"] is False


def test_invalid_entry_names_its_field(http, login):
    assert add_allergy(http, login, severity="extreme").json()["error"]["field"] == "severity"


def test_client_removes_her_own_entry(http, login):
    remove_allergy(http, login, add_allergy(http, login).json()["id"])

    assert get_overview(http, login)["intake"]["entries"] == []


def test_client_cannot_remove_an_entry_by_staff(http, device, login):
    entry_id = device.create("allergies", {"clientId": login.client_id, "substance": "Latex"})

    assert remove_allergy(http, login, entry_id).status_code == 403


def test_client_cannot_remove_an_entry_that_staff_edited(http, device, login):
    entry_id = add_allergy(http, login).json()["id"]
    device.write("allergies", entry_id, {"severity": "severe"}, baseVersion=LATEST_VERSION)

    assert remove_allergy(http, login, entry_id).status_code == 403

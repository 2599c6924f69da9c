"""A client's token reaches her own forms, and nothing else."""

import re

from pinard.identifiers import create_id
from tests.devices import sign_in_device
from tests.paperwork.factories import add_allergy, create_template, get_overview, sign_template
from tests.portal_clients import sign_in_client

STAFF_PORTAL_PATHS = ("/portal/invite", "/portal/revoke")


def list_authenticated_operations(http):
    return [
        (method, re.sub(r"\{\w+\}", create_id(), path.replace("{collection}", "allergies")))
        for path, operations in http.app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    ]


def is_client_path(path):
    return path.startswith("/portal/") and path not in STAFF_PORTAL_PATHS


def collect_statuses(http, operations, headers):
    # /auth/practice validates its body before it reads the token.
    body = {"practiceId": create_id()}
    return {
        http.request(method, path, json=body, headers=headers).status_code
        for method, path in operations
    }


def test_client_token_reaches_no_staff_endpoint(http, login):
    operations = [
        item for item in list_authenticated_operations(http) if not is_client_path(item[1])
    ]

    assert ("get", "/sync/pull") in operations
    assert collect_statuses(http, operations, login.headers) == {401}


def test_staff_token_reaches_no_client_endpoint(http, device):
    operations = [item for item in list_authenticated_operations(http) if is_client_path(item[1])]

    assert collect_statuses(http, operations, device.headers) == {401}


def test_overview_has_nothing_of_another_client(http, login, other_login, template):
    expected = get_overview(http, login)

    add_allergy(http, other_login)
    sign_template(http, other_login, template)
    http.post("/portal/history", json={"answers": {"diet": "Vegan"}}, headers=other_login.headers)

    assert get_overview(http, login) == expected


def test_overview_has_no_staff_only_answer(http, device, login):
    notes = {"clientId": login.client_id, "notes": "Staff only"}
    device.create("confidentialHistories", notes | {"hasCurrentAbuse": "yes"})
    device.create("priorPregnancies", notes | {"outcome": "termination"})

    text = http.get("/portal/overview", headers=login.headers).text

    assert not re.search("Staff only|Abuse|termination", text)


def test_overview_is_not_cached(http, login):
    assert (
        http.get("/portal/overview", headers=login.headers).headers["cache-control"] == "no-store"
    )


def test_signed_copy_of_another_client_is_not_found(http, login, other_login, template):
    sign_template(http, other_login, template)
    [copy] = get_overview(http, other_login)["signedCopies"]

    response = http.get(f"/portal/documents/{copy['id']}/file", headers=login.headers)

    assert response.status_code == 404


def test_template_that_names_a_client_file_is_not_found(http, device, login, other_login, template):
    sign_template(http, other_login, template)
    mistaken = create_template(device, fileId=device.pull("signedDocuments")[0]["fileId"])

    response = http.get(f"/portal/templates/{mistaken['id']}/file", headers=login.headers)

    assert response.status_code == 404


def test_template_of_another_practice_is_not_found(http, context, create_practice, template):
    practice = create_practice()
    client_id = sign_in_device(http, practice, "owner").create(
        "clients", {"type": "prenatal", "lastName": "Moss"}
    )
    login = sign_in_client(context, practice.id, client_id)

    response = http.get(f"/portal/templates/{template['id']}/file", headers=login.headers)

    assert response.status_code == 404


def test_entry_of_another_client_cannot_be_removed(http, login, other_login):
    entry_id = add_allergy(http, other_login).json()["id"]

    response = http.delete(f"/portal/entries/allergies/{entry_id}", headers=login.headers)

    assert response.status_code == 404


def test_entry_id_of_another_client_overwrites_nothing(http, device, login, other_login):
    entry_id = add_allergy(http, other_login).json()["id"]

    add_allergy(http, login, entry_id, substance="Pollen")

    assert device.get_record("allergies", entry_id)["substance"] == "Latex"


def test_entry_cannot_name_another_client(http, login, other_login):
    assert add_allergy(http, login, clientId=other_login.client_id).status_code == 403

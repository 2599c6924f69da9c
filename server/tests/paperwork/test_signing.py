from hashlib import sha256

import pytest

from pinard.identifiers import create_id
from pinard.sync.mutation import LATEST_VERSION
from tests.devices import get_instant
from tests.paperwork.factories import (
    SIGNED_PDF,
    create_template,
    get_error_code,
    get_overview,
    sign_template,
)


def build_document(client_id, template, **overrides):
    return {
        "clientId": client_id,
        "templateId": template["id"],
        "name": "Consent",
        "outcome": "paper",
        "source": "staff",
        "completedAt": get_instant(),
    } | overrides


def test_signing_records_signer_source_and_hash(http, device, login, template):
    sign_template(http, login, template)

    [document] = device.pull("signedDocuments")
    assert (document["signerName"], document["source"]) == ("Ada Lane", "portal")
    assert document["sha256"] == sha256(SIGNED_PDF).hexdigest()


def test_signing_belongs_to_the_active_episode(http, device, login, template):
    episode_id = device.create("episodes", {"clientId": login.client_id})

    sign_template(http, login, template)

    assert device.pull("signedDocuments")[0]["episodeId"] == episode_id


def test_signing_resolves_a_request(http, device, login):
    template = create_template(device, purpose="onRequest")
    device.create("documentRequests", {"clientId": login.client_id, "templateId": template["id"]})

    assert sign_template(http, login, template).status_code == 204
    assert get_overview(http, login)["intake"]["templates"] == []


def test_client_downloads_her_signed_copy(http, login, template):
    sign_template(http, login, template)
    [copy] = get_overview(http, login)["signedCopies"]

    response = http.get(f"/portal/documents/{copy['id']}/file", headers=login.headers)

    assert response.content == SIGNED_PDF


def test_retried_signing_is_stored_once(http, device, login, template):
    signing_id = create_id()
    sign_template(http, login, template, id=signing_id)

    assert sign_template(http, login, template, id=signing_id).status_code == 204
    assert len(device.pull("signedDocuments")) == 1


def test_signing_requires_every_required_box(http, login, template):
    assert get_error_code(sign_template(http, login, template, values=[])) == "required"


def test_signing_refuses_a_file_that_is_no_pdf(http, login, template):
    response = sign_template(http, login, template, content=b"plain text")

    assert get_error_code(response) == "file_unreadable"


def test_signing_refuses_a_template_that_was_not_requested(http, device, login):
    template = create_template(device, purpose="onRequest")

    assert sign_template(http, login, template).status_code == 404


def test_editing_a_template_leaves_the_signed_document(http, device, login, template):
    sign_template(http, login, template)
    expected = device.pull("signedDocuments")

    patch = {"name": "Renamed", "fields": []}
    device.write("documentTemplates", template["id"], patch, baseVersion=LATEST_VERSION)

    assert device.pull("signedDocuments") == expected


@pytest.mark.parametrize("op", ["upsert", "delete"])
def test_signed_document_is_locked(device, client_id, template, op):
    document_id = device.create("signedDocuments", build_document(client_id, template))

    result = device.write("signedDocuments", document_id, {}, op=op, baseVersion=LATEST_VERSION)

    assert result["error"]["code"] == "record_locked"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [({"source": "portal"}, "source"), ({"outcome": "signed"}, "fileId")],
)
def test_push_refuses_a_document_without_evidence(
    device, client_id, template, overrides, expected_field
):
    document = build_document(client_id, template, **overrides)

    result = device.write("signedDocuments", create_id(), document, isNew=True)

    assert result["error"]["field"] == expected_field


@pytest.mark.parametrize("change", [{"page": 1}, {"x": 0.99}])
def test_template_refuses_a_box_off_its_pages(device, template, change):
    patch = {"fields": [template["fields"][0] | change]}

    assert device.write("documentTemplates", template["id"], patch)["status"] == "rejected"

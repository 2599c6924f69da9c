import json

from dev.seed.consent_pdf import build_boxes, build_consent_pdf
from pinard.identifiers import create_id

BLANK_PDF = build_consent_pdf("Consent", ())
SIGNED_PDF = build_consent_pdf("Consent", (), "Ada Lane")


def create_template(device, **overrides):
    file_id = create_id()
    device.http.put(f"/files/{file_id}", content=BLANK_PDF, headers=device.headers)
    template = {
        "name": "Consent",
        "fileId": file_id,
        "pageCount": 1,
        "fields": build_boxes(),
        "active": True,
        "order": 0,
        "purpose": "intake",
        "clientTypes": ["prenatal"],
    } | overrides
    return template | {"id": device.create("documentTemplates", template)}


def sign_template(http, login, template, content=SIGNED_PDF, **overrides):
    signing = {
        "id": create_id(),
        "templateId": template["id"],
        "signerName": "Ada Lane",
        "values": [
            {"boxId": box["id"], "label": box["label"], "value": True} for box in template["fields"]
        ],
    } | overrides
    return http.post(
        "/portal/documents",
        data={"signing": json.dumps(signing)},
        files={"file": ("signed.pdf", content)},
        headers=login.headers,
    )


def add_allergy(http, login, entry_id=None, **values):
    body = {
        "id": entry_id or create_id(),
        "collection": "allergies",
        "values": {"substance": "Latex"} | values,
    }
    return http.post("/portal/entries", json=body, headers=login.headers)


def get_overview(http, login):
    response = http.get("/portal/overview", headers=login.headers)
    assert response.status_code == 200, response.text
    return response.json()


def get_error_code(response):
    return response.json()["error"]["code"]

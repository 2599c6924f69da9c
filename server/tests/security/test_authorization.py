import json
import re

import pytest

from dev.settings import SERVER_DIRECTORY
from pinard.identifiers import create_id
from pinard.registry import COLLECTIONS
from tests.billing.content import build_content
from tests.security.route_access import (
    ALLOWED_CALLERS,
    CALLER_KINDS,
    CLIENT,
    PUBLIC,
    STAFF,
    WRITER_KINDS,
)

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
ROUTES = [f"{method.upper()} {path}" for path, item in OPENAPI["paths"].items() for method in item]


def build_bodies(get_id):
    """Valid bodies for the routes that authorize after parsing, or that name a record."""
    bodies = {
        "POST /access-events": {"action": "view", "clientId": get_id("clients")},
        "POST /portal/invite": {"clientId": get_id("clients")},
        "POST /portal/revoke": {"clientId": get_id("clients")},
        "POST /messages": {"clientId": get_id("clients"), "channel": "chat", "body": "Hello"},
        "POST /messages/respond": {"messageIds": [get_id("messages")]},
        "POST /messages/assign": {"messageId": get_id("messages"), "clientId": get_id("clients")},
        "POST /labs/checks": {},
        "POST /labs/assignments": {"reportId": get_id("labReports"), "clientId": get_id("clients")},
        "POST /claims/submit": {"claimId": get_id("claims"), "content": build_content()},
        "POST /claims/status": {"claimId": get_id("claims"), "status": "accepted"},
        "POST /claims/release": {"claimId": get_id("claims")},
    }
    return {route: body | {"id": create_id()} for route, body in bodies.items()} | {
        "POST /auth/practice": {"practiceId": get_id("practices")},
        "PATCH /staff/members/{user_id}": {"roles": ["assistant"]},
        "PATCH /staff/devices/{device_id}": {"label": "Renamed"},
    }


def call_route(http, route, headers, get_id):
    path_values = {
        "name": "labs",
        "collection": "allergies",
        "user_id": get_id("users"),
        "device_id": get_id("devices"),
    }
    method, template = route.split()
    path = re.sub(r"\{(\w+)\}", lambda match: path_values.get(match[1], create_id()), template)
    body = None if method in {"GET", "DELETE"} else build_bodies(get_id).get(route, {})
    return http.request(method, path, json=body, headers=headers)


def test_every_route_has_an_access_rule():
    assert sorted(ROUTES) == sorted(ALLOWED_CALLERS)


def test_every_collection_has_an_access_rule():
    assert sorted(COLLECTIONS) == sorted(WRITER_KINDS)


@pytest.mark.parametrize("route", ALLOWED_CALLERS)
def test_route_admits_exactly_its_callers(http, callers, route):
    def get_unknown_id(collection):
        return callers.practice.id if collection == "practices" else create_id()

    admitted_kinds = {
        kind
        for kind in CALLER_KINDS
        if call_route(http, route, callers.get_headers(kind), get_unknown_id).status_code
        not in {401, 403}
    }

    assert admitted_kinds == ALLOWED_CALLERS[route]


@pytest.mark.parametrize(
    "route", [route for route, kinds in ALLOWED_CALLERS.items() if kinds not in (PUBLIC, CLIENT)]
)
def test_another_practices_provider_neither_changes_nor_reads_records(http, callers, route):
    def read_checkpoint():
        page = http.get("/sync/pull", params={"limit": 1}, headers=callers.owner.headers)
        return page.json()["checkpoint"]

    checkpoint = read_checkpoint()
    headers = callers.sign_in_foreign().headers

    response = call_route(http, route, headers, lambda name: callers.records[name]["id"])

    assert response.status_code < 500
    assert read_checkpoint() == checkpoint
    assert callers.records["clients"]["lastName"] not in response.text


@pytest.mark.parametrize("collection", WRITER_KINDS)
def test_collection_admits_exactly_its_writers(callers, collection):
    results = {kind: callers.sign_in(kind).write(collection, create_id(), {}) for kind in STAFF}

    admitted_kinds = {
        kind for kind, result in results.items() if result["error"]["code"] != "forbidden"
    }
    assert admitted_kinds == WRITER_KINDS[collection]


@pytest.mark.parametrize("collection", WRITER_KINDS)
def test_another_practices_provider_cannot_edit_a_record(callers, collection):
    record_id = callers.records.get(collection, {"id": create_id()})["id"]

    result = callers.sign_in_foreign().write(collection, record_id, {})

    assert result["error"]["code"] in {"missing_reference", "forbidden"}

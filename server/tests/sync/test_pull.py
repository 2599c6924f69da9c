import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from pinard.identifiers import create_id
from pinard.registry import COLLECTIONS
from pinard.sync.collection_schemas import build_record_schema
from pinard.sync.documents import INTERNAL_COLUMNS
from pinard.sync.models import AuditEvent
from tests.devices import sign_in_device


@pytest.mark.parametrize("definition", COLLECTIONS.values(), ids=COLLECTIONS)
def test_record_schema_has_one_field_per_column(definition):
    column_names = set(definition.table.columns.keys()) - INTERNAL_COLUMNS

    assert set(build_record_schema(definition).model_fields) == column_names


def test_pulled_records_match_their_schemas(http, create_practice):
    device = sign_in_device(http, create_practice(is_populated=True), "owner")

    changes = device.read_pages("/sync/pull", "changes")

    for change in changes:
        build_record_schema(COLLECTIONS[change["collection"]]).model_validate(change["record"])
    assert len(changes) > 100


def test_page_ends_at_the_limit(http, device):
    page = http.get("/sync/pull", params={"limit": 2}, headers=device.headers).json()

    assert (len(page["changes"]), page["cursor"], page["hasMore"]) == (2, 2, True)


def test_pull_carries_the_audit_events_after_audit_since(http, device):
    parameters = {"auditSince": 2}

    page = http.get("/sync/pull", params=parameters, headers=device.headers).json()

    expected = http.get("/sync/audit", params={"since": 2}, headers=device.headers).json()
    assert page["audit"] == expected
    assert expected["events"][0]["version"] == 3


def test_pull_omits_audit_events_that_exceed_the_limit(http, device):
    parameters = {"auditSince": 0, "limit": 2}

    page = http.get("/sync/pull", params=parameters, headers=device.headers).json()

    assert "audit" not in page


def test_unknown_checkpoint_returns_409(http, device):
    response = http.get(
        "/sync/pull", params={"checkpoint": f"1.{create_id()}"}, headers=device.headers
    )

    assert (response.status_code, response.json()["error"]["code"]) == (409, "checkpoint_mismatch")


@pytest.mark.parametrize("statement", [delete(AuditEvent), update(AuditEvent).values(status="x")])
def test_audit_events_are_append_only(context, statement):
    with pytest.raises(DBAPIError, match="RaiseException"), context.sessions.begin() as session:
        session.execute(statement)

"""Generated requests against every route, in a database that no other test's jobs read."""

import pytest
import schemathesis
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from sqlalchemy import delete

from dev.databases import create_temporary_database
from pinard.accounts.models import FailedAttempt
from pinard.app import create_app
from pinard.migrations.runner import upgrade_database
from tests.security.conftest import Callers
from tests.security.route_access import ALLOWED_CALLERS, CLIENT
from tests.security.test_authorization import OPENAPI

# These connect to an address that the request, or an earlier one, supplies.
OUTBOUND_ROUTES = {
    "POST /gateways/host-key",
    "POST /gateways/imap/check",
    "POST /gateways/sftp/{name}/check",
}
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
REQUEST_DEADLINE_MS = 20_000


@pytest.fixture(scope="module")
def isolated_callers(settings):
    with create_temporary_database(settings.database_url) as database_url:
        upgrade_database(database_url)
        app = create_app(settings.model_copy(update={"database_url": database_url}))
        with TestClient(app) as http:
            yield Callers(http, app.state.context)


@pytest.mark.parametrize("route", sorted(ALLOWED_CALLERS.keys() - OUTBOUND_ROUTES))
def test_generated_requests_cause_no_server_error(isolated_callers, route):
    method, path = route.split()
    # Generated passwords and links reach the rate limit, which would shield later routes.
    with isolated_callers.context.sessions.begin() as session:
        session.execute(delete(FailedAttempt))
    operation = SCHEMA[path][method]
    headers = isolated_callers.get_headers(
        "client" if ALLOWED_CALLERS[route] == CLIENT else "owner"
    )

    @given(st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    @hypothesis_settings(
        max_examples=25,
        derandomize=True,
        deadline=REQUEST_DEADLINE_MS,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    def send_case(case):
        request = case.as_transport_kwargs(base_url="http://testserver")
        body = request.get("data")
        response = isolated_callers.http.request(
            method,
            request["url"],
            params=request.get("params") or None,
            json=request.get("json"),
            content=body if isinstance(body, bytes | str) else None,
            headers={"Content-Type": case.media_type or "application/json"} | headers,
        )
        assert response.status_code < 500

    send_case()

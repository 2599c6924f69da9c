import traceback

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from pinard.identifiers import create_id

SECRET = "Distinctive-Surname"


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT CAST(:value AS integer)",
        "INSERT INTO accounts (id, email) VALUES (gen_random_uuid(), :value)",
    ],
)
def test_database_traceback_omits_row_values(context, statement):
    with pytest.raises(DBAPIError) as failure, context.sessions.begin() as session:
        session.execute(text(statement), {"value": SECRET})

    assert SECRET not in "".join(traceback.format_exception(failure.value))


def test_rejection_omits_the_value(device):
    result = device.write("clients", create_id(), {"type": SECRET, "dob": SECRET}, isNew=True)

    assert (result["status"], SECRET in str(result)) == ("rejected", False)


def test_request_validation_error_omits_the_value(http):
    response = http.post("/auth/login", json={"email": [SECRET], "password": SECRET})

    assert (response.status_code, SECRET in response.text) == (422, False)


def test_sync_logs_no_record_values(device, caplog):
    caplog.set_level("INFO")

    device.create("clients", {"type": "prenatal", "lastName": SECRET})
    device.write("clients", create_id(), {"type": SECRET}, isNew=True)
    device.pull("clients")

    assert SECRET not in caplog.text


def test_api_responses_are_not_cached(http, device):
    assert http.get("/sync/pull", headers=device.headers).headers["Cache-Control"] == "no-store"

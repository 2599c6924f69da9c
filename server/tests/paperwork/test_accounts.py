import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from pinard.identifiers import create_id
from pinard.portal.models import PortalSession
from pinard.sync.mutation import LATEST_VERSION
from tests.paperwork.factories import get_error_code
from tests.portal_clients import PORTAL_PASSWORD, sign_in_client

NEW_PASSWORD = "a new long password"


@pytest.fixture
def email(device, client_id):
    address = f"ada+{create_id()[:8]}@example.com"
    set_email(device, client_id, address)
    return address


def set_email(device, client_id, email):
    device.write("clients", client_id, {"email": email}, baseVersion=LATEST_VERSION)


def send_command(device, path, client_id, **overrides):
    body = {"id": create_id(), "clientId": client_id} | overrides
    return device.http.post(f"/portal/{path}", json=body, headers=device.headers)


def get_link_token(message):
    return re.search(r"#token=(\S+)", message.get_content())[1]


def set_password(http, token, password=NEW_PASSWORD):
    return http.post("/portal/password", json={"token": token, "password": password})


def log_in(http, email, password=PORTAL_PASSWORD):
    return http.post("/portal/login", json={"email": email, "password": password})


def get_overview_status(http, login):
    return http.get("/portal/overview", headers=login.headers).status_code


def test_invite_link_sets_the_password(http, device, client_id, email, read_mail):
    send_command(device, "invite", client_id)

    set_password(http, get_link_token(read_mail(email)[0]))

    [session] = log_in(http, email.upper(), NEW_PASSWORD).json()["sessions"]
    assert session["clientName"] == "Ada Lane"


def test_invite_sets_portal_status(device, client_id, email):
    send_command(device, "invite", client_id)

    assert device.get_record("clients", client_id)["portalStatus"] == "invited"


def test_replayed_invite_sends_one_email(device, client_id, email, read_mail):
    command_id = create_id()
    send_command(device, "invite", client_id, id=command_id)
    send_command(device, "invite", client_id, id=command_id)

    assert len(read_mail(email)) == 1


def test_invite_requires_an_address(device, client_id):
    assert get_error_code(send_command(device, "invite", client_id)) == "required"


def test_invite_refuses_an_address_that_changed_since_it_was_queued(device, client_id, email):
    response = send_command(device, "invite", client_id, email="earlier@example.com")

    assert get_error_code(response) == "invalid_value"


def test_link_works_once(http, device, client_id, email, read_mail):
    send_command(device, "invite", client_id)
    token = get_link_token(read_mail(email)[0])
    set_password(http, token)

    assert get_error_code(set_password(http, token)) == "link_invalid"


def test_correcting_the_address_invalidates_the_link(http, device, client_id, email, read_mail):
    send_command(device, "invite", client_id)
    set_email(device, client_id, "corrected@example.com")

    response = set_password(http, get_link_token(read_mail(email)[0]))

    assert get_error_code(response) == "link_invalid"


def test_correcting_the_address_ends_the_session(http, device, login):
    set_email(device, login.client_id, "corrected@example.com")

    assert get_overview_status(http, login) == 401


def test_inviting_a_new_address_does_not_inherit_the_password(http, device, login):
    address = f"new+{create_id()[:8]}@example.com"
    set_email(device, login.client_id, address)
    send_command(device, "invite", login.client_id)

    assert log_in(http, address).status_code == 401
    assert get_overview_status(http, login) == 401


def test_revoke_ends_the_session_and_the_password(http, device, login):
    send_command(device, "revoke", login.client_id)

    assert get_overview_status(http, login) == 401
    assert log_in(http, login.email).status_code == 401


def test_logout_ends_the_session(http, login):
    http.post("/portal/logout", headers=login.headers)

    assert get_overview_status(http, login) == 401


def test_idle_session_ends(http, context, login):
    with context.sessions.begin() as session:
        session.execute(
            update(PortalSession)
            .filter_by(client_id=login.client_id)
            .values(last_used_at=datetime.now(UTC) - timedelta(hours=13))
        )

    assert get_overview_status(http, login) == 401


def test_password_reset_ends_earlier_sessions(http, login, read_mail):
    http.post("/portal/password-reset", json={"email": login.email})

    set_password(http, get_link_token(read_mail(login.email)[0]))

    assert get_overview_status(http, login) == 401


def test_password_reset_hides_an_unknown_address(http):
    response = http.post("/portal/password-reset", json={"email": f"{create_id()}@example.com"})

    assert response.status_code == 204


def test_login_is_rate_limited(http, login):
    for _ in range(10):
        log_in(http, login.email, "incorrect password")

    assert log_in(http, login.email).status_code == 429


def test_shared_address_opens_a_session_for_each_client(http, context, practice, device, login):
    baby_id = device.create("clients", {"type": "newborn", "lastName": "Lane"})
    sign_in_client(context, practice.id, baby_id, login.email)

    sessions = log_in(http, login.email).json()["sessions"]

    assert sorted(session["clientName"] for session in sessions) == ["Ada Lane", "Lane"]

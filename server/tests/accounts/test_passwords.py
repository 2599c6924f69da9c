import pytest

from tests.devices import log_in, sign_in_device
from tests.links import expire_token, extract_token, get_error

NEW_PASSWORD = "a new long password"


def request_reset(http, email):
    return http.post("/auth/forgot-password", json={"email": email})


def reset_password(http, token):
    return http.post("/auth/reset-password", json={"token": token, "password": NEW_PASSWORD})


def change_password(device, current_password):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return device.http.post("/auth/password", json=body, headers=device.headers)


def get_pull_status(device):
    return device.http.get("/sync/pull", headers=device.headers).status_code


@pytest.fixture
def email(practice):
    return practice.emails["owner"]


@pytest.fixture
def token(http, email, read_mail):
    request_reset(http, email)
    return extract_token(read_mail(email)[-1])


def test_reset_replaces_the_password(http, practice, email, token):
    reset_password(http, token)

    assert log_in(http, email, practice.password).status_code == 401
    assert log_in(http, email, NEW_PASSWORD).status_code == 200


def test_reset_ends_every_session(http, device, token):
    reset_password(http, token)

    assert get_pull_status(device) == 401


def test_reset_lifts_the_sign_in_rate_limit(http, email, token):
    for _ in range(10):
        log_in(http, email, "incorrect")

    reset_password(http, token)

    assert log_in(http, email, NEW_PASSWORD).status_code == 200


def test_used_reset_link_is_refused(http, token):
    reset_password(http, token)

    assert get_error(reset_password(http, token)) == (422, "link_invalid")


def test_expired_reset_link_is_refused(http, context, token):
    expire_token(context, token)

    assert get_error(reset_password(http, token)) == (410, "link_expired")


def test_unknown_address_gets_success_and_no_mail(http, new_email, read_mail):
    assert (request_reset(http, new_email).status_code, read_mail(new_email)) == (204, [])


def test_reset_requests_are_rate_limited(http, email):
    status_codes = [request_reset(http, email).status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]


def test_change_needs_the_current_password(device):
    assert get_error(change_password(device, "incorrect")) == (401, "invalid_credentials")


def test_change_replaces_the_password(http, practice, email, device):
    change_password(device, practice.password)

    assert log_in(http, email, NEW_PASSWORD).status_code == 200


def test_change_ends_only_the_sessions_of_other_devices(http, practice, device):
    second_device = sign_in_device(http, practice, "owner")

    change_password(device, practice.password)

    assert (get_pull_status(device), get_pull_status(second_device)) == (200, 401)


def test_change_revokes_an_open_reset_link(http, practice, device, token):
    change_password(device, practice.password)

    assert get_error(reset_password(http, token)) == (422, "link_invalid")

from concurrent.futures import ThreadPoolExecutor

import pytest

from pinard.identifiers import create_id
from tests.devices import log_in, sign_in_device
from tests.links import get_error
from tests.portal_clients import sign_in_client


def patch_member(device, user_id, **patch):
    return device.http.patch(f"/staff/members/{user_id}", json=patch, headers=device.headers)


def request_pull(device):
    return device.http.get("/sync/pull", headers=device.headers)


def list_devices(device):
    return device.http.get("/staff/devices", headers=device.headers).json()


@pytest.fixture
def admin(http, practice):
    return sign_in_device(http, practice, "admin")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/staff/invitations"),
        ("POST", "/staff/invitations"),
        ("DELETE", "/staff/invitations/{id}"),
        ("PATCH", "/staff/members/{id}"),
        ("GET", "/staff/devices"),
        ("PATCH", "/staff/devices/{id}"),
        ("POST", "/staff/devices/{id}/revoke"),
        ("GET", "/mail/queue"),
        ("POST", "/mail/release"),
    ],
)
def test_administration_needs_an_admin(http, other_device, method, path):
    url = path.format(id=create_id())

    assert http.request(method, url).status_code == 401
    assert http.request(method, url, headers=other_device.headers).status_code == 403


def test_new_roles_apply_to_the_next_request(device, other_device):
    patch_member(device, other_device.user_id, roles=["provider", "admin"])

    assert len(list_devices(other_device)) == 2


def test_deactivated_member_loses_her_session(device, other_device):
    patch_member(device, other_device.user_id, isActive=False)

    assert get_error(request_pull(other_device)) == (401, "user_deactivated")


def test_deactivated_member_is_offered_no_practice(http, practice, device, other_device):
    patch_member(device, other_device.user_id, isActive=False)

    assert log_in(http, practice.emails["provider"], practice.password).json()["practices"] == []


def test_reactivation_needs_a_new_sign_in(http, practice, device, other_device):
    patch_member(device, other_device.user_id, isActive=False)
    patch_member(device, other_device.user_id, isActive=True)

    assert get_error(request_pull(other_device)) == (401, "unauthenticated")
    assert request_pull(sign_in_device(http, practice, "provider")).status_code == 200


@pytest.mark.parametrize("patch", [{"isActive": False}, {"roles": ["provider"]}])
def test_last_admin_cannot_be_removed(device, admin, patch):
    patch_member(device, admin.user_id, isActive=False)

    assert get_error(patch_member(device, device.user_id, **patch)) == (409, "last_admin")
    assert len(list_devices(device)) == 2


def test_two_admins_cannot_resign_at_once(device, admin):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda caller: patch_member(caller, caller.user_id, isActive=False), [device, admin]
        )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_other_practice_cannot_change_a_member(http, other_device, create_practice):
    outsider = sign_in_device(http, create_practice(), "owner")

    response = patch_member(outsider, other_device.user_id, isActive=False)

    assert get_error(response) == (404, "not_found")


def test_portal_client_cannot_be_given_a_role(context, practice, device, client_id):
    sign_in_client(context, practice.id, client_id)
    [user] = [user for user in device.pull("users") if user["roles"] == ["client"]]

    assert get_error(patch_member(device, user["id"], roles=["admin"])) == (404, "not_found")


def test_role_change_is_audited_with_its_author(device, other_device):
    patch_member(device, other_device.user_id, roles=["assistant"])

    event = device.get_events(other_device.user_id)[-1]
    assert (event["userId"], event["changes"][0]["newValue"]) == (device.user_id, ["assistant"])


def test_devices_list_their_users(http, practice, device):
    sign_in_device(http, practice, "provider", device.device_key)

    [listed_device] = list_devices(device)

    assert listed_device["userNames"] == ["Kim Dawson", "Rosa Mendel"]


def test_renamed_device_syncs(http, device):
    url = f"/staff/devices/{device.device_id}"
    http.patch(url, json={"label": " Birth bag "}, headers=device.headers)

    assert device.get_record("devices", device.device_id)["label"] == "Birth bag"


def test_revoked_device_is_refused(http, device, other_device):
    http.post(f"/staff/devices/{other_device.device_id}/revoke", headers=device.headers)

    assert get_error(request_pull(other_device)) == (401, "device_revoked")


def test_other_practice_cannot_revoke_a_device(http, device, create_practice):
    outsider = sign_in_device(http, create_practice(), "owner")

    response = http.post(f"/staff/devices/{device.device_id}/revoke", headers=outsider.headers)

    assert get_error(response) == (404, "not_found")

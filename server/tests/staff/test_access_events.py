from pinard.identifiers import create_id
from tests.devices import get_instant, sign_in_device


def post_event(device, **body):
    body = {"id": create_id(), "action": "view"} | body
    return device.http.post("/access-events", json=body, headers=device.headers)


def test_offline_event_keeps_its_time_and_author(http, practice, device, client_id):
    assistant = sign_in_device(http, practice, "assistant", device.device_key)
    viewed_at = get_instant(hours=-3)

    post_event(device, clientId=client_id, authorId=assistant.user_id, createdAt=viewed_at)

    event = device.get_events(client_id)[-1]
    assert (event["action"], event["userId"], event["at"]) == ("view", assistant.user_id, viewed_at)


def test_replayed_event_is_stored_once(device, client_id):
    event_id = create_id()

    post_event(device, id=event_id, clientId=client_id)
    post_event(device, id=event_id, clientId=client_id)

    assert [event["action"] for event in device.get_events(client_id)] == ["create", "view"]


def test_export_without_a_client_belongs_to_the_practice(practice, device):
    post_event(device, action="export", subject="Episodes")

    assert device.get_events(practice.id)[-1]["changes"][0]["newValue"] == "Episodes"


def test_author_must_have_signed_in_on_the_device(device, other_device):
    assert post_event(device, authorId=other_device.user_id).status_code == 403


def test_device_cannot_record_a_sign_off(device):
    assert post_event(device, action="signOff").status_code == 422

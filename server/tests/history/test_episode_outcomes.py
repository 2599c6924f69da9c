import pytest

from tests.devices import get_instant

DELIVERED = {"status": "delivered", "outcome": "delivered", "outcomeDate": "2027-01-05"}
TRANSFERRED = {"status": "transferred", "outcome": "transferred", "outcomeDate": "2027-01-04"}


@pytest.fixture
def episode(device, client_id):
    return device.get_record("episodes", device.create("episodes", {"clientId": client_id}))


def get_outcome(device, episode):
    record = device.get_record("episodes", episode["id"])
    return {field: record.get(field) for field in DELIVERED}


@pytest.mark.parametrize("is_transfer_first", [True, False])
def test_transfer_outranks_later_concurrent_delivery(
    device, other_device, episode, is_transfer_first
):
    writes = [(device, TRANSFERRED, -60), (other_device, DELIVERED, 0)]

    for writer, payload, minutes in writes if is_transfer_first else reversed(writes):
        writer.write(
            "episodes",
            episode["id"],
            payload,
            baseVersion=episode["version"],
            createdAt=get_instant(minutes=minutes),
        )

    assert get_outcome(device, episode) == TRANSFERRED


def test_closing_keeps_outcome(device, episode):
    device.write("episodes", episode["id"], DELIVERED)

    device.write("episodes", episode["id"], {"status": "closed"})

    assert get_outcome(device, episode) == DELIVERED | {"status": "closed"}


def test_return_to_active_care_clears_outcome(device, other_device, episode):
    device.write("episodes", episode["id"], TRANSFERRED)
    version = other_device.get_record("episodes", episode["id"])["version"]

    other_device.write("episodes", episode["id"], {"status": "active"}, baseVersion=version)

    assert get_outcome(device, episode) == {
        "status": "active",
        "outcome": None,
        "outcomeDate": None,
    }

import pytest
from starlette.websockets import WebSocketDisconnect

from pinard.live import router
from pinard.live.events import CommitEvent
from pinard.portal.authentication import PortalClient


def test_reply_sends_the_client_an_empty_frame(http, portal, send_as_staff):
    with http.websocket_connect("/ws") as socket:
        socket.send_json({"token": portal.token})
        assert socket.receive_json() == {}

        send_as_staff()

        assert socket.receive_json() == {}


@pytest.mark.parametrize(
    ("collection", "client_id", "expected"),
    [("messages", "own", True), ("messages", "other", False), ("visits", "own", False)],
)
def test_client_hears_only_of_her_own_thread(collection, client_id, expected):
    event = CommitEvent(
        practice_id="p", version=1, collections={collection}, client_ids={client_id}
    )

    assert router.is_relevant(PortalClient("p", "own"), event) is expected


def test_socket_closes_after_sign_out(http, portal, monkeypatch):
    monkeypatch.setattr(router, "SESSION_CHECK_SECONDS", 0.05)
    with http.websocket_connect("/ws") as socket:
        socket.send_json({"token": portal.token})
        socket.receive_json()

        http.post("/portal/logout", headers=portal.headers)

        with pytest.raises(WebSocketDisconnect) as closure:
            socket.receive_json()
    assert closure.value.code == router.CLOSE_UNAUTHENTICATED

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from pinard.accounts.authentication import Principal, authenticate_token
from pinard.context import AppContext, Context
from pinard.errors import ApiError, ErrorCode
from pinard.live.events import CommitEvent
from pinard.live.hub import CommitHub
from pinard.portal.authentication import PortalClient, authenticate_portal_token
from pinard.roles import STAFF_ROLES
from pinard.schemas import ApiModel
from pinard.sync.models import PracticeCounter

AUTHENTICATION_TIMEOUT_SECONDS = 10
SESSION_CHECK_SECONDS = 60
ACCESS_COLLECTIONS = frozenset({"users", "devices"})
CLOSE_UNAUTHENTICATED = 4401
CLOSE_TRY_AGAIN_LATER = 1013

router = APIRouter()

Listener = Principal | PortalClient


class AuthenticationFrame(ApiModel):
    token: str


async def authenticate_listener(context: AppContext, token: str) -> Listener:
    with suppress(ApiError):
        return await run_in_threadpool(authenticate_portal_token, context, token)
    principal = await authenticate_token(context, token)
    if principal.roles.isdisjoint(STAFF_ROLES):
        raise ApiError(ErrorCode.FORBIDDEN, "requires a staff role or a portal session")
    return principal


def is_relevant(listener: Listener, event: CommitEvent) -> bool:
    return isinstance(listener, Principal) or (
        "messages" in event.collections and listener.client_id in event.client_ids
    )


def build_frame(listener: Listener, version: int) -> dict[str, int]:
    """A client's frame is empty, because the version reveals the whole practice's activity."""
    return {"version": version} if isinstance(listener, Principal) else {}


def get_current_version(context: AppContext, practice_id: str) -> int:
    with context.sessions.begin() as session:
        return session.get_one(PracticeCounter, practice_id).version


async def send_versions(websocket: WebSocket, context: AppContext, hub: CommitHub) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    token = AuthenticationFrame.model_validate_json(message.get("text") or "").token
    listener = await authenticate_listener(context, token)
    with hub.subscribe(listener.practice_id) as queue:
        # Covers the commits between the device's last pull and this subscription.
        version = await run_in_threadpool(get_current_version, context, listener.practice_id)
        await websocket.send_json(build_frame(listener, version))
        await forward_until_disconnect(websocket, context, token, listener, queue)


async def forward_until_disconnect(
    websocket: WebSocket,
    context: AppContext,
    token: str,
    listener: Listener,
    queue: asyncio.Queue[CommitEvent],
) -> None:
    async def wait_for_disconnect() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        tasks.cancel_scope.cancel()

    async with anyio.create_task_group() as tasks:
        tasks.start_soon(wait_for_disconnect)
        check_deadline = anyio.current_time() + SESSION_CHECK_SECONDS
        while True:
            event = None
            with anyio.CancelScope(deadline=check_deadline):
                event = await queue.get()
            if event is None or event.collections & ACCESS_COLLECTIONS:
                await authenticate_listener(context, token)
                check_deadline = anyio.current_time() + SESSION_CHECK_SECONDS
            if event is not None and is_relevant(listener, event):
                await websocket.send_json(build_frame(listener, event.version))


@router.websocket("/ws")
async def stream_versions(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    close_code = None
    try:
        await send_versions(websocket, context, websocket.app.state.commit_hub)
    except* (ApiError, ValidationError, TimeoutError):
        close_code = CLOSE_UNAUTHENTICATED
    except* (OperationalError, WebSocketDisconnect):
        close_code = CLOSE_TRY_AGAIN_LATER
    if close_code is not None:
        # The peer may already have closed the connection.
        with suppress(RuntimeError, WebSocketDisconnect):
            await websocket.close(close_code)

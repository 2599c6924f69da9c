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
from pinard.roles import STAFF_ROLES
from pinard.schemas import ApiModel
from pinard.sync.models import PracticeCounter

AUTHENTICATION_TIMEOUT_SECONDS = 10
SESSION_CHECK_SECONDS = 60
ACCESS_COLLECTIONS = frozenset({"users", "devices"})
CLOSE_UNAUTHENTICATED = 4401
CLOSE_TRY_AGAIN_LATER = 1013

router = APIRouter()


class AuthenticationFrame(ApiModel):
    token: str


def authenticate_staff(context: AppContext, token: str) -> Principal:
    principal = authenticate_token(context, token)
    if principal.roles.isdisjoint(STAFF_ROLES):
        raise ApiError(ErrorCode.FORBIDDEN, "requires a staff role")
    return principal


def get_current_version(context: AppContext, practice_id: str) -> int:
    with context.sessions.begin() as session:
        return session.get_one(PracticeCounter, practice_id).version


async def send_versions(websocket: WebSocket, context: AppContext, hub: CommitHub) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    token = AuthenticationFrame.model_validate_json(message.get("text") or "").token
    principal = await run_in_threadpool(authenticate_staff, context, token)
    with hub.subscribe(principal.practice_id) as queue:
        # Covers the commits between the device's last pull and this subscription.
        version = await run_in_threadpool(get_current_version, context, principal.practice_id)
        await websocket.send_json({"version": version})
        await forward_until_disconnect(websocket, context, token, queue)


async def forward_until_disconnect(
    websocket: WebSocket, context: AppContext, token: str, queue: asyncio.Queue[CommitEvent]
) -> None:
    async def wait_for_disconnect() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        tasks.cancel_scope.cancel()

    async with anyio.create_task_group() as tasks:
        tasks.start_soon(wait_for_disconnect)
        while True:
            event = None
            with anyio.move_on_after(SESSION_CHECK_SECONDS):
                event = await queue.get()
            if event is None or event.collections & ACCESS_COLLECTIONS:
                await run_in_threadpool(authenticate_staff, context, token)
            if event is not None:
                await websocket.send_json({"version": event.version})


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

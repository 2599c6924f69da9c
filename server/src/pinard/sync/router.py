from collections.abc import Callable
from typing import Annotated, Any

import orjson
from fastapi import APIRouter, Query, Response
from sqlalchemy import Connection

from pinard.accounts.dependencies import StaffPrincipal
from pinard.context import AppContext, Context
from pinard.errors import ApiError, ErrorCode
from pinard.schemas import MAX_SAFE_INTEGER
from pinard.sync.batch import open_write_batch
from pinard.sync.checkpoint import CHECKPOINT_PATTERN, read_checkpoint
from pinard.sync.pull import read_audit_events, read_changes
from pinard.sync.push import apply_push_items
from pinard.sync.schemas import (
    MAX_PAGE_SIZE,
    MAX_PUSH_ITEMS,
    AuditResponse,
    PullResponse,
    PushRequest,
    PushResponse,
    PushResult,
)

router = APIRouter(prefix="/sync", tags=["sync"])

Since = Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)]
AuditSince = Annotated[int | None, Query(alias="auditSince", ge=0, le=MAX_SAFE_INTEGER)]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


async def build_page_response(
    context: AppContext, read_page: Callable[[Connection], dict[str, Any]]
) -> Response:
    async with context.snapshot_engine.begin() as connection:
        page = await connection.run_sync(read_page)
    return Response(
        orjson.dumps(page), media_type="application/json", headers={"Cache-Control": "no-store"}
    )


@router.post("/push", response_model_exclude_none=True)
def push_changes(request: PushRequest, principal: StaffPrincipal, context: Context) -> PushResponse:
    if len(request.items) > MAX_PUSH_ITEMS:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"item_count={len(request.items)} exceeds MAX_PUSH_ITEMS={MAX_PUSH_ITEMS}",
        )
    with open_write_batch(context, principal.practice_id) as batch:
        connection = batch.session.connection()
        read_checkpoint(connection, principal.practice_id, request.checkpoint)
        results = apply_push_items(batch, principal, request.items)
        batch.flush()
        checkpoint = str(read_checkpoint(connection, principal.practice_id))
    return PushResponse(
        checkpoint=checkpoint, results=[PushResult(**result._asdict()) for result in results]
    )


@router.get("/pull", response_model=PullResponse)
async def pull_changes(
    principal: StaffPrincipal,
    context: Context,
    since: Since = 0,
    limit: PageSize = MAX_PAGE_SIZE,
    checkpoint: Annotated[str, Query(pattern=CHECKPOINT_PATTERN)] = "",
    audit_since: AuditSince = None,
) -> Response:
    practice_id = principal.practice_id

    def read_page(connection: Connection) -> dict[str, Any]:
        latest = read_checkpoint(connection, practice_id, checkpoint)
        page = read_changes(
            connection, practice_id=practice_id, since=since, limit=limit, latest=latest
        )
        if audit_since is not None and latest.version - audit_since <= limit:
            page["audit"] = read_audit_events(
                connection, practice_id=practice_id, since=audit_since, limit=limit, latest=latest
            )
        return page

    return await build_page_response(context, read_page)


@router.get("/audit", response_model=AuditResponse)
async def pull_audit_events(
    principal: StaffPrincipal, context: Context, since: Since = 0, limit: PageSize = MAX_PAGE_SIZE
) -> Response:
    def read_page(connection: Connection) -> dict[str, Any]:
        latest = read_checkpoint(connection, principal.practice_id)
        return read_audit_events(
            connection, practice_id=principal.practice_id, since=since, limit=limit, latest=latest
        )

    return await build_page_response(context, read_page)

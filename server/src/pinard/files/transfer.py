"""Streams files between HTTP and storage, for staff and portal endpoints."""

import os
from collections.abc import AsyncIterator
from hashlib import sha256
from pathlib import Path
from typing import Any

import aiofiles
from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.files.models import StoredFile
from pinard.files.storage import (
    BINARY_CONTENT_TYPE,
    check_file_size,
    get_existing_path,
    register_file,
    reserve_temporary_path,
)
from pinard.settings import Settings

CHUNK_BYTES = 256 * 1024
BINARY_CONTENT: dict[str, Any] = {
    "content": {BINARY_CONTENT_TYPE: {"schema": {"type": "string", "format": "binary"}}}
}


async def receive_file(
    context: AppContext,
    request: Request,
    *,
    practice_id: str,
    file_id: str,
    client_id: str | None = None,
) -> StoredFile:
    """Store the raw request body, or its multipart field `file`.

    The route needs `max_body_size=MAX_UPLOAD_BODY_BYTES`.
    """
    received = StoredFile(practice_id=practice_id, id=file_id, client_id=client_id)
    received.content_type = request.headers.get("content-type", BINARY_CONTENT_TYPE)
    try:
        if not received.content_type.startswith("multipart/form-data"):
            return await store_chunks(context, request.stream(), received)
        async with request.form(max_files=1) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise ApiError(ErrorCode.REQUIRED, "multipart body has no file", field="file")
            received.content_type = upload.content_type or BINARY_CONTENT_TYPE
            return await store_chunks(context, read_upload_chunks(upload), received)
    except ClientDisconnect:
        raise ApiError(ErrorCode.FILE_UNREADABLE, "request body ended early") from None


async def store_chunks(
    context: AppContext, chunks: AsyncIterator[bytes], received: StoredFile
) -> StoredFile:
    def commit_file(temporary_path: Path) -> StoredFile:
        with context.sessions.begin() as session:
            return register_file(session, context.settings, temporary_path, received)

    digest = sha256()
    received.size_bytes = 0
    with reserve_temporary_path(context.settings, received.practice_id) as temporary_path:
        async with aiofiles.open(temporary_path, "wb") as output:
            async for chunk in chunks:
                received.size_bytes += len(chunk)
                check_file_size(received.size_bytes)
                digest.update(chunk)
                await output.write(chunk)
            await output.flush()
            await run_in_threadpool(os.fsync, output.fileno())
        received.sha256 = digest.hexdigest()
        return await run_in_threadpool(commit_file, temporary_path)


async def read_upload_chunks(upload: UploadFile) -> AsyncIterator[bytes]:
    while chunk := await upload.read(CHUNK_BYTES):
        yield chunk


async def read_path_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as source:
        while chunk := await source.read(CHUNK_BYTES):
            yield chunk


def build_file_response(settings: Settings, file: StoredFile) -> StreamingResponse:
    return StreamingResponse(
        read_path_chunks(get_existing_path(settings, file)),
        media_type=file.content_type,
        headers={
            "Content-Length": str(file.size_bytes),
            "Content-Disposition": "attachment",
            # Keeps health data out of browser and operating-system HTTP caches.
            "Cache-Control": "no-store",
            "X-Content-Type-Options": "nosniff",
        },
    )

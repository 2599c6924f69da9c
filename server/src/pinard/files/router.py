from typing import Annotated

from fastapi import APIRouter, Path, Query, Request
from fastapi.responses import StreamingResponse

from pinard.accounts.dependencies import StaffPrincipal
from pinard.context import Context
from pinard.files.schemas import MAX_UPLOAD_BODY_BYTES, FileResponseBody
from pinard.files.storage import get_file
from pinard.files.transfer import BINARY_CONTENT, build_file_response, receive_file
from pinard.schemas import RECORD_ID_PATTERN

router = APIRouter(prefix="/files", tags=["files"])

FileId = Annotated[str, Path(pattern=RECORD_ID_PATTERN)]


@router.put(
    "/{file_id}",
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra={"requestBody": {"required": True, **BINARY_CONTENT}},
)
async def upload_file(
    file_id: FileId,
    request: Request,
    principal: StaffPrincipal,
    context: Context,
    client_id: Annotated[str | None, Query(alias="clientId", pattern=RECORD_ID_PATTERN)] = None,
) -> FileResponseBody:
    """Store the raw body or the multipart field `file`. `clientId` names the owning client."""
    file = await receive_file(
        context, request, practice_id=principal.practice_id, file_id=file_id, client_id=client_id
    )
    return FileResponseBody(id=file.id, sha256=file.sha256, size_bytes=file.size_bytes)


@router.get("/{file_id}", response_class=StreamingResponse, responses={200: BINARY_CONTENT})
def download_file(
    file_id: FileId, principal: StaffPrincipal, context: Context
) -> StreamingResponse:
    with context.sessions.begin() as session:
        file = get_file(session, practice_id=principal.practice_id, file_id=file_id)
    return build_file_response(context.settings, file)

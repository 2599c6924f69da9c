from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from pinard.accounts.dependencies import AdminPrincipal
from pinard.context import Context
from pinard.files.schemas import MAX_UPLOAD_BODY_BYTES, FileResponseBody
from pinard.files.storage import store_file
from pinard.files.transfer import BINARY_CONTENT
from pinard.identifiers import create_id
from pinard.paperwork.pdf import PDF_CONTENT_TYPE, decrypt_pdf

router = APIRouter(tags=["paperwork"])


@router.post(
    "/templates/decrypt",
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra={"requestBody": {"required": True, **BINARY_CONTENT}},
)
async def decrypt_template(
    request: Request, principal: AdminPrincipal, context: Context
) -> FileResponseBody:
    """Store an unencrypted copy of a PDF that opens without a password."""

    def store_decrypted_copy(content: bytes) -> FileResponseBody:
        decrypted = decrypt_pdf(content)
        with context.sessions.begin() as session:
            file = store_file(
                session,
                context.settings,
                practice_id=principal.practice_id,
                file_id=create_id(),
                content=decrypted,
                content_type=PDF_CONTENT_TYPE,
            )
        return FileResponseBody(id=file.id, sha256=file.sha256, size_bytes=file.size_bytes)

    return await run_in_threadpool(store_decrypted_copy, await request.body())

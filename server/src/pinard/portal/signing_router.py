"""The documents that a client signs, and her signed copies."""

from hashlib import sha256
from typing import Annotated

from fastapi import APIRouter, Form, Path, UploadFile
from fastapi.responses import StreamingResponse
from pydantic import Json

from pinard.context import Context
from pinard.errors import ApiError, ErrorCode
from pinard.files.schemas import MAX_UPLOAD_BODY_BYTES
from pinard.files.storage import get_file, store_file
from pinard.files.transfer import BINARY_CONTENT, build_file_response
from pinard.identifiers import derive_id
from pinard.paperwork.collections import SIGNED_DOCUMENTS
from pinard.paperwork.pdf import PDF_CONTENT_TYPE, count_pages
from pinard.portal import records
from pinard.portal.authentication import PortalPrincipal
from pinard.portal.intake_schemas import SigningRequest
from pinard.schemas import RECORD_ID_PATTERN
from pinard.sync.batch import open_write_batch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import Mutation
from pinard.sync.service import apply_mutation

router = APIRouter()

PathId = Annotated[str, Path(pattern=RECORD_ID_PATTERN)]


@router.get(
    "/templates/{template_id}/file",
    response_class=StreamingResponse,
    responses={200: BINARY_CONTENT},
)
def download_portal_template(
    template_id: PathId, principal: PortalPrincipal, context: Context
) -> StreamingResponse:
    with context.sessions.begin() as session:
        paperwork = records.load_paperwork(session, principal)
        template = records.get_outstanding_document(paperwork, template_id).template
        file = get_file(session, practice_id=principal.practice_id, file_id=template["fileId"])
    if file.client_id is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"template_id={template_id} names a client's file")
    return build_file_response(context.settings, file)


@router.get(
    "/documents/{document_id}/file",
    response_class=StreamingResponse,
    responses={200: BINARY_CONTENT},
)
def download_signed_copy(
    document_id: PathId, principal: PortalPrincipal, context: Context
) -> StreamingResponse:
    with context.sessions.begin() as session:
        documents = records.find_own_documents(session, principal, SIGNED_DOCUMENTS)
        file_id = next((item["fileId"] for item in documents if item["id"] == document_id), None)
        if file_id is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"document_id={document_id} has no signed copy")
        file = get_file(
            session,
            practice_id=principal.practice_id,
            file_id=file_id,
            client_id=principal.client_id,
        )
    return build_file_response(context.settings, file)


def check_signed_content(template: Document, signing: SigningRequest, content: bytes) -> None:
    completed_ids = {item.box_id for item in signing.values if item.value}
    for box in template["fields"]:
        if box["required"] and box["id"] not in completed_ids:
            raise ApiError(ErrorCode.REQUIRED, f"box id={box['id']} is required", field="values")
    if count_pages(content) != template["pageCount"]:
        message = f"expected page_count={template['pageCount']}"
        raise ApiError(ErrorCode.FILE_UNREADABLE, message, field="file")


@router.post("/documents", status_code=204, max_body_size=MAX_UPLOAD_BODY_BYTES)
def sign_portal_document(
    signing: Annotated[Json[SigningRequest], Form()],
    file: UploadFile,
    principal: PortalPrincipal,
    context: Context,
) -> None:
    document_id = derive_id(principal.client_id, f"portalDocument:{signing.id}")
    content = file.file.read()
    digest = sha256(content).hexdigest()
    file_id = derive_id(document_id, digest)
    with context.sessions.begin() as session:
        paperwork = records.load_paperwork(session, principal)
        if any(document["id"] == document_id for document in paperwork.documents):
            return
        template = records.get_outstanding_document(paperwork, signing.template_id).template
        check_signed_content(template, signing, content)
        store_file(
            session,
            context.settings,
            practice_id=principal.practice_id,
            file_id=file_id,
            content=content,
            content_type=PDF_CONTENT_TYPE,
            client_id=principal.client_id,
        )

    with open_write_batch(context, principal.practice_id) as batch:
        if batch.get_record(RecordKey(SIGNED_DOCUMENTS.name, document_id)):
            return
        paperwork = records.load_paperwork(batch.session, principal)
        outstanding = records.get_outstanding_document(paperwork, signing.template_id)
        payload = signing.model_dump(exclude={"id"}) | {
            "clientId": principal.client_id,
            "episodeId": paperwork.active_episode and paperwork.active_episode["id"],
            "requestId": outstanding.request and outstanding.request["id"],
            "name": template["name"],
            "outcome": "signed",
            "source": "portal",
            "completedAt": batch.received_at,
            "fileId": file_id,
            "sha256": digest,
        }
        apply_mutation(
            batch,
            Mutation(
                collection=SIGNED_DOCUMENTS.name,
                record_id=document_id,
                is_new=True,
                payload=payload,
                author=principal.author,
            ),
        )
        records.mark_completed_when_done(batch, principal)

from pinard.clients.ownership import build_client_check
from pinard.errors import ApiError, ErrorCode
from pinard.paperwork.models import DocumentRequest, DocumentTemplate, SignedDocument
from pinard.paperwork.schemas import (
    DocumentRequestFields,
    DocumentTemplateFields,
    SignedDocumentFields,
)
from pinard.roles import ADMIN_ROLES, STAFF_ROLES, Role
from pinard.sync.definition import CollectionDefinition, Document


def refuse_portal_source(document: Document, _: frozenset[Role]) -> None:
    if document["source"] == "portal":
        raise ApiError(ErrorCode.FORBIDDEN, "only the server writes source=portal", field="source")


DOCUMENT_TEMPLATES = CollectionDefinition(
    model=DocumentTemplate, schema=DocumentTemplateFields, writer_roles=ADMIN_ROLES
)
DOCUMENT_REQUESTS = CollectionDefinition(
    model=DocumentRequest, schema=DocumentRequestFields, writer_roles=STAFF_ROLES
)
SIGNED_DOCUMENTS = CollectionDefinition(
    model=SignedDocument,
    schema=SignedDocumentFields,
    writer_roles=STAFF_ROLES,
    is_immutable=True,
    is_deletable=False,
    authorize=refuse_portal_source,
    check_parents=build_client_check({"episodes": "episodeId", "documentRequests": "requestId"}),
)

PAPERWORK_COLLECTIONS = (DOCUMENT_TEMPLATES, DOCUMENT_REQUESTS, SIGNED_DOCUMENTS)

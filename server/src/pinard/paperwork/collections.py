from collections.abc import Mapping

from pinard.errors import ApiError, ErrorCode
from pinard.paperwork.models import DocumentRequest, DocumentTemplate, SignedDocument
from pinard.paperwork.schemas import (
    DocumentRequestFields,
    DocumentTemplateFields,
    SignedDocumentFields,
)
from pinard.roles import ADMIN_ROLES, STAFF_ROLES, Role
from pinard.sync.definition import CollectionDefinition, Document


def check_same_client(document: Document, parents: Mapping[str, Document]) -> None:
    for collection, field in (("episodes", "episodeId"), ("documentRequests", "requestId")):
        if collection in parents and parents[collection]["clientId"] != document["clientId"]:
            raise ApiError(ErrorCode.INVALID_VALUE, "belongs to another client", field=field)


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
    check_parents=check_same_client,
)

PAPERWORK_COLLECTIONS = (DOCUMENT_TEMPLATES, DOCUMENT_REQUESTS, SIGNED_DOCUMENTS)

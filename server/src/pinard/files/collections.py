from pinard.files.models import Attachment
from pinard.files.schemas import AttachmentFields
from pinard.roles import STAFF_ROLES
from pinard.sync.definition import CollectionDefinition

ATTACHMENTS = CollectionDefinition(
    model=Attachment, schema=AttachmentFields, writer_roles=STAFF_ROLES
)

FILES_COLLECTIONS: tuple[CollectionDefinition, ...] = (ATTACHMENTS,)

from pydantic.alias_generators import to_camel

from pinard.messaging.models import Message, ReviewItem
from pinard.messaging.schemas import MessageFields, ReviewItemFields
from pinard.roles import CLINICAL_ROLES, STAFF_ROLES
from pinard.sync.definition import CollectionDefinition, RecordFields


def list_fields_except(schema: type[RecordFields], writable_field: str) -> frozenset[str]:
    return frozenset(map(to_camel, schema.model_fields)) - {writable_field}


MESSAGES = CollectionDefinition(
    model=Message,
    schema=MessageFields,
    writer_roles=CLINICAL_ROLES,
    server_fields=list_fields_except(MessageFields, "isRead"),
    is_deletable=False,
)
REVIEW_ITEMS = CollectionDefinition(
    model=ReviewItem,
    schema=ReviewItemFields,
    writer_roles=STAFF_ROLES,
    server_fields=list_fields_except(ReviewItemFields, "status"),
    is_deletable=False,
)

MESSAGING_COLLECTIONS = (MESSAGES, REVIEW_ITEMS)

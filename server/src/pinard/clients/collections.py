from pinard.clients.models import Client
from pinard.clients.schemas import ClientFields
from pinard.roles import CLINICAL_ROLES, STAFF_ROLES
from pinard.sync.definition import CollectionDefinition

CLIENTS = CollectionDefinition(
    model=Client,
    schema=ClientFields,
    writer_roles=STAFF_ROLES,
    field_roles=dict.fromkeys(
        ("bloodType", "hasNoKnownAllergies", "hasNoPriorPregnancies"), CLINICAL_ROLES
    ),
    server_fields=frozenset({"name", "portalStatus"}),
    derived_fields=frozenset({"name"}),
)

from enum import StrEnum


class Role(StrEnum):
    PROVIDER = "provider"
    ASSISTANT = "assistant"
    ADMIN = "admin"
    CLIENT = "client"


CLINICAL_ROLES = frozenset({Role.PROVIDER, Role.ASSISTANT})
STAFF_ROLES = CLINICAL_ROLES | {Role.ADMIN}
ADMIN_ROLES = frozenset({Role.ADMIN})
SERVER_ONLY: frozenset[Role] = frozenset()

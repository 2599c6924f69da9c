from pinard.practices.models import Device, Practice, User
from pinard.practices.schemas import DeviceFields, PracticeFields, UserFields
from pinard.roles import ADMIN_ROLES, SERVER_ONLY
from pinard.sync.definition import CollectionDefinition

PRACTICES = CollectionDefinition(
    model=Practice, schema=PracticeFields, writer_roles=ADMIN_ROLES, is_deletable=False
)
USERS = CollectionDefinition(model=User, schema=UserFields, writer_roles=SERVER_ONLY)
DEVICES = CollectionDefinition(model=Device, schema=DeviceFields, writer_roles=SERVER_ONLY)

PRACTICE_COLLECTIONS = (PRACTICES, USERS, DEVICES)

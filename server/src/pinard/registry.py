"""Every synced collection, by its name on the wire."""

from pinard.addenda.collections import define_addenda
from pinard.billing.collections import BILLING_COLLECTIONS
from pinard.clients.collections import CLIENTS
from pinard.episodes.collections import EPISODES
from pinard.files.collections import FILES_COLLECTIONS
from pinard.history.collections import HISTORY_COLLECTIONS
from pinard.labor.collections import LABOR_COLLECTIONS
from pinard.labs.collections import LABS_COLLECTIONS
from pinard.messaging.collections import MESSAGING_COLLECTIONS
from pinard.paperwork.collections import PAPERWORK_COLLECTIONS
from pinard.practices.collections import PRACTICE_COLLECTIONS
from pinard.reminders.collections import REMINDERS_COLLECTIONS
from pinard.sync.definition import CollectionDefinition
from pinard.visits.collections import VISITS

DEFINITIONS = (
    *PRACTICE_COLLECTIONS,
    CLIENTS,
    EPISODES,
    VISITS,
    *HISTORY_COLLECTIONS,
    *LABOR_COLLECTIONS,
    *FILES_COLLECTIONS,
    *PAPERWORK_COLLECTIONS,
    *MESSAGING_COLLECTIONS,
    *REMINDERS_COLLECTIONS,
    *LABS_COLLECTIONS,
    *BILLING_COLLECTIONS,
)

COLLECTIONS: dict[str, CollectionDefinition] = {
    definition.name: definition for definition in DEFINITIONS
}
COLLECTIONS["addenda"] = define_addenda(dict(COLLECTIONS))

"""Every synced collection, by its name on the wire."""

from pinard.addenda.collections import define_addenda
from pinard.clients.collections import CLIENTS
from pinard.episodes.collections import EPISODES
from pinard.practices.collections import PRACTICE_COLLECTIONS
from pinard.sync.definition import CollectionDefinition
from pinard.visits.collections import VISITS

DEFINITIONS = (
    *PRACTICE_COLLECTIONS,
    CLIENTS,
    EPISODES,
    VISITS,
)

COLLECTIONS: dict[str, CollectionDefinition] = {
    definition.name: definition for definition in DEFINITIONS
}
COLLECTIONS["addenda"] = define_addenda(dict(COLLECTIONS))

from pinard.sync.definition import CollectionDefinition

HISTORY_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

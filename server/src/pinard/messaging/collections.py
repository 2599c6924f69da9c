from pinard.sync.definition import CollectionDefinition

MESSAGING_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

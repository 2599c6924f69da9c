from pinard.sync.definition import CollectionDefinition

LABS_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

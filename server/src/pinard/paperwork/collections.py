from pinard.sync.definition import CollectionDefinition

PAPERWORK_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

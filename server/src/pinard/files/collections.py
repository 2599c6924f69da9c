from pinard.sync.definition import CollectionDefinition

FILES_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

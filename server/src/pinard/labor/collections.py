from pinard.sync.definition import CollectionDefinition

LABOR_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

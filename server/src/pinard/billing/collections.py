from pinard.sync.definition import CollectionDefinition

BILLING_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

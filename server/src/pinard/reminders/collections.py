from pinard.sync.definition import CollectionDefinition

REMINDERS_COLLECTIONS: tuple[CollectionDefinition, ...] = ()

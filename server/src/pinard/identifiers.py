from uuid import UUID, uuid4, uuid5


def create_id() -> str:
    return str(uuid4())


def derive_id(source_id: str, name: str) -> str:
    """Return the UUIDv5 of `name` in the namespace `source_id`, as the app's `deriveId` does."""
    return str(uuid5(UUID(source_id), name))

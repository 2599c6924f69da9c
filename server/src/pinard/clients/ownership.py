from collections.abc import Callable, Mapping

from pinard.errors import ApiError, ErrorCode
from pinard.sync.definition import Document


def build_client_check(
    fields_by_collection: Mapping[str, str],
) -> Callable[[Document, Mapping[str, Document]], None]:
    """Return a `check_parents` that refuses a parent of another client, naming its field."""

    def check_same_client(document: Document, parents: Mapping[str, Document]) -> None:
        for collection, field in fields_by_collection.items():
            parent = parents.get(collection)
            if parent is not None and parent.get("clientId") != document.get("clientId"):
                message = f"parent in {collection} belongs to another client"
                raise ApiError(ErrorCode.INVALID_VALUE, message, field=field)

    return check_same_client

"""Writes to a client's thread."""

from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import derive_id
from pinard.messaging.requests import AssignEmailRequest, RespondRequest
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import SERVER_AUTHOR, Author, Mutation
from pinard.sync.service import apply_mutation


def create_message(
    batch: WriteBatch, message_id: str, payload: Document, author: Author = SERVER_AUTHOR
) -> bool:
    """Store a message. Returns False, and writes nothing, when `message_id` is already stored."""
    if batch.get_record(RecordKey("messages", message_id)) is not None:
        return False
    mutation = Mutation(
        collection="messages",
        record_id=message_id,
        is_new=True,
        payload={"at": batch.received_at} | payload,
        author=author,
    )
    apply_mutation(batch, mutation)
    return True


def update_message(
    batch: WriteBatch, message_id: str, payload: Document, author: Author = SERVER_AUTHOR
) -> None:
    apply_mutation(
        batch, Mutation(collection="messages", record_id=message_id, payload=payload, author=author)
    )


def load_message(batch: WriteBatch, message_id: str) -> Document:
    state = batch.get_record(RecordKey("messages", message_id))
    if state is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"message_id={message_id} is unknown")
    return state.document


def respond_to_messages(batch: WriteBatch, request: RespondRequest, author: Author) -> None:
    """End the escalation of each urgent message. The first provider to respond stands."""
    for message_id in request.message_ids:
        message = load_message(batch, message_id)
        if message.get("urgent") and "respondedAt" not in message:
            payload = {"respondedAt": batch.received_at, "respondedBy": author.user_id}
            update_message(batch, message_id, payload | {"isRead": True}, author)


def assign_email(batch: WriteBatch, request: AssignEmailRequest, author: Author) -> None:
    message = load_message(batch, request.message_id)
    if (message["channel"], message["direction"]) != ("email", "in"):
        raise ApiError(ErrorCode.FORBIDDEN, "only an incoming email can change its client")
    mutation = Mutation(
        id=derive_id(request.id, "assign"),
        collection="messages",
        record_id=request.message_id,
        payload={"clientId": request.client_id},
        author=author,
    )
    apply_mutation(batch, mutation)

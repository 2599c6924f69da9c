"""A client's own chat thread. It has no emails, because those can be to or from other people."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query
from sqlalchemy import Select, func

from pinard.context import Context
from pinard.messaging.chat import IS_UNSEEN_REPLY
from pinard.messaging.escalation import IS_UNANSWERED
from pinard.messaging.models import Message
from pinard.messaging.requests import PortalMessage, PortalMessageRequest, PortalThread, SeenRequest
from pinard.messaging.service import create_message, update_message
from pinard.portal.authentication import PortalClient, PortalPrincipal
from pinard.portal.router import forbid_caching
from pinard.practices.models import User
from pinard.practices.service import get_practice
from pinard.schemas import format_instant
from pinard.sync.batch import open_write_batch
from pinard.sync.documents import select_scoped

MAX_THREAD_LIMIT = 100_000

router = APIRouter(
    prefix="/portal/messages", tags=["portal"], dependencies=[Depends(forbid_caching)]
)


def select_own_messages(client: PortalClient) -> Select[Message]:
    return select_scoped(Message, client.practice_id).where(
        Message.client_id == client.client_id, Message.channel == "chat"
    )


def describe_message(message: Message, names: dict[str | None, str]) -> PortalMessage:
    is_own = message.direction == "in"
    return PortalMessage(
        id=message.id,
        is_own=is_own,
        at=format_instant(message.at),
        body=message.body or "",
        urgent=bool(message.urgent),
        is_seen=bool(message.is_read if is_own else message.seen_at),
        author_name=None if is_own else names.get(message.created_by),
        responder_name=names.get(message.responded_by),
    )


@router.get("")
def get_portal_thread(
    client: PortalPrincipal,
    context: Context,
    limit: Annotated[int, Query(ge=1, le=MAX_THREAD_LIMIT)] = 50,
) -> PortalThread:
    own_messages = select_own_messages(client)
    with context.sessions() as session:
        messages = session.scalars(
            own_messages.order_by(Message.at.desc(), Message.id.desc()).limit(limit + 1)
        ).all()
        unread_count, unanswered_count = session.execute(
            own_messages.with_only_columns(
                func.count().filter(IS_UNSEEN_REPLY), func.count().filter(IS_UNANSWERED)
            )
        ).one()
        user_ids = {id_ for item in messages for id_ in (item.created_by, item.responded_by) if id_}
        users = session.scalars(
            select_scoped(User, client.practice_id).where(User.id.in_(user_ids))
        )
        names: dict[str | None, str] = {user.id: user.name for user in users}
        practice = get_practice(session, client.practice_id)
    return PortalThread(
        messages=[describe_message(message, names) for message in messages[:limit]],
        has_more=len(messages) > limit,
        unread_count=unread_count,
        has_unanswered_urgent=unanswered_count > 0,
        timezone=practice.timezone,
        on_call_phone=practice.on_call_phone,
        quiet_start=practice.quiet_start,
        quiet_end=practice.quiet_end,
    )


@router.post("", status_code=204)
def send_portal_message(
    request: PortalMessageRequest, client: PortalPrincipal, context: Context
) -> None:
    payload = {
        "clientId": client.client_id,
        "channel": "chat",
        "direction": "in",
        "body": request.body,
        "urgent": request.urgent,
    }
    with open_write_batch(context, client.practice_id) as batch:
        create_message(batch, request.id, payload, client.author)


@router.post("/seen", status_code=204)
def mark_replies_seen(request: SeenRequest, client: PortalPrincipal, context: Context) -> None:
    statement = (
        select_own_messages(client)
        .with_only_columns(Message.id)
        .where(IS_UNSEEN_REPLY, Message.id.in_(request.message_ids))
    )
    with open_write_batch(context, client.practice_id) as batch:
        for message_id in batch.session.scalars(statement).all():
            update_message(batch, message_id, {"seenAt": batch.received_at}, client.author)

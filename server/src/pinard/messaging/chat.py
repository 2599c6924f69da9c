"""Chat messages from staff, and the email that tells a client of an unread one."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import derive_id
from pinard.mail.queue import is_mail_configured, queue_mail
from pinard.messaging.models import Message, ReplyNotice
from pinard.messaging.requests import SendMessageRequest
from pinard.messaging.service import create_message
from pinard.portal.authentication import select_valid_accounts
from pinard.portal.links import build_portal_url
from pinard.portal.models import PortalAccount
from pinard.practices.service import get_practice
from pinard.settings import Settings
from pinard.sync.batch import WriteBatch
from pinard.sync.documents import select_scoped
from pinard.sync.mutation import Author

# A client who has the portal open sees the reply within this time, and gets no email.
NOTICE_DELAY = timedelta(minutes=1)
NOTICE_BODY = """\
{practice_name} sent you a message. Sign in to read it:

{portal_url}

Please answer in the portal. In an emergency, call 911.
"""

IS_UNSEEN_REPLY = (
    (Message.channel == "chat") & (Message.direction == "out") & Message.seen_at.is_(None)
)


def send_chat_message(batch: WriteBatch, request: SendMessageRequest, author: Author) -> None:
    payload = {
        "clientId": request.client_id,
        "channel": "chat",
        "direction": "out",
        "body": request.body,
    }
    if create_message(batch, request.id, payload, author):
        batch.session.add(
            ReplyNotice(
                practice_id=batch.practice_id,
                id=request.id,
                client_id=request.client_id,
                due_at=datetime.now(UTC) + NOTICE_DELAY,
            )
        )


def send_reply_notices(context: AppContext, now: datetime) -> None:
    with context.sessions.begin() as session:
        due_notices = session.scalars(
            select(ReplyNotice).where(ReplyNotice.due_at <= now).with_for_update(skip_locked=True)
        )
        for notice in due_notices.all():
            if is_mail_configured(context.settings):
                queue_reply_notice(session, context.settings, notice)
            session.delete(notice)


def queue_reply_notice(session: Session, settings: Settings, notice: ReplyNotice) -> None:
    unseen_ids = session.scalars(
        select_scoped(Message, notice.practice_id)
        .with_only_columns(Message.id)
        .where(Message.client_id == notice.client_id, IS_UNSEEN_REPLY)
        .order_by(Message.at)
    ).all()
    account = session.scalar(
        select_valid_accounts().where(
            PortalAccount.practice_id == notice.practice_id,
            PortalAccount.client_id == notice.client_id,
            PortalAccount.password_hash.is_not(None),
        )
    )
    if account is None or notice.id not in unseen_ids:
        return
    practice = get_practice(session, notice.practice_id)
    portal_url = build_portal_url(settings)
    try:
        queue_mail(
            session,
            settings,
            # One email a day for a run of unread replies.
            mail_id=derive_id(notice.practice_id, f"notice:{unseen_ids[0]}:{notice.due_at.date()}"),
            practice_id=notice.practice_id,
            recipient=account.email,
            sender_name=practice.name,
            subject="You have a new message",
            body=NOTICE_BODY.format(practice_name=practice.name, portal_url=portal_url),
        )
    except ApiError as error:
        # An address that SMTP cannot carry must not block the notices of other clients.
        if error.code is not ErrorCode.INVALID_VALUE:
            raise

"""Pages providers by email until one responds to an urgent message. Pages hold no health data."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pinard.accounts.authentication import Principal
from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import create_id, derive_id
from pinard.mail.models import MailStatus, OutgoingMail
from pinard.mail.queue import is_mail_configured, queue_mail
from pinard.messaging.models import Message
from pinard.messaging.requests import PageStatus
from pinard.practices.models import User
from pinard.practices.service import get_practice
from pinard.roles import Role
from pinard.settings import Settings
from pinard.sync.documents import select_scoped

logger = logging.getLogger(__name__)

FIRST_PAGE_DELAY = timedelta(minutes=1)
PAGE_INTERVAL = timedelta(minutes=2)
# Short, because a pager gateway cuts a message at about 160 characters.
PAGE_SUBJECT = "Urgent message in Pinard"
PAGE_BODY = (
    'A client has waited {minutes} min. Open Pinard and tap "I\'m responding". {practice_name}'
)
TEST_PAGE_SUBJECT = "Test page from Pinard"
TEST_PAGE_BODY = "This is a test. Pages about urgent messages arrive like this one."

IS_UNANSWERED = Message.urgent & Message.responded_at.is_(None)


def escalate_urgent_messages(context: AppContext, now: datetime) -> None:
    if not is_mail_configured(context.settings):
        return
    with context.sessions() as session:
        waiting_threads = session.execute(
            select(Message.practice_id, Message.client_id, func.min(Message.at))
            .where(IS_UNANSWERED, Message.at <= now - FIRST_PAGE_DELAY)
            .group_by(Message.practice_id, Message.client_id)
        ).all()
    for practice_id, client_id, since in waiting_threads:
        # The round is part of each mail's id, so a run that repeats a round queues nothing.
        round_index = (now - since - FIRST_PAGE_DELAY) // PAGE_INTERVAL
        with context.sessions.begin() as session:
            page_providers(
                session,
                context.settings,
                practice_id,
                round_key=f"{client_id}:{since.timestamp()}:{round_index}",
                waiting_time=now - since,
            )


def page_providers(
    session: Session,
    settings: Settings,
    practice_id: str,
    *,
    round_key: str,
    waiting_time: timedelta,
) -> None:
    practice = get_practice(session, practice_id)
    body = PAGE_BODY.format(
        minutes=waiting_time // timedelta(minutes=1), practice_name=practice.name
    )
    users = session.scalars(select_scoped(User, practice_id).where(User.deactivated_at.is_(None)))
    for user in [user for user in users if Role.PROVIDER in user.roles]:
        mail_id = derive_id(practice_id, f"page:{round_key}:{user.id}")
        try:
            queue_page(session, settings, user, mail_id=mail_id, subject=PAGE_SUBJECT, body=body)
        except ApiError as error:
            logger.error("Page to user_id=%s was not queued: code=%s", user.id, error.code)


def queue_page(
    session: Session, settings: Settings, user: User, *, mail_id: str, subject: str, body: str
) -> OutgoingMail:
    return queue_mail(
        session,
        settings,
        mail_id=mail_id,
        practice_id=user.practice_id,
        recipient=user.alert_email or user.email,
        subject=subject,
        body=body,
        # The next round replaces it, so an SMTP outage does not end in a burst of stale pages.
        retry_window=PAGE_INTERVAL,
    )


def queue_test_page(session: Session, settings: Settings, principal: Principal) -> PageStatus:
    page_id = create_id()
    queue_page(
        session,
        settings,
        session.get_one(User, (principal.practice_id, principal.user_id)),
        mail_id=derive_id(page_id, principal.user_id),
        subject=TEST_PAGE_SUBJECT,
        body=TEST_PAGE_BODY,
    )
    return get_test_page_status(session, principal, page_id)


def get_test_page_status(session: Session, principal: Principal, page_id: str) -> PageStatus:
    mail = session.get(OutgoingMail, derive_id(page_id, principal.user_id))
    if mail is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"page_id={page_id} is unknown")
    if mail.status == MailStatus.SENT:
        return PageStatus(id=page_id, recipient=mail.recipient, status="sent")
    # For a test, one failed attempt is the answer, although the queue may still retry it.
    return PageStatus(
        id=page_id, recipient=mail.recipient, status="failed" if mail.failure else "queued"
    )

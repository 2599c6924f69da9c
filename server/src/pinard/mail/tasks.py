"""Sends queued mail, with retries. Delivery is at least once, under a constant Message-ID."""

import logging
from datetime import UTC, datetime, timedelta
from functools import partial

from sqlalchemy import select

from pinard.context import AppContext
from pinard.jobs.definition import PeriodicJob
from pinard.mail.message import build_message
from pinard.mail.models import MailFailure, MailStatus, OutgoingMail
from pinard.mail.smtp import DeliveryError, MailGateway, send_by_smtp

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 2
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_BACKOFF_EXPONENT = 10
# A mail whose worker died during the attempt is due again after this time.
LEASE_DURATION = timedelta(minutes=5)


def create_mail_job(gateway: MailGateway = send_by_smtp) -> PeriodicJob:
    return PeriodicJob("mail.send", POLL_INTERVAL_SECONDS, partial(send_due_mail, gateway=gateway))


def send_due_mail(context: AppContext, *, gateway: MailGateway = send_by_smtp) -> None:
    while mail := lease_next_mail(context):
        error = attempt_delivery(context, mail, gateway)
        if error:
            logger.warning("mail_id=%s attempt_count=%s %s", mail.id, mail.attempt_count, error)
        store_attempt(context, mail.id, error)


def lease_next_mail(context: AppContext) -> OutgoingMail | None:
    now = datetime.now(UTC)
    with context.sessions.begin() as session:
        mail = session.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.status == MailStatus.QUEUED, OutgoingMail.next_attempt_at <= now)
            # First attempts precede retries, so that a backlog does not delay an urgent page.
            .order_by(OutgoingMail.attempt_count, OutgoingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail:
            mail.attempt_count += 1
            mail.next_attempt_at = now + LEASE_DURATION
        return mail


def attempt_delivery(
    context: AppContext, mail: OutgoingMail, gateway: MailGateway
) -> DeliveryError | None:
    if datetime.now(UTC) > mail.expires_at:
        failure = MailFailure(mail.failure or MailFailure.SERVER_UNAVAILABLE)
        return DeliveryError(failure, "expires_at has passed", is_permanent=True)
    try:
        gateway(context.settings, build_message(context.settings, mail))
    except DeliveryError as error:
        return error
    except OSError as error:
        return DeliveryError(MailFailure.ATTACHMENT_MISSING, f"errno={error.errno}")
    return None


def store_attempt(context: AppContext, mail_id: str, error: DeliveryError | None) -> None:
    now = datetime.now(UTC)
    with context.sessions.begin() as session:
        mail = session.get_one(OutgoingMail, mail_id)
        mail.failure = error.failure if error else None
        if error and not error.is_permanent:
            exponent = min(mail.attempt_count - 1, MAX_BACKOFF_EXPONENT)
            mail.next_attempt_at = now + min(FIRST_RETRY_DELAY * 2**exponent, MAX_RETRY_DELAY)
        else:
            mail.status = MailStatus.FAILED if error else MailStatus.SENT
            mail.content = None
            mail.completed_at = now

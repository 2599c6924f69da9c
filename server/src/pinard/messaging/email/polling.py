"""Brings each practice's new mail in. The cursor advances only after an email is filed."""

import logging
from datetime import UTC, datetime, timedelta

from pinard.context import AppContext
from pinard.errors import ApiError
from pinard.gateways.errors import GatewayError, GatewayFailure
from pinard.gateways.schemas import ImapSettings
from pinard.gateways.service import list_connected_practice_ids, load_connection, record_check
from pinard.identifiers import derive_id
from pinard.mail.queue import parse_address
from pinard.messaging.email.imap import ImapSession, open_imap
from pinard.messaging.email.incoming import file_email
from pinard.messaging.models import MailboxCursor
from pinard.messaging.review import file_review_item
from pinard.sync.batch import open_write_batch

logger = logging.getLogger(__name__)

# How far back a mailbox is read when it is first connected, or renumbered by its server.
LOOKBACK = timedelta(days=7)
TRANSIENT_FAILURES: tuple[GatewayFailure, ...] = ("unreachable", "connectionLost", "notConfigured")


def find_mailbox_address(context: AppContext, practice_id: str) -> str | None:
    """Return the address at which replies reach the practice's connected mailbox."""
    try:
        settings = load_connection(context, practice_id, "mailbox", ImapSettings)
        return parse_address(settings.address or settings.username)
    except (GatewayError, ApiError):
        return None


def check_mailbox(context: AppContext, practice_id: str) -> None:
    try:
        with open_imap(load_connection(context, practice_id, "mailbox", ImapSettings)):
            record_check(context, practice_id, "mailbox", None)
    except GatewayError as error:
        record_check(context, practice_id, "mailbox", error.failure)


def poll_mailboxes(context: AppContext) -> None:
    for practice_id in list_connected_practice_ids(context, "mailbox"):
        try:
            poll_mailbox(context, practice_id)
        except Exception:
            logger.exception("Mailbox poll of practice_id=%s failed", practice_id)


def poll_mailbox(context: AppContext, practice_id: str) -> None:
    try:
        settings = load_connection(context, practice_id, "mailbox", ImapSettings)
        with open_imap(settings) as imap:
            cursor = load_cursor(context, practice_id, settings, imap)
            for uid in imap.list_uids_after(cursor.last_uid):
                if email := imap.fetch_email(uid):
                    file_email(context, practice_id, email.content, received_at=email.received_at)
                store_cursor(context, cursor, uid)
    except GatewayError as error:
        logger.warning("Mailbox of practice_id=%s: %s", practice_id, error)
        record_check(context, practice_id, "mailbox", error.failure)
        if error.failure not in TRANSIENT_FAILURES:
            report_mailbox_failure(context, practice_id)
    else:
        record_check(context, practice_id, "mailbox", None)


def load_cursor(
    context: AppContext, practice_id: str, settings: ImapSettings, imap: ImapSession
) -> MailboxCursor:
    identity = (settings.host, settings.username, settings.mailbox, imap.uid_validity)
    mailbox_key = derive_id(practice_id, "\n".join(identity))
    with context.sessions() as session:
        stored = session.get(MailboxCursor, practice_id)
    if stored and stored.mailbox_key == mailbox_key:
        return stored
    since = (stored.updated_at if stored else datetime.now(UTC)) - LOOKBACK
    cursor = MailboxCursor(practice_id=practice_id, mailbox_key=mailbox_key)
    store_cursor(context, cursor, imap.find_cursor(since.date()))
    return cursor


def store_cursor(context: AppContext, cursor: MailboxCursor, last_uid: int) -> None:
    cursor.last_uid, cursor.updated_at = last_uid, datetime.now(UTC)
    with context.sessions.begin() as session:
        session.merge(cursor)


def report_mailbox_failure(context: AppContext, practice_id: str) -> None:
    """Tell staff, once a day, that mail is not arriving: nobody watches the settings screen."""
    with open_write_batch(context, practice_id) as batch:
        key = f"mailboxFailure:{datetime.now(UTC).date()}"
        file_review_item(batch, kind="email", key=key, cause="mailboxUnavailable", summary="")

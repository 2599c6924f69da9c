"""Reads an IMAP mailbox over TLS without changing it."""

import imaplib
import re
import ssl
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import date
from email.utils import parsedate_to_datetime
from typing import NamedTuple

from imap_tools import AND, BaseMailBox, MailBox, MailBoxStartTls
from imap_tools.errors import ImapToolsError

from pinard.files.schemas import MAX_FILE_BYTES
from pinard.gateways.errors import GatewayError, GatewayFailure
from pinard.gateways.schemas import ImapSettings
from pinard.schemas import normalize_instant

TIMEOUT_SECONDS = 20.0
INTERNAL_DATE_PATTERN = re.compile(rb'INTERNALDATE "([^"]+)"')


class FetchedEmail(NamedTuple):
    # Cut after MAX_FILE_BYTES + 1 bytes, so that an oversized email is recognized and bounded.
    content: bytes
    received_at: str | None


@contextmanager
def convert_errors(step: str, *, lost: GatewayFailure, refused: GatewayFailure) -> Iterator[None]:
    """The message omits the server's reply, which can quote a credential or an email."""
    try:
        yield
    except ssl.SSLCertVerificationError:
        raise GatewayError("certificateInvalid", f"IMAP {step}: invalid certificate") from None
    except (OSError, imaplib.IMAP4.abort, UnicodeError) as error:
        raise GatewayError(lost, f"IMAP {step}: {type(error).__name__}") from None
    except (imaplib.IMAP4.error, ImapToolsError) as error:
        raise GatewayError(refused, f"IMAP {step}: {type(error).__name__}") from None


class ImapSession:
    def __init__(self, mailbox: BaseMailBox) -> None:
        self._mailbox = mailbox
        self.uid_validity = str(mailbox.client.response("UIDVALIDITY")[1][-1])

    def find_cursor(self, since: date) -> int:
        """Return the UID that precedes the first email received on or after `since`."""
        if recent_uids := self._search(str(AND(date_gte=since))):
            return recent_uids[0] - 1
        return max(self._search("UID *"), default=0)

    def list_uids_after(self, last_uid: int) -> list[int]:
        # `n:*` also matches the newest email when its UID is below n.
        return [uid for uid in self._search(f"UID {last_uid + 1}:*") if uid > last_uid]

    def fetch_email(self, uid: int) -> FetchedEmail | None:
        """Return None for an email that was deleted meanwhile."""
        with convert_errors("fetch", lost="connectionLost", refused="refused"):
            status, lines = self._mailbox.client.uid(
                "FETCH", str(uid), f"(INTERNALDATE BODY.PEEK[]<0.{MAX_FILE_BYTES + 1}>)"
            )
        if status != "OK":
            raise GatewayError("refused", f"IMAP fetch of uid={uid} returned status={status}")
        literal = next((line for line in lines if isinstance(line, tuple)), None)
        if literal is None:
            return None
        received_at = None
        if match := INTERNAL_DATE_PATTERN.search(literal[0]):
            with suppress(ValueError):
                instant = parsedate_to_datetime(match[1].decode().strip())
                received_at = normalize_instant(instant.isoformat())
        return FetchedEmail(literal[1], received_at)

    def _search(self, criteria: str) -> list[int]:
        with convert_errors("search", lost="connectionLost", refused="refused"):
            return sorted(map(int, self._mailbox.uids(criteria, charset=None)))


@contextmanager
def open_imap(settings: ImapSettings) -> Iterator[ImapSession]:
    mailbox_type = MailBox if settings.security == "tls" else MailBoxStartTls
    with convert_errors("connect", lost="unreachable", refused="unreachable"):
        # Without a context, imap-tools accepts any certificate.
        mailbox = mailbox_type(
            settings.host,
            settings.port,
            timeout=TIMEOUT_SECONDS,
            ssl_context=ssl.create_default_context(),
        )
    try:
        credentials = (settings.username, settings.password or "")
        # LOGIN carries only printable ASCII; AUTHENTICATE PLAIN carries any text.
        is_plain = all(text.isascii() and text.isprintable() for text in credentials)
        log_in = mailbox.login if is_plain else mailbox.login_utf8
        with convert_errors("login", lost="connectionLost", refused="authenticationFailed"):
            log_in(*credentials, initial_folder=None)
        with convert_errors("select", lost="connectionLost", refused="pathNotFound"):
            mailbox.folder.set(settings.mailbox, readonly=True)
        yield ImapSession(mailbox)
        with suppress(OSError, imaplib.IMAP4.error):
            mailbox.client.logout()
    finally:
        with suppress(OSError):
            mailbox.client.shutdown()

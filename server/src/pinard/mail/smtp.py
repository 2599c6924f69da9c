"""Delivers one message to the server that SMTP_URL names."""

import asyncio
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from pinard.mail.models import MailFailure
from pinard.settings import Settings

SMTP_TIMEOUT_SECONDS = 30
LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})


class DeliveryError(Exception):
    """`detail` omits the server's reply text, which can quote an address or the message."""

    def __init__(self, failure: MailFailure, detail: str, *, is_permanent: bool = False) -> None:
        super().__init__(f"failure={failure} {detail}")
        self.failure = failure
        self.is_permanent = is_permanent


class MailGateway(Protocol):
    def __call__(self, settings: Settings, message: EmailMessage) -> None:
        """Hand `message` over, or raise DeliveryError."""


def send_by_smtp(settings: Settings, message: EmailMessage) -> None:
    if settings.smtp_url is None:
        raise DeliveryError(MailFailure.NOT_CONFIGURED, "SMTP_URL is not set")
    try:
        asyncio.run(transmit_message(settings.smtp_url, settings.sender_address, message))
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise convert_refusal(MailFailure.RECIPIENT_REFUSED, error.recipients[0].code) from None
    except aiosmtplib.SMTPDataError as error:
        raise convert_refusal(MailFailure.MESSAGE_REFUSED, error.code) from None
    except (aiosmtplib.SMTPException, OSError) as error:
        detail = f"error={type(error).__name__} code={getattr(error, 'code', None)}"
        # 552 at MAIL FROM refuses the declared size, not the sender.
        if getattr(error, "code", None) == aiosmtplib.SMTPStatus.storage_exceeded:
            raise DeliveryError(MailFailure.MESSAGE_REFUSED, detail, is_permanent=True) from None
        raise DeliveryError(MailFailure.SERVER_UNAVAILABLE, detail) from None


def convert_refusal(failure: MailFailure, code: int) -> DeliveryError:
    return DeliveryError(failure, f"code={code}", is_permanent=code >= 500)


async def transmit_message(smtp_url: str, sender_address: str, message: EmailMessage) -> None:
    url = urlsplit(smtp_url)
    uses_implicit_tls = url.scheme == "smtps"
    is_local_relay = url.hostname in LOOPBACK_HOSTS and url.username is None
    client = aiosmtplib.SMTP(
        hostname=url.hostname,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=uses_implicit_tls,
        # True fails when the server lacks STARTTLS; the default would continue in cleartext.
        start_tls=not uses_implicit_tls and not is_local_relay,
        local_hostname=sender_address.rpartition("@")[2],
        timeout=SMTP_TIMEOUT_SECONDS,
    )
    async with client:
        await client.send_message(message)

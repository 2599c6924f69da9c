"""An SMTP server that keeps mail in memory, and the endpoints that show it."""

import re
import socket
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from html import escape
from urllib.parse import quote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, HTTPException, Response
from fastapi.responses import HTMLResponse

from pinard.identifiers import create_id
from pinard.schemas import ApiModel

MAX_MESSAGE_COUNT = 1000
MAX_MESSAGE_BYTES = 100 * 1024 * 1024
# Mail to an address that starts with this is refused, to try the failure states.
REFUSED_PREFIX = "refused"
URL_PATTERN = re.compile(r"(https?://[^\s<>\"]+)")
PAGE_STYLE = """
body { font: 16px/1.5 system-ui; background: #e4f1ef; max-width: 760px; margin: 24px auto }
article { background: #fff; border-radius: 12px; padding: 4px 20px; margin: 12px 0 }
pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
"""


class SinkAttachment(ApiModel):
    filename: str
    url: str


class SinkMessage(ApiModel):
    recipient: str
    subject: str
    body: str
    links: list[str]
    headers: dict[str, str]
    attachments: list[SinkAttachment]


class MailSink:
    def __init__(self) -> None:
        # Pairs of id and message, newest first.
        self.messages: deque[tuple[str, EmailMessage]] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _: list[str]
    ) -> str:
        if address.startswith(REFUSED_PREFIX):
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.appendleft((create_id(), message))
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_mail_sink(port: int) -> Iterator[MailSink]:
    sink = MailSink()
    controller = Controller(
        sink,
        hostname="127.0.0.1",
        port=port,
        server_hostname="localhost",
        ready_timeout=30,
        data_size_limit=MAX_MESSAGE_BYTES,
    )
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()


def describe_message(message_id: str, message: EmailMessage) -> SinkMessage:
    text_part = message.get_body(("plain",))
    body = text_part.get_content().replace("\r\n", "\n") if text_part else ""
    return SinkMessage(
        recipient=str(message["To"]),
        subject=str(message["Subject"]),
        body=body,
        links=URL_PATTERN.findall(body),
        headers={name: str(value) for name, value in message.items()},
        attachments=[
            SinkAttachment(
                filename=part.get_filename(""), url=f"/dev/mail/{message_id}/attachments/{index}"
            )
            for index, part in enumerate(message.iter_attachments())
        ],
    )


def render_message(message: SinkMessage) -> str:
    body = URL_PATTERN.sub(r'<a href="\1">\1</a>', escape(message.body, quote=False))
    attachments = "".join(
        f'<p><a href="{attachment.url}">{escape(attachment.filename)}</a></p>'
        for attachment in message.attachments
    )
    envelope = escape(f"To {message.recipient} · {message.headers.get('Date')}")
    return (
        f"<article><h2>{escape(message.subject)}</h2><small>{envelope}</small>"
        f"<pre>{body}</pre>{attachments}</article>"
    )


def create_mail_router(sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev/mail", include_in_schema=False)

    @router.get("/messages")
    def list_messages(recipient: str | None = None) -> list[SinkMessage]:
        return [
            describe_message(message_id, message)
            for message_id, message in list(sink.messages)
            if recipient is None or message["To"].lower() == recipient.lower()
        ]

    @router.get("")
    def show_messages() -> HTMLResponse:
        articles = "".join(map(render_message, list_messages())) or "<p>No mail yet.</p>"
        return HTMLResponse(
            f"<!doctype html><html lang=en><title>Mail sink</title><style>{PAGE_STYLE}</style>"
            f"<h1>Mail sink</h1>{articles}"
        )

    @router.get("/{message_id}/attachments/{index}")
    def download_attachment(message_id: str, index: int) -> Response:
        message = dict(sink.messages).get(message_id)
        parts = list(message.iter_attachments()) if message else []
        if index not in range(len(parts)):
            raise HTTPException(404, f"message_id={message_id} has no attachment index={index}")
        filename = quote(parts[index].get_filename(""))
        return Response(
            parts[index].get_payload(decode=True),
            media_type=parts[index].get_content_type(),
            headers={"Content-Disposition": f"attachment; filename*=UTF-8''{filename}"},
        )

    return router

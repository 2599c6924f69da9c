from typing import Annotated

from fastapi import APIRouter, Path

from pinard.accounts.dependencies import AdminPrincipal, StaffPrincipal
from pinard.context import Context
from pinard.gateways.router import get_imap_connection
from pinard.gateways.schemas import ImapConnection
from pinard.mail.queue import parse_address
from pinard.messaging import escalation, service
from pinard.messaging.chat import send_chat_message
from pinard.messaging.email.outgoing import send_email
from pinard.messaging.email.polling import check_mailbox, find_mailbox_address
from pinard.messaging.requests import (
    AlertAddressRequest,
    AssignEmailRequest,
    PageStatus,
    RespondRequest,
    SendMessageRequest,
)
from pinard.records import save_record
from pinard.roles import STAFF_ROLES, Role
from pinard.schemas import RECORD_ID_PATTERN
from pinard.sync.batch import open_write_batch
from pinard.sync.commands import authorize_command

router = APIRouter(tags=["messaging"])


@router.post("/messages", status_code=204)
def send_message(request: SendMessageRequest, principal: StaffPrincipal, context: Context) -> None:
    reply_to = find_mailbox_address(context, principal.practice_id)
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, request, STAFF_ROLES)
        if request.channel == "chat":
            send_chat_message(batch, request, author)
        else:
            send_email(context, batch, request, author, reply_to=reply_to)


@router.post("/messages/respond", status_code=204)
def respond_to_messages(
    request: RespondRequest, principal: StaffPrincipal, context: Context
) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, request, frozenset({Role.PROVIDER}))
        service.respond_to_messages(batch, request, author)


@router.post("/messages/assign", status_code=204)
def assign_email(request: AssignEmailRequest, principal: StaffPrincipal, context: Context) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, request, STAFF_ROLES)
        service.assign_email(batch, request, author)


@router.put("/alert-address", status_code=204)
def set_alert_address(
    request: AlertAddressRequest, principal: StaffPrincipal, context: Context
) -> None:
    """Set or clear the address that the caller's own pages go to."""
    address = (
        parse_address(request.alert_email, field="alertEmail") if request.alert_email else None
    )
    with open_write_batch(context, principal.practice_id) as batch:
        save_record(batch, "users", principal.user_id, {"alertEmail": address}, principal.author)


@router.post("/pages")
def send_test_page(principal: StaffPrincipal, context: Context) -> PageStatus:
    """Queue a test page to the caller's own alert address."""
    with context.sessions.begin() as session:
        return escalation.queue_test_page(session, context.settings, principal)


@router.get("/pages/{page_id}")
def get_test_page(
    page_id: Annotated[str, Path(pattern=RECORD_ID_PATTERN)],
    principal: StaffPrincipal,
    context: Context,
) -> PageStatus:
    with context.sessions() as session:
        return escalation.get_test_page_status(session, principal, page_id)


@router.post("/gateways/imap/check")
def check_imap_connection(principal: AdminPrincipal, context: Context) -> ImapConnection:
    """Signs in and opens the mailbox. The outcome is in `failure`."""
    check_mailbox(context, principal.practice_id)
    return get_imap_connection(principal, context)

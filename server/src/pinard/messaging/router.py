from fastapi import APIRouter

from pinard.accounts.dependencies import StaffPrincipal
from pinard.context import Context
from pinard.messaging import service
from pinard.messaging.requests import AssignEmailRequest, RespondRequest, SendMessageRequest
from pinard.roles import STAFF_ROLES, Role
from pinard.sync.batch import open_write_batch
from pinard.sync.commands import authorize_command

router = APIRouter(tags=["messaging"])


@router.post("/messages", status_code=204)
def send_message(request: SendMessageRequest, principal: StaffPrincipal, context: Context) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        author = authorize_command(batch, principal, request, STAFF_ROLES)
        service.send_message(batch, request, author)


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

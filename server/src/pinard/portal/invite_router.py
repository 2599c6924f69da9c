"""The commands with which staff grant and end a client's portal access."""

from fastapi import APIRouter

from pinard.accounts.dependencies import StaffPrincipal
from pinard.accounts.service import normalize_email
from pinard.context import Context
from pinard.errors import ApiError, ErrorCode
from pinard.portal.accounts import prepare_account
from pinard.portal.links import queue_password_link, revoke_password_links
from pinard.portal.models import PortalAccount
from pinard.portal.schemas import PortalAccessCommand, PortalInviteCommand
from pinard.roles import STAFF_ROLES
from pinard.sync.batch import WriteBatch, open_write_batch
from pinard.sync.commands import authorize_command
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import Author, Mutation
from pinard.sync.service import apply_mutation

router = APIRouter()


def load_client(batch: WriteBatch, client_id: str) -> Document:
    state = batch.get_record(RecordKey("clients", client_id))
    if state is None or state.deleted_at is not None:
        raise ApiError(ErrorCode.MISSING_REFERENCE, f"client_id={client_id} is unknown")
    return state.document


def record_access_change(
    batch: WriteBatch, command: PortalAccessCommand, author: Author, *, action: str, status: str
) -> None:
    key = RecordKey("clients", command.client_id)
    batch.append_event(
        event_id=command.id,
        action=action,
        key=key,
        author=author,
        client_id=command.client_id,
        at=command.created_at,
    )
    if load_client(batch, command.client_id).get("portalStatus") != status:
        payload = {"portalStatus": status}
        apply_mutation(
            batch,
            Mutation(collection="clients", record_id=key.record_id, payload=payload, author=author),
        )


@router.post("/invite", status_code=204)
def invite_client(body: PortalInviteCommand, principal: StaffPrincipal, context: Context) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        if batch.get_event_status(body.id):
            return
        author = authorize_command(batch, principal, body, STAFF_ROLES)
        email = normalize_email(load_client(batch, body.client_id).get("email", ""))
        if not email:
            raise ApiError(ErrorCode.REQUIRED, "the client has no email address", field="email")
        if body.email is not None and normalize_email(body.email) != email:
            raise ApiError(ErrorCode.INVALID_VALUE, "the client's address changed", field="email")
        account = prepare_account(batch, client_id=body.client_id, email=email)
        queue_password_link(batch.session, context.settings, account, is_invite=True)
        record_access_change(batch, body, author, action="portalInvite", status="invited")


@router.post("/revoke", status_code=204)
def revoke_client_access(
    body: PortalAccessCommand, principal: StaffPrincipal, context: Context
) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        if batch.get_event_status(body.id):
            return
        author = authorize_command(batch, principal, body, STAFF_ROLES)
        load_client(batch, body.client_id)
        if account := batch.session.get(PortalAccount, (batch.practice_id, body.client_id)):
            revoke_password_links(batch.session, account)
            batch.session.delete(account)
        record_access_change(batch, body, author, action="portalRevoke", status="none")

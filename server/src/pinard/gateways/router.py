"""Admin endpoints for connection settings. No response holds a secret."""

from fastapi import APIRouter

from pinard.accounts.authentication import Principal
from pinard.accounts.dependencies import AdminPrincipal
from pinard.context import AppContext, Context
from pinard.errors import ApiError, ErrorCode
from pinard.gateways.errors import GatewayError
from pinard.gateways.schemas import (
    ConnectionName,
    ConnectionOptions,
    HostKeyResponse,
    ImapConnection,
    ImapSettings,
    ServerAddress,
    SftpConnection,
    SftpConnectionName,
    SftpSettings,
)
from pinard.gateways.service import (
    complete_secrets,
    delete_connection,
    describe_connection,
    load_connection,
    record_check,
    save_connection,
)
from pinard.gateways.sftp import open_sftp
from pinard.gateways.ssh import fetch_host_key_fingerprint, parse_private_key
from pinard.identifiers import create_id
from pinard.sync.batch import WriteBatch, open_write_batch
from pinard.sync.definition import RecordKey
from pinard.sync.mutation import Author

router = APIRouter(prefix="/gateways", tags=["gateways"])


def audit_change(batch: WriteBatch, principal: Principal, action: str) -> None:
    batch.append_event(
        event_id=create_id(),
        action=action,
        key=RecordKey("practices", principal.practice_id),
        author=Author(principal.user_id, principal.device_id),
    )


def store_settings(
    context: AppContext, principal: Principal, name: ConnectionName, settings: ConnectionOptions
) -> None:
    settings = complete_secrets(context, principal.practice_id, name, settings)
    with open_write_batch(context, principal.practice_id) as batch:
        save_connection(context, batch.session, principal.practice_id, name, settings)
        audit_change(batch, principal, f"{name}ConnectionSaved")


def remove_settings(context: AppContext, principal: Principal, name: ConnectionName) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        if delete_connection(batch.session, principal.practice_id, name):
            audit_change(batch, principal, f"{name}ConnectionRemoved")


@router.get("/sftp/{name}")
def get_sftp_connection(
    name: SftpConnectionName, principal: AdminPrincipal, context: Context
) -> SftpConnection:
    return SftpConnection.model_validate(
        describe_connection(context, principal.practice_id, name, SftpSettings)
    )


@router.put("/sftp/{name}")
def save_sftp_connection(
    name: SftpConnectionName, settings: SftpSettings, principal: AdminPrincipal, context: Context
) -> SftpConnection:
    """Without a secret, keeps the stored one if the server and username are the same."""
    if settings.private_key:
        try:
            parse_private_key(settings.private_key, settings.password)
        except GatewayError as error:
            raise ApiError(ErrorCode.INVALID_VALUE, str(error), field="privateKey") from None
    store_settings(context, principal, name, settings)
    return get_sftp_connection(name, principal, context)


@router.delete("/sftp/{name}", status_code=204)
def delete_sftp_connection(
    name: SftpConnectionName, principal: AdminPrincipal, context: Context
) -> None:
    remove_settings(context, principal, name)


@router.post("/sftp/{name}/check")
def check_sftp_connection(
    name: SftpConnectionName, principal: AdminPrincipal, context: Context
) -> SftpConnection:
    """Signs in and reads the directories. The outcome is in `failure`."""
    failure = None
    try:
        settings = load_connection(context, principal.practice_id, name, SftpSettings)
        with open_sftp(settings) as session:
            session.check_directories()
    except GatewayError as error:
        failure = error.failure
    record_check(context, principal.practice_id, name, failure)
    return get_sftp_connection(name, principal, context)


@router.post("/host-key")
def fetch_host_key(address: ServerAddress, _: AdminPrincipal) -> HostKeyResponse:
    """Returns the fingerprint that the server presents, for the admin to verify and pin."""
    try:
        return HostKeyResponse(fingerprint=fetch_host_key_fingerprint(address))
    except GatewayError as error:
        raise ApiError(ErrorCode.GATEWAY_UNAVAILABLE, str(error)) from None


@router.get("/imap")
def get_imap_connection(principal: AdminPrincipal, context: Context) -> ImapConnection:
    return ImapConnection.model_validate(
        describe_connection(context, principal.practice_id, "mailbox", ImapSettings)
    )


@router.put("/imap")
def save_imap_connection(
    settings: ImapSettings, principal: AdminPrincipal, context: Context
) -> ImapConnection:
    store_settings(context, principal, "mailbox", settings)
    return get_imap_connection(principal, context)


@router.delete("/imap", status_code=204)
def delete_imap_connection(principal: AdminPrincipal, context: Context) -> None:
    remove_settings(context, principal, "mailbox")

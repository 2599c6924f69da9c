"""Changing a password, and resetting a forgotten one by an emailed link."""

from fastapi import APIRouter, Request

from pinard.accounts import service
from pinard.accounts.dependencies import AnyPrincipal
from pinard.accounts.links import (
    RESET_LIFETIME,
    build_link_url,
    consume_link_token,
    create_link_token,
    load_link_token,
)
from pinard.accounts.models import Account, AuthSession
from pinard.accounts.pages import RESET_PAGE_PATH
from pinard.accounts.password_changes import (
    RESET_PURPOSE,
    audit_password_change,
    force_password,
    replace_password,
)
from pinard.accounts.passwords import verify_password
from pinard.accounts.rate_limit import (
    MAX_FAILURES_PER_EMAIL,
    MAX_RESET_REQUESTS_PER_EMAIL,
    begin_attempt,
    get_email_subject,
    mark_attempt_successful,
)
from pinard.accounts.schemas import (
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LinkTokenRequest,
    ResetPasswordRequest,
    ResetPreview,
)
from pinard.context import Context
from pinard.errors import ApiError, ErrorCode
from pinard.mail.queue import parse_address, queue_mail, require_mail_configured
from pinard.sync.mutation import Author

MAX_RESET_REQUESTS_PER_ADDRESS = 100
RESET_TEXT = """Hello {name},

Someone asked to reset the password of your Pinard account. Open this link to choose a new one:

{url}

The link works once and expires in an hour. If you didn't ask for it, ignore this email and your \
password stays as it is.
"""

router = APIRouter()


@router.post("/password", status_code=204)
def change_password(body: ChangePasswordRequest, principal: AnyPrincipal, context: Context) -> None:
    """Change the caller's password and end her sessions on every other device."""
    with context.sessions.begin() as session:
        account = session.get_one(Account, principal.user_id)
        device_key_hash = session.get_one(AuthSession, principal.session_id).device_key_hash
    attempt_ids = begin_attempt(context, {get_email_subject(account.email): MAX_FAILURES_PER_EMAIL})
    if not verify_password(body.current_password, account.password_hash):
        raise ApiError(
            ErrorCode.INVALID_CREDENTIALS, "password is incorrect", field="currentPassword"
        )
    mark_attempt_successful(context, attempt_ids)
    with context.sessions.begin() as session:
        replace_password(session, account.id, body.new_password)
        service.end_sessions(
            session,
            AuthSession.account_id == account.id,
            AuthSession.device_key_hash != device_key_hash,
        )
    audit_password_change(context, principal.practice_id, account.id, principal.author)


@router.post("/forgot-password", status_code=204)
def request_password_reset(body: ForgotPasswordRequest, request: Request, context: Context) -> None:
    """Mail a reset link. The response is the same whether or not the address has an account."""
    require_mail_configured(context.settings)
    parse_address(body.email)
    begin_attempt(
        context,
        {
            f"reset-{get_email_subject(body.email)}": MAX_RESET_REQUESTS_PER_EMAIL,
            f"reset-address:{request.client and request.client.host}": (
                MAX_RESET_REQUESTS_PER_ADDRESS
            ),
        },
    )
    with context.sessions.begin() as session:
        account = service.find_account(session, body.email)
        if account is None:
            return
        token = create_link_token(
            session, purpose=RESET_PURPOSE, subject=account.id, lifetime=RESET_LIFETIME
        )
        url = build_link_url(context.settings, RESET_PAGE_PATH, token)
        queue_mail(
            session,
            context.settings,
            recipient=account.email,
            subject="Reset your Pinard password",
            body=RESET_TEXT.format(name=account.name, url=url),
            retry_window=RESET_LIFETIME,
        )


@router.post("/reset-password/preview")
def preview_password_reset(body: LinkTokenRequest, context: Context) -> ResetPreview:
    with context.sessions.begin() as session:
        link = load_link_token(session, body.token, purpose=RESET_PURPOSE)
        return ResetPreview(email=session.get_one(Account, link.subject).email)


@router.post("/reset-password", status_code=204)
def reset_password(body: ResetPasswordRequest, context: Context) -> None:
    with context.sessions.begin() as session:
        link = consume_link_token(session, body.token, purpose=RESET_PURPOSE)
        practice_ids = force_password(session, link.subject, body.password)
    for practice_id in practice_ids:
        audit_password_change(context, practice_id, link.subject, Author(link.subject))

"""The emailed links with which a client chooses a password."""

from datetime import timedelta

from sqlalchemy.orm import Session

from pinard.accounts.links import (
    RESET_LIFETIME,
    build_link_url,
    create_link_token,
    load_link_token,
    revoke_link_tokens,
)
from pinard.errors import ApiError, ErrorCode
from pinard.mail.queue import queue_mail
from pinard.portal.authentication import select_valid_accounts
from pinard.portal.models import PortalAccount
from pinard.practices.service import get_practice
from pinard.settings import Settings

LINK_PURPOSE = "portalPassword"
PORTAL_PATH = "/portal/"
INVITE_LIFETIME = timedelta(days=7)

INVITE_BODY = """\
{practice} invites you to its client portal, where you can fill in your forms and send messages.

Open this link to create your password. It works once, for 7 days:
{link}

After that, sign in at {portal_url}

If you were not expecting this email, you can ignore it.
"""
RESET_BODY = """\
Open this link to choose a new password for the {practice} client portal. It works once, for \
1 hour:
{link}

If you did not ask for this, you can ignore this email. Your password stays the same.
"""


def build_portal_url(settings: Settings) -> str:
    return settings.public_url.rstrip("/") + PORTAL_PATH


def queue_password_link(
    session: Session, settings: Settings, account: PortalAccount, *, is_invite: bool
) -> None:
    """Queue an email with a new link, which replaces the account's earlier ones."""
    practice_name = get_practice(session, account.practice_id).name
    lifetime = INVITE_LIFETIME if is_invite else RESET_LIFETIME
    token = create_link_token(
        session,
        purpose=LINK_PURPOSE,
        subject=account.client_id,
        lifetime=lifetime,
        practice_id=account.practice_id,
        details={"email": account.email},
    )
    queue_mail(
        session,
        settings,
        recipient=account.email,
        subject="Your client portal invite" if is_invite else "Reset your client portal password",
        body=(INVITE_BODY if is_invite else RESET_BODY).format(
            practice=practice_name,
            link=build_link_url(settings, PORTAL_PATH, token),
            portal_url=build_portal_url(settings),
        ),
        practice_id=account.practice_id,
        sender_name=practice_name,
        retry_window=lifetime,
    )


def load_linked_account(session: Session, token: str) -> PortalAccount:
    link = load_link_token(session, token, purpose=LINK_PURPOSE)
    account = session.scalar(
        select_valid_accounts().where(
            PortalAccount.practice_id == link.practice_id,
            PortalAccount.client_id == link.subject,
            PortalAccount.email == link.details["email"],
        )
    )
    if account is None:
        raise ApiError(ErrorCode.LINK_INVALID, "the link's account has ended", field="token")
    return account


def revoke_password_links(session: Session, account: PortalAccount) -> None:
    revoke_link_tokens(
        session, purpose=LINK_PURPOSE, subject=account.client_id, practice_id=account.practice_id
    )

"""Staff invitations. An invitation is a link token; membership starts when it is accepted."""

from datetime import timedelta

from sqlalchemy import Select, Uuid, select
from sqlalchemy.orm import Session

from pinard.accounts.links import build_link_url, consume_link_token, create_link_token, end_link
from pinard.accounts.models import LinkToken
from pinard.accounts.pages import INVITATION_PAGE_PATH
from pinard.accounts.service import create_account, find_account, normalize_email
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import create_id
from pinard.mail.models import OutgoingMail
from pinard.mail.queue import parse_address, queue_mail
from pinard.practices.models import User
from pinard.practices.service import add_user, get_practice
from pinard.roles import Role
from pinard.schemas import format_instant
from pinard.settings import Settings
from pinard.staff.schemas import Invitation, InvitationRequest
from pinard.sync.batch import WriteBatch
from pinard.sync.definition import RecordKey
from pinard.sync.mutation import Author

INVITATION_PURPOSE = "staffInvitation"
INVITATION_LIFETIME = timedelta(days=7)
INVITATION_TEXT = """Hello {name},

{inviter_name} has invited you to join {practice_name} on Pinard, the practice's charting app.

Open this link to accept:

{url}

The link works once and expires in {day_count} days. If you weren't expecting it, ignore this email.
"""


def select_open_invitations(practice_id: str) -> Select[LinkToken]:
    return select(LinkToken).where(
        LinkToken.practice_id == practice_id,
        LinkToken.purpose == INVITATION_PURPOSE,
        LinkToken.ended_at.is_(None),
    )


def list_invitations(session: Session, practice_id: str) -> list[Invitation]:
    """Return the invitations that nobody has accepted or cancelled, including expired ones."""
    rows = session.execute(
        select_open_invitations(practice_id)
        .add_columns(OutgoingMail.status, OutgoingMail.failure)
        .join(OutgoingMail, OutgoingMail.id == LinkToken.details["mailId"].astext.cast(Uuid))
        .order_by(LinkToken.created_at)
    )
    return [
        Invitation(
            id=link.id,
            name=link.details["name"],
            email=link.subject,
            roles=link.details["roles"],
            expires_at=format_instant(link.expires_at),
            mail_status=status,
            mail_failure=failure,
        )
        for link, status, failure in rows
    ]


def is_active_member(session: Session, practice_id: str, email: str) -> bool:
    account = find_account(session, email)
    user = session.get(User, (practice_id, account.id)) if account else None
    return user is not None and user.deactivated_at is None


def send_invitation(
    batch: WriteBatch, settings: Settings, request: InvitationRequest, *, author: Author
) -> None:
    """Queue the mail. An earlier invitation to the same address stops working."""
    session, practice_id = batch.session, batch.practice_id
    parse_address(request.email)
    email = normalize_email(request.email)
    if is_active_member(session, practice_id, email):
        raise ApiError(ErrorCode.ALREADY_EXISTS, "email belongs to active staff", field="email")
    mail_id = create_id()
    roles = sorted(set(request.roles))
    token = create_link_token(
        session,
        purpose=INVITATION_PURPOSE,
        subject=email,
        lifetime=INVITATION_LIFETIME,
        practice_id=practice_id,
        details={"name": request.name, "roles": roles, "mailId": mail_id},
    )
    practice = get_practice(session, practice_id)
    inviter = session.get_one(User, (practice_id, author.user_id))
    queue_mail(
        session,
        settings,
        mail_id=mail_id,
        practice_id=practice_id,
        recipient=email,
        sender_name=practice.name,
        subject=f"Join {practice.name} on Pinard",
        body=INVITATION_TEXT.format(
            name=request.name,
            inviter_name=inviter.name,
            practice_name=practice.name,
            url=build_link_url(settings, INVITATION_PAGE_PATH, token),
            day_count=INVITATION_LIFETIME.days,
        ),
    )
    audit_invitation(batch, "invite", author, name=request.name, email=email, roles=roles)


def cancel_invitation(batch: WriteBatch, invitation_id: str, *, author: Author) -> None:
    link = batch.session.scalar(
        select_open_invitations(batch.practice_id).where(LinkToken.id == invitation_id)
    )
    if link is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"invitation_id={invitation_id} is not open")
    end_link(link)
    audit_invitation(batch, "cancelInvitation", author, email=link.subject)


def accept_invitation(batch: WriteBatch, token: str, password: str | None) -> None:
    """Add the invitee. `password` applies only when her address has no account yet."""
    link = consume_link_token(batch.session, token, purpose=INVITATION_PURPOSE)
    account = find_account(batch.session, link.subject)
    if account is None:
        if password is None:
            raise ApiError(ErrorCode.REQUIRED, "a new account needs a password", field="password")
        account = create_account(
            batch.session, name=link.details["name"], email=link.subject, password=password
        )
    roles = map(Role, link.details["roles"])
    add_user(batch, account=account, roles=roles, author=Author(account.id))


def audit_invitation(batch: WriteBatch, action: str, author: Author, **values: object) -> None:
    batch.append_event(
        event_id=create_id(),
        action=action,
        key=RecordKey("users", create_id()),
        author=author,
        changes=[
            {"field": field, "oldValue": None, "newValue": value, "applied": True}
            for field, value in values.items()
        ],
    )

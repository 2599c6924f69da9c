"""Single-use, expiring tokens for emailed links. Only their hashes are stored."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pinard.accounts.models import LinkToken
from pinard.accounts.passwords import create_token, hash_token
from pinard.database import JsonObject
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import create_id
from pinard.settings import Settings

RESET_LIFETIME = timedelta(hours=1)


def create_link_token(
    session: Session,
    *,
    purpose: str,
    subject: str,
    lifetime: timedelta,
    practice_id: str | None = None,
    details: JsonObject | None = None,
) -> str:
    """Return a new token, and revoke earlier ones of the same purpose, subject and practice."""
    revoke_link_tokens(session, purpose=purpose, subject=subject, practice_id=practice_id)
    token = create_token()
    now = datetime.now(UTC)
    session.add(
        LinkToken(
            id=create_id(),
            token_hash=hash_token(token),
            purpose=purpose,
            subject=subject,
            practice_id=practice_id,
            details=details or {},
            created_at=now,
            expires_at=now + lifetime,
        )
    )
    return token


def revoke_link_tokens(
    session: Session, *, purpose: str, subject: str, practice_id: str | None = None
) -> None:
    session.execute(
        update(LinkToken)
        .where(
            LinkToken.purpose == purpose,
            LinkToken.subject == subject,
            LinkToken.practice_id == practice_id,
            LinkToken.ended_at.is_(None),
        )
        .values(ended_at=datetime.now(UTC))
    )


def load_link_token(session: Session, token: str, *, purpose: str) -> LinkToken:
    """Return the token's row, locked, without using it up.

    Raises `link_invalid` when it is unknown, used or revoked, and `link_expired` when it is old.
    """
    link = session.scalar(
        select(LinkToken)
        .where(LinkToken.token_hash == hash_token(token), LinkToken.purpose == purpose)
        .with_for_update()
    )
    if link is None or link.ended_at is not None:
        raise ApiError(ErrorCode.LINK_INVALID, "token is unknown, used or revoked", field="token")
    if link.expires_at <= datetime.now(UTC):
        raise ApiError(ErrorCode.LINK_EXPIRED, "token has expired", field="token")
    return link


def consume_link_token(session: Session, token: str, *, purpose: str) -> LinkToken:
    """Use the token up. It stays valid if the caller's transaction rolls back."""
    link = load_link_token(session, token, purpose=purpose)
    end_link(link)
    return link


def end_link(link: LinkToken) -> None:
    link.ended_at = datetime.now(UTC)


def build_link_url(settings: Settings, path: str, token: str) -> str:
    """Put the token in the fragment, which a browser sends in no request and no Referer."""
    return f"{settings.public_url.rstrip('/')}{path}#token={token}"

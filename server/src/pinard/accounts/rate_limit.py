"""Limits failed attempts. The counts live in PostgreSQL, so the limit holds without Redis."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from pinard.accounts.models import FailedAttempt
from pinard.accounts.passwords import hash_token
from pinard.accounts.service import normalize_email
from pinard.context import AppContext
from pinard.errors import ApiError, ErrorCode
from pinard.identifiers import create_id

WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL = 10
MAX_FAILURES_PER_ADDRESS = 100
MAX_RESET_REQUESTS_PER_EMAIL = 3


def get_email_subject(email: str) -> str:
    return f"email:{normalize_email(email)}"


def begin_attempt(context: AppContext, limits_by_subject: dict[str, int]) -> list[str]:
    """Count an attempt as failed in advance, so that parallel requests cannot exceed a limit.

    Returns the row ids to pass to `mark_attempt_successful`.
    """
    now = datetime.now(UTC)
    attempt_ids = []
    with context.sessions.begin() as session:
        for subject, limit in sorted(limits_by_subject.items()):
            subject_hash = hash_token(subject)
            session.execute(select(func.pg_advisory_xact_lock(func.hashtext(subject_hash))))
            failure_count = session.execute(
                select(func.count()).where(
                    FailedAttempt.subject_hash == subject_hash, FailedAttempt.at > now - WINDOW
                )
            ).scalar_one()
            if failure_count >= limit:
                raise ApiError(ErrorCode.RATE_LIMITED, f"{limit} attempts failed within {WINDOW}")
            attempt_ids.append(create_id())
            session.add(FailedAttempt(id=attempt_ids[-1], subject_hash=subject_hash, at=now))
    return attempt_ids


def mark_attempt_successful(context: AppContext, attempt_ids: list[str]) -> None:
    is_expired = FailedAttempt.at < datetime.now(UTC) - WINDOW
    with context.sessions.begin() as session:
        session.execute(delete(FailedAttempt).where(FailedAttempt.id.in_(attempt_ids) | is_expired))


def clear_attempts(session: Session, subject: str) -> None:
    session.execute(delete(FailedAttempt).where(FailedAttempt.subject_hash == hash_token(subject)))

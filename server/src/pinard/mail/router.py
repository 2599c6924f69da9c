from datetime import UTC, datetime

from fastapi import APIRouter
from sqlalchemy import func, select, update

from pinard.accounts.dependencies import AdminPrincipal
from pinard.context import Context
from pinard.mail.models import MailStatus, OutgoingMail
from pinard.mail.queue import DEFAULT_RETRY_WINDOW, is_mail_configured
from pinard.schemas import ApiModel

router = APIRouter(prefix="/mail", tags=["mail"])


class MailQueueSummary(ApiModel):
    is_configured: bool
    # Queued mail whose last attempt failed.
    delayed_count: int
    held_count: int


@router.get("/queue")
def get_mail_queue(principal: AdminPrincipal, context: Context) -> MailQueueSummary:
    is_delayed = (OutgoingMail.status == MailStatus.QUEUED) & OutgoingMail.failure.is_not(None)
    with context.sessions.begin() as session:
        delayed_count, held_count = session.execute(
            select(
                func.count().filter(is_delayed),
                func.count().filter(OutgoingMail.status == MailStatus.HELD),
            ).where(OutgoingMail.practice_id == principal.practice_id)
        ).one()
    return MailQueueSummary(
        is_configured=is_mail_configured(context.settings),
        delayed_count=delayed_count,
        held_count=held_count,
    )


@router.post("/release", status_code=204)
def release_held_mail(principal: AdminPrincipal, context: Context) -> None:
    now = datetime.now(UTC)
    with context.sessions.begin() as session:
        session.execute(
            update(OutgoingMail)
            .where(
                OutgoingMail.practice_id == principal.practice_id,
                OutgoingMail.status == MailStatus.HELD,
            )
            .values(
                status=MailStatus.QUEUED, next_attempt_at=now, expires_at=now + DEFAULT_RETRY_WINDOW
            )
        )

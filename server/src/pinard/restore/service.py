"""Makes a restored database safe to use with devices that saw the lost writes."""

from datetime import UTC, datetime
from typing import NamedTuple

from sqlalchemy import delete, func, select, update

from pinard.accounts.models import AuthSession, LinkToken
from pinard.billing.restore import advance_control_numbers, hold_unsent_claims
from pinard.context import AppContext
from pinard.mail.models import MailStatus, OutgoingMail
from pinard.portal.models import PortalSession
from pinard.sync.batch import WriteBatch
from pinard.sync.models import PracticeCounter


class RestoreSummary(NamedTuple):
    practice_count: int
    held_mail_count: int
    held_claim_count: int


def finish_restore(context: AppContext) -> RestoreSummary:
    now = datetime.now(UTC)
    held_claim_count = 0
    with context.sessions.begin() as session:
        # Every version issued before the restore is below the Unix time in milliseconds.
        minimum_version = int(now.timestamp() * 1000)
        session.execute(
            update(PracticeCounter).values(
                version=func.greatest(PracticeCounter.version, minimum_version), restored_at=now
            )
        )
        for model in (AuthSession, LinkToken):
            session.execute(update(model).where(model.ended_at.is_(None)).values(ended_at=now))
        session.execute(delete(PortalSession))
        # Queued mail and claims may have been sent after the backup was taken.
        held_mail_ids = session.scalars(
            update(OutgoingMail)
            .where(OutgoingMail.status == MailStatus.QUEUED)
            .values(status=MailStatus.HELD)
            .returning(OutgoingMail.id)
        ).all()
        practice_ids = session.scalars(select(PracticeCounter.practice_id)).all()
        for practice_id in practice_ids:
            batch = WriteBatch(session, practice_id)
            advance_control_numbers(batch)
            held_claim_count += hold_unsent_claims(batch)
            batch.flush()
    return RestoreSummary(len(practice_ids), len(held_mail_ids), held_claim_count)

from datetime import UTC, datetime

from pinard.jobs.definition import PeriodicJob
from pinard.messaging.chat import send_reply_notices
from pinard.messaging.email.outgoing import update_email_statuses
from pinard.messaging.email.polling import poll_mailboxes
from pinard.messaging.escalation import escalate_urgent_messages


def create_messaging_jobs() -> list[PeriodicJob]:
    return [
        PeriodicJob(
            "messaging.escalate",
            5,
            lambda context: escalate_urgent_messages(context, datetime.now(UTC)),
        ),
        PeriodicJob(
            "messaging.reply_notices",
            15,
            lambda context: send_reply_notices(context, datetime.now(UTC)),
        ),
        PeriodicJob("messaging.email_statuses", 5, update_email_statuses),
        PeriodicJob("messaging.poll_mailboxes", 60, poll_mailboxes),
    ]

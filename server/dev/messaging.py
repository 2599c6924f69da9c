from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from pinard.context import Context
from pinard.jobs.definition import PeriodicJob
from pinard.messaging.email.incoming import file_email
from pinard.messaging.tasks import create_messaging_jobs

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/practices/{practice_id}/emails", status_code=204)
async def receive_email(practice_id: str, request: Request, context: Context) -> None:
    """File the request body, an RFC 5322 message, as if it had arrived in the mailbox."""
    await run_in_threadpool(file_email, context, practice_id, await request.body())


def create_dev_messaging_jobs() -> list[PeriodicJob]:
    return create_messaging_jobs()

"""The background jobs of development, which use the fake gateways."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from threading import Event, Thread

from dev.billing import create_dev_billing_jobs
from dev.labs import create_dev_labs_jobs
from dev.messaging import create_dev_messaging_jobs
from pinard.context import AppContext
from pinard.jobs.definition import PeriodicJob
from pinard.jobs.worker import run_job
from pinard.mail.tasks import create_mail_job

THREAD_INTERVAL_SECONDS = 0.5


def create_dev_jobs() -> list[PeriodicJob]:
    return [
        create_mail_job(),
        *create_dev_messaging_jobs(),
        *create_dev_labs_jobs(),
        *create_dev_billing_jobs(),
    ]


@contextmanager
def run_jobs_in_threads(context: AppContext, jobs: Sequence[PeriodicJob]) -> Iterator[None]:
    """Run each job every THREAD_INTERVAL_SECONDS without a broker, for end-to-end tests."""
    stop_event = Event()

    def repeat_job(job: PeriodicJob) -> None:
        while not stop_event.wait(THREAD_INTERVAL_SECONDS):
            run_job(context, job)

    threads = [Thread(target=repeat_job, args=[job], name=job.name) for job in jobs]
    for thread in threads:
        thread.start()
    try:
        yield
    finally:
        stop_event.set()
        for thread in threads:
            thread.join()

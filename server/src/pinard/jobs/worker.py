"""The Celery application. Redis carries only timer ticks; the work itself is rows in PostgreSQL."""

import logging
from collections.abc import Callable, Sequence
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Lock

from celery import Celery
from sqlalchemy import make_url

from pinard.context import AppContext
from pinard.jobs.definition import PeriodicJob

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 5
MIN_TICK_LIFETIME_SECONDS = 10


def run_job(context: AppContext, job: PeriodicJob) -> None:
    """Run `job` once. A failure is logged, and the next run finds the same rows."""
    try:
        job.run(context)
    except Exception:
        logger.exception("Job name=%s failed", job.name)


def build_task(context: AppContext, job: PeriodicJob) -> Callable[[], None]:
    running_lock = Lock()

    def run_unless_running() -> None:
        # Skipping the tick keeps a stalled gateway from occupying the threads of other jobs.
        if running_lock.acquire(blocking=False):
            try:
                run_job(context, job)
            finally:
                running_lock.release()

    return run_unless_running


def create_celery_app(context: AppContext, jobs: Sequence[PeriodicJob]) -> Celery:
    settings = context.settings
    app = Celery("pinard", set_as_current=False)
    app.conf.update(
        broker_url=settings.redis_url.replace("unix://", "redis+socket://", 1),
        broker_transport_options={
            # Servers that share a Redis must not consume each other's ticks.
            "global_keyprefix": f"pinard:{make_url(settings.database_url).database}:",
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_pool="threads",
        worker_concurrency=len(jobs) + 1,
        beat_schedule={
            job.name: {
                "task": job.name,
                "schedule": job.interval_seconds,
                "options": {"expires": max(job.interval_seconds, MIN_TICK_LIFETIME_SECONDS)},
            }
            for job in jobs
        },
    )
    for job in jobs:
        # With shared=True, a second application would run the first one's jobs.
        app.task(name=job.name, shared=False, lazy=False)(build_task(context, job))
    return app


def run_worker(context: AppContext, jobs: Sequence[PeriodicJob]) -> None:
    """Run a worker with its scheduler until it receives SIGTERM or SIGINT."""
    with TemporaryDirectory() as schedule_directory:
        create_celery_app(context, jobs).worker_main(
            [
                *("--quiet", "worker", "--loglevel=WARNING"),
                *("--without-gossip", "--without-mingle", "--without-heartbeat"),
                *("--beat", f"--schedule={Path(schedule_directory) / 'schedule'}"),
            ]
        )

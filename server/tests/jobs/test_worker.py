import os
import subprocess
import sys
import time
from threading import Event, Thread

from dev.databases import create_temporary_database
from dev.mail_sink import find_free_port, run_mail_sink
from pinard.context import create_context
from pinard.jobs.definition import PeriodicJob
from pinard.jobs.worker import build_task, create_celery_app
from pinard.mail.queue import queue_mail
from pinard.migrations.runner import upgrade_database

TIMEOUT_SECONDS = 90


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.1)


def test_each_application_runs_its_own_jobs(context):
    calls = []
    create_celery_app(context, [PeriodicJob("job", 1, lambda _: calls.append("first"))])
    app = create_celery_app(context, [PeriodicJob("job", 1, lambda _: calls.append("second"))])

    app.tasks["job"]()

    assert calls == ["second"]


def test_job_runs_again_after_a_failure(context, caplog):
    task = build_task(context, PeriodicJob("job", 1, lambda _: 1 / 0))

    task()
    task()

    assert caplog.messages == ["Job name=job failed"] * 2


def test_tick_is_skipped_while_the_job_runs(context):
    calls, release = [], Event()

    def block(_):
        calls.append("run")
        release.wait(TIMEOUT_SECONDS)

    task = build_task(context, PeriodicJob("job", 1, block))
    thread = Thread(target=task)
    thread.start()
    wait_until(lambda: calls)

    task()

    release.set()
    thread.join()
    assert calls == ["run"]


def test_worker_command_sends_queued_mail(settings):
    smtp_port = find_free_port()
    with (
        create_temporary_database(settings.database_url) as database_url,
        run_mail_sink(smtp_port) as sink,
    ):
        upgrade_database(database_url)
        context = create_context(settings.model_copy(update={"database_url": database_url}))
        with context.sessions.begin() as session:
            queue_mail(session, settings, recipient="ada@example.com", subject="Hi", body="Text")
        context.close()
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "REDIS_URL": settings.redis_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "FILE_STORAGE_DIR": str(settings.file_storage_dir),
            "PUBLIC_URL": settings.public_url,
            "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
        }
        command = [sys.executable, "-c", "from pinard.cli import app; app()", "worker"]
        with subprocess.Popen(command, env=environment) as worker:
            try:
                wait_until(lambda: sink.messages or worker.poll() is not None)
            finally:
                worker.terminate()

    assert ([message["Subject"] for _, message in sink.messages], worker.returncode) == (["Hi"], 0)

"""Development commands: `python -m dev --help`."""

import json
import signal
import sys
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import typer
import uvicorn
from alembic import command

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, create_temporary_database
from dev.jobs import create_dev_jobs, run_jobs_in_threads
from dev.mail_sink import find_free_port, run_mail_sink
from dev.seed.practices import PASSWORD, seed_dev_practices
from dev.settings import MAIL_SINK_PORT, SERVER_DIRECTORY, DevSettings
from pinard.app import create_app
from pinard.cli_support import exit_with_error
from pinard.context import create_context
from pinard.health.router import check_redis
from pinard.jobs.worker import run_worker
from pinard.migrations.runner import build_alembic_config, upgrade_database

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

cli = typer.Typer(pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database() -> None:
    """Check PostgreSQL and Redis, then create, migrate and seed the development database."""
    settings = DevSettings()
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        exit_with_error(
            f"PostgreSQL is not usable. Start it, or set DATABASE_URL in server/.env.\n{error}"
        )
    with closing(create_context(settings)) as context:
        if check_redis(context) != "ok":
            exit_with_error("Redis does not answer. Start it, or set REDIS_URL in server/.env.")
        upgrade_database(settings.database_url)
        seed_dev_practices(context)
    typer.echo(f"Sign in as rosa@example.com with the password {PASSWORD}")


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API on the development database, with the mail sink."""
    settings = DevSettings()
    with run_mail_sink(MAIL_SINK_PORT) as mail_sink:
        typer.echo(f"Outgoing mail is shown at {settings.public_url}/dev/mail")
        uvicorn.run(create_dev_app(settings, mail_sink), host=host, port=port, access_log=False)


@cli.command("worker")
def run_background_jobs() -> None:
    """Run the Celery worker on the development database, with the fake gateways."""
    with closing(create_context(DevSettings())) as context:
        run_worker(context, create_dev_jobs())


@cli.command("serve-temporary")
def run_temporary_server(port: int = 8001) -> None:
    """Serve the API, the jobs and a mail sink on a new database that is dropped on exit."""
    # Uvicorn re-raises SIGTERM after shutdown; the default handler would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory() as directory,
    ):
        upgrade_database(database_url)
        smtp_port = find_free_port()
        settings = DevSettings(
            database_url=database_url,
            file_storage_dir=Path(directory),
            public_url=f"http://127.0.0.1:{port}",
            smtp_url=f"smtp://127.0.0.1:{smtp_port}",
        )
        with (
            run_mail_sink(smtp_port) as mail_sink,
            closing(create_context(settings)) as context,
            run_jobs_in_threads(context, create_dev_jobs()),
        ):
            uvicorn.run(create_dev_app(settings, mail_sink), port=port, log_level="warning")


@cli.command("check-migrations")
def check_migrations() -> None:
    """Fail when the models differ from the schema that the migrations build."""
    with create_temporary_database(DevSettings().database_url) as database_url:
        upgrade_database(database_url)
        command.check(build_alembic_config(database_url))


def render_openapi() -> str:
    return json.dumps(create_app(DevSettings()).openapi(), indent=1) + "\n"


@cli.command("write-openapi")
def write_openapi() -> None:
    OPENAPI_PATH.write_text(render_openapi())


@cli.command("check-openapi")
def check_openapi() -> None:
    if OPENAPI_PATH.read_text() != render_openapi():
        exit_with_error("server/openapi.json is outdated; run `npm run generate:api`")


if __name__ == "__main__":
    cli()

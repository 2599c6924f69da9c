"""The `pinard` console script."""

import sys
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import EmailStr, TypeAdapter, ValidationError

from pinard.accounts.password_changes import audit_password_change, force_password
from pinard.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from pinard.accounts.service import create_account, find_account
from pinard.app import create_app
from pinard.billing.tasks import create_billing_jobs
from pinard.cli_support import exit_with_error, load_settings, open_command_context, report_errors
from pinard.jobs.worker import run_worker
from pinard.labs.commands import commands as labs_commands
from pinard.labs.tasks import create_labs_jobs
from pinard.mail.tasks import create_mail_job
from pinard.messaging.tasks import create_messaging_jobs
from pinard.migrations.runner import upgrade_database
from pinard.practices.service import create_practice
from pinard.restore.commands import commands as restore_commands
from pinard.settings import DatabaseSettings, Settings
from pinard.sync.mutation import SERVER_AUTHOR

MAX_WEBSOCKET_FRAME_BYTES = 4096
# Longer than a proxy keeps an idle connection, so that none is closed as a request arrives.
KEEP_ALIVE_SECONDS = 130
# A worker answers no health check while it imports the app, which can exceed 5 s on a busy host.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60

app = typer.Typer(help="Pinard practice server.", pretty_exceptions_enable=False)
app.add_typer(restore_commands)
app.add_typer(labs_commands)


@app.command("migrate")
def run_migrations() -> None:
    """Apply the database migrations."""
    with report_errors():
        upgrade_database(load_settings(DatabaseSettings).database_url)


@app.command("create-practice")
def run_create_practice(
    name: Annotated[str, typer.Option()],
    timezone: Annotated[str, typer.Option(help="IANA name, such as America/Chicago.")],
    owner_name: Annotated[str, typer.Option()],
    owner_email: Annotated[str, typer.Option()],
    password_stdin: Annotated[bool, typer.Option("--password-stdin")] = False,
) -> None:
    """Create a practice and its first user, and print the practice id."""
    try:
        TypeAdapter(EmailStr).validate_python(owner_email)
    except ValidationError:
        exit_with_error("--owner-email is not a valid email address")
    with open_command_context() as context, context.sessions.begin() as session:
        owner = find_account(session, owner_email)
        if owner is None:
            password = read_new_password(from_stdin=password_stdin)
            owner = create_account(session, name=owner_name, email=owner_email, password=password)
        else:
            typer.echo("The owner's account exists; its password is unchanged.", err=True)
        practice_id = create_practice(session, name=name, timezone=timezone, owner=owner)
    typer.echo(practice_id)


@app.command("set-password")
def run_set_password(
    email: Annotated[str, typer.Option()],
    password_stdin: Annotated[bool, typer.Option("--password-stdin")] = False,
) -> None:
    """Set a staff account's password and end its sessions, for a server without SMTP_URL."""
    password = read_new_password(from_stdin=password_stdin)
    with open_command_context() as context:
        with context.sessions.begin() as session:
            account = find_account(session, email)
            if account is None:
                exit_with_error("--email matches no account")
            practice_ids = force_password(session, account.id, password)
        for practice_id in practice_ids:
            audit_password_change(context, practice_id, account.id, SERVER_AUTHOR)


def read_new_password(*, from_stdin: bool) -> str:
    password: str = (
        sys.stdin.readline().rstrip("\r\n")
        if from_stdin
        else typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    )
    try:
        TypeAdapter(NewPassword).validate_python(password)
    except ValidationError:
        exit_with_error(
            f"the password needs {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        )
    return password


def create_app_from_environment() -> FastAPI:
    return create_app(load_settings(Settings))


@app.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the API."""
    # Report invalid settings once, before any process starts.
    load_settings(Settings)
    uvicorn.run(
        "pinard.cli:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
    )


@app.command("worker")
def run_background_jobs() -> None:
    """Run the background jobs and their scheduler: mail, messages, labs and claims."""
    with open_command_context() as context:
        jobs = [
            create_mail_job(),
            *create_messaging_jobs(),
            *create_labs_jobs(),
            *create_billing_jobs(),
        ]
        run_worker(context, jobs)

import pytest
from typer.testing import CliRunner

from pinard.cli import app
from pinard.identifiers import create_id
from tests.devices import log_in


@pytest.fixture
def run_cli(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "FILE_STORAGE_DIR": str(settings.file_storage_dir),
        "PUBLIC_URL": settings.public_url,
    }

    def run(arguments, stdin=None, **overrides):
        return CliRunner().invoke(app, arguments, input=stdin, env=environment | overrides)

    return run


def build_arguments(email, timezone="America/Chicago"):
    return [
        *("create-practice", "--name", "Hill", "--timezone", timezone, "--password-stdin"),
        *("--owner-name", "Jo Hill", "--owner-email", email),
    ]


def test_create_practice_prints_the_id_of_the_owners_practice(http, run_cli):
    email = f"{create_id()}@example.com"

    result = run_cli(build_arguments(email), "a long password\n")

    [practice] = log_in(http, email, "a long password").json()["practices"]
    assert result.stdout.strip() == practice["id"]


def test_create_practice_names_an_unknown_timezone(run_cli):
    result = run_cli(build_arguments("jo@example.com", "Mars/Olympus"), "a long password\n")

    assert (result.exit_code, result.stderr.startswith("Error: timezone:")) == (1, True)


def test_serve_refuses_a_short_secret_key(run_cli):
    result = run_cli(["serve"], SECRET_KEY="short")

    assert (result.exit_code, result.stderr.startswith("Error: SECRET_KEY:")) == (1, True)


def test_set_password_replaces_the_password(http, practice, run_cli):
    email = practice.emails["owner"]

    run_cli(["set-password", "--email", email, "--password-stdin"], "a long password\n")

    assert log_in(http, email, "a long password").status_code == 200


def test_serve_refuses_a_malformed_smtp_url_without_printing_it(run_cli):
    result = run_cli(["serve"], SMTP_URL="smtp://rosa:secret/word@127.0.0.1")

    assert (result.stderr.startswith("Error: SMTP_URL:"), "secret" in result.stderr) == (
        True,
        False,
    )

"""Database commands for the sync tests and benchmarks, which run the production server."""

import subprocess
from contextlib import closing

import typer
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import (
    connect_to_maintenance_database,
    create_database_if_missing,
    replace_database_name,
)
from dev.seed.practices import seed_practice
from dev.settings import DevSettings
from pinard.context import create_context
from pinard.identifiers import create_id
from pinard.migrations.runner import upgrade_database

cli = typer.Typer(pretty_exceptions_enable=False)


def build_database_url() -> str:
    return replace_database_name(DevSettings().database_url, f"pinard_test_{create_id()[:8]}")


def get_identifier(database_url: str) -> sql.Identifier:
    return sql.Identifier(str(make_url(database_url).database))


@cli.command("create")
def create_database(practice_count: int, populated: bool = False) -> None:
    """Print the URL of a new database, then one line of JSON per practice in it."""
    database_url = build_database_url()
    create_database_if_missing(database_url)
    upgrade_database(database_url)
    typer.echo(database_url)
    with closing(create_context(DevSettings(database_url=database_url))) as context:
        for index in range(practice_count):
            practice = seed_practice(context, email_tag=f"+{index}", is_populated=populated)
            typer.echo(practice.model_dump_json())


@cli.command("load")
def load_database(dump_path: str) -> None:
    """Print the URL of a new database that holds a `pg_dump` archive, migrated."""
    database_url = build_database_url()
    create_database_if_missing(database_url)
    subprocess.run(
        ["pg_restore", "--no-owner", "--exit-on-error", "--dbname", database_url, dump_path],
        check=True,
    )
    upgrade_database(database_url)
    typer.echo(database_url)


@cli.command("drop")
def drop_databases(database_urls: list[str]) -> None:
    for database_url in database_urls:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(get_identifier(database_url))
            )


if __name__ == "__main__":
    cli()

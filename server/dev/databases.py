"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of an empty database and drop it on exit."""
    name = f"pinard_test_{uuid4().hex[:12]}"
    temporary_url = replace_database_name(database_url, name)
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )

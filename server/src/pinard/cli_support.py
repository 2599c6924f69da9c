"""Helpers shared by the `pinard` commands."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from pinard.context import AppContext, create_context
from pinard.errors import ApiError
from pinard.settings import DatabaseSettings, Settings

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        exit_with_error(
            "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn expected failures into a one-line message and exit status 1."""
    try:
        yield
    except ApiError as error:
        exit_with_error(f"{error.field}: {error}" if error.field else str(error))
    except OperationalError as error:
        exit_with_error(f"PostgreSQL at DATABASE_URL is unavailable: {error.orig}")
    except ProgrammingError as error:
        exit_with_error(f"the schema is not current; run `pinard migrate` ({error.orig})")


@contextmanager
def open_command_context() -> Iterator[AppContext]:
    with report_errors(), closing(create_context(load_settings(Settings))) as context:
        yield context

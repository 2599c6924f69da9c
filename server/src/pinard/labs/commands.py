from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from pinard.cli_support import open_command_context
from pinard.context import AppContext
from pinard.gateways.sftp import MAX_REMOTE_FILE_BYTES
from pinard.labs.importer import import_lab_file

commands = typer.Typer()


@commands.command("import-labs")
def run_import_labs(
    files: Annotated[list[Path], typer.Argument(metavar="FILE...", help="HL7 v2 ORU^R01 files.")],
    practice_id: Annotated[UUID, typer.Option()],
) -> None:
    """Import lab results. Exits with status 1 when anything was refused; the rest is imported."""
    with open_command_context() as context:
        outcomes = [import_path(context, str(practice_id), path) for path in files]
    if not all(outcomes):
        raise typer.Exit(1)


def import_path(context: AppContext, practice_id: str, path: Path) -> bool:
    """Return whether every message of the file was read."""
    try:
        with path.open("rb") as file:
            content = file.read(MAX_REMOTE_FILE_BYTES + 1)
    except OSError as error:
        typer.echo(f"Error: {path}: {error.strerror}", err=True)
        return False
    summary = import_lab_file(context, practice_id, path.name, content)
    typer.echo(
        f"{path}: results={summary.result_count} reports={len(summary.changed_report_ids)} "
        f"unassigned={len(summary.unassigned_report_ids)} refused={len(summary.refusals)}"
    )
    for refusal in summary.refusals:
        typer.echo(f"Error: {path}: {refusal.reason} (listed in the review inbox)", err=True)
    return not summary.refusals

import typer

from pinard.cli_support import open_command_context
from pinard.restore.service import finish_restore

commands = typer.Typer()


@commands.command("finish-restore")
def run_finish_restore() -> None:
    """Prepare a database that was restored from a backup. Run it before `serve` and `worker`."""
    with open_command_context() as context:
        summary = finish_restore(context)
    typer.echo(" ".join(f"{name}={count}" for name, count in summary._asdict().items()))

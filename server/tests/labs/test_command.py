from pinard.identifiers import create_id
from tests.labs.messages import build_message
from tests.test_cli import run_cli

__all__ = ["run_cli"]


def test_import_prints_the_counts(run_cli, practice, tmp_path):
    path = tmp_path / "a.hl7"
    path.write_bytes(build_message())

    result = run_cli(["import-labs", "--practice-id", practice.id, str(path)])

    expected_output = f"{path}: results=1 reports=1 unassigned=1 refused=0\n"
    assert (result.exit_code, result.stdout) == (0, expected_output)


def test_refused_and_missing_files_do_not_stop_the_rest(run_cli, practice, device, tmp_path):
    (tmp_path / "order.hl7").write_bytes(build_message(kind="ORM^O01"))
    (tmp_path / "result.hl7").write_bytes(build_message())
    paths = [str(tmp_path / name) for name in ("order.hl7", "missing.hl7", "result.hl7")]

    result = run_cli(["import-labs", "--practice-id", practice.id, *paths])

    assert (result.exit_code, len(device.pull("labResults"))) == (1, 1)
    assert "MSH-9 is not ORU^R01" in result.stderr


def test_unknown_practice_is_named(run_cli, tmp_path):
    practice_id = create_id()
    (tmp_path / "a.hl7").write_bytes(build_message())

    result = run_cli(["import-labs", "--practice-id", practice_id, str(tmp_path / "a.hl7")])

    assert result.stderr == f"Error: practice_id={practice_id} is unknown\n"

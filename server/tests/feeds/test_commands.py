import subprocess
import sys

import pytest
from typer.testing import CliRunner

from dev.database import PYPROJECT_PATH
from dev.seed import load_signing_key
from parapet.cli import app
from tests.support.payloads import decode_payload

IMPORT_COMMAND = "import-feed list.txt --source Bets --license MIT --category GAMBLING"


@pytest.fixture(autouse=True)
def _set_environment(engine, monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", engine.url.render_as_string(hide_password=False))
    (tmp_path / "list.txt").write_text("casino.test\nco.uk\n")


def run_command(command):
    return CliRunner().invoke(app, command, obj=load_signing_key())


def test_imports_publishes_and_exports_a_signed_snapshot(tmp_path):
    run_command(IMPORT_COMMAND)
    run_command("publish-threatdb")
    run_command("export-threatdb out.ptdb")

    tables = decode_payload((tmp_path / "out.ptdb").read_bytes()).apply_to({})
    assert tables["domains"] == {"casino.test": 8}


def test_an_import_prints_its_report():
    assert run_command(IMPORT_COMMAND).output.splitlines() == [
        "bets: 1 entries, 1 added, 0 changed, 0 removed, 1 skipped",
        "  1 public_suffix",
        "    list.txt:2: 'co.uk'",
    ]


def test_a_later_import_keeps_the_omitted_credit():
    run_command(f"{IMPORT_COMMAND} --title 'Betting sites'")

    run_command("import-feed list.txt --source bets --category gambling")

    assert run_command("list-sources").output.endswith("\tMIT\tBetting sites\n")


def test_shows_a_withdrawal_and_its_reason():
    run_command(IMPORT_COMMAND)

    run_command("withdraw-entry casino.test --reason 'A hotel'")

    assert run_command("list-withdrawals").output.endswith("\tA hotel\n")
    assert run_command("find-entry www.casino.test").output == (
        "domains\tcasino.test\tbets\tgambling\twithdrawn\n"
    )


@pytest.mark.parametrize(
    ("command", "expected_message"),
    [
        ("import-feed list.txt --source bets --category adult", "needs a license"),
        (f"{IMPORT_COMMAND} --url javascript:void", "--url"),
        ("remove-source unknown", "no source has the id"),
        ("withdraw-entry unknown.test", "no source lists"),
        ("restore-entry unknown.test", "is not withdrawn"),
        ("export-threatdb out.ptdb", "no version is published"),
    ],
)
def test_a_refused_command_fails_with_its_cause(command, expected_message):
    result = run_command(command)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_the_production_command_refuses_the_development_key(monkeypatch):
    monkeypatch.setenv("THREATDB_SIGNING_KEY", load_signing_key().private_bytes_raw().hex())

    result = CliRunner().invoke(app, "publish-threatdb")

    assert result.exit_code == 1
    assert "development key" in result.output


def test_the_development_command_signs_with_the_development_key(operator):
    command = [sys.executable, "-m", "dev.cli", "publish-threatdb"]

    subprocess.run(command, cwd=PYPROJECT_PATH.parent, check=True)  # noqa: S603

    assert operator.read_payload().manifest["fromVersion"] is None

from pathlib import Path
from typing import Annotated

import typer
from sqlmodel import Session

from parapet.cli.context import get_signing_key, open_transaction
from parapet.clock import get_system_time
from parapet.feeds.merging import DEFAULT_THREAT_NAME, publish_changes
from parapet.feeds.reading import CATEGORY_BITS
from parapet.feeds.withdrawals import (
    create_withdrawals,
    delete_withdrawals,
    find_entries,
    get_withdrawals,
    is_withdrawn,
)
from parapet.threatdb.exporting import export_snapshot

app = typer.Typer()

EntryValue = Annotated[
    str, typer.Argument(help="A file hash, certificate digest, package name, domain or address.")
]


@app.command()
def publish_threatdb(context: typer.Context) -> None:
    """Publish the pending changes now, without waiting for the worker."""
    signing_key = get_signing_key(context)
    with open_transaction() as database:
        release = publish_changes(database, signing_key=signing_key, now=get_system_time())
    if release is None:
        typer.echo("No change to publish")
    else:
        typer.echo(
            f"Published version {release.version}: {release.signature_count} signatures, "
            f"{release.size_bytes} bytes"
        )


@app.command()
def export_threatdb(output_path: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write the signed snapshot of the newest published version to a file."""
    with open_transaction() as database:
        try:
            snapshot = export_snapshot(database, output_path)
        except OSError as error:
            raise SystemExit(f"Cannot write {output_path}: {error.strerror}") from None
    typer.echo(f"Wrote version {snapshot.version} to {output_path}: {snapshot.size_bytes} bytes")


@app.command()
def find_entry(value: EntryValue) -> None:
    """Print the sources that list a value, or a parent of a domain."""
    with open_transaction() as database:
        _print_entries(database, value)


@app.command()
def withdraw_entry(
    value: EntryValue, reason: Annotated[str, typer.Option(help="Shown by list-withdrawals.")] = ""
) -> None:
    """Remove a false positive from the next version and from all later ones."""
    with open_transaction() as database:
        create_withdrawals(database, value, reason=reason, now=get_system_time())
        _print_entries(database, value)


@app.command()
def restore_entry(value: EntryValue) -> None:
    """Undo a withdrawal."""
    with open_transaction() as database:
        delete_withdrawals(database, value)
        _print_entries(database, value)


@app.command()
def list_withdrawals() -> None:
    """Print each withdrawal's table, key, date and reason."""
    with open_transaction() as database:
        for item in get_withdrawals(database):
            typer.echo(
                f"{item.table_name}\t{item.key}\t{item.withdrawn_at:%Y-%m-%d}\t{item.reason}"
            )


def _print_entries(database: Session, value: str) -> None:
    entries = find_entries(database, value)
    if not entries:
        typer.echo(f"No source lists {value!r}")
    for entry in entries:
        categories = [name for name, bit in CATEGORY_BITS.items() if entry.category_bits & bit]
        finding = (
            ",".join(categories) or f"{entry.verdict} {entry.threat_name or DEFAULT_THREAT_NAME}"
        )
        status = "withdrawn" if is_withdrawn(database, entry) else "active"
        typer.echo(f"{entry.table_name}\t{entry.key}\t{entry.source_id}\t{finding}\t{status}")

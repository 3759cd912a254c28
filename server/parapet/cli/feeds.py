from contextlib import ExitStack
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from parapet.cli.context import open_transaction
from parapet.clock import get_system_time
from parapet.feeds import importing
from parapet.feeds.formats.detection import FeedFormat
from parapet.feeds.importing import ImportReport, SourceDetails
from parapet.feeds.models import Verdict
from parapet.feeds.reading import Category, FeedFile, ReadOptions
from parapet.feeds.sources import delete_source, get_sources

app = typer.Typer()


@app.command()
def import_feed(
    paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False, metavar="FILE...")],
    source: Annotated[str, typer.Option(help="The source's id, such as ut1-malware.")],
    title: Annotated[str | None, typer.Option(help="The name that the app credits.")] = None,
    license_name: Annotated[
        str | None, typer.Option("--license", help="Required for a new source.")
    ] = None,
    url: Annotated[str | None, typer.Option(help="The source's home page.")] = None,
    category: Annotated[
        Category | None, typer.Option(case_sensitive=False, help="Required for a domain list.")
    ] = None,
    feed_format: Annotated[
        FeedFormat | None,
        typer.Option("--format", case_sensitive=False, help="Detected by default."),
    ] = None,
    threat_name: Annotated[
        str | None, typer.Option(help="For entries that the files do not name.")
    ] = None,
    max_verdict: Annotated[
        Verdict, typer.Option(case_sensitive=False, help="The strongest verdict of an entry.")
    ] = Verdict.MALWARE,
    allow_shrink: Annotated[
        bool, typer.Option("--allow-shrink", help="Allow removing most of a large source.")
    ] = False,
) -> None:
    """Replace the entries of a source with those of the files."""
    try:
        details = SourceDetails.model_validate(
            {"source": source, "title": title, "license": license_name, "url": url}
        )
    except ValidationError as error:
        issue = error.errors()[0]
        raise typer.BadParameter(issue["msg"], param_hint=f"--{issue['loc'][0]}") from None
    options = ReadOptions(feed_format, category, threat_name, max_verdict)
    if pipes := [path for path in paths if not path.is_file()]:
        raise typer.BadParameter(f"{pipes[0]} is not a regular file")

    with ExitStack() as stack, open_transaction() as database:
        files = [FeedFile(str(path), stack.enter_context(path.open("rb"))) for path in paths]
        report = importing.import_feed(
            database, details, files, options, allow_shrink=allow_shrink, now=get_system_time()
        )
    _print_report(report)


@app.command()
def list_sources() -> None:
    """Print each source's id, entry count, import time, license and title."""
    with open_transaction() as database:
        for source in get_sources(database):
            typer.echo(
                f"{source.id}\t{source.entry_count}\t{source.imported_at:%Y-%m-%d %H:%M %Z}"
                f"\t{source.license}\t{source.title}"
            )


@app.command()
def remove_source(source_id: str) -> None:
    """Remove a source. Its entries stay published only if another source lists them."""
    with open_transaction() as database:
        source = delete_source(database, source_id)
    typer.echo(f"Removed {source.id} and its {source.entry_count} entries")


def _print_report(report: ImportReport) -> None:
    typer.echo(
        f"{report.source}: {report.entry_count} entries, {report.added_count} added, "
        f"{report.changed_count} changed, {report.removed_count} removed, "
        f"{sum(summary.count for summary in report.skipped)} skipped"
    )
    if report.withdrawn_count:
        typer.echo(f"  {report.withdrawn_count} withdrawn, which stay unpublished")
    for summary in report.skipped:
        typer.echo(f"  {summary.count} {summary.reason}")
        for example in summary.examples:
            typer.echo(f"    {example}")

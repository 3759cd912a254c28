"""The operator's `parapet` command. Each feature's commands are a module of this package."""

import typer

from parapet.cli import feeds, licenses, serve, signing_key, threatdb

# Local variables in a traceback would include secrets.
app = typer.Typer(
    help="Operate a Parapet server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(serve.app)
app.add_typer(licenses.app)
app.add_typer(feeds.app)
app.add_typer(threatdb.app)
app.add_typer(signing_key.app)

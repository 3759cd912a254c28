from typing import Annotated

import typer

from parapet.accounts import desktop_keys, licenses
from parapet.api.schemas import normalize_email
from parapet.cli.context import open_transaction
from parapet.clock import get_system_time

MAX_KEY_COUNT = 1_000_000

app = typer.Typer()


@app.command()
def create_desktop_keys(
    count: Annotated[int, typer.Option(min=1, max=MAX_KEY_COUNT, help="Number of keys.")] = 1,
) -> None:
    """Print new desktop keys, one per line. Only their hashes are stored, so keep the output."""
    with open_transaction() as database:
        keys = desktop_keys.create_desktop_keys(database, count, get_system_time())
    typer.echo("\n".join(keys))


@app.command()
def revoke_license(
    email: Annotated[str, typer.Argument(help="Address of the account.", parser=normalize_email)],
) -> None:
    """Stop an account's updates, and invalidate the key or purchase that licensed it."""
    with open_transaction() as database:
        if not licenses.revoke_license(database, email):
            raise SystemExit(f"No account has the address {email}")
    typer.echo(f"Revoked the license of {email}")

"""Development entry point: `poetry -C server run python -m dev`."""

import asyncio
import contextlib
import signal
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import URL

from dev.app import RELAXED_RATE_LIMITS, create_dev_app
from dev.database import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    migrate_database,
)
from dev.mail_sink import MailSink, create_sink_mailer, serve_mail_sink
from dev.seed import seed_database
from dev.worker import run_worker_process
from parapet.accounts.rate_limits import DEFAULT_RATE_LIMITS, RateLimits

SHUTDOWN_TIMEOUT_SECONDS = 3

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command()
def run_server(
    host: Annotated[str, typer.Option(help="Address that the API listens on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port that the API listens on.")] = 8000,
    database_name: Annotated[
        str | None, typer.Option(help="Replaces the database name in DATABASE_URL.")
    ] = None,
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    worker: Annotated[bool, typer.Option(help="Run the Celery worker and beat.")] = True,
    production_limits: Annotated[
        bool, typer.Option("--production-limits", help="Apply the production rate limits.")
    ] = False,
) -> None:
    """Prepare the development database, then run the API, an SMTP sink and the worker."""
    try:
        database_url = get_database_url()
    except ValueError as error:
        raise SystemExit(f"Invalid DATABASE_URL: {error}") from None
    if database_name:
        database_url = database_url.set(database=database_name)

    rate_limits = DEFAULT_RATE_LIMITS if production_limits else RELAXED_RATE_LIMITS

    # Uvicorn raises the signal again after its shutdown. Both then become KeyboardInterrupt.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with contextlib.suppress(KeyboardInterrupt):
        _prepare_database(database_url, reset=reset)
        with run_worker_process(database_url) if worker else contextlib.nullcontext():
            asyncio.run(_serve(database_url, host, port, rate_limits))


def _prepare_database(database_url: URL, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL database {database_url.database}: {cause}. "
            "Start PostgreSQL, or set DATABASE_URL."
        ) from None
    migrate_database(database_url)
    seed_database(database_url)


async def _serve(database_url: URL, host: str, port: int, rate_limits: RateLimits) -> None:
    sink = MailSink()
    async with serve_mail_sink(sink) as smtp_port:
        config = uvicorn.Config(
            create_dev_app(database_url, create_sink_mailer(smtp_port), sink, rate_limits),
            host=host,
            port=port,
            # The preview polls /dev/mail, which would fill the console.
            access_log=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        await uvicorn.Server(config).serve()


if __name__ == "__main__":
    app()

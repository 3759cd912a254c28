"""The Celery worker and beat of the development server, with the development signing key."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL

from dev.database import PYPROJECT_PATH
from dev.seed import load_signing_key
from parapet.clock import get_system_time
from parapet.database import create_sync_engine
from parapet.jobs import JobContext, create_celery_app
from parapet.schedule import JOBS
from parapet.settings import DatabaseSettings, load_settings


@contextmanager
def run_worker_process(database_url: URL) -> Iterator[None]:
    """Runs this module as a child process, and waits for its warm shutdown on exit."""
    environment = os.environ | {"DATABASE_URL": database_url.render_as_string(hide_password=False)}
    with subprocess.Popen(
        [sys.executable, "-m", "dev.worker"], cwd=PYPROJECT_PATH.parent, env=environment
    ) as process:
        try:
            yield
        finally:
            process.terminate()
            process.wait()


def run_worker() -> None:
    engine = create_sync_engine(load_settings(DatabaseSettings).database_url)
    app = create_celery_app(JobContext(engine, get_system_time, load_signing_key()), JOBS)
    app.worker_main(["--quiet", "worker", "--pool=solo", "--beat"])


if __name__ == "__main__":
    run_worker()

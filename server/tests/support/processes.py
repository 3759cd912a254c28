import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

import pytest

from dev.database import PYPROJECT_PATH

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result):
    """Returns the first true result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            pytest.fail(f"The condition was false for {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@contextmanager
def run_python_process(arguments, database_url, log_path, **environment):
    """Sends SIGKILL to the process and its children at the end of the block."""
    environment["DATABASE_URL"] = database_url.render_as_string(hide_password=False)
    with (
        log_path.open("a") as log,
        subprocess.Popen(  # noqa: S603
            [sys.executable, *arguments],
            cwd=PYPROJECT_PATH.parent,
            env=os.environ | environment,
            stdout=log,
            stderr=log,
            start_new_session=True,
        ) as process,
    ):
        try:
            yield
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)

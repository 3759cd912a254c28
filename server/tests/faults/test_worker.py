from datetime import timedelta

import pytest
from celery.beat import Service
from sqlalchemy import text

from dev.seed import load_signing_key
from parapet.database import create_sync_engine
from parapet.feeds.jobs import JOBS, PUBLICATION_INTERVAL
from parapet.jobs import JobContext, create_celery_app
from tests.support.database import count_rows
from tests.support.processes import run_python_process, wait_until

pytestmark = [
    pytest.mark.usefixtures("_reset_broker"),
    # Kombu's table models use a loader strategy that SQLAlchemy 2.1 deprecates.
    pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy"),
]

COUNT_LOCK_WAITERS = text("""
    SELECT count(*) FROM pg_locks WHERE relation = 'payload_part'::regclass AND NOT granted
        AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
""")


@pytest.fixture
def run_beat(proxy_url, clock, request):
    """Advances the clock by one publication interval, and sends the tasks that are due."""
    # Kombu creates its tables once per URL and process.
    url = proxy_url.update_query_dict({"application_name": request.node.name})
    app = create_celery_app(JobContext(create_sync_engine(url), clock, load_signing_key()), JOBS)
    # The expiry is in system time, and a slow machine must not reach it.
    app.conf.beat_schedule["publish_threat_db"]["options"] = {}
    scheduler = Service(app, scheduler_cls=app.conf.beat_scheduler).get_scheduler()
    scheduler.tick()

    def run_beat():
        clock.now += PUBLICATION_INTERVAL + timedelta(seconds=1)
        while scheduler.tick() == 0:
            pass

    return run_beat


@pytest.fixture
def run_worker(proxy_url, tmp_path):
    return lambda: run_python_process(["-m", "dev.worker"], proxy_url, tmp_path / "worker.log")


def count_tasks(engine):
    with engine.connect() as connection:
        return connection.scalar(text("SELECT count(*) FROM kombu_message"))


def wait_for_versions(engine, version_count):
    wait_until(lambda: count_rows(engine, "threat_db") == [version_count])


def test_beat_sends_tasks_after_a_database_outage(engine, run_beat, database_proxy):
    run_beat()
    database_proxy.stop()
    run_beat()
    database_proxy.start()

    run_beat()

    assert count_tasks(engine) == 2


def test_beat_sends_tasks_after_the_clock_was_set_back(engine, run_beat, clock):
    run_beat()
    clock.advance(days=-365)

    run_beat()
    run_beat()

    assert count_tasks(engine) == 2


def test_the_worker_publishes_after_a_database_outage(
    engine, operator, run_beat, run_worker, database_proxy, tmp_path
):
    run_beat()
    with run_worker():
        wait_for_versions(engine, 1)
        database_proxy.stop()
        wait_until(lambda: "Connection to broker lost" in (tmp_path / "worker.log").read_text())
        database_proxy.start()
        operator.import_files("feed", "a.test")

        run_beat()

        wait_for_versions(engine, 2)
    assert operator.read_payload().apply_to({})["domains"] == {"a.test": 32}


def test_a_new_worker_completes_the_publication_of_a_killed_one(
    engine, operator, run_beat, run_worker
):
    operator.import_files("feed", "a.test")
    run_beat()
    with engine.begin() as connection:
        # Blocks the publication after it has written its entries and its version.
        connection.execute(text("LOCK TABLE payload_part IN SHARE MODE"))
        with run_worker():
            wait_until(lambda: connection.scalar(COUNT_LOCK_WAITERS))
    assert count_rows(engine, "threat_db", "published_entry") == [0, 0]

    run_beat()
    with run_worker():
        wait_for_versions(engine, 1)

    assert operator.read_payload().apply_to({})["domains"] == {"a.test": 32}

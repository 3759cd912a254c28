import pytest
from sqlalchemy import text

from parapet.feeds.jobs import JOBS
from parapet.jobs import create_celery_app, prune_broker_messages


def test_the_scheduled_task_publishes_pending_changes(job_context, operator):
    app = create_celery_app(job_context, JOBS)
    operator.import_files("feed", "a.test")

    app.tasks[app.conf.beat_schedule["publish_threat_db"]["task"]].apply(throw=True)

    assert operator.read_payload().apply_to({})["domains"] == {"a.test": 32}


# Kombu's table models use a loader strategy that SQLAlchemy 2.1 deprecates.
@pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy")
def test_pruning_keeps_only_unconsumed_broker_messages(engine, job_context):
    app = create_celery_app(job_context, JOBS)
    with app.connection() as connection, connection.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()

    prune_broker_messages(job_context)

    with engine.begin() as database:
        visibilities = database.scalars(text("SELECT visible FROM kombu_message")).all()
        database.execute(text("DROP TABLE kombu_message, kombu_queue"))
    assert visibilities == [True]

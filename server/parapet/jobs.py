"""Periodic background jobs. A feature lists its jobs in its own `jobs` module."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta

from celery import Celery
from celery.schedules import schedule
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from sqlalchemy import Engine, inspect, text

from parapet.clock import Clock
from parapet.database import CONNECT_OPTIONS, ENGINE_OPTIONS


@dataclass(frozen=True)
class JobContext:
    """The collaborators that the jobs of one worker share."""

    engine: Engine
    clock: Clock
    signing_key: Ed25519PrivateKey


@dataclass(frozen=True)
class PeriodicJob:
    """`run` must be idempotent: a killed worker's task is repeated only by the next interval."""

    run: Callable[[JobContext], None]
    interval: timedelta


def create_celery_app(
    context: JobContext, jobs: Iterable[PeriodicJob], *, broker_url: str | None = None
) -> Celery:
    """Returns an application for worker and beat. The default broker is the context's database."""
    app = Celery("parapet", broker=broker_url or None)
    if not broker_url:
        app.conf.update(
            broker_url=f"sqla+{context.engine.url.render_as_string(hide_password=False)}",
            broker_transport_options={"connect_args": CONNECT_OPTIONS, **ENGINE_OPTIONS},
        )
    app.conf.update(
        beat_scheduler="parapet.beat:JobScheduler",
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    for job in (*jobs, PeriodicJob(prune_broker_messages, timedelta(hours=1))):
        _schedule_job(app, context, job)
    return app


def prune_broker_messages(context: JobContext) -> None:
    """Deletes consumed messages, which Kombu's SQLAlchemy transport only marks as invisible."""
    with context.engine.begin() as connection:
        if inspect(connection).has_table("kombu_message"):
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def _schedule_job(app: Celery, context: JobContext, job: PeriodicJob) -> None:
    @app.task(name=job.run.__name__, shared=False)
    def run_job() -> None:
        job.run(context)

    app.conf.beat_schedule[run_job.name] = {
        "task": run_job.name,
        "schedule": schedule(job.interval, nowfun=context.clock),
        # Tasks that were queued while no worker was free do not run one after another.
        "options": {"expires": job.interval.total_seconds()},
    }

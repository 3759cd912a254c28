"""Production entry point of `celery --app parapet.worker worker` and of its `beat`."""

from parapet.clock import get_system_time
from parapet.database import create_sync_engine
from parapet.jobs import JobContext, create_celery_app
from parapet.schedule import JOBS
from parapet.settings import WorkerSettings, load_settings

settings = load_settings(WorkerSettings)
app = create_celery_app(
    JobContext(
        engine=create_sync_engine(settings.database_url),
        clock=get_system_time,
        signing_key=settings.threatdb_signing_key,
    ),
    JOBS,
    broker_url=settings.celery_broker_url.get_secret_value(),
)

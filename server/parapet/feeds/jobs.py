import logging
from datetime import timedelta

from sqlmodel import Session

from parapet.feeds.merging import publish_changes
from parapet.jobs import JobContext, PeriodicJob

logger = logging.getLogger(__name__)

# Long enough that a series of imports becomes one version, or two.
PUBLICATION_INTERVAL = timedelta(minutes=5)


def publish_threat_db(context: JobContext) -> None:
    with Session(context.engine, expire_on_commit=False) as database, database.begin():
        release = publish_changes(database, signing_key=context.signing_key, now=context.clock())
    if release is not None:
        logger.info("Published threat database version %d", release.version)


JOBS = [PeriodicJob(publish_threat_db, PUBLICATION_INTERVAL)]

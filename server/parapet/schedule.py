"""Every periodic job of the server."""

from parapet.accounts import jobs as account_jobs
from parapet.feeds import jobs as feed_jobs

JOBS = [*account_jobs.JOBS, *feed_jobs.JOBS]

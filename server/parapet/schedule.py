"""Every periodic job of the server."""

from parapet.feeds import jobs as feed_jobs

JOBS = [*feed_jobs.JOBS]

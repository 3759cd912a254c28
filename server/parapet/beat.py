from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer


class JobScheduler(Scheduler):
    """An in-memory beat scheduler that recovers from a broker outage and a clock correction."""

    def tick(self) -> float:  # type: ignore[override]
        # Celery would run no job until the clock reached the time of its last run again.
        for entry in self.schedule.values():
            now = entry.default_now()
            if entry.last_run_at and entry.last_run_at > now:
                entry.last_run_at = now
                self.populate_heap()
        return super().tick()

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:  # noqa: ARG002
        # The channel of Celery's long-lived `producer` stays closed once its retries have failed.
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection, auto_declare=False))

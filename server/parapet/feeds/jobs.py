from parapet.jobs import PeriodicJob

JOBS: list[PeriodicJob] = []

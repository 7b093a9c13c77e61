from porchnote.core.jobs import PeriodicJob

JOBS: tuple[PeriodicJob, ...] = ()

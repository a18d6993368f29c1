from kickstand.core.context import PeriodicJob

PERIODIC_JOBS: list[PeriodicJob] = []

from pinard.jobs.definition import PeriodicJob


def create_labs_jobs() -> list[PeriodicJob]:
    return []

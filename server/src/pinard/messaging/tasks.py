from pinard.jobs.definition import PeriodicJob


def create_messaging_jobs() -> list[PeriodicJob]:
    return []

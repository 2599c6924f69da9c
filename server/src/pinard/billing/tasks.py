from pinard.jobs.definition import PeriodicJob


def create_billing_jobs() -> list[PeriodicJob]:
    return []

from fastapi import APIRouter

from pinard.jobs.definition import PeriodicJob

router = APIRouter(prefix="/dev", include_in_schema=False)


def create_dev_billing_jobs() -> list[PeriodicJob]:
    return []

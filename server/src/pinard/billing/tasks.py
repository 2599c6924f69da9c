import logging
from collections.abc import Callable

from pinard.billing.delivery import list_due_practice_ids, send_claims
from pinard.billing.gateway import ClaimGateway, SftpClaimGateway
from pinard.billing.reply_files import fetch_replies
from pinard.context import AppContext
from pinard.gateways.errors import GatewayError
from pinard.jobs.definition import PeriodicJob

logger = logging.getLogger(__name__)


def build_claim_jobs(
    gateway: ClaimGateway, *, send_interval_seconds: float, fetch_interval_seconds: float
) -> list[PeriodicJob]:
    def build_job(
        name: str,
        interval_seconds: float,
        list_practice_ids: Callable[[AppContext], list[str]],
        process_practice: Callable[[AppContext, ClaimGateway, str], None],
    ) -> PeriodicJob:
        def run_job(context: AppContext) -> None:
            for practice_id in list_practice_ids(context):
                # One practice's failure must not delay the claims of the others.
                try:
                    process_practice(context, gateway, practice_id)
                except GatewayError as error:
                    logger.warning("Job name=%s practice_id=%s: %s", name, practice_id, error)
                except Exception:
                    logger.exception("Job name=%s failed for practice_id=%s", name, practice_id)

        return PeriodicJob(name, interval_seconds, run_job)

    return [
        build_job("send_claims", send_interval_seconds, list_due_practice_ids, send_claims),
        build_job(
            "fetch_claim_replies", fetch_interval_seconds, gateway.list_practice_ids, fetch_replies
        ),
    ]


def create_billing_jobs() -> list[PeriodicJob]:
    return build_claim_jobs(
        SftpClaimGateway(), send_interval_seconds=60, fetch_interval_seconds=15 * 60
    )

"""Uploads each queued claim exactly once.

The state "staged" commits between the upload under a hidden name and the rename that hands the
file over. After a crash, a queued claim has certainly not been handed over, and a staged one has
been if and only if its hidden file is gone.
"""

from sqlalchemy import func, select

from pinard.billing.claim_store import confirm_delivery, get_claim, move_transmission, update_claim
from pinard.billing.gateway import ClaimGateway, ClaimSession
from pinard.billing.models import ClaimTransmission
from pinard.billing.x12.segments import parse_segments
from pinard.context import AppContext
from pinard.gateways.errors import GatewayError
from pinard.sync.batch import open_write_batch
from pinard.sync.documents import select_scoped

IS_DUE = ClaimTransmission.state.in_(("queued", "staged"))
FAILURE_TEXTS = {
    "notConfigured": "Not sent yet: set up the clearinghouse connection in billing settings.",
    "unreachable": "Not sent yet: the clearinghouse can't be reached. Pinard keeps trying.",
    "connectionLost": "Not sent yet: the connection dropped. Pinard keeps trying.",
}
OTHER_FAILURE_TEXT = "Not sent yet: check the clearinghouse connection in billing settings."
INTERRUPTED_TEXT = (
    "The connection dropped just as the upload finished. "
    "If no reply comes within two days, ask the clearinghouse whether it has this claim."
)
TEST_MODE_TEXT = "Sent in test mode, so the payer will not receive it."


def list_due_practice_ids(context: AppContext) -> list[str]:
    with context.sessions() as session:
        return list(session.scalars(select(ClaimTransmission.practice_id).where(IS_DUE).distinct()))


def list_due_transmissions(context: AppContext, practice_id: str) -> list[ClaimTransmission]:
    statement = select_scoped(ClaimTransmission, practice_id).where(IS_DUE)
    with context.sessions() as session:
        return list(session.scalars(statement.order_by(ClaimTransmission.control_number)))


def send_claims(context: AppContext, gateway: ClaimGateway, practice_id: str) -> None:
    # The lock ends with the connection, so a killed worker does not keep it.
    lock = func.pg_try_advisory_xact_lock(func.hashtextextended(f"claims:{practice_id}", 0))
    with context.sessions.begin() as lock_session:
        if not lock_session.scalar(select(lock)):
            return
        try:
            with gateway.open_session(context, practice_id) as session:
                for transmission in list_due_transmissions(context, practice_id):
                    send_claim(context, session, transmission)
        except GatewayError as error:
            report_failure(context, practice_id, error)


def send_claim(context: AppContext, session: ClaimSession, transmission: ClaimTransmission) -> None:
    practice_id, claim_id = transmission.practice_id, transmission.id
    if transmission.state == "queued":
        session.stage_file(transmission.file_name, transmission.content.encode("ascii"))
        with open_write_batch(context, practice_id) as batch:
            # A correction can cancel the claim during the upload.
            if not move_transmission(batch, claim_id, ("queued",), "staged"):
                return
    is_published_now = session.publish_file(transmission.file_name)
    is_test = parse_segments(transmission.content)[0].get_text(15) == "T"
    with open_write_batch(context, practice_id) as batch:
        confirm_delivery(batch, claim_id)
        is_awaiting_reply = get_claim(batch, claim_id)["status"] == "submitted"
        if is_awaiting_reply and (is_test or not is_published_now):
            text = TEST_MODE_TEXT if is_test else INTERRUPTED_TEXT
            update_claim(batch, claim_id, {"responseText": text})


def report_failure(context: AppContext, practice_id: str, error: GatewayError) -> None:
    text = FAILURE_TEXTS.get(error.failure, OTHER_FAILURE_TEXT)
    transmissions = list_due_transmissions(context, practice_id)
    with open_write_batch(context, practice_id) as batch:
        for transmission in transmissions:
            claim = get_claim(batch, transmission.id)
            if claim["delivery"] in ("queued", "retrying") and claim.get("responseText") != text:
                update_claim(batch, transmission.id, {"delivery": "retrying", "responseText": text})

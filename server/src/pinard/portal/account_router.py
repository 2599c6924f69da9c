from fastapi import APIRouter
from sqlalchemy import delete

from pinard.accounts.dependencies import BearerToken
from pinard.accounts.passwords import hash_token
from pinard.context import Context
from pinard.portal.authentication import PortalPrincipal
from pinard.portal.models import PortalSession

router = APIRouter()


@router.post("/logout", status_code=204)
def log_out_client(_: PortalPrincipal, token: BearerToken, context: Context) -> None:
    with context.sessions.begin() as session:
        session.execute(delete(PortalSession).where(PortalSession.token_hash == hash_token(token)))

from fastapi import APIRouter, Depends, Response

from pinard.portal import account_router, history_router, invite_router, signing_router


async def forbid_caching(response: Response) -> None:
    """Keeps tokens and health data out of the browser's cache."""
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(prefix="/portal", tags=["portal"], dependencies=[Depends(forbid_caching)])
for module in (invite_router, account_router, history_router, signing_router):
    router.include_router(module.router)

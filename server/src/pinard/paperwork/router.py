from fastapi import APIRouter

from pinard.portal.account_router import router as account_router

router = APIRouter(prefix="/portal", tags=["portal"])
router.include_router(account_router)

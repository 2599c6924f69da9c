from fastapi import APIRouter

from pinard.gateways.router import router as gateways_router

router = APIRouter(tags=["labs"])
router.include_router(gateways_router)

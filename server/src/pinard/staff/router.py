from fastapi import APIRouter

from pinard.mail.router import router as mail_router
from pinard.staff import access_events

router = APIRouter()
router.include_router(access_events.router)
router.include_router(mail_router)

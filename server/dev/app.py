"""The development API: the production app plus CORS for the preview and fixture endpoints."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import billing, labs, messaging
from dev.mail_sink import MailSink, create_mail_router
from dev.seed.practices import SeededPractice, seed_practice
from pinard.app import create_app
from pinard.context import Context
from pinard.identifiers import create_id
from pinard.settings import Settings

fixture_router = APIRouter(prefix="/dev", include_in_schema=False)


@fixture_router.post("/practices")
def create_fixture_practice(context: Context, populated: bool = False) -> SeededPractice:
    """Create a practice with logins of its own, which isolates one end-to-end test."""
    return seed_practice(context, email_tag=f"+{create_id()[:8]}", is_populated=populated)


def create_dev_app(settings: Settings, mail_sink: MailSink | None = None) -> FastAPI:
    app = create_app(settings)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    for router in (fixture_router, messaging.router, labs.router, billing.router):
        app.include_router(router)
    if mail_sink:
        app.include_router(create_mail_router(mail_sink))
    return app

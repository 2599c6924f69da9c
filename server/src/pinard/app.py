"""The FastAPI application factory."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from pinard.accounts.pages import router as account_pages_router
from pinard.accounts.router import router as accounts_router
from pinard.billing.router import router as billing_router
from pinard.context import create_context
from pinard.errors import ErrorResponse, install_error_handlers
from pinard.files.router import router as files_router
from pinard.gateways.router import router as gateways_router
from pinard.health.router import router as health_router
from pinard.labs.router import router as labs_router
from pinard.live.hub import CommitHub
from pinard.live.router import router as live_router
from pinard.mail.router import router as mail_router
from pinard.messaging.portal_router import router as portal_messages_router
from pinard.messaging.router import router as messaging_router
from pinard.paperwork.frontend import install_portal
from pinard.paperwork.router import router as paperwork_router
from pinard.portal.router import router as portal_router
from pinard.settings import Settings
from pinard.staff.router import router as staff_router
from pinard.sync.router import router as sync_router
from pinard.sync.schemas import MAX_PUSH_BYTES

GC_ALLOCATION_THRESHOLD = 50_000

ROUTERS = (
    health_router,
    accounts_router,
    sync_router,
    live_router,
    account_pages_router,
    staff_router,
    mail_router,
    files_router,
    paperwork_router,
    portal_router,
    portal_messages_router,
    messaging_router,
    gateways_router,
    labs_router,
    billing_router,
)


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        app.state.context = create_context(settings)
        app.state.commit_hub = CommitHub(settings.redis_url)
        forwarding = asyncio.create_task(app.state.commit_hub.forward_events())
        # A full collection of the start-up objects pauses a request for about 100 ms.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        yield
        forwarding.cancel()
        with suppress(asyncio.CancelledError):
            await forwarding
        await app.state.context.snapshot_engine.dispose()
        app.state.context.close()

    app = FastAPI(
        title="Pinard",
        version=version("pinard"),
        lifespan=manage_resources,
        max_body_size=MAX_PUSH_BYTES,
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.add_middleware(
        GZipMiddleware,
        compresslevel=1,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    install_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    install_portal(app)
    return app

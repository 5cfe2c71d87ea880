"""The API: `uvicorn --factory fieldtally.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from fieldtally.auth.router import router as auth_router
from fieldtally.core.access_log import redact_access_log
from fieldtally.core.body_limit import BodyLimitMiddleware
from fieldtally.core.default_headers import DefaultHeadersMiddleware
from fieldtally.core.error_handlers import add_error_handlers
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.resources import open_resources
from fieldtally.core.settings import Settings
from fieldtally.customers.router import router as customers_router
from fieldtally.dashboard.router import router as dashboard_router
from fieldtally.entries.router import router as entries_router
from fieldtally.events.listener import open_event_hub
from fieldtally.events.router import router as events_router
from fieldtally.exports.router import router as exports_router
from fieldtally.feedback.router import router as feedback_router
from fieldtally.files.link_router import router as link_router
from fieldtally.files.router import router as files_router
from fieldtally.health.router import router as health_router
from fieldtally.locker.router import router as locker_router
from fieldtally.locker.share_router import router as share_router
from fieldtally.organization.router import router as organization_router
from fieldtally.pages.router import router as pages_router
from fieldtally.products.importing.router import router as product_import_router
from fieldtally.products.router import router as products_router
from fieldtally.quotations.page_router import router as quotation_page_router
from fieldtally.quotations.router import router as quotations_router
from fieldtally.stakeholders.router import router as stakeholders_router
from fieldtally.users.router import router as users_router

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    entries_router,
    organization_router,
    products_router,
    files_router,
    link_router,
    locker_router,
    share_router,
    quotations_router,
    quotation_page_router,
    feedback_router,
    stakeholders_router,
    product_import_router,
    exports_router,
    pages_router,
    customers_router,
    dashboard_router,
    events_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_resources(settings) as app.state.resources,
        open_event_hub(settings.database_url) as app.state.event_hub,
    ):
        # A full collection would scan the imported modules' objects, and pause for over 100 ms.
        gc.freeze()
        yield


def build_api() -> FastAPI:
    """Build the application without settings, which suffices for its OpenAPI document."""
    app = FastAPI(
        title="Fieldtally",
        version="1.0.0",
        lifespan=run_lifespan,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses=declare_errors(
            ErrorCode.PAYLOAD_TOO_LARGE,
            ErrorCode.VALIDATION_FAILED,
            ErrorCode.INTERNAL_ERROR,
            ErrorCode.UNAVAILABLE,
        ),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    redact_access_log()
    app = build_api()
    app.state.settings = settings or Settings()
    return app

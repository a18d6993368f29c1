"""The API. Production runs `uvicorn --factory kickstand.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from kickstand.account_management.router import router as account_management_router
from kickstand.acquisitions.router import router as acquisitions_router
from kickstand.alerts.router import router as alerts_router
from kickstand.auth.router import router as auth_router
from kickstand.content.router import router as content_router
from kickstand.core.body_limit import BodyLimitMiddleware
from kickstand.core.context import open_context
from kickstand.core.error_handlers import ErrorBody, add_error_handlers
from kickstand.core.logs import RequestLogMiddleware, configure_logging
from kickstand.core.providers import Providers, load_providers
from kickstand.core.router import router as service_router
from kickstand.core.settings import Settings
from kickstand.financing.router import router as financing_router
from kickstand.inventory_import.router import router as inventory_import_router
from kickstand.ledger_reports.router import router as ledger_reports_router
from kickstand.media.router import router as media_router
from kickstand.media.service import MAX_FILE_BYTES
from kickstand.messages.router import router as messages_router
from kickstand.notifications.router import router as notifications_router
from kickstand.offers.router import router as offers_router
from kickstand.orders.router import router as orders_router
from kickstand.orders.trade_prices_router import router as trade_prices_router
from kickstand.ride_guides.router import router as ride_guides_router
from kickstand.sharing.router import router as sharing_router
from kickstand.vehicles.router import router as vehicles_router
from kickstand.work_queue.router import router as work_queue_router

MULTIPART_OVERHEAD_BYTES = 64 * 1024

ROUTERS = [
    service_router,
    vehicles_router,
    media_router,
    auth_router,
    orders_router,
    offers_router,
    trade_prices_router,
    financing_router,
    notifications_router,
    messages_router,
    alerts_router,
    content_router,
    ride_guides_router,
    account_management_router,
    sharing_router,
    work_queue_router,
    acquisitions_router,
    inventory_import_router,
    ledger_reports_router,
]


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, providers) as context:
            app.state.context = context
            yield

    app = FastAPI(
        title="Kickstand",
        lifespan=lifespan,
        # The function name becomes the name of the app's generated endpoint.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_upload_bytes=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    return create_app(settings, load_providers(settings))

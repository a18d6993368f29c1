from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from dev.accounts import create_test_login
from dev.demo.content import VIDEO_DIRECTORY
from dev.mail_sink import MailSink
from dev.providers import create_fake_providers
from dev.router import router as dev_router
from dev.settings import STAFF_EMAIL, build_dev_settings, get_database_url
from kickstand.auth.models import Role
from kickstand.main import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    settings = build_dev_settings(get_database_url())

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        app.state.mail_sink = MailSink()
        async with app.state.mail_sink.listen(settings.smtp_port) as smtp_port:
            settings.smtp_port = smtp_port
            await create_test_login(app.state.context, STAFF_EMAIL, Role.STAFF)
            yield

    app = create_app(settings, create_fake_providers())
    app.include_router(dev_router)
    app.mount("/dev/videos", StaticFiles(directory=VIDEO_DIRECTORY))
    app.include_router(APIRouter(lifespan=lifespan))
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=PREVIEW_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    return app

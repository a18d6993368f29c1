"""An API on a temporary database and a free port, for the app's tests."""

import logging
import os
import socket
import sys
from collections.abc import AsyncIterator
from http import HTTPStatus
from threading import Thread
from typing import Annotated, Any

import uvicorn
from fastapi import APIRouter, Depends, Request
from httpx2 import ASGITransport, AsyncClient

from dev.api import create_dev_app
from dev.database import connect_as_owner, create_temporary_database, delete_all_rows, disable_synchronous_commit
from dev.demo.client import DemoEnvironment
from dev.demo.content import seed_content
from dev.demo.illustrations import View
from dev.demo.ride_guides import seed_ride_guides
from dev.demo.vehicle_catalog import DEMO_VEHICLES
from dev.demo.vehicles import PHOTO_VIEWS, seed_vehicles
from kickstand.core.dependencies import Context

# These routes empty or fill the database, so only the temporary one has them.
router = APIRouter(prefix="/dev")


async def open_demo_environment(request: Request, context: Context) -> AsyncIterator[DemoEnvironment]:
    async with AsyncClient(transport=ASGITransport(request.app), base_url=context.settings.public_url) as client:
        yield DemoEnvironment(context, client)


Environment = Annotated[DemoEnvironment, Depends(open_demo_environment)]


@router.delete("/rows", status_code=HTTPStatus.NO_CONTENT)
def delete_rows(request: Request) -> None:
    delete_all_rows(request.app.state.owner_connection)


@router.post("/demo-vehicles")
async def list_demo_vehicles(
    vehicle_count: int, environment: Environment, views: list[View] = PHOTO_VIEWS
) -> list[dict[str, Any]]:
    return await seed_vehicles(environment, vehicles=DEMO_VEHICLES[:vehicle_count], views=views)


@router.post("/demo-ride-guides")
async def publish_demo_ride_guides(environment: Environment) -> None:
    await seed_ride_guides(environment)


@router.post("/demo-content", status_code=HTTPStatus.NO_CONTENT)
async def publish_demo_content(environment: Environment) -> None:
    await seed_content(environment)


def run_ephemeral_api() -> None:
    """Print the API's URL, then serve until standard input closes."""
    with (
        create_temporary_database() as database_url,
        connect_as_owner(database_url) as owner_connection,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        disable_synchronous_commit(owner_connection)
        api_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        os.environ.update(DATABASE_URL=database_url, DATABASE_POOL_SIZE="4", PUBLIC_URL=api_url, SMTP_PORT="0")
        # Tests cause provider failures on purpose, and each one logs a warning.
        logging.basicConfig(level=logging.ERROR)
        app = create_dev_app()
        app.include_router(router)
        app.state.owner_connection = owner_connection

        server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2))
        server_thread = Thread(target=server.run, args=([listener],))
        server_thread.start()
        print(api_url, flush=True)
        sys.stdin.read()
        server.should_exit = True
        server_thread.join()

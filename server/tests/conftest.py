from dataclasses import replace

import pytest
import uvicorn
from httpx2 import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from obstore.store import LocalStore

from dev.accounts import create_test_login
from dev.database import (
    connect_as_owner,
    create_temporary_database,
    delete_all_rows,
    disable_synchronous_commit,
    terminate_connections,
)
from dev.mail_sink import MailSink
from dev.providers import create_fake_providers
from dev.settings import build_dev_settings
from kickstand.auth.models import Role
from kickstand.main import create_app
from tests.records import create_records

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def owner_connection(database_url):
    with connect_as_owner(database_url) as connection:
        disable_synchronous_commit(connection)
        yield connection


@pytest.fixture
def database(owner_connection):
    """An emptied database, through an autocommit connection of its owner, who bypasses the row rules."""
    delete_all_rows(owner_connection)
    return owner_connection


@pytest.fixture(scope="session")
def default_settings(database_url):
    return build_dev_settings(database_url).model_copy(update={"database_pool_size": 5})


@pytest.fixture
def settings(default_settings, tmp_path):
    return default_settings.model_copy(update={"media_url": (tmp_path / "media").as_uri()}, deep=True)


@pytest.fixture
def providers(tmp_path):
    return create_fake_providers(tmp_path)


@pytest.fixture
async def mail_sink(settings):
    sink = MailSink()
    async with sink.listen(0) as port:
        settings.smtp_port = port
        yield sink


@pytest.fixture(scope="session")
async def shared_app(default_settings, tmp_path_factory):
    """Tests share the routes, the connection pools and the engines' caches of compiled SQL, which are slow to build."""
    app = create_app(default_settings, create_fake_providers(tmp_path_factory.mktemp("providers")))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def app(shared_app, database, settings, providers, mail_sink):
    """The shared app, with an empty database and this test's own settings, providers and media store."""
    media_store = LocalStore.from_url(settings.media_url, mkdir=True)
    state = shared_app.state
    state.context = replace(state.context, settings=settings, providers=providers, media_store=media_store)
    return shared_app


@pytest.fixture
async def api_url(app):
    """`app` on a loopback port, for the clients that need a socket."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, lifespan="off", log_config=None))
    server.config.load()
    server.lifespan = server.config.lifespan_class(server.config)
    await server.startup()
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    await server.shutdown()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def drop_connections(database, context):
    """Return a function that terminates the app's database connections."""
    yield lambda: terminate_connections(database, database.engine.url.database)
    # The pools outlive this test, and must not hand a terminated connection to the next one.
    await context.engine.dispose()
    await context.public_engine.dispose()
    await context.guest_pool.connections.drain()


@pytest.fixture
def guest(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://test")


@pytest.fixture
def sign_in(app, context):
    """Return a function that creates a signed-in client, with `user_id`, `email` and `token` attributes."""

    async def create_client(email, role=Role.USER):
        login = await create_test_login(context, email, role)
        headers = {"Authorization": f"Bearer {login.token}"}
        client = AsyncClient(transport=ASGITransport(app), base_url="http://test", headers=headers)
        client.user_id, client.email, client.token = login.profile.id, email, login.token
        return client

    return create_client


@pytest.fixture
async def rider(sign_in):
    return await sign_in("rider@example.com")


@pytest.fixture
async def other_rider(sign_in):
    return await sign_in("other.rider@example.com")


@pytest.fixture
async def staff(sign_in):
    return await sign_in("staff@example.com", Role.STAFF)


@pytest.fixture
async def records(rider, staff, context):
    return await create_records(rider, staff, context)

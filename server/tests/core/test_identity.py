from uuid import uuid4

import pytest
from sqlalchemy import text

from kickstand.core.database import DatabaseRole, DatabaseSession, Identity, use_system_role

USER_IDENTITY = Identity(DatabaseRole.USER, uuid4())


@pytest.fixture
async def session(context):
    async with DatabaseSession(context.engine, USER_IDENTITY) as session:
        yield session


async def fetch_identity(session):
    connection = await session.connection()
    role, user_id = (await connection.execute(text("SELECT current_user, get_current_user_id()"))).one()
    return Identity(DatabaseRole(role), user_id)


async def test_system_role_applies_inside_its_block(session):
    async with use_system_role(session):
        assert await fetch_identity(session) == Identity(DatabaseRole.SYSTEM, USER_IDENTITY.user_id)


async def test_system_role_ends_with_its_block(session):
    async with use_system_role(session):
        await fetch_identity(session)

    assert await fetch_identity(session) == USER_IDENTITY


@pytest.mark.parametrize("end_transaction", [DatabaseSession.commit, DatabaseSession.rollback])
async def test_identity_applies_to_the_next_transaction(session, end_transaction):
    await fetch_identity(session)

    await end_transaction(session)

    assert await fetch_identity(session) == USER_IDENTITY


async def test_rollback_to_a_savepoint_does_not_restore_the_system_role(session):
    async with use_system_role(session):
        savepoint = await session.begin_nested()
        await fetch_identity(session)
    await fetch_identity(session)

    await savepoint.rollback()

    assert await fetch_identity(session) == USER_IDENTITY


async def test_identity_does_not_pass_to_the_connections_next_session(session, context):
    await fetch_identity(session)
    await session.commit()

    async with DatabaseSession(context.engine) as guest_session:
        assert await fetch_identity(guest_session) == Identity(DatabaseRole.GUEST)


async def test_guest_pool_runs_as_the_guest_role(context):
    assert await context.guest_pool.fetch_rows(text("SELECT current_user")) == [(DatabaseRole.GUEST,)]

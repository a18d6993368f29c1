from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select, update
from sqlalchemy.exc import ProgrammingError

from kickstand.auth.models import Profile, UserSession
from kickstand.auth.tasks import delete_expired_credentials
from kickstand.core.database import DatabaseRole
from tests.helpers import advance_time, read_error, use_database_role


async def test_request_without_a_token_is_refused(guest):
    assert read_error(await guest.get("/profile")) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_refused(guest, rider):
    claims = jwt.decode(rider.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    response = await guest.get("/profile", headers={"Authorization": f"Bearer {forged_token}"})

    assert read_error(response) == (401, "unauthorized")


async def test_signing_out_revokes_the_token(rider):
    await rider.delete("/auth/session")

    assert read_error(await rider.get("/profile")) == (401, "unauthorized")


async def test_demotion_applies_to_an_existing_session(staff, database):
    database.execute(update(Profile).values(role="user"))

    assert read_error(await staff.get("/staff/vehicles")) == (403, "staff_only")


async def test_row_rules_stop_a_user_from_changing_their_role(rider, database):
    with use_database_role(database, DatabaseRole.USER, rider.user_id), pytest.raises(ProgrammingError, match="denied"):
        database.execute(update(Profile).values(role="staff"))


async def test_job_deletes_only_expired_sessions(rider, sign_in, context, database):
    advance_time(database, UserSession, timedelta(days=91))
    await sign_in("recent@example.com")

    await delete_expired_credentials(context)

    assert database.scalar(select(func.count()).select_from(UserSession)) == 1

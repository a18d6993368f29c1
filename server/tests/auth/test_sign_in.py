import asyncio
from datetime import timedelta

from sqlalchemy import select

from kickstand.auth.models import SignInCode
from tests.helpers import advance_time, read_error, read_field_errors, read_json

EMAIL = "rider@example.com"


async def request_code(guest, mail_sink, email=EMAIL):
    read_json(await guest.post("/auth/code", json={"email": email}))
    return mail_sink.find_sign_in_code(EMAIL)


async def verify_code(guest, code, email=EMAIL):
    return await guest.post("/auth/verify", json={"email": email, "code": code})


async def submit_incorrect_codes(guest, code, attempt_count):
    incorrect_code = "000000" if code != "000000" else "111111"
    return [await verify_code(guest, incorrect_code) for _ in range(attempt_count)]


async def test_emailed_code_starts_a_session(guest, mail_sink):
    token = read_json(await verify_code(guest, await request_code(guest, mail_sink)))["token"]

    profile = read_json(await guest.get("/profile", headers={"Authorization": f"Bearer {token}"}))

    assert (profile["email"], profile["role"]) == (EMAIL, "user")


async def test_email_is_trimmed_and_compared_without_case(guest, mail_sink, rider):
    code = await request_code(guest, mail_sink, " Rider@Example.com ")

    result = read_json(await verify_code(guest, code, "RIDER@example.com"))

    assert result["profile"]["id"] == str(rider.user_id)


async def test_malformed_email_is_refused(guest):
    response = await guest.post("/auth/code", json={"email": "rider@example.com\nBcc: other@example.com"})

    assert read_field_errors(response) == {"email": "value_error"}


async def test_reply_does_not_reveal_whether_an_account_exists(guest, rider):
    known_response = await guest.post("/auth/code", json={"email": rider.email})
    unknown_response = await guest.post("/auth/code", json={"email": "new@example.com"})

    assert (known_response.status_code, known_response.json()) == (
        unknown_response.status_code,
        unknown_response.json(),
    )


async def test_code_is_stored_as_a_hash(guest, mail_sink, database):
    await request_code(guest, mail_sink)

    assert database.scalar(select(SignInCode.code_hash)).startswith("$argon2id$")


async def test_incorrect_code_is_refused(guest, mail_sink):
    [response] = await submit_incorrect_codes(guest, await request_code(guest, mail_sink), 1)

    assert read_error(response) == (422, "code_incorrect")


async def test_code_works_once_among_concurrent_attempts(guest, mail_sink):
    code = await request_code(guest, mail_sink)

    responses = await asyncio.gather(*(verify_code(guest, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_expires_after_ten_minutes(guest, mail_sink, database):
    code = await request_code(guest, mail_sink)
    advance_time(database, SignInCode, timedelta(minutes=10))

    assert read_error(await verify_code(guest, code)) == (422, "code_expired")


async def test_correct_code_is_refused_after_five_incorrect_attempts(guest, mail_sink):
    code = await request_code(guest, mail_sink)
    await submit_incorrect_codes(guest, code, 5)

    assert read_error(await verify_code(guest, code)) == (422, "code_attempts_exceeded")


async def test_resend_is_refused_within_sixty_seconds(guest, mail_sink):
    await request_code(guest, mail_sink)

    assert read_error(await guest.post("/auth/code", json={"email": EMAIL})) == (429, "code_already_sent")


async def test_resend_does_not_reset_the_hourly_failure_count(guest, mail_sink, database):
    for _ in range(2):
        await submit_incorrect_codes(guest, await request_code(guest, mail_sink), 5)
        advance_time(database, SignInCode, timedelta(seconds=61))

    assert read_error(await guest.post("/auth/code", json={"email": EMAIL})) == (429, "sign_in_rate_limited")


async def test_codes_are_limited_per_client_address(guest, settings):
    settings.sign_in_codes_per_address_per_hour = 1
    await guest.post("/auth/code", json={"email": "first@example.com"})

    response = await guest.post("/auth/code", json={"email": "second@example.com"})

    assert read_error(response) == (429, "sign_in_rate_limited")


async def test_undelivered_code_can_be_requested_again_at_once(guest, mail_sink, settings):
    async with mail_sink.listen(0) as closed_port:
        open_port, settings.smtp_port = settings.smtp_port, closed_port
    assert read_error(await guest.post("/auth/code", json={"email": EMAIL})) == (503, "mail_unavailable")
    settings.smtp_port = open_port

    assert await request_code(guest, mail_sink) is not None

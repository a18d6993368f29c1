from contextlib import contextmanager

from sqlalchemy import text

from dev.backdating import build_backdate_statement


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


def read_field_errors(response):
    assert read_error(response) == (422, "invalid_input")
    return {field["field"]: field["code"] for field in response.json()["details"]["fields"]}


def advance_time(database, model, elapsed):
    """Move every timestamp in the table of `model` into the past, as if `elapsed` had passed."""
    database.execute(build_backdate_statement(model.__table__, elapsed))


@contextmanager
def use_database_role(database, role, user_id=None):
    """Run plain SQL under the row rules of `role`, bypassing the API."""
    database.execute(text("SELECT set_config('kickstand.user_id', :id, false)"), {"id": str(user_id or "")})
    database.execute(text(f"SET ROLE {role}"))
    try:
        yield
    finally:
        database.execute(text("RESET ROLE"))

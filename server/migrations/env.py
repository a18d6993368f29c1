from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import kickstand.main  # noqa: F401 - registers every table in SQLModel.metadata
from kickstand.core.database import parse_database_url
from kickstand.core.settings import DatabaseSettings


def include_name(name: str | None, type_: str, _parent_names: object) -> bool:
    """Exclude the tables of Celery's PostgreSQL broker."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()

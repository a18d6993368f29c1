from datetime import timedelta

from sqlalchemy.sql import ColumnExpressionArgument
from sqlmodel import func, select

from kickstand.core.database import DatabaseSession
from kickstand.core.models import Record, get_current_time


async def count_recent_records(
    session: DatabaseSession,
    model: type[Record],
    condition: ColumnExpressionArgument[bool] | bool,
    *,
    window: timedelta,
) -> int:
    """Count the rows of `model` that match `condition` and were created within the last `window`."""
    statement = select(func.count()).where(condition, model.created_at > get_current_time() - window)
    return (await session.exec(statement)).one()

"""The two steps of an import, which the API and the command line share."""

from anyio import to_thread
from sqlalchemy import String, any_, insert, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from kickstand.core.database import DatabaseSession, is_unique_violation
from kickstand.core.errors import ConflictError
from kickstand.inventory_import.plan import ImportPlan, build_plan
from kickstand.inventory_import.rows import ParsedRow, parse_row
from kickstand.inventory_import.schemas import ImportOutcome
from kickstand.inventory_import.table import Table, read_table
from kickstand.vehicles.models import IN_STOCK_STATUSES, IN_STOCK_VIN_INDEX, Vehicle, vehicles_table


async def plan_import(session: DatabaseSession, content: bytes, *, for_update: bool = False) -> ImportPlan:
    table, rows = await to_thread.run_sync(_parse_file, content)
    vins = [vin for row in rows if (vin := row.fields.get("vin", "")).isalnum()]
    # Of several records with one VIN the last one wins: the one in stock, or else the newest.
    statement = (
        select(Vehicle)
        .where(col(Vehicle.vin) == any_(literal(vins, ARRAY(String))))
        .order_by(col(Vehicle.status).in_(IN_STOCK_STATUSES), col(Vehicle.created_at), col(Vehicle.id))
    )
    vehicles = await session.exec(statement.with_for_update(key_share=True) if for_update else statement)
    return await to_thread.run_sync(build_plan, table, rows, {vehicle.vin: vehicle for vehicle in vehicles})


async def apply_import(session: DatabaseSession, plan: ImportPlan) -> None:
    """Write a plan made with `for_update`, whose locks keep an order from being placed on a vehicle in between."""
    for row in plan.rows:
        if row.outcome == ImportOutcome.UPDATE and row.stored_vehicle:
            row.stored_vehicle.sqlmodel_update(row.changes)
    await session.flush()

    # A table-level insert avoids building an ORM object for each row, which takes longer than the write.
    new_rows = [row.values.model_dump() for row in plan.rows if row.outcome == ImportOutcome.CREATE]
    if not new_rows:
        return
    try:
        await session.exec(insert(vehicles_table), params=new_rows)
    except IntegrityError as error:
        if is_unique_violation(error, IN_STOCK_VIN_INDEX):
            raise ConflictError("import_conflict", "another request added a vin of this file") from None
        raise


def _parse_file(content: bytes) -> tuple[Table, list[ParsedRow]]:
    table = read_table(content)
    return table, [parse_row(row) for row in table.rows]

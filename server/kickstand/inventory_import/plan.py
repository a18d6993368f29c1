"""Deciding what each row would do to the inventory. Nothing here writes."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from kickstand.core.errors import InvalidFieldError
from kickstand.inventory_import.rows import ParsedRow
from kickstand.inventory_import.schemas import ImportField, ImportOutcome, ImportRowError
from kickstand.inventory_import.table import Table
from kickstand.inventory_import.values import CellError
from kickstand.vehicles.inventory import ORDERED_STATUSES
from kickstand.vehicles.models import Vehicle, VehicleType, VinFormat
from kickstand.vehicles.schemas import VehicleUpdate
from kickstand.vehicles.vin import FIRST_STANDARD_VIN_YEAR

DEFAULT_FIELDS = {"type": VehicleType.MOTORCYCLE, "condition": 3}
IMPORTED_FIELD_NAMES = [field.value for field in ImportField if field in VehicleUpdate.model_fields]
MAX_REPORTED_VALUE_LENGTH = 60
CODES_BY_VALIDATION_TYPE = {
    "missing": "import_required",
    "greater_than_equal": "import_out_of_range",
    "less_than_equal": "import_out_of_range",
    "string_too_long": "import_too_long",
}


@dataclass(frozen=True)
class PlannedRow:
    number: int
    outcome: ImportOutcome
    # The stored vehicle or the defaults, overlaid with the row's cells.
    values: VehicleUpdate
    stored_vehicle: Vehicle | None
    changes: dict[str, Any]
    defaulted_fields: set[str]


@dataclass(frozen=True)
class ImportPlan:
    table: Table
    rows: list[PlannedRow]
    errors: list[ImportRowError]


def build_plan(table: Table, parsed_rows: list[ParsedRow], vehicles_by_vin: Mapping[str, Vehicle]) -> ImportPlan:
    planned_rows: list[PlannedRow] = []
    errors: list[ImportRowError] = []
    row_numbers_by_vin: dict[str, int] = {}
    for row in parsed_rows:
        vin = row.fields.get("vin", "")
        first_row_number = row_numbers_by_vin.setdefault(vin, row.source.number)
        if vin and first_row_number != row.source.number:
            row.errors[ImportField.VIN] = CellError("import_duplicate_vin", f"row {first_row_number} has this vin")

        stored_vehicle = vehicles_by_vin.get(vin)
        values = None if None in row.errors else _validate_row(row, stored_vehicle)
        if values is None or row.errors:
            errors.extend(_build_errors(table, row))
        else:
            planned_rows.append(_plan_row(row, values, stored_vehicle))
    return ImportPlan(table, planned_rows, errors)


def _validate_row(row: ParsedRow, stored_vehicle: Vehicle | None) -> VehicleUpdate | None:
    """Apply the rules of the vehicle editor. A failure is added to `row.errors`."""
    if stored_vehicle:
        base_fields = {name: getattr(stored_vehicle, name) for name in IMPORTED_FIELD_NAMES}
    else:
        is_older = row.fields.get("year", FIRST_STANDARD_VIN_YEAR) < FIRST_STANDARD_VIN_YEAR
        base_fields = {**DEFAULT_FIELDS, "vin_format": VinFormat.OLDER if is_older else VinFormat.STANDARD}
    try:
        return VehicleUpdate.model_validate(base_fields | row.fields)
    except ValidationError as error:
        for failure in error.errors():
            code = CODES_BY_VALIDATION_TYPE.get(failure["type"], failure["type"])
            row.errors.setdefault(ImportField(str(failure["loc"][0])), CellError(code, failure["msg"]))
    except InvalidFieldError as error:
        # The VIN rules depend on the type and the year, so they mislead when one of those cells failed.
        if not row.errors.keys() & {ImportField.TYPE, ImportField.YEAR, ImportField.VIN_FORMAT}:
            row.errors.setdefault(ImportField(error.field), CellError(error.field_code, error.message))
    return None


def _plan_row(row: ParsedRow, values: VehicleUpdate, stored_vehicle: Vehicle | None) -> PlannedRow:
    if stored_vehicle is None:
        defaulted_fields = DEFAULT_FIELDS.keys() - row.fields.keys()
        return PlannedRow(row.source.number, ImportOutcome.CREATE, values, None, {}, defaulted_fields)

    changes = {name: value for name, value in values if name in row.fields and value != getattr(stored_vehicle, name)}
    if not changes:
        outcome = ImportOutcome.UNCHANGED
    elif stored_vehicle.status in ORDERED_STATUSES:
        outcome = ImportOutcome.HAS_ORDER
    else:
        outcome = ImportOutcome.UPDATE
    return PlannedRow(row.source.number, outcome, values, stored_vehicle, changes, set())


def _build_errors(table: Table, row: ParsedRow) -> list[ImportRowError]:
    return [
        ImportRowError(
            row_number=row.source.number,
            field=field,
            header=table.header[table.column_indexes[field]] if field in table.column_indexes else None,
            value=row.source.cells.get(field, "")[:MAX_REPORTED_VALUE_LENGTH] if field else "",
            code=error.code,
            message=str(error),
        )
        for field, error in row.errors.items()
    ]

"""Turning the cells of a row into vehicle fields. A blank cell gives no field, so it never clears a stored value."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any

from kickstand.inventory_import import values
from kickstand.inventory_import.schemas import ImportField
from kickstand.inventory_import.table import TableRow
from kickstand.inventory_import.values import CellError, ReadingUnit
from kickstand.vehicles.vin import normalize_vin

KILOMETERS_PER_MILE = Decimal("1.609344")
TWO_WORD_MAKES = "Arctic Cat|Can Am|CF Moto|Gas Gas|Harley Davidson|John Deere|Moto Guzzi|MV Agusta|Royal Enfield"
NAME_PATTERN = re.compile(
    rf"(?:new |used )?(?P<year>[0-9]{{4}}) (?P<make>{TWO_WORD_MAKES}|(?:Sea|Ski) Doo|\S+) (?P<model>.+)", re.IGNORECASE
)

PARSERS: dict[ImportField, Callable[[str], object]] = {
    ImportField.VIN: normalize_vin,
    ImportField.VIN_FORMAT: values.parse_vin_format,
    ImportField.TYPE: values.parse_type,
    ImportField.YEAR: values.parse_whole_number,
    ImportField.MAKE: str,
    ImportField.MODEL: str,
    ImportField.TRIM: str,
    ImportField.NAME: str,
    ImportField.MILEAGE: values.parse_reading,
    ImportField.MILEAGE_UNIT: values.parse_unit,
    ImportField.ENGINE_HOURS: values.parse_engine_hours,
    ImportField.CONDITION: values.parse_condition,
    ImportField.PRICE: values.parse_price_cents,
    ImportField.TITLE_STATUS: values.parse_title_status,
    ImportField.DESCRIPTION: lambda text: "\n".join(text.splitlines()),
}


@dataclass
class ParsedRow:
    source: TableRow
    fields: dict[str, Any] = field(default_factory=dict)
    # The key None holds an error of the whole row.
    errors: dict[ImportField | None, CellError] = field(default_factory=dict)


def parse_row(source: TableRow) -> ParsedRow:
    row = ParsedRow(source)
    if source.has_extra_cells:
        row.errors[None] = CellError("import_extra_cells", "row has more cells than the header; quote its values")
        return row

    for import_field, text in source.cells.items():
        try:
            if not values.is_blank(text) and (value := PARSERS[import_field](text)) is not None:
                row.fields[import_field.value] = value
        except CellError as error:
            row.errors[import_field] = error
    _resolve_name(row.fields)
    _resolve_reading(row.fields)
    return row


def _resolve_name(fields: dict[str, Any]) -> None:
    """Take a missing year, make or model from a name such as "2019 Yamaha MT-09", and add the trim to the model."""
    name, trim = " ".join(fields.pop("name", "").split()), fields.pop("trim", "")
    if match := NAME_PATTERN.fullmatch(name):
        fields.setdefault("year", int(match["year"]))
        fields.setdefault("make", match["make"])
        fields.setdefault("model", match["model"])
    if "model" in fields and trim and not fields["model"].casefold().endswith(f" {trim.casefold()}"):
        fields["model"] += f" {trim}"


def _resolve_reading(fields: dict[str, Any]) -> None:
    """Convert the mileage column to miles, or move it to engine hours, as its unit requires."""
    column_unit = fields.pop("mileage_unit", ReadingUnit.MILES)
    if "mileage" not in fields:
        return
    number, cell_unit = fields.pop("mileage")
    # Feeds whose mileage column is mandatory write 0 for a vehicle that has only an hour meter.
    if number == 0 and fields.get("engine_hours"):
        return
    match cell_unit or column_unit:
        case ReadingUnit.MILES:
            fields["mileage"] = values.round_half_up(number)
        case ReadingUnit.KILOMETERS:
            fields["mileage"] = values.round_half_up(number / KILOMETERS_PER_MILE)
        case ReadingUnit.HOURS:
            fields.setdefault("engine_hours", values.round_half_up(number))

"""Parsing one cell. Each parser returns None for a cell that states no value, and raises CellError for a bad one."""

import re
from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import TypeVar

from kickstand.inventory_import.columns import normalize_label
from kickstand.vehicles.models import TitleStatus, VehicleType, VinFormat

ValueT = TypeVar("ValueT")


class ReadingUnit(StrEnum):
    MILES = "miles"
    KILOMETERS = "kilometers"
    HOURS = "hours"


class CellError(Exception):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def _index_by_label(names_by_value: Mapping[ValueT, str]) -> dict[str, ValueT]:
    return {normalize_label(name): value for value, names in names_by_value.items() for name in names.split(",")}


BLANK_LABELS = {"", "na", "nan", "none", "null", "unknown", "tbd"}
NO_PRICE_PATTERN = re.compile(r"(no price|call|contact|ask|please call|poa)\b.*", re.IGNORECASE)
# Feeds put these in a "Type" or "Condition" column. They name neither a vehicle type nor a grade.
STOCK_STATE_NAMES = "used, pre-owned, cpo, certified, certified pre-owned"

TYPES_BY_LABEL: dict[str, VehicleType | None] = _index_by_label(
    {
        VehicleType.MOTORCYCLE: "motorcycle, motorcycles, motorcycle/scooter, bike, street bike, dirt bike, scooter,"
        "cruiser, touring, sport bike, dual sport, trike",
        VehicleType.ATV: "atv, atvs, quad, four wheeler, all-terrain vehicle",
        VehicleType.UTV: "utv, utvs, sxs, side by side, side x side, utility vehicle",
        VehicleType.SNOWMOBILE: "snowmobile, snowmobiles, sled",
        VehicleType.WATERCRAFT: "watercraft, personal watercraft, pwc, jet ski",
        VehicleType.OTHER: "other",
        None: f"new, powersport, powersports, {STOCK_STATE_NAMES}",
    }
)
CONDITIONS_BY_LABEL: dict[str, int | None] = _index_by_label(
    {5: "excellent, like new, new", 4: "very good", 3: "good", 2: "fair", 1: "rough, poor", None: STOCK_STATE_NAMES}
)
UNITS_BY_LABEL = _index_by_label(
    {
        ReadingUnit.MILES: "mi, mile, miles",
        ReadingUnit.KILOMETERS: "km, kms, kilometers, kilometres",
        ReadingUnit.HOURS: "h, hr, hrs, hour, hours",
    }
)
VIN_FORMATS_BY_LABEL = _index_by_label(
    {
        VinFormat.STANDARD: "standard",
        VinFormat.OLDER: "older",
        VinFormat.OFF_ROAD_OR_IMPORTED: "off-road or imported, off-road, imported",
    }
)
TITLE_STATUSES_BY_LABEL = {normalize_label(status): status for status in TitleStatus} | {"clear": TitleStatus.CLEAN}

# "10,499.00", "10 499" and "10499.5"
US_NUMBER_PATTERN = re.compile(r"(?P<whole>\d{1,3}(?:[,\s]\d{3}){1,3}|\d{1,12})(?:\.(?P<fraction>\d\d?|\d{4,}))?")
# "10.499,00" and "10499,5". "10.499" matches neither pattern, because it is ambiguous.
DECIMAL_COMMA_PATTERN = re.compile(r"(?P<whole>\d{1,3}(?:[.\s]\d{3}){1,3}|\d{1,12}),(?P<fraction>\d\d?)")
CURRENCY_PATTERN = re.compile(r"USD|US\$|\$", re.IGNORECASE)
READING_PATTERN = re.compile(r"(?P<number>[^a-z]*)(?P<unit>[a-z]*)\.?", re.IGNORECASE)


def is_blank(text: str) -> bool:
    return normalize_label(text) in BLANK_LABELS


def parse_number(text: str) -> Decimal:
    text = text.strip()
    match = US_NUMBER_PATTERN.fullmatch(text) or DECIMAL_COMMA_PATTERN.fullmatch(text)
    if match is None:
        raise CellError("import_not_a_number", "value is not a non-negative number such as 12345 or 12,345.00")
    whole_digits = re.sub(r"\D", "", match["whole"])
    return Decimal(f"{whole_digits}.{match['fraction'] or 0}")


def round_half_up(number: Decimal) -> int:
    return int(number.to_integral_value(ROUND_HALF_UP))


def parse_whole_number(text: str) -> int:
    number = parse_number(text)
    if number % 1:
        raise CellError("import_not_a_whole_number", "value has a fraction")
    return int(number)


def parse_price_cents(text: str) -> int | None:
    """Feeds write 0 or "Call for price" for a vehicle without a price."""
    if NO_PRICE_PATTERN.fullmatch(text):
        return None
    return round_half_up(parse_number(CURRENCY_PATTERN.sub("", text)) * 100) or None


def parse_reading(text: str) -> tuple[Decimal, ReadingUnit | None]:
    match = READING_PATTERN.fullmatch(text)
    if match is None:
        raise CellError("import_not_a_number", "value is not a number with an optional unit, such as 28 miles")
    return parse_number(match["number"]), parse_unit(match["unit"]) if match["unit"] else None


def parse_engine_hours(text: str) -> int:
    number, unit = parse_reading(text)
    if unit not in {None, ReadingUnit.HOURS}:
        raise CellError("import_unknown_unit", "value is a distance, not hours")
    return round_half_up(number)


def parse_unit(text: str) -> ReadingUnit:
    return _look_up_label(text, UNITS_BY_LABEL, "import_unknown_unit")


def parse_type(text: str) -> VehicleType | None:
    return _look_up_label(text, TYPES_BY_LABEL, "import_unknown_type")


def parse_condition(text: str) -> int | None:
    if text[0].isdigit():
        return parse_whole_number(text)
    return _look_up_label(text, CONDITIONS_BY_LABEL, "import_unknown_condition")


def parse_vin_format(text: str) -> VinFormat:
    return _look_up_label(text, VIN_FORMATS_BY_LABEL, "import_unknown_vin_format")


def parse_title_status(text: str) -> TitleStatus:
    return _look_up_label(text, TITLE_STATUSES_BY_LABEL, "import_unknown_title_status")


def _look_up_label(text: str, values_by_label: Mapping[str, ValueT], error_code: str) -> ValueT:
    label = normalize_label(text)
    if label not in values_by_label:
        expected_values = dict.fromkeys(str(value) for value in values_by_label.values() if value is not None)
        raise CellError(error_code, f"value is not one of {', '.join(expected_values)}")
    return values_by_label[label]

"""The header names of dealer feeds and spreadsheets."""

import re

from kickstand.inventory_import.schemas import ImportField

# Each list is in order of preference, for a file that has several of its names.
HEADERS_BY_FIELD = {
    ImportField.VIN: ["vin", "vin number", "vin no", "vin/hin", "hin", "hull number", "serial number", "vehicle id"],
    ImportField.VIN_FORMAT: ["vin format"],
    ImportField.TYPE: ["vehicle type", "unit type", "product type", "category", "class", "type"],
    ImportField.YEAR: ["year", "model year", "yr"],
    ImportField.MAKE: ["make", "brand", "manufacturer"],
    ImportField.MODEL: ["model", "model name"],
    ImportField.TRIM: ["trim", "trim level"],
    ImportField.NAME: ["year make model trim", "year make model", "vehicle", "bike", "unit", "name", "title"],
    ImportField.MILEAGE: ["mileage", "mileage.value", "mileage (mi)", "mileage (miles)", "miles", "odometer", "odo"],
    ImportField.MILEAGE_UNIT: ["mileage.unit", "odometer unit"],
    ImportField.ENGINE_HOURS: ["engine hours", "hours", "hrs"],
    ImportField.CONDITION: ["condition", "condition grade", "grade"],
    ImportField.PRICE: [
        "price",
        "price (usd)",
        "internet price",
        "selling price",
        "sale price",
        "asking price",
        "list price",
        "retail price",
    ],
    ImportField.TITLE_STATUS: ["title status", "title type"],
    ImportField.DESCRIPTION: ["description", "seller comments", "dealer comments"],
}


def normalize_label(label: str) -> str:
    """Drop case, spaces and punctuation, so that "Engine Hours" equals "engine_hours"."""
    return re.sub(r"[\W_]", "", label.casefold())


def find_column_indexes(header: list[str]) -> dict[ImportField, int]:
    labels = [normalize_label(cell) for cell in header]
    column_indexes = {}
    for field, names in HEADERS_BY_FIELD.items():
        present_labels = [label for label in map(normalize_label, names) if label in labels]
        if present_labels:
            column_indexes[field] = labels.index(present_labels[0])
    return column_indexes

import csv
from io import StringIO

from tests.helpers import read_json
from tests.vehicles.factories import generate_vin


def build_row(**overrides):
    return {"VIN": generate_vin(), "Year": "2019", "Make": "Yamaha", "Model": "MT-09", "Price": "8500", **overrides}


def build_csv(*rows, delimiter=","):
    output = StringIO()
    writer = csv.DictWriter(output, rows[0].keys(), delimiter=delimiter)
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


async def post_preview(staff, content):
    return await staff.post("/staff/inventory-imports/preview", files={"file": content})


async def preview_file(staff, content):
    return read_json(await post_preview(staff, content))


async def import_rows(staff, *rows):
    return read_json(await staff.post("/staff/inventory-imports", files={"file": build_csv(*rows)}))


async def list_inventory(staff):
    return read_json(await staff.get("/staff/vehicles"))["items"]

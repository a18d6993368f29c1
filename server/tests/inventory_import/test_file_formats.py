import pytest

from kickstand.inventory_import.table import MAX_ROW_COUNT
from tests.helpers import read_error
from tests.inventory_import.factories import build_csv, build_row, post_preview, preview_file
from tests.vehicles.factories import generate_vin


async def preview_row(staff, row):
    report = await preview_file(staff, build_csv(row))
    assert report["errors"] == []
    return report["rows"][0]


async def preview_errors(staff, content):
    errors = (await preview_file(staff, content))["errors"]
    return [(error["row_number"], error["header"], error["code"]) for error in errors]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
async def test_delimiter_is_detected(staff, delimiter):
    report = await preview_file(staff, build_csv(build_row(Price="$9,999 "), delimiter=delimiter))

    assert report["rows"][0]["price_cents"] == 999_900


@pytest.mark.parametrize("prefix", [b"\xef\xbb\xbf", b"sep=,\r\n", b"Used stock; by make, year\r\n,,,,\r\n\r\n"])
async def test_content_above_the_header_is_skipped(staff, prefix):
    assert (await preview_file(staff, prefix + build_csv(build_row())))["create_count"] == 1


async def test_unicode_text_export_of_a_spreadsheet_is_read(staff):
    content = build_csv(build_row(Model="Ténéré 700"), delimiter="\t").decode().encode("utf-16")

    assert (await preview_file(staff, content))["rows"][0]["model"] == "Ténéré 700"


async def test_error_counts_rows_as_a_spreadsheet_does(staff):
    empty_row = dict.fromkeys(build_row(), "")
    content = b"Stock list\n" + build_csv(build_row(Description="Two\nlines"), empty_row, build_row(Price="cheap"))

    assert await preview_errors(staff, content) == [(5, "Price", "import_not_a_number")]


async def test_other_header_names_are_recognized(staff):
    row = {"vin #": generate_vin(), "MODEL_YEAR": "2019", "brand": "Yamaha", "model": "MT-09", "Internet Price": "1"}

    report = await preview_file(staff, build_csv(row | {"Unit Cost": "6000"}))

    assert [column["field"] for column in report["columns"]] == ["vin", "year", "make", "model", "price_cents", None]


@pytest.mark.parametrize(
    "text", ["$10,499 ", "10499 USD", "10,499.00 USD", "10499.0", "10\u00a0499", "10.499,00", "\uff110499"]
)
async def test_price_formats(staff, text):
    assert (await preview_row(staff, build_row(Price=text)))["price_cents"] == 1_049_900


@pytest.mark.parametrize(
    ("cells", "expected_readings"),
    [
        ({"Mileage": "28 miles"}, (28, None)),
        ({"odometer": "9,999 mi."}, (9_999, None)),
        ({"Mileage": "0"}, (0, None)),
        ({"Mileage": "0", "Hours": "85"}, (None, 85)),
        ({"Mileage": ""}, (None, None)),
        ({"Mileage": "N/A"}, (None, None)),
        ({"Mileage": "120 hrs"}, (None, 120)),
        ({"mileage.value": "1000", "mileage.unit": "KM"}, (621, None)),
    ],
)
async def test_reading_formats(staff, cells, expected_readings):
    row = await preview_row(staff, build_row(**cells))

    assert (row["mileage"], row["engine_hours"]) == expected_readings


async def test_combined_name_gives_year_make_and_model(staff):
    row = await preview_row(staff, {"VIN": generate_vin(), "Bike": "2018 Harley Davidson Fat Bob", "Price": "1"})

    assert (row["year"], row["make"], row["model"]) == (2018, "Harley Davidson", "Fat Bob")


@pytest.mark.parametrize("model", ["MT-09", "MT-09 SP"])
async def test_trim_is_added_to_the_model_once(staff, model):
    assert (await preview_row(staff, build_row(Model=model, Trim="SP")))["model"] == "MT-09 SP"


@pytest.mark.parametrize(
    "cells",
    [
        {"VIN": "CB750-1004321", "Year": "1975"},
        {"VIN": "YAMA1234B919", "Type": "PWC"},
        {"VIN": "1M0835MXCJM010001", "VIN format": "Off-road"},
    ],
)
async def test_nonstandard_identifier_is_accepted_for_its_vehicle(staff, cells):
    assert (await preview_row(staff, build_row(**cells)))["outcome"] == "create"


@pytest.mark.parametrize(
    ("header", "text", "expected_code"),
    [
        ("Price", "8.500", "import_not_a_number"),
        ("Price", "-8500", "import_not_a_number"),
        ("Price", "8500 CAD", "import_not_a_number"),
        ("Price", "Call For Price", "import_required"),
        ("Price", "99,000,000", "import_out_of_range"),
        ("Year", "2099", "future_year"),
        ("Make", "x" * 101, "import_too_long"),
        ("Make", "Ya\x00maha", "nul_character"),
        ("Mileage", "12k", "import_unknown_unit"),
        ("Type", "Truck", "import_unknown_type"),
        ("Condition", "9", "import_out_of_range"),
        ("VIN", "JYARN53E2KA000000", "vin_check_digit"),
        ("VIN", "JYA\x00", "vin_characters"),
        ("VIN", "", "import_required"),
    ],
)
async def test_invalid_cell_is_reported_by_row_and_column(staff, header, text, expected_code):
    assert await preview_errors(staff, build_csv(build_row(**{header: text}))) == [(2, header, expected_code)]


async def test_repeated_vin_is_an_error_on_the_later_row(staff):
    row = build_row()

    assert await preview_errors(staff, build_csv(row, row)) == [(3, "VIN", "import_duplicate_vin")]


async def test_unquoted_comma_in_a_price_is_not_read_as_nine_dollars(staff):
    content = build_csv(build_row(Price="PRICE")).replace(b"PRICE", b"$9,999")

    assert await preview_errors(staff, content) == [(2, None, "import_extra_cells")]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"", (422, "import_no_rows")),
        (b"VIN,Price\n,\n", (422, "import_no_rows")),
        (b"id,brand,model,price\n1,Honda,Grom,3000\n", (422, "import_no_vin_column")),
        (b"VIN,Price,PRICE\nA,1,2\n", (422, "import_duplicate_column")),
        (b'VIN,Model\nA,"Grom\nB,Rebel\n', (422, "import_malformed_row")),
        ("VIN,Model\nA,Ténéré\n".encode("cp1252"), (422, "import_not_utf8")),
        pytest.param(b"VIN\n" + b"A\n" * (MAX_ROW_COUNT + 1), (413, "import_too_many_rows"), id="too_many_rows"),
    ],
)
async def test_unreadable_file_is_refused(staff, content, expected_error):
    assert read_error(await post_preview(staff, content)) == expected_error

import pytest

from tests.helpers import read_field_errors
from tests.vehicles.factories import build_vehicle_body, create_draft_vehicle


@pytest.mark.parametrize(
    ("overrides", "expected_vin"),
    [
        ({"vin": " 1hfve0201-h4301181 "}, "1HFVE0201H4301181"),
        ({"vin": "CB750-1004521", "vin_format": "older", "year": 1972}, "CB7501004521"),
        ({"vin": "4UF06MPVO6T300001", "vin_format": "off_road_or_imported"}, "4UF06MPVO6T300001"),
        ({"vin": "YDV12345C121", "type": "watercraft"}, "YDV12345C121"),
    ],
)
async def test_valid_identifier_is_normalized(staff, overrides, expected_vin):
    assert (await create_draft_vehicle(staff, **overrides))["vin"] == expected_vin


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"vin": "1HFVE0202H4301181"}, {"vin": "vin_check_digit"}),
        ({"vin": "4UF06MPVO6T300001"}, {"vin": "vin_forbidden_letter"}),
        ({"vin": "1HFVE0201H430118"}, {"vin": "vin_length"}),
        ({"vin": "1HFVE0201H430118!"}, {"vin": "vin_characters"}),
        ({"vin": "1234", "vin_format": "older", "year": 1972}, {"vin": "serial_number_length"}),
        ({"vin": "12345", "vin_format": "older", "year": 1981}, {"year": "older_vehicle_year"}),
        ({"type": "watercraft"}, {"vin": "hull_number_length"}),
        ({"year": 2099}, {"year": "future_year"}),
        ({"price_cents": 0}, {"price_cents": "greater_than_equal"}),
        ({"make": "  "}, {"make": "string_too_short"}),
        ({"description": "a\x00b"}, {"description": "nul_character"}),
    ],
)
async def test_invalid_field_is_named(staff, overrides, expected_errors):
    response = await staff.post("/staff/vehicles", json=build_vehicle_body(**overrides))

    assert read_field_errors(response) == expected_errors

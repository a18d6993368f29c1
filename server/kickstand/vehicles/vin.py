"""Vehicle identifier rules: standard VINs (49 CFR 565), hull numbers (33 CFR 181) and serial numbers."""

import re

from kickstand.core.errors import InvalidFieldError
from kickstand.core.schemas import remove_separators
from kickstand.vehicles.models import VehicleType, VinFormat

FIRST_STANDARD_VIN_YEAR = 1981
STANDARD_VIN_LENGTH = 17
HULL_NUMBER_LENGTH = 12
CHECK_DIGIT_INDEX = 8
POSITION_WEIGHTS = (8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2)
CHARACTER_VALUES = dict(
    zip("0123456789ABCDEFGHJKLMNPRSTUVWXYZ", map(int, "012345678912345678123457923456789"), strict=True)
)


def normalize_vin(vin: str) -> str:
    return remove_separators(vin).upper()


def calculate_check_digit(vin: str) -> str:
    total = sum(CHARACTER_VALUES[character] * weight for character, weight in zip(vin, POSITION_WEIGHTS, strict=True))
    return "0123456789X"[total % 11]


def validate_vin(vin: str, vin_format: VinFormat, vehicle_type: VehicleType, year: int) -> None:
    """Raise InvalidFieldError unless the normalised `vin` is valid for the vehicle."""
    if not re.fullmatch(r"[A-Z0-9]*", vin):
        raise InvalidFieldError("vin", "vin_characters", "vin must contain only letters and digits")
    if vin_format == VinFormat.OLDER and year >= FIRST_STANDARD_VIN_YEAR:
        message = f"vin_format='older' needs a year before {FIRST_STANDARD_VIN_YEAR}, not {year}"
        raise InvalidFieldError("year", "older_vehicle_year", message)

    if vin_format != VinFormat.STANDARD:
        if not 5 <= len(vin) <= STANDARD_VIN_LENGTH:
            raise InvalidFieldError("vin", "serial_number_length", f"vin has {len(vin)} characters, not 5 to 17")
    elif vehicle_type == VehicleType.WATERCRAFT:
        if len(vin) != HULL_NUMBER_LENGTH:
            raise InvalidFieldError("vin", "hull_number_length", f"hull number has {len(vin)} characters, not 12")
    else:
        _validate_standard_vin(vin)


def _validate_standard_vin(vin: str) -> None:
    if re.search("[IOQ]", vin):
        raise InvalidFieldError("vin", "vin_forbidden_letter", "vin must not contain I, O or Q")
    if len(vin) != STANDARD_VIN_LENGTH:
        raise InvalidFieldError("vin", "vin_length", f"vin has {len(vin)} characters, not {STANDARD_VIN_LENGTH}")
    if vin[CHECK_DIGIT_INDEX] != calculate_check_digit(vin):
        raise InvalidFieldError("vin", "vin_check_digit", f"check digit '{vin[CHECK_DIGIT_INDEX]}' does not match vin")

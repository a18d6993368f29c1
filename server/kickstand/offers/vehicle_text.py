"""A vehicle as notifications and documents describe it."""

from kickstand.vehicles.models import VehicleDescription, VehicleType


def format_vehicle_title(vehicle: VehicleDescription) -> str:
    return f"{vehicle.year} {vehicle.make} {vehicle.model}"


def build_vehicle_rows(vehicle: VehicleDescription) -> list[tuple[str, str]]:
    identifier_label = "Hull number" if vehicle.type == VehicleType.WATERCRAFT else "VIN"
    rows = [("Year, make and model", format_vehicle_title(vehicle)), (identifier_label, vehicle.vin)]
    if vehicle.mileage is not None:
        rows.append(("Odometer", f"{vehicle.mileage:,} miles"))
    if vehicle.engine_hours is not None:
        rows.append(("Engine hours", f"{vehicle.engine_hours:,}"))
    return rows

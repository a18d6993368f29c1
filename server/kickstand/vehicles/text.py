from typing import Protocol


class TitledVehicle(Protocol):
    year: int
    make: str
    model: str


def format_vehicle_title(vehicle: TitledVehicle) -> str:
    return f"{vehicle.year} {vehicle.make} {vehicle.model}"

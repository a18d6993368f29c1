from tests.helpers import read_json
from tests.vehicles.factories import put_vehicle


async def create_saved_search(user, **criteria):
    return read_json(await user.post("/saved-searches", json=criteria))


async def set_price(staff, vehicle, price_cents):
    read_json(await put_vehicle(staff, vehicle, price_cents=price_cents))


async def relist_vehicle(staff, vehicle):
    for action in ["unlist", "list"]:
        read_json(await staff.post(f"/staff/vehicles/{vehicle['id']}/{action}"))


def list_titles(records):
    return [record["title"] for record in records]

"""What the staff console needs beyond the demo offers and orders: late work, comparables and an import."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from dev.backdating import backdate_row
from dev.demo.client import DemoEnvironment, DemoUser
from dev.demo.offers import (
    VEHICLES_WITH_STANDARD_VIN,
    build_lien_fields,
    create_inspecting_offer,
    run_staff_action,
    submit_offer,
)
from dev.demo.orders import DemoSale
from dev.settings import STAFF_EMAIL
from kickstand.auth.models import Role

INVENTORY_FILE = Path(__file__).with_name("inventory.csv")
# The model of the demo rider's request that waits for a price.
UNPRICED_VEHICLE_INDEX = 8


async def seed_console(environment: DemoEnvironment) -> None:
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    customer = await environment.sign_in("seller@example.com")
    # These indexes give that model again, each under a VIN of its own.
    purchase_index, sale_index = (UNPRICED_VEHICLE_INDEX + len(VEHICLES_WITH_STANDARD_VIN) * cycle for cycle in (1, 2))

    await purchase_vehicle_with_lien(customer, staff, purchase_index)
    sale = DemoSale(customer, staff)
    late_title_order = await sale.create_delivered_order(sale_index)
    overdue_order = await sale.create_paid_order(21)
    late_request = await submit_offer(customer, 22, kind="trade")
    for table_name, record, elapsed in [
        ("orders", late_title_order, timedelta(days=32)),
        ("orders", overdue_order, timedelta(days=7)),
        ("offer_requests", late_request, timedelta(hours=15)),
    ]:
        await backdate_row(environment.context, table_name, UUID(record["id"]), elapsed)

    await staff.send_request("POST", "/staff/inventory-imports", files={"file": INVENTORY_FILE.read_bytes()})
    print("Created late work, comparables and imported drafts for the staff console.")


async def purchase_vehicle_with_lien(seller: DemoUser, staff: DemoUser, vehicle_index: int) -> None:
    """This leaves a lien payoff to send and a vehicle to list."""
    offer = await create_inspecting_offer(seller, staff, vehicle_index, **build_lien_fields(180_000))
    await run_staff_action(staff, offer, "pass-inspection")

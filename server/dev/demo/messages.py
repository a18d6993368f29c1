from uuid import uuid4

from dev.demo.client import DemoEnvironment, DemoUser
from dev.settings import RIDER_EMAIL, STAFF_EMAIL
from kickstand.auth.models import Role


async def seed_messages(environment: DemoEnvironment) -> None:
    """Add one answered thread and one that waits for staff."""
    rider = await environment.sign_in(RIDER_EMAIL)
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    answered_offer, unanswered_offer, *_ = (await rider.send_request("GET", "/offers"))["items"]

    await send_message(rider, answered_offer["id"], "Do I need to be home when you pick it up?")
    await send_message(staff, answered_offer["id"], "Yes, with your license and every key. It takes about 20 minutes.")
    await send_message(rider, unanswered_offer["id"], "I still have the stock exhaust. Should I include it?")


async def send_message(sender: DemoUser, thread_ref: str, body: str) -> None:
    await sender.send_request("POST", f"/threads/{thread_ref}/messages", json={"id": str(uuid4()), "body": body})

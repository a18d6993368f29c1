from uuid import uuid4

from tests.helpers import read_json


async def post_message(client, thread_ref, body="Is the title on its way?", message_id=None):
    message = {"id": str(message_id or uuid4()), "body": body}
    return await client.post(f"/threads/{thread_ref}/messages", json=message)


async def send_message(client, thread_ref, body="Is the title on its way?"):
    return read_json(await post_message(client, thread_ref, body))


async def list_messages(client, thread_ref):
    return read_json(await client.get(f"/threads/{thread_ref}/messages"))["items"]

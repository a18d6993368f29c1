from dev.demo.client import DemoEnvironment
from dev.demo.content import seed_content
from kickstand.auth.models import Topic
from kickstand.content.models import ContentFormat
from tests.helpers import read_json


async def test_demo_content_covers_every_format_and_topic(context, guest):
    await seed_content(DemoEnvironment(context, guest))

    items = read_json(await guest.get("/content"))["items"]

    assert {item["format"] for item in items} == set(ContentFormat)
    assert {topic for item in items for topic in item["topics"]} == set(Topic)

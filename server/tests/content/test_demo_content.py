from functools import partial

import pytest
import resvg_py

from dev.demo.client import DemoEnvironment
from dev.demo.content import seed_content
from dev.demo.illustrations import rendering
from kickstand.auth.models import Topic
from kickstand.content.models import ContentFormat
from tests.helpers import read_json


@pytest.fixture(autouse=True)
def shrink_illustrations(monkeypatch, tmp_path):
    """Rasterizing at full size is slow. The thumbnails stay out of the cache that `npm run seed` reads."""
    monkeypatch.setattr(resvg_py, "svg_to_bytes", partial(resvg_py.svg_to_bytes, zoom=0.1))
    monkeypatch.setattr(rendering, "CACHE_DIRECTORY", tmp_path / "illustrations")


async def test_demo_content_covers_every_format_and_topic(context, guest):
    await seed_content(DemoEnvironment(context, guest))

    items = read_json(await guest.get("/content"))["items"]

    assert {item["format"] for item in items} == set(ContentFormat)
    assert {topic for item in items for topic in item["topics"]} == set(Topic)

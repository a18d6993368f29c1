"""Publishes the items in `content_data/items`, whose file names give the feed's order.

Each file is the body of `POST /staff/content`, with a `DemoImage` table in place of every media key.
"""

import asyncio
import tomllib
from pathlib import Path
from typing import Any

from dev.demo.client import DemoEnvironment, DemoUser
from dev.demo.images import DemoImage, upload_image
from dev.settings import STAFF_EMAIL
from kickstand.auth.models import Role
from kickstand.media.models import MediaPurpose

DATA_DIRECTORY = Path(__file__).with_name("content_data")
VIDEO_DIRECTORY = DATA_DIRECTORY / "videos"


def read_item(path: Path) -> dict[str, Any]:
    item = tomllib.loads(path.read_text(encoding="utf-8"))
    # TOML has no null.
    for step in item["body"].get("steps", []):
        step.setdefault("image_key", None)
    return item


async def replace_image(staff: DemoUser, table: dict[str, Any], field: str) -> None:
    """Replace the `DemoImage` at `table[field]` with the key of its upload."""
    table[field] = await upload_image(staff, DemoImage(**table[field]), MediaPurpose.CONTENT_IMAGE)


async def upload_images(staff: DemoUser, item: dict[str, Any]) -> None:
    body = item["body"]
    tables = [body, *body.get("blocks", []), *body.get("slides", []), *body.get("steps", [])]
    await asyncio.gather(
        replace_image(staff, item, "cover_key"),
        *(replace_image(staff, table, "image_key") for table in tables if table.get("image_key")),
    )


async def seed_content(environment: DemoEnvironment) -> None:
    staff = await environment.sign_in(STAFF_EMAIL, Role.STAFF)
    items = [read_item(path) for path in sorted((DATA_DIRECTORY / "items").glob("*.toml"))]
    # The feed shows the newest item first, so the first file is published last.
    for item in reversed(items):
        await upload_images(staff, item)
        draft = await staff.send_request("POST", "/staff/content", json=item)
        await staff.send_request("POST", f"/staff/content/{draft['id']}/publish")
    print(f"Published {len(items)} Learn items.")

from uuid import uuid4

import pytest

from tests.content.factories import create_draft_content, create_published_content
from tests.ride_guides.factories import create_event, create_place
from tests.vehicles.factories import create_draft_vehicle, create_listed_vehicle


@pytest.mark.parametrize(
    ("collection", "create_record"),
    [
        ("vehicles", create_listed_vehicle),
        ("content", create_published_content),
        ("events", create_event),
        ("places", create_place),
    ],
)
async def test_button_opens_the_record_in_the_app(staff, guest, collection, create_record):
    record = await create_record(staff)

    response = await guest.get(f"/share/{collection}/{record['id']}")

    assert f'href="kickstand://{collection}/{record["id"]}"' in response.text


async def test_open_graph_tags_hold_the_title_and_an_absolute_image_url(staff, guest, settings):
    item = await create_published_content(staff, title="Chain care")

    page = (await guest.get(f"/share/content/{item['id']}")).text

    assert '"og:title" content="Chain care"' in page
    assert f'"og:image" content="{settings.public_url}/media/{item["cover_key"]}?size=small"' in page


async def test_markup_in_a_title_is_escaped(staff, guest):
    item = await create_published_content(staff, title='"><b>Bold</b>', summary="<b>Bold</b>")

    page = (await guest.get(f"/share/content/{item['id']}")).text

    assert "<h1>&#34;&gt;&lt;b&gt;Bold&lt;/b&gt;</h1>" in page
    assert "<b>" not in page


async def test_listed_vehicle_shows_its_price_and_mileage(staff, guest):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000, mileage=8_200)

    assert "$8,500 · 8,200 mi" in (await guest.get(f"/share/vehicles/{vehicle['id']}")).text


async def test_archived_vehicle_says_so_in_place_of_its_price(staff, guest):
    vehicle = await create_listed_vehicle(staff, price_cents=850_000)
    await staff.post(f"/staff/vehicles/{vehicle['id']}/archive")

    page = (await guest.get(f"/share/vehicles/{vehicle['id']}")).text

    assert "No longer available" in page
    assert "$8,500" not in page


async def test_event_shows_the_date_of_its_own_time_zone(staff, guest):
    times = {"starts_at": "2040-06-01T21:00", "ends_at": "2040-06-01T23:00", "time_zone": "America/Los_Angeles"}
    event = await create_event(staff, **times)

    assert "June 1, 2040" in (await guest.get(f"/share/events/{event['id']}")).text


@pytest.mark.parametrize(
    ("collection", "create_draft"), [("vehicles", create_draft_vehicle), ("content", create_draft_content)]
)
async def test_draft_has_no_preview(staff, collection, create_draft):
    draft = await create_draft(staff)

    assert (await staff.get(f"/share/{collection}/{draft['id']}")).status_code == 404


@pytest.mark.parametrize(
    "path",
    [f"/share/places/{uuid4()}", "/share/places/12ab", f"/share/orders/{uuid4()}"],
    ids=["unknown id", "truncated id", "unknown collection"],
)
async def test_broken_link_gets_an_html_page(guest, path):
    response = await guest.get(path)

    assert (response.status_code, response.headers["content-type"]) == (404, "text/html; charset=utf-8")


async def test_page_links_only_to_the_configured_store(staff, guest, settings):
    settings.play_store_url = "https://store.example.com/kickstand"
    item = await create_published_content(staff)

    page = (await guest.get(f"/share/content/{item['id']}")).text

    assert '<a href="https://store.example.com/kickstand">Get it for Android</a>' in page
    assert "iPhone" not in page

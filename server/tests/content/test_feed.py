from tests.content.factories import (
    build_article_body,
    build_diy_body,
    build_quiz_body,
    create_draft_content,
    create_published_content,
    fetch_titles,
)
from tests.helpers import read_error, read_json


async def test_feed_is_ordered_by_publication_time(staff, guest):
    draft = await create_draft_content(staff, title="Written first")
    await create_published_content(staff, title="Published first")
    await staff.post(f"/staff/content/{draft['id']}/publish")

    assert await fetch_titles(guest, "/content") == ["Written first", "Published first"]


async def test_feed_matches_any_requested_topic(staff, guest):
    await create_published_content(staff, title="Helmets", topics=["gear", "safety"])
    await create_published_content(staff, title="Packing", topics=["touring"])
    await create_published_content(staff, title="Track days", topics=["sport"])

    assert await fetch_titles(guest, "/content", topic=["gear", "touring"]) == ["Packing", "Helmets"]


async def test_diy_guide_always_has_the_diy_topic(staff, guest):
    await create_published_content(staff, title="Chain care", topics=["sport"], body=build_diy_body())

    assert await fetch_titles(guest, "/content", topic="diy") == ["Chain care"]


async def test_feed_filters_by_format(staff, guest):
    await create_published_content(staff, title="An article")
    await create_published_content(staff, title="A quiz", body=build_quiz_body())

    assert await fetch_titles(guest, "/content", format="quiz") == ["A quiz"]


async def test_cursor_continues_after_the_previous_page(staff, guest):
    for title in ["First", "Second", "Third"]:
        await create_published_content(staff, title=title)

    cursor = read_json(await guest.get("/content", params={"limit": 2}))["next_cursor"]

    assert await fetch_titles(guest, "/content", cursor=cursor) == ["First"]


async def test_feed_omits_drafts_even_for_staff(staff):
    await create_draft_content(staff)

    assert await fetch_titles(staff, "/content") == []


async def test_draft_is_not_found_by_id(staff, rider):
    draft = await create_draft_content(staff)

    assert read_error(await rider.get(f"/content/{draft['id']}")) == (404, "content_not_found")


async def test_summary_counts_the_steps_of_a_guide(staff, guest):
    step = {"title": "Clean", "text": "Brush the chain.", "image_key": None}
    await create_published_content(staff, body=build_diy_body(steps=[step] * 6))

    assert read_json(await guest.get("/content"))["items"][0]["part_count"] == 6


async def test_reading_time_rounds_up_to_whole_minutes(staff, guest):
    paragraph = {"kind": "paragraph", "text": "word " * 400}
    list_block = {"kind": "list", "is_numbered": False, "items": ["word"]}
    await create_published_content(staff, body=build_article_body(paragraph, list_block))

    assert read_json(await guest.get("/content"))["items"][0]["reading_minutes"] == 3

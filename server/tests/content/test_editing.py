import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from tests.content.factories import (
    build_article_body,
    build_content_input,
    build_diy_body,
    build_infographic_body,
    build_quiz_body,
    build_slideshow_body,
    build_video_body,
    create_draft_content,
    create_published_content,
    fetch_titles,
    post_content,
)
from tests.helpers import read_error, read_field_errors, read_json, use_database_role
from tests.media.factories import upload_media


@pytest.mark.parametrize("body", [build_article_body(), build_video_body(), build_quiz_body(), build_diy_body()])
async def test_reader_receives_the_body_as_written(staff, guest, body):
    item = await create_published_content(staff, body=body)

    assert read_json(await guest.get(f"/content/{item['id']}"))["body"] == body


@pytest.mark.parametrize("build_body", [build_infographic_body, build_slideshow_body])
async def test_reader_receives_the_images_of_the_body(staff, guest, build_body):
    body = build_body(await upload_media(staff, "content_image"))
    item = await create_published_content(staff, body=body)

    assert read_json(await guest.get(f"/content/{item['id']}"))["body"] == body


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"cover_key": None}, "cover_key"),
        ({"topics": []}, "topics"),
        ({"body": {"format": "article", "blocks": []}}, "body.blocks"),
        ({"body": {"format": "quiz", "questions": []}}, "body.questions"),
        ({"body": {"format": "slideshow", "slides": []}}, "body.slides"),
        ({"body": build_video_body(None)}, "body.video_id"),
        ({"body": build_infographic_body(None)}, "body.image_key"),
        ({"body": build_diy_body(steps=[])}, "body.steps"),
        ({"body": build_diy_body(duration_minutes=None)}, "body.duration_minutes"),
    ],
)
async def test_incomplete_draft_cannot_be_published(staff, overrides, expected_field):
    draft = await create_draft_content(staff, **overrides)

    response = await staff.post(f"/staff/content/{draft['id']}/publish")

    assert read_field_errors(response) == {expected_field: "required_to_publish"}


async def test_infographic_needs_a_description_to_be_published(staff):
    body = build_infographic_body(await upload_media(staff, "content_image"), description="")
    draft = await create_draft_content(staff, body=body)

    response = await staff.post(f"/staff/content/{draft['id']}/publish")

    assert read_field_errors(response) == {"body.description": "required_to_publish"}


async def test_refused_publish_names_every_empty_field(staff):
    draft = await create_draft_content(staff, topics=[], cover_key=None, body=build_video_body(None))

    response = await staff.post(f"/staff/content/{draft['id']}/publish")

    assert list(read_field_errors(response)) == ["topics", "cover_key", "body.video_id"]


async def test_published_item_cannot_be_made_incomplete(staff):
    item = await create_published_content(staff)

    response = await staff.put(f"/staff/content/{item['id']}", json=build_content_input(cover_key=None))

    assert read_field_errors(response) == {"cover_key": "required_to_publish"}


async def test_edit_keeps_the_publication_time(staff):
    item = await create_published_content(staff)

    edited_item = read_json(await staff.put(f"/staff/content/{item['id']}", json={**item, "title": "Braking"}))

    assert (edited_item["title"], edited_item["published_at"]) == ("Braking", item["published_at"])


async def test_repeated_publish_keeps_the_publication_time(staff):
    item = await create_published_content(staff)

    assert read_json(await staff.post(f"/staff/content/{item['id']}/publish"))["published_at"] == item["published_at"]


async def test_unpublish_removes_the_item_from_the_feed(staff, guest):
    item = await create_published_content(staff)

    await staff.post(f"/staff/content/{item['id']}/unpublish")

    assert await fetch_titles(guest, "/content") == []


async def test_draft_can_be_deleted(staff):
    draft = await create_draft_content(staff)

    await staff.delete(f"/staff/content/{draft['id']}")

    assert await fetch_titles(staff, "/staff/content") == []


async def test_published_item_cannot_be_deleted(staff):
    item = await create_published_content(staff)

    assert read_error(await staff.delete(f"/staff/content/{item['id']}")) == (409, "content_published")


@pytest.mark.parametrize(("status", "expected_title"), [("draft", "Unfinished"), ("published", "Live")])
async def test_staff_list_filters_by_status(staff, status, expected_title):
    await create_draft_content(staff, title="Unfinished")
    await create_published_content(staff, title="Live")

    assert await fetch_titles(staff, "/staff/content", status=status) == [expected_title]


async def test_staff_search_matches_the_title_literally_without_case(staff):
    await create_draft_content(staff, title="Brake at 100% grip")
    await create_draft_content(staff, title="100 miles of grip")

    assert await fetch_titles(staff, "/staff/content", search_query="100% GRIP") == ["Brake at 100% grip"]


async def test_rider_cannot_create_content(rider):
    assert read_error(await post_content(rider)) == (403, "staff_only")


def test_row_rules_refuse_a_write_by_a_user(database):
    with use_database_role(database, "kickstand_user"), pytest.raises(ProgrammingError, match="permission denied"):
        database.execute(text("UPDATE content_items SET title = 'Changed'"))

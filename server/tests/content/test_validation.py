import pytest

from tests.content.factories import (
    build_article_body,
    build_diy_body,
    build_infographic_body,
    build_quiz_body,
    build_slideshow_body,
    build_video_body,
    post_content,
)
from tests.helpers import read_field_errors, read_json
from tests.media.factories import upload_media


def build_link_body(url):
    return build_article_body({"kind": "link", "label": "Recalls", "url": url})


def build_image_body(image_key):
    return build_article_body({"kind": "image", "image_key": image_key, "caption": "A chain"})


def build_step_image_body(image_key):
    return build_diy_body(steps=[{"title": "Clean", "text": "Brush the chain.", "image_key": image_key}])


@pytest.mark.parametrize(
    "video_id",
    ["https://cdn.example.com/a.MP4", "https://cdn.example.com/live/index.m3u8?token=1", "/videos/corner.mp4"],
)
async def test_stream_url_is_accepted(staff, video_id):
    assert read_json(await post_content(staff, body=build_video_body(video_id)))["body"]["video_id"] == video_id


@pytest.mark.parametrize(
    ("video_id", "expected_code"),
    [
        ("https://www.youtube.com/watch?v=abc123", "video_page_url"),
        ("youtu.be/abc123", "video_page_url"),
        ("https://example.com/player?file=corner.mp4", "video_page_url"),
        ("http://cdn.example.com/corner.mp4", "insecure_video_url"),
        ("file:///videos/corner.mp4", "invalid_url"),
    ],
)
async def test_unplayable_video_url_is_refused_with_its_cause(staff, video_id, expected_code):
    response = await post_content(staff, body=build_video_body(video_id))

    assert read_field_errors(response) == {"body.video_id": expected_code}


async def test_link_without_a_scheme_becomes_https(staff):
    item = read_json(await post_content(staff, body=build_link_body(" example.com/recalls ")))

    assert item["body"]["blocks"][0]["url"] == "https://example.com/recalls"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "mailto:a@example.com", "kickstand://vehicles/1", "recalls"])
async def test_link_must_be_a_web_url(staff, url):
    response = await post_content(staff, body=build_link_body(url))

    assert read_field_errors(response) == {"body.article.blocks.0.link.url": "invalid_url"}


@pytest.mark.parametrize("correct_flags", [(False, False), (True, True)])
async def test_question_needs_exactly_one_correct_answer(staff, correct_flags):
    response = await post_content(staff, body=build_quiz_body(correct_flags))

    assert read_field_errors(response) == {"body.quiz.questions.0": "one_correct_answer"}


@pytest.mark.parametrize(
    "build_body", [build_image_body, build_step_image_body, build_infographic_body, build_slideshow_body]
)
async def test_private_photo_cannot_be_attached(staff, rider, build_body):
    response = await post_content(staff, body=build_body(await upload_media(rider, "offer_photo")))

    assert read_field_errors(response) == {"media_keys": "unknown_media"}


@pytest.mark.parametrize(("text", "expected_code"), [("  ", "too_short"), ("a\x00b", "nul_character")])
async def test_invalid_paragraph_is_refused(staff, text, expected_code):
    response = await post_content(staff, body=build_article_body({"kind": "paragraph", "text": text}))

    assert read_field_errors(response) == {"body.article.blocks.0.paragraph.text": expected_code}


async def test_article_is_limited_to_100_blocks(staff):
    response = await post_content(staff, body=build_article_body(*[{"kind": "heading", "text": "Tires"}] * 101))

    assert read_field_errors(response) == {"body.article.blocks": "too_long"}


async def test_repeated_topics_are_stored_once(staff):
    item = read_json(await post_content(staff, topics=["gear", "diy", "gear"], body=build_diy_body()))

    assert item["topics"] == ["diy", "gear"]

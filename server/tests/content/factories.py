from tests.helpers import read_json
from tests.media.factories import upload_media


def build_article_body(*blocks):
    return {"format": "article", "blocks": list(blocks) or [{"kind": "paragraph", "text": "Look through the turn."}]}


def build_video_body(video_id="https://cdn.example.com/corner.mp4"):
    return {"format": "video", "video_id": video_id, "transcript": ""}


def build_infographic_body(image_key, description="Check tire pressure cold."):
    return {"format": "infographic", "image_key": image_key, "description": description}


def build_slideshow_body(image_key):
    return {"format": "slideshow", "slides": [{"image_key": image_key, "title": "Coast", "caption": ""}]}


def build_quiz_body(correct_flags=(True, False)):
    answers = [{"text": "An answer", "is_correct": flag, "feedback": "Why"} for flag in correct_flags]
    return {"format": "quiz", "questions": [{"prompt": "When do you brake?", "answers": answers}]}


def build_diy_body(**overrides):
    return {
        "format": "diy",
        "difficulty": "easy",
        "duration_minutes": 30,
        "tools": ["Brush"],
        "safety_note": "",
        "steps": [{"title": "Clean", "text": "Brush the chain.", "image_key": None}],
        **overrides,
    }


def build_content_input(**overrides):
    return {"title": "Cornering", "topics": ["safety"], "body": build_article_body(), **overrides}


async def post_content(staff, **overrides):
    return await staff.post("/staff/content", json=build_content_input(**overrides))


async def create_draft_content(staff, **overrides):
    cover_key = await upload_media(staff, "content_image")
    return read_json(await post_content(staff, **{"cover_key": cover_key, **overrides}))


async def create_published_content(staff, **overrides):
    draft = await create_draft_content(staff, **overrides)
    return read_json(await staff.post(f"/staff/content/{draft['id']}/publish"))


async def fetch_titles(client, path, **params):
    return [item["title"] for item in read_json(await client.get(path, params=params))["items"]]

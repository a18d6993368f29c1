from io import BytesIO

from PIL import Image

from tests.helpers import read_json

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, "orange").save(output, image_format, **save_options)
    return output.getvalue()


async def post_media(client, purpose, content=None):
    files = {"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")}
    return await client.post("/media", files=files, data={"purpose": purpose})


async def upload_media(client, purpose, content=None):
    return read_json(await post_media(client, purpose, content))["key"]

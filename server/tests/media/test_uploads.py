from io import BytesIO

import pytest
from PIL import ExifTags, Image

from kickstand.media import images, service
from tests.helpers import read_error
from tests.media.factories import PDF_CONTENT, encode_image, post_media, upload_media


async def upload_and_open(client, content, size="full"):
    key = await upload_media(client, "offer_photo", content)
    return Image.open(BytesIO((await client.get(f"/media/{key}", params={"size": size})).content))


@pytest.mark.parametrize(("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "L"), ("JPEG", "CMYK"), ("HEIF", "RGB")])
async def test_photo_is_stored_as_jpeg(rider, image_format, mode):
    image = await upload_and_open(rider, encode_image(image_format=image_format, mode=mode))

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize(("size", "expected_size"), [("full", (2560, 1280)), ("small", (960, 480))])
async def test_large_photo_is_reduced_to_each_rendition(rider, size, expected_size):
    image = await upload_and_open(rider, encode_image((4000, 2000)), size)

    assert image.size == expected_size


async def test_rotated_photo_is_stored_upright(rider):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await upload_and_open(rider, encode_image((64, 48), exif=exif))

    assert image.size == (48, 64)


async def test_location_and_comments_are_removed(rider):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 35.0, 0.0)}

    image = await upload_and_open(rider, encode_image(exif=exif, comment="home address"))

    assert not {"exif", "comment", "xmp"} & image.info.keys()


@pytest.mark.parametrize("content", [encode_image(image_format="PNG"), PDF_CONTENT, b""], ids=["png", "pdf", "empty"])
async def test_photo_of_another_type_is_refused(rider, content):
    assert read_error(await post_media(rider, "offer_photo", content)) == (422, "unsupported_file_type")


async def test_truncated_photo_is_refused(rider):
    content = encode_image((800, 600))[:-2_000]

    assert read_error(await post_media(rider, "offer_photo", content)) == (422, "damaged_image")


async def test_photo_over_ten_megabytes_is_refused(rider):
    content = encode_image().ljust(service.MAX_FILE_BYTES + 1, b"\0")

    assert read_error(await post_media(rider, "offer_photo", content)) == (413, "file_too_large")


async def test_photo_over_the_pixel_limit_is_refused(rider, monkeypatch):
    monkeypatch.setattr(images, "MAX_PIXEL_COUNT", 64 * 48 - 1)

    assert read_error(await post_media(rider, "offer_photo")) == (413, "image_too_large")


async def test_uploads_are_limited_per_hour(rider, monkeypatch):
    monkeypatch.setattr(service, "MAX_UPLOADS_PER_HOUR", 1)
    await upload_media(rider, "offer_photo")

    assert read_error(await post_media(rider, "offer_photo")) == (429, "upload_rate_limited")


async def test_pdf_document_is_stored_unchanged(rider):
    response = await rider.get(f"/media/{await upload_media(rider, 'document', PDF_CONTENT)}")

    assert (response.headers["content-type"], response.content) == ("application/pdf", PDF_CONTENT)

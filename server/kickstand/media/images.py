"""Converts an uploaded photo to upright JPEG renditions without metadata."""

from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from kickstand.core.errors import InvalidInputError, TooLargeError
from kickstand.media.models import Rendition

MAX_PIXEL_COUNT = 210_000_000
# A HEIC or progressive JPEG is held at full scale while it is decoded, at several bytes a pixel.
MAX_FULL_SCALE_PIXEL_COUNT = 60_000_000
# The small rendition's quality keeps the photos of the first Shop screen under 500 KB.
JPEG_QUALITY = {Rendition.FULL: 80, Rendition.SMALL: 50}
MAX_EDGE_PIXELS = {Rendition.FULL: 2_560, Rendition.SMALL: 960}

register_heif_opener()
# Pillow's own limit is below a 200-megapixel phone photo; encode_renditions checks MAX_PIXEL_COUNT instead.
Image.MAX_IMAGE_PIXELS = None


def encode_renditions(content: bytes) -> dict[Rendition, bytes]:
    try:
        image = _decode_upright_image(content)
    except UnidentifiedImageError:
        raise InvalidInputError("unsupported_file_type", "file signature is not JPEG or HEIC") from None
    except (OSError, EOFError, SyntaxError, ValueError) as error:
        raise InvalidInputError("damaged_image", f"image cannot be decoded: {error}") from None
    return {rendition: _encode_jpeg(image, rendition) for rendition in Rendition}


def _decode_upright_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=["JPEG", "HEIF"]) as image:
        is_full_scale = image.format == "HEIF" or image.info.get("progressive")
        max_pixel_count = MAX_FULL_SCALE_PIXEL_COUNT if is_full_scale else MAX_PIXEL_COUNT
        if image.width * image.height > max_pixel_count:
            raise TooLargeError("image_too_large", f"size={image.size} exceeds {max_pixel_count} pixels")
        # thumbnail() decodes a JPEG at a reduced scale, which bounds memory for very large photos.
        image.thumbnail((MAX_EDGE_PIXELS[Rendition.FULL],) * 2)
        return ImageOps.exif_transpose(image)


def _encode_jpeg(image: Image.Image, rendition: Rendition) -> bytes:
    resized_image = image.convert("RGB")
    resized_image.thumbnail((MAX_EDGE_PIXELS[rendition], MAX_EDGE_PIXELS[rendition]))
    resized_image.info.clear()
    # The colour profile is kept: a Display P3 photo looks washed out without it.
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY[rendition], optimize=True, icc_profile=icc_profile)
    return output.getvalue()

from io import BytesIO

import resvg_py
from PIL import Image

from dev.settings import SERVER_DIRECTORY

FONT_DIRECTORY = SERVER_DIRECTORY / "kickstand" / "core" / "fonts"
JPEG_QUALITY = 88


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    # Chroma subsampling would blur the edges between saturated flat colors.
    image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY, subsampling=0)
    return output.getvalue()


def convert_svg_to_jpeg(document: str) -> bytes:
    png_bytes = resvg_py.svg_to_bytes(svg_string=document, skip_system_fonts=True, font_dirs=[str(FONT_DIRECTORY)])
    return encode_jpeg(Image.open(BytesIO(png_bytes)))

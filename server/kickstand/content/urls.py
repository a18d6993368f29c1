"""Rules for the URLs in a content body."""

import re
from urllib.parse import urlsplit

from pydantic import HttpUrl, ValidationError
from pydantic_core import PydanticCustomError

from kickstand.core.errors import InvalidFieldError

STREAM_SUFFIXES = (".mp4", ".m4v", ".m3u8")
SERVER_PATH_PATTERN = re.compile(r"(/[\w.-]+)+", re.ASCII)


def validate_link_url(value: str) -> str:
    """Return `value` as a normalised HTTP(S) URL. The scheme may be left out, as in `example.com/page`."""
    try:
        url = HttpUrl(value if "://" in value else f"https://{value}")
    except ValidationError:
        raise PydanticCustomError("invalid_url", "value is not an HTTP or HTTPS URL") from None
    if url.username or "." not in (url.host or ""):
        raise PydanticCustomError("invalid_url", "URL must have a domain name and no credentials")
    return str(url)


def validate_video_id(value: str) -> str:
    try:
        return _validate_stream_url(value)
    except PydanticCustomError as error:
        # Pydantic's own location would include the union's tag, `body.video.video_id`, which is no form field.
        raise InvalidFieldError("body.video_id", error.type, error.message()) from None


def _validate_stream_url(value: str) -> str:
    url = value if SERVER_PATH_PATTERN.fullmatch(value) else validate_link_url(value)
    url_parts = urlsplit(url)
    if not url_parts.path.lower().endswith(STREAM_SUFFIXES):
        raise PydanticCustomError("video_page_url", "URL is a web page; its path must end in .mp4, .m4v or .m3u8")
    if url_parts.scheme == "http":
        raise PydanticCustomError("insecure_video_url", "URL must use HTTPS, because phones block cleartext streams")
    return url

from typing import Annotated

from pydantic import StringConstraints

from kickstand.core.schemas import ResponseModel
from kickstand.media.models import ContentType

KEY_PATTERN = "[0-9a-f]{32}"

MediaKey = Annotated[str, StringConstraints(pattern=f"^{KEY_PATTERN}$")]


class UploadedMedia(ResponseModel):
    key: str
    content_type: ContentType

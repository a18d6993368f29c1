from typing import Annotated

from pydantic import StringConstraints

from kickstand.core.schemas import ResponseModel
from kickstand.media.models import ContentType

MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


class UploadedMedia(ResponseModel):
    key: str
    content_type: ContentType

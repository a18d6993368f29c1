from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from kickstand.core.models import Record, build_enum_type


class MediaPurpose(StrEnum):
    VEHICLE_PHOTO = "vehicle_photo"
    CONTENT_IMAGE = "content_image"
    PLACE_IMAGE = "place_image"
    OFFER_PHOTO = "offer_photo"
    DOCUMENT = "document"


PUBLIC_PURPOSES = {MediaPurpose.VEHICLE_PHOTO, MediaPurpose.CONTENT_IMAGE, MediaPurpose.PLACE_IMAGE}


class ContentType(StrEnum):
    JPEG = "image/jpeg"
    PDF = "application/pdf"


class Rendition(StrEnum):
    SMALL = "small"
    FULL = "full"


class MediaFile(Record, table=True):
    __tablename__ = "media_files"

    key: str = Field(unique=True)
    owner_id: UUID = Field(foreign_key="profiles.id", index=True)
    purpose: MediaPurpose = Field(sa_type=build_enum_type(MediaPurpose))
    content_type: ContentType = Field(sa_type=build_enum_type(ContentType))
    unreferenced_since: datetime | None = None

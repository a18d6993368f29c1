from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from kickstand.auth.models import Topic
from kickstand.core.address import ZipCode
from kickstand.core.schemas import RequestModel, collapse_whitespace


def normalize_topics(topics: list[Topic]) -> list[Topic]:
    return [topic for topic in Topic if topic in topics]


ProfileName = Annotated[str, StringConstraints(max_length=100), AfterValidator(collapse_whitespace)]
TopicList = Annotated[list[Topic], Field(max_length=len(Topic)), AfterValidator(normalize_topics)]


class ProfileChanges(RequestModel):
    """An omitted field keeps its value."""

    name: ProfileName = Field(default_factory=str)
    topics: TopicList = Field(default_factory=list)
    home_zip: ZipCode | None = None


class GuestPreferences(RequestModel):
    topics: TopicList
    home_zip: ZipCode | None

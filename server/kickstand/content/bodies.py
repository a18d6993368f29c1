"""The body of each content format.

No field has a default, so requests and replies share one OpenAPI schema. A draft may leave out its parts,
picture or video; `required_to_publish` names the fields that a published item must fill.
"""

from math import ceil
from typing import Annotated, ClassVar, Literal, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from kickstand.content.urls import validate_link_url, validate_video_id
from kickstand.core.schemas import LongText, RequestModel, ShortText, collapse_whitespace
from kickstand.media.schemas import MediaKey

WORDS_PER_MINUTE = 200

OptionalLine = Annotated[str, StringConstraints(max_length=500), AfterValidator(collapse_whitespace)]
Line = Annotated[str, StringConstraints(min_length=1, max_length=500), AfterValidator(collapse_whitespace)]
Paragraph = Annotated[LongText, Field(min_length=1)]
Url = Annotated[str, StringConstraints(min_length=1, max_length=2_000)]


class HeadingBlock(RequestModel):
    kind: Literal["heading"]
    text: ShortText


class ParagraphBlock(RequestModel):
    kind: Literal["paragraph"]
    text: Paragraph


class TipBlock(RequestModel):
    kind: Literal["tip"]
    text: Paragraph


class ListBlock(RequestModel):
    kind: Literal["list"]
    is_numbered: bool
    items: list[Line] = Field(min_length=1, max_length=50)


class ImageBlock(RequestModel):
    kind: Literal["image"]
    image_key: MediaKey
    caption: Line


class LinkBlock(RequestModel):
    kind: Literal["link"]
    label: ShortText
    url: Annotated[Url, AfterValidator(validate_link_url)]


ArticleBlock = Annotated[
    HeadingBlock | ParagraphBlock | TipBlock | ListBlock | ImageBlock | LinkBlock, Field(discriminator="kind")
]


class Slide(RequestModel):
    image_key: MediaKey
    title: ShortText
    caption: OptionalLine


class QuizAnswer(RequestModel):
    text: Line
    is_correct: bool
    feedback: OptionalLine


class QuizQuestion(RequestModel):
    prompt: Line
    answers: list[QuizAnswer] = Field(min_length=2, max_length=6)

    @model_validator(mode="after")
    def require_one_correct_answer(self) -> Self:
        if sum(answer.is_correct for answer in self.answers) != 1:
            raise PydanticCustomError("one_correct_answer", "exactly one of answers must have is_correct=true")
        return self


class DiyStep(RequestModel):
    title: ShortText
    text: Paragraph
    image_key: MediaKey | None


class BaseBody(RequestModel):
    required_to_publish: ClassVar[tuple[str, ...]]

    def list_image_keys(self) -> list[str]:
        return []

    def count_parts(self) -> int | None:
        return None

    def estimate_reading_minutes(self) -> int | None:
        return None


class ArticleBody(BaseBody):
    required_to_publish = ("blocks",)

    format: Literal["article"]
    blocks: list[ArticleBlock] = Field(max_length=100)

    def list_image_keys(self) -> list[str]:
        return [block.image_key for block in self.blocks if isinstance(block, ImageBlock)]

    def estimate_reading_minutes(self) -> int:
        texts = [block.text for block in self.blocks if isinstance(block, HeadingBlock | ParagraphBlock | TipBlock)]
        texts += [item for block in self.blocks if isinstance(block, ListBlock) for item in block.items]
        return max(1, ceil(sum(len(text.split()) for text in texts) / WORDS_PER_MINUTE))


class VideoBody(BaseBody):
    required_to_publish = ("video_id",)

    format: Literal["video"]
    video_id: Annotated[Url, AfterValidator(validate_video_id)] | None = Field(
        description="The URL of an MP4 file or HLS playlist. A URL that starts with '/' is relative to this server."
    )
    transcript: LongText


class InfographicBody(BaseBody):
    required_to_publish = ("image_key", "description")

    format: Literal["infographic"]
    image_key: MediaKey | None
    description: LongText = Field(description="What the image says, for readers who cannot see it.")

    def list_image_keys(self) -> list[str]:
        return [self.image_key] if self.image_key else []


class QuizBody(BaseBody):
    required_to_publish = ("questions",)

    format: Literal["quiz"]
    questions: list[QuizQuestion] = Field(max_length=30)

    def count_parts(self) -> int:
        return len(self.questions)


class SlideshowBody(BaseBody):
    required_to_publish = ("slides",)

    format: Literal["slideshow"]
    slides: list[Slide] = Field(max_length=30)

    def list_image_keys(self) -> list[str]:
        return [slide.image_key for slide in self.slides]

    def count_parts(self) -> int:
        return len(self.slides)


class DiyBody(BaseBody):
    required_to_publish = ("duration_minutes", "steps")

    format: Literal["diy"]
    difficulty: Literal["easy", "moderate", "advanced"]
    duration_minutes: int | None = Field(ge=1, le=2_880)
    tools: list[ShortText] = Field(max_length=30)
    safety_note: LongText
    steps: list[DiyStep] = Field(max_length=50)

    def list_image_keys(self) -> list[str]:
        return [step.image_key for step in self.steps if step.image_key]

    def count_parts(self) -> int:
        return len(self.steps)


ContentBody = Annotated[
    ArticleBody | VideoBody | InfographicBody | QuizBody | SlideshowBody | DiyBody, Field(discriminator="format")
]

"""The inspection results of a listing, stored as one JSON document."""

from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from kickstand.core.schemas import RequestModel, collapse_whitespace
from kickstand.media.schemas import MediaKey


class Flaw(RequestModel):
    description: Annotated[str, StringConstraints(min_length=1, max_length=200), AfterValidator(collapse_whitespace)]
    photo_key: MediaKey


class AreaInspection(RequestModel):
    is_applicable: bool = Field(description="False when the vehicle lacks the area, as a watercraft lacks tires.")
    note: Annotated[str, StringConstraints(max_length=40), AfterValidator(collapse_whitespace)]
    flaws: list[Flaw] = Field(max_length=10)

    @model_validator(mode="after")
    def reject_flaws_unless_applicable(self) -> Self:
        if self.flaws and not self.is_applicable:
            raise PydanticCustomError("flaws_not_applicable", "flaws must be empty when is_applicable is false")
        return self


class ConditionReport(RequestModel):
    tires: AreaInspection
    brakes: AreaInspection
    controls: AreaInspection
    lights: AreaInspection
    fluids: AreaInspection
    chassis: AreaInspection

    def list_photo_keys(self) -> list[str]:
        return [flaw.photo_key for _area, inspection in self for flaw in inspection.flaws]

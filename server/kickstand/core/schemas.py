"""Base classes and field types of request and response bodies."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints, WithJsonSchema
from pydantic_core import PydanticCustomError

MAX_AMOUNT_CENTS = 100_000_000
# For a local time in a reply. The "time" and "date-time" formats of JSON Schema require an offset.
WITHOUT_UTC_OFFSET = WithJsonSchema({"type": "string"})


def reject_nul_character(value: str) -> str:
    if "\x00" in value:
        raise PydanticCustomError("nul_character", "value contains a NUL character, which PostgreSQL cannot store")
    return value


def collapse_whitespace(value: str) -> str:
    return " ".join(reject_nul_character(value).split())


def remove_separators(value: str) -> str:
    """Remove the spaces and hyphens with which people group the characters of a long number."""
    return re.sub(r"[\s-]", "", value)


ShortText = Annotated[str, StringConstraints(min_length=1, max_length=100), AfterValidator(collapse_whitespace)]
OptionalShortText = Annotated[str, StringConstraints(max_length=100), AfterValidator(collapse_whitespace)]
LongText = Annotated[str, StringConstraints(max_length=5_000), AfterValidator(reject_nul_character)]
Cents = Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
PositiveCents = Annotated[int, Field(ge=1, le=MAX_AMOUNT_CENTS)]


class RequestModel(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True)


class ResponseModel(BaseModel):
    model_config = ConfigDict(from_attributes=True, json_schema_serialization_defaults_required=True)

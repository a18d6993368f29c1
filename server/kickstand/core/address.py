"""A US postal address and phone number, accepted as people type them."""

import re
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError

from kickstand.core.schemas import RequestModel, ShortText


def normalize_zip_code(value: str) -> str:
    match = re.fullmatch(r"([0-9]{5})(?:[- ]?[0-9]{4})?", value)
    if match is None:
        raise PydanticCustomError("invalid_zip", "value is not a 5-digit ZIP or a ZIP+4")
    return match.group(1)


def normalize_phone_number(value: str) -> str:
    match = re.fullmatch(r"1?([2-9][0-9]{9})", re.sub(r"[\s().+-]", "", value))
    if match is None:
        raise PydanticCustomError("invalid_phone", "value is not a 10-digit US phone number")
    return match.group(1)


def normalize_state_code(value: object) -> object:
    return value.strip().upper() if isinstance(value, str) else value


ZipCode = Annotated[str, Field(max_length=10), AfterValidator(normalize_zip_code)]
PhoneNumber = Annotated[str, Field(max_length=25), AfterValidator(normalize_phone_number)]
StateCode = Annotated[
    Literal[
        "AK", "AL", "AR", "AZ", "CA", "CO", "CT", "DC", "DE", "FL", "GA", "HI", "IA", "ID", "IL", "IN", "KS",
        "KY", "LA", "MA", "MD", "ME", "MI", "MN", "MO", "MS", "MT", "NC", "ND", "NE", "NH", "NJ", "NM", "NV",
        "NY", "OH", "OK", "OR", "PA", "RI", "SC", "SD", "TN", "TX", "UT", "VA", "VT", "WA", "WI", "WV", "WY",
    ],
    BeforeValidator(normalize_state_code),
]  # fmt: skip


class Address(RequestModel):
    name: ShortText
    phone: PhoneNumber
    street: ShortText
    city: ShortText
    state: StateCode
    zip: ZipCode

import pytest
from pydantic import ValidationError

from kickstand.core.address import Address

ADDRESS = {
    "name": "A Rider",
    "phone": "8285550142",
    "street": "1 Main St",
    "city": "Ely",
    "state": "NV",
    "zip": "89301",
}


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [("phone", "+1 (828) 555-0142", "8285550142"), ("zip", " 02134-1234", "02134"), ("state", "nc ", "NC")],
)
def test_typed_value_is_normalized(field, typed_value, expected_value):
    assert getattr(Address(**{**ADDRESS, field: typed_value}), field) == expected_value


@pytest.mark.parametrize(("field", "typed_value"), [("phone", "555-0142"), ("zip", "2134"), ("state", "ZZ")])
def test_invalid_value_is_refused(field, typed_value):
    with pytest.raises(ValidationError, match=field):
        Address(**{**ADDRESS, field: typed_value})

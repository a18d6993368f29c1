import pytest

from kickstand.core.formatting import format_cents


@pytest.mark.parametrize(("amount_cents", "expected"), [(850_000, "$8,500"), (5, "$0.05"), (-23_199, "-$231.99")])
def test_cents_are_shown_only_when_there_are_some(amount_cents, expected):
    assert format_cents(amount_cents) == expected

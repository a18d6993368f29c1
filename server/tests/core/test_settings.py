import pytest
from pydantic import ValidationError

from kickstand.core.settings import Settings


@pytest.mark.parametrize("signing_secret", ["short", "change-me-change-me-change-me-change-me"])
def test_weak_signing_secret_is_refused(settings, signing_secret):
    with pytest.raises(ValidationError, match="signing_secret"):
        Settings(**{**settings.model_dump(), "signing_secret": signing_secret})

import pytest
from pydantic import ValidationError

from kickstand.core.settings import Settings


@pytest.mark.parametrize("signing_secret", ["short", "change-me-change-me-change-me-change-me"])
def test_weak_signing_secret_is_refused(settings, signing_secret):
    with pytest.raises(ValidationError, match="signing_secret"):
        Settings(**{**settings.model_dump(), "signing_secret": signing_secret})


def test_public_url_loses_its_trailing_slash(settings):
    parsed_settings = Settings(**{**settings.model_dump(), "public_url": "https://api.example.com/"})

    assert parsed_settings.public_url == "https://api.example.com"


def test_public_url_without_a_scheme_is_refused(settings):
    with pytest.raises(ValidationError, match="public_url"):
        Settings(**{**settings.model_dump(), "public_url": "api.example.com"})

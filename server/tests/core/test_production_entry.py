import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from kickstand import main


@pytest.fixture
def environment(settings, monkeypatch):
    """A complete production environment."""
    for name in settings.model_fields_set:
        monkeypatch.setenv(name.upper(), str(getattr(settings, name)))
    monkeypatch.setenv("SIGNING_SECRET", "5f" * 32)
    # The production entry replaces the log handlers, which pytest needs.
    monkeypatch.setattr(main, "configure_logging", lambda level: None)
    return monkeypatch


@pytest.mark.parametrize("name", ["SIGNING_SECRET", "PROVIDERS_FACTORY", "DATABASE_URL"])
def test_missing_setting_stops_the_start(environment, name):
    environment.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        main.create_production_app()


def test_placeholder_secret_stops_the_start(environment):
    environment.setenv("SIGNING_SECRET", "change-me-change-me-change-me-change-me")

    with pytest.raises(ValidationError, match="placeholder"):
        main.create_production_app()


@pytest.mark.usefixtures("environment")
@pytest.mark.parametrize("path", ["/dev/logins", "/dev/sign-in-code", "/dev/payment-behavior", "/dev/backdate"])
def test_dev_route_is_not_served(path):
    assert TestClient(main.create_production_app()).post(path).json()["code"] == "http_404"

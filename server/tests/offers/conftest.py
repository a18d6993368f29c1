from datetime import time

import pytest

from kickstand.core import business_days


@pytest.fixture
def before_cutoff(settings, monkeypatch):
    """A payout confirmed during the test is due the same day, on whichever day the test runs."""
    monkeypatch.setattr(business_days, "is_business_day", lambda day: True)
    settings.payout_cutoff = time.max

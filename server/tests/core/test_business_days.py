from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.settings import build_dev_settings
from kickstand.core.business_days import add_business_days, calculate_payout_date, find_next_opening, is_business_day

SETTINGS = build_dev_settings("postgresql://unused")


def parse_operator_time(value):
    return datetime.fromisoformat(value).replace(tzinfo=ZoneInfo("America/Chicago"))


@pytest.mark.parametrize(
    ("confirmed_at", "expected_date"),
    [
        ("2027-01-15 13:59:59", date(2027, 1, 15)),
        ("2027-01-15 14:00:00", date(2027, 1, 19)),
        ("2027-06-18 10:00", date(2027, 6, 18)),
        ("2027-07-02 15:00", date(2027, 7, 6)),
        ("2027-01-09 09:00", date(2027, 1, 11)),
    ],
)
def test_payout_date_follows_the_cutoff_and_the_calendar(confirmed_at, expected_date):
    assert calculate_payout_date(parse_operator_time(confirmed_at), SETTINGS) == expected_date


def test_cutoff_is_in_operator_time():
    assert calculate_payout_date(datetime.fromisoformat("2027-01-15 19:59:59Z"), SETTINGS) == date(2027, 1, 15)


def test_closed_weekdays_of_2027_are_the_federal_reserve_holidays():
    days = [date(2027, 1, 1) + timedelta(days=index) for index in range(365)]

    closed_weekdays = [f"{day:%m-%d}" for day in days if day.weekday() < 5 and not is_business_day(day)]

    assert closed_weekdays == ["01-01", "01-18", "02-15", "05-31", "07-05", "09-06", "10-11", "11-11", "11-25"]


def test_adding_business_days_skips_weekends_and_holidays():
    assert add_business_days(date(2027, 1, 14), 3) == date(2027, 1, 20)


@pytest.mark.parametrize(
    ("timestamp", "expected_opening"),
    [("2027-01-12 07:59", "2027-01-12 08:00"), ("2027-01-12 18:00", "2027-01-13 08:00")],
)
def test_next_opening_outside_business_hours(timestamp, expected_opening):
    assert find_next_opening(parse_operator_time(timestamp), SETTINGS) == parse_operator_time(expected_opening)


def test_there_is_no_next_opening_within_business_hours():
    assert find_next_opening(parse_operator_time("2027-01-12 08:00"), SETTINGS) is None

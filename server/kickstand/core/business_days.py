"""The Federal Reserve calendar and the operator's business hours."""

from calendar import MONDAY, SATURDAY, THURSDAY
from datetime import date, datetime, timedelta

from kickstand.core.settings import Settings

ONE_DAY = timedelta(days=1)

# (month, day)
FIXED_HOLIDAYS = {(1, 1), (6, 19), (7, 4), (11, 11), (12, 25)}
# (month, weekday, the days of the month on which that occurrence of the weekday can fall)
FLOATING_HOLIDAYS = [
    (1, MONDAY, range(15, 22)),  # Martin Luther King Jr. Day
    (2, MONDAY, range(15, 22)),  # Washington's Birthday
    (5, MONDAY, range(25, 32)),  # Memorial Day
    (9, MONDAY, range(1, 8)),  # Labor Day
    (10, MONDAY, range(8, 15)),  # Columbus Day
    (11, THURSDAY, range(22, 29)),  # Thanksgiving Day
]


def is_holiday(day: date) -> bool:
    return (day.month, day.day) in FIXED_HOLIDAYS or any(
        day.month == month and day.weekday() == weekday and day.day in days
        for month, weekday, days in FLOATING_HOLIDAYS
    )


def is_business_day(day: date) -> bool:
    """A Sunday holiday closes the next Monday, but a Saturday holiday leaves the previous Friday open."""
    is_observed_holiday = day.weekday() == MONDAY and is_holiday(day - ONE_DAY)
    return day.weekday() < SATURDAY and not is_holiday(day) and not is_observed_holiday


def add_business_days(day: date, day_count: int) -> date:
    for _ in range(day_count):
        day += ONE_DAY
        while not is_business_day(day):
            day += ONE_DAY
    return day


def get_operator_date(timestamp: datetime, settings: Settings) -> date:
    return timestamp.astimezone(settings.operator_time_zone).date()


def get_closing_time(day: date, settings: Settings) -> datetime:
    return datetime.combine(day, settings.business_closes_at, settings.operator_time_zone)


def calculate_deadline(started_at: datetime, business_day_count: int, settings: Settings) -> datetime:
    return get_closing_time(add_business_days(get_operator_date(started_at, settings), business_day_count), settings)


def calculate_payout_date(confirmed_at: datetime, settings: Settings) -> date:
    local_time = confirmed_at.astimezone(settings.operator_time_zone)
    if is_business_day(local_time.date()) and local_time.time() < settings.payout_cutoff:
        return local_time.date()
    return add_business_days(local_time.date(), 1)


def get_cutoff_time(day: date, settings: Settings) -> datetime:
    return datetime.combine(day, settings.payout_cutoff, settings.operator_time_zone)


def calculate_next_cutoff(timestamp: datetime, settings: Settings) -> datetime:
    return get_cutoff_time(calculate_payout_date(timestamp, settings), settings)


def find_next_opening(timestamp: datetime, settings: Settings) -> datetime | None:
    """Return when staff next start work, or None if `timestamp` is within business hours, which apply every day."""
    local_time = timestamp.astimezone(settings.operator_time_zone)
    if settings.business_opens_at <= local_time.time() < settings.business_closes_at:
        return None
    opening_date = local_time.date() if local_time.time() < settings.business_opens_at else local_time.date() + ONE_DAY
    return datetime.combine(opening_date, settings.business_opens_at, settings.operator_time_zone)


def calculate_response_deadline(received_at: datetime, response_time: timedelta, settings: Settings) -> datetime:
    """Outside business hours, `response_time` starts at the next opening."""
    return (find_next_opening(received_at, settings) or received_at) + response_time

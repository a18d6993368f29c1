"""Values as people read them in notifications, emails and documents."""

from datetime import date


def format_cents(amount_cents: int) -> str:
    """Whole-dollar amounts drop the cents: 850000 is "$8,500" and -23199 is "-$231.99"."""
    dollars, cents = divmod(abs(amount_cents), 100)
    sign = "-" if amount_cents < 0 else ""
    return f"{sign}${dollars:,}.{cents:02}" if cents else f"{sign}${dollars:,}"


def format_date(day: date) -> str:
    return f"{day:%B} {day.day}, {day.year}"

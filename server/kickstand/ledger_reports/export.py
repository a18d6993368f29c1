"""The ledger as a CSV file for a spreadsheet or an accounting package."""

import csv
from decimal import Decimal
from io import StringIO

from sqlmodel import col

from kickstand.core.database import DatabaseSession
from kickstand.core.settings import Settings
from kickstand.ledger_reports.queries import build_line, build_period_condition, select_lines
from kickstand.ledger_reports.schemas import LedgerPeriod, LedgerReportLine
from kickstand.payments.models import LedgerEntry

HEADER = ["Time", "Type", "Amount (USD)", "Order", "Vehicle", "VIN", "Customer", "Email", "Reference", "Entry ID"]
FETCH_BATCH_SIZE = 500
# Spreadsheets in East Asian locales also start a formula with the full-width forms.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")


async def export_ledger(session: DatabaseSession, settings: Settings, period: LedgerPeriod) -> bytes:
    statement = select_lines(build_period_condition(period, settings)).order_by(col(LedgerEntry.created_at))
    output = StringIO()
    # Quoting every text cell keeps a semicolon or a tab in it from starting another cell.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(HEADER)
    async for row in await session.stream(statement.execution_options(yield_per=FETCH_BATCH_SIZE)):
        writer.writerow(_build_cells(build_line(row), settings))
    # Without the byte-order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def _build_cells(line: LedgerReportLine, settings: Settings) -> list[str | Decimal]:
    texts = [line.order_number, line.vehicle_title, line.vin, line.customer_name, line.customer_email, line.payment_ref]
    return [
        f"{line.created_at.astimezone(settings.operator_time_zone):%Y-%m-%d %H:%M:%S}",
        line.kind.replace("_", " ").capitalize(),
        Decimal(line.signed_amount_cents).scaleb(-2),
        *(escape_formula(text or "") for text in texts),
        str(line.id),
    ]

"""What staff see of a plan."""

from collections import Counter
from typing import Any

from kickstand.inventory_import.plan import IMPORTED_FIELD_NAMES, ImportPlan, PlannedRow
from kickstand.inventory_import.schemas import (
    ImportColumn,
    ImportCounts,
    ImportField,
    ImportOutcome,
    ImportReport,
    ImportRowPreview,
)

MAX_REPORTED_ERRORS = 100
MAX_REPORTED_ROWS = 50
# An update can change a listing that is live, so it comes first.
REPORTED_OUTCOMES = [ImportOutcome.UPDATE, ImportOutcome.HAS_ORDER, ImportOutcome.CREATE]


def count_outcomes(plan: ImportPlan) -> ImportCounts:
    outcome_counts = Counter(row.outcome for row in plan.rows)
    default_counts = Counter(name for row in plan.rows for name in row.defaulted_fields)
    return ImportCounts(
        create_count=outcome_counts[ImportOutcome.CREATE],
        update_count=outcome_counts[ImportOutcome.UPDATE],
        unchanged_count=outcome_counts[ImportOutcome.UNCHANGED],
        has_order_count=outcome_counts[ImportOutcome.HAS_ORDER],
        invalid_count=len({error.row_number for error in plan.errors}),
        default_type_count=default_counts[ImportField.TYPE],
        default_condition_count=default_counts[ImportField.CONDITION],
    )


def list_columns(plan: ImportPlan) -> list[ImportColumn]:
    fields_by_index = {index: field for field, index in plan.table.column_indexes.items()}
    return [
        ImportColumn(header=header, field=fields_by_index.get(index))
        for index, header in enumerate(plan.table.header)
        if header
    ]


def build_report(plan: ImportPlan) -> ImportReport:
    rows = [row for outcome in REPORTED_OUTCOMES for row in plan.rows if row.outcome == outcome]
    return ImportReport(
        **dict(count_outcomes(plan)),
        columns=list_columns(plan),
        errors=plan.errors[:MAX_REPORTED_ERRORS],
        has_more_errors=len(plan.errors) > MAX_REPORTED_ERRORS,
        rows=[_build_row_preview(row) for row in rows[:MAX_REPORTED_ROWS]],
    )


def dump_rows(plan: ImportPlan) -> list[dict[str, Any]]:
    """Return every valid row, with the values that its vehicle would have."""
    return [{"outcome": row.outcome, **row.values.model_dump(include=set(IMPORTED_FIELD_NAMES))} for row in plan.rows]


def _build_row_preview(row: PlannedRow) -> ImportRowPreview:
    return ImportRowPreview(
        **dict(row.values),
        row_number=row.number,
        outcome=row.outcome,
        stored_price_cents=row.stored_vehicle.price_cents if row.stored_vehicle else None,
        changed_fields=[ImportField(name) for name in row.changes],
    )

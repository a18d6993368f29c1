"""Reading a CSV file: its delimiter, its header row and its data rows."""

import csv
from codecs import BOM_UTF16_BE, BOM_UTF16_LE
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import StringIO
from itertools import islice
from statistics import mode

from kickstand.core.errors import InvalidInputError, TooLargeError
from kickstand.inventory_import.columns import find_column_indexes, normalize_label
from kickstand.inventory_import.schemas import ImportField

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
MAX_HEADER_ROW_NUMBER = 20
DELIMITERS = [",", ";", "\t", "|"]


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[ImportField, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    header: list[str]
    column_indexes: dict[ImportField, int]
    rows: list[TableRow]


@dataclass(frozen=True)
class HeaderCandidate:
    delimiter: str
    row_number: int
    cells: list[str]


def read_table(content: bytes) -> Table:
    text = _decode_file(content)
    header = _find_header(text)
    column_indexes = find_column_indexes(header.cells)
    _check_header(header.cells, column_indexes)
    cells_by_row_number = _read_data_rows(text, header)

    # Some programs end each data row with a delimiter. Any other extra cell comes from an unquoted delimiter.
    max_cell_count = max(len(header.cells), mode(map(len, cells_by_row_number.values())))
    rows = [
        TableRow(
            number=number,
            cells={field: cells[index] for field, index in column_indexes.items() if index < len(cells)},
            has_extra_cells=len(cells) > max_cell_count or any(cells[len(header.cells) :]),
        )
        for number, cells in cells_by_row_number.items()
    ]
    return Table(header.cells, column_indexes, rows)


def _decode_file(content: bytes) -> str:
    """A legacy encoding is refused, because a wrong guess between Windows' and the Mac's would corrupt the text."""
    encoding = "utf-16" if content.startswith((BOM_UTF16_LE, BOM_UTF16_BE)) else "utf-8-sig"
    try:
        return content.decode(encoding)
    except UnicodeDecodeError as error:
        message = f"byte {error.start} is not {error.encoding}; save the file as 'CSV UTF-8'"
        raise InvalidInputError("import_not_utf8", message) from None


def _generate_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    for cells in csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict):
        yield [cell.strip() for cell in cells]


def _find_header(text: str) -> HeaderCandidate:
    """Return the row and delimiter that give the most known column names, which skips a title above the header."""
    candidates = []
    for delimiter in DELIMITERS:
        # The wrong delimiter can make a cell exceed the csv module's size limit.
        with suppress(csv.Error):
            rows = islice(_generate_rows(text, delimiter, is_strict=False), MAX_HEADER_ROW_NUMBER)
            for row_number, cells in enumerate(rows, start=1):
                candidates.append(HeaderCandidate(delimiter, row_number, cells))
    if not candidates:
        raise InvalidInputError("import_no_rows", "the file has no rows")
    return max(candidates, key=lambda candidate: len(find_column_indexes(candidate.cells)))


def _check_header(header: list[str], column_indexes: dict[ImportField, int]) -> None:
    if ImportField.VIN not in column_indexes:
        raise InvalidInputError("import_no_vin_column", f"the first {MAX_HEADER_ROW_NUMBER} rows have no 'VIN' header")
    if len(header) > MAX_COLUMN_COUNT:
        message = f"the header has {len(header)} columns; the limit is {MAX_COLUMN_COUNT}"
        raise TooLargeError("import_too_many_columns", message, limit=MAX_COLUMN_COUNT)
    labels = [normalize_label(cell) for cell in header]
    for index in column_indexes.values():
        if labels.count(labels[index]) > 1:
            message = f"header={header[index]!r} names more than one column"
            raise InvalidInputError("import_duplicate_column", message, header=header[index])


def _read_data_rows(text: str, header: HeaderCandidate) -> dict[int, list[str]]:
    """Return the rows below the header by row number, without empty rows and repetitions of the header."""
    cells_by_row_number = {}
    row_number = 0
    try:
        # Strict parsing reports an unclosed quote, which would otherwise merge the later rows into one cell.
        for row_number, cells in enumerate(_generate_rows(text, header.delimiter, is_strict=True), start=1):
            if row_number > header.row_number and any(cells) and cells != header.cells:
                cells_by_row_number[row_number] = cells
            if len(cells_by_row_number) > MAX_ROW_COUNT:
                message = f"the file has more than {MAX_ROW_COUNT} data rows"
                raise TooLargeError("import_too_many_rows", message, limit=MAX_ROW_COUNT)
    except csv.Error as error:
        message = f"row {row_number + 1} is not valid CSV: {error}"
        raise InvalidInputError("import_malformed_row", message, row_number=row_number + 1) from None
    if not cells_by_row_number:
        raise InvalidInputError("import_no_rows", "the file has no rows below its header")
    return cells_by_row_number

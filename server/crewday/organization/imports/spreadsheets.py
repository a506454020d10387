"""Reads a CSV or XLSX file as rows of text."""

import csv
import re
from collections.abc import Iterable
from contextlib import closing
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook

from crewday.core.errors import InvalidInputError
from crewday.organization.imports.header import MAX_HEADER_ROW_NUMBER, find_header_index

MAX_MEMBER_COUNT = 10_000
# Leaves room for a title and blank rows.
MAX_ROW_NUMBER = 3 * MAX_MEMBER_COUNT
MAX_COLUMN_COUNT = 100
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024

CSV_DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and password-protected .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Zero-width spaces and direction marks, which come along with text copied from other programs.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")

Rows = list[list[str]]


def read_rows(content: bytes) -> Rows:
    """Return the rows of the table that has a member header, or no rows. Index 0 is the table's row 1."""
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise InvalidInputError("import_workbook_unsupported")
    return read_workbook_rows(content) if content.startswith(ZIP_SIGNATURE) else read_csv_rows(content)


def trim_cells(cells: Iterable[str]) -> list[str]:
    trimmed_cells = [cell and INVISIBLE_CHARACTER_PATTERN.sub("", cell).strip() for cell in cells]
    while trimmed_cells and not trimmed_cells[-1]:
        trimmed_cells.pop()
    return trimmed_cells


def append_row(rows: Rows, cells: list[str]) -> None:
    if len(rows) < MAX_ROW_NUMBER:
        rows.append(trim_cells(cells))
    elif any(cells):
        raise InvalidInputError("import_too_many_rows", max_count=MAX_MEMBER_COUNT)


def find_delimiter(text: str) -> str | None:
    for delimiter in CSV_DELIMITERS:
        reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
        if any(find_header_index([cells[:MAX_COLUMN_COUNT]]) == 0 for cells in islice(reader, MAX_HEADER_ROW_NUMBER)):
            return delimiter
    return None


def read_csv_rows(content: bytes) -> Rows:
    rows: Rows = []
    try:
        text = content.decode("utf-8-sig")
        if delimiter := find_delimiter(text):
            lines = StringIO(text, newline="")
            for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
                append_row(rows, cells)
    except UnicodeDecodeError as error:
        raise InvalidInputError("import_not_utf8") from error
    except csv.Error as error:
        raise InvalidInputError("import_quotes_unbalanced", row_number=len(rows) + 1) from error
    return rows


def format_cell(value: object, number_format: str | None) -> str:
    """Return the text that Excel shows. A number format of zeros gives an ID such as 00123 its leading zeros."""
    if isinstance(value, int) and number_format and set(number_format) == {"0"}:
        return str(value).zfill(len(number_format))
    return "" if value is None else str(value)


def read_visible_sheets(content: bytes) -> dict[str, Rows]:
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise InvalidInputError("import_too_many_rows", max_count=MAX_MEMBER_COUNT)
    sheets: dict[str, Rows] = {}
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        for sheet in (sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"):
            # Some programs declare a sheet smaller than it is, which would drop its last rows.
            sheet.reset_dimensions()
            rows = sheets[sheet.title] = []
            for cells in sheet.iter_rows():
                append_row(rows, [format_cell(cell.value, cell.number_format) for cell in cells[:MAX_COLUMN_COUNT]])
    return sheets


def read_workbook_rows(content: bytes) -> Rows:
    try:
        sheets = read_visible_sheets(content)
    except InvalidInputError:
        raise
    except Exception as error:
        # openpyxl has no error type for a damaged file: it passes on those of zipfile, zlib and the XML parser.
        raise InvalidInputError("import_workbook_unreadable") from error
    titles = [title for title, rows in sheets.items() if find_header_index(rows) is not None]
    if len(titles) > 1:
        raise InvalidInputError("import_sheet_ambiguous", titles=", ".join(titles))
    return sheets[titles[0]] if titles else []

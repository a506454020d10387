from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from io import BytesIO

from xlsxwriter import Workbook

WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

CellValue = date | int | str


def write_workbook(
    widths_by_heading: Mapping[str, int], rows: Iterable[Sequence[CellValue]], *, sheet_name: str | None = None
) -> bytes:
    """Return an XLSX file with one sheet. This blocks, so call it in a thread."""
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet(sheet_name)
        heading_format = workbook.add_format({"bold": True})
        # "@" keeps the leading zeros and plus signs of values that are typed in later.
        text_format = workbook.add_format({"valign": "top", "text_wrap": True, "num_format": "@"})
        date_format = workbook.add_format({"valign": "top", "num_format": "yyyy-mm-dd"})
        number_format = workbook.add_format({"valign": "top"})

        for column_index, (heading, width) in enumerate(widths_by_heading.items()):
            sheet.set_column(column_index, column_index, width, text_format)
            sheet.write_string(0, column_index, heading, heading_format)

        table = list(rows)
        for row_index, cells in enumerate(table, start=1):
            for column_index, value in enumerate(cells):
                if isinstance(value, str):
                    # `write` would turn text such as "=1+1" into a formula.
                    sheet.write_string(row_index, column_index, value, text_format)
                elif isinstance(value, date):
                    sheet.write_datetime(row_index, column_index, value, date_format)
                else:
                    sheet.write_number(row_index, column_index, value, number_format)

        sheet.freeze_panes(1, 0)
        sheet.autofilter(0, 0, len(table), len(widths_by_heading) - 1)
    return output.getvalue()

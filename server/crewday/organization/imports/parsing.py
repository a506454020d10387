"""Validates each row of a member list on its own, without the database."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import ValidationError

from crewday.core.errors import ApiError, InvalidInputError
from crewday.core.schemas import ApiModel, Line, PlainText, RequiredLine
from crewday.organization.fields import MAX_PHONE_COUNT, EmailAddress, LoginId, build_phone_columns
from crewday.organization.imports.header import Column, Header, find_header_index
from crewday.organization.imports.spreadsheets import MAX_MEMBER_COUNT, read_rows

MAX_QUOTED_LENGTH = 60
PHONE_SEPARATOR_PATTERN = re.compile(r"[,;\n]| / ")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f]")
HANGUL_PATTERN = re.compile("[가-힣]+")
EMPTY_VALUE_PATTERN = re.compile(r"[-\u2013\u2014]+|n/a", re.IGNORECASE)
# A formula error, or a long number that Excel has rounded to scientific notation.
DAMAGED_VALUE_PATTERN = re.compile(r"#(N/A|NAME\?|[A-Z/0]+!)|\d([.,]\d+)?[Ee]\+\d+")


class MemberFields(ApiModel):
    """An empty value means that the file does not give the field."""

    login_id: LoginId
    name: RequiredLine
    title: Line
    email: EmailAddress | None
    department: PlainText
    phones: list[str]
    formatted_phones: list[str]


@dataclass(frozen=True)
class RowProblem:
    row_number: int
    login_id: str
    name: str
    error: ApiError


@dataclass(frozen=True)
class MemberRow:
    row_number: int
    fields: MemberFields

    def build_problem(self, error: ApiError) -> RowProblem:
        return RowProblem(self.row_number, self.fields.login_id, self.fields.name, error)


@dataclass(frozen=True)
class MemberFile:
    rows: list[MemberRow]
    problems: list[RowProblem]
    ignored_headings: list[str]


def read_name(header: Header, cells: Sequence[str]) -> str:
    name = header.get_value(cells, Column.NAME)
    family_name = header.get_value(cells, Column.FAMILY_NAME)
    if name and (header.has_column(Column.GIVEN_NAME) or family_name in name.split()):
        return name
    # Beside "Surname" or "성", the heading "Name" or "이름" means the given name.
    given_name = name or header.get_value(cells, Column.GIVEN_NAME)
    if HANGUL_PATTERN.fullmatch(family_name + given_name):
        return family_name + given_name
    return f"{given_name} {family_name}".strip()


def read_phones(header: Header, cells: Sequence[str]) -> list[str]:
    parts = PHONE_SEPARATOR_PATTERN.split("\n".join(header.get_values(cells, Column.PHONE)))
    phones = [part.strip() for part in parts if part.strip()]
    if len(phones) > MAX_PHONE_COUNT:
        raise InvalidInputError("import_too_many_phones", max_count=MAX_PHONE_COUNT)
    return phones


def parse_fields(header: Header, cells: Sequence[str], phone_region: str) -> MemberFields:
    if len(cells) > len(header.headings):
        raise InvalidInputError("import_extra_cells", value=cells[-1][:MAX_QUOTED_LENGTH])
    for value in (value for column in Column for value in header.get_values(cells, column)):
        if DAMAGED_VALUE_PATTERN.fullmatch(value):
            raise InvalidInputError("import_value_damaged", value=value)
        if CONTROL_CHARACTER_PATTERN.search(value):
            raise InvalidInputError("import_value_invalid", value=value[:MAX_QUOTED_LENGTH])
    if not (login_id := header.get_value(cells, Column.LOGIN_ID)):
        raise InvalidInputError("import_login_id_missing")
    if not (name := read_name(header, cells)):
        raise InvalidInputError("import_name_missing")
    try:
        return MemberFields(
            login_id=login_id,
            name=name,
            title=header.get_value(cells, Column.TITLE),
            email=header.get_value(cells, Column.EMAIL) or None,
            department=header.get_value(cells, Column.DEPARTMENT),
            **build_phone_columns(read_phones(header, cells), phone_region),
        )
    except ValidationError as error:
        details = error.errors()[0]
        code = "import_email_invalid" if details["loc"] == ("email",) else "import_value_invalid"
        raise InvalidInputError(code, value=details["input"][:MAX_QUOTED_LENGTH]) from error


def find_duplicates(rows: Sequence[MemberRow]) -> dict[int, RowProblem]:
    """Refuse, by row number, every row that shares a login ID or email: the file does not say which one is right."""
    rows_by_identifier: dict[tuple[Column, str], list[MemberRow]] = defaultdict(list)
    for row in rows:
        rows_by_identifier[Column.LOGIN_ID, row.fields.login_id].append(row)
        if row.fields.email:
            rows_by_identifier[Column.EMAIL, row.fields.email].append(row)
    problems: dict[int, RowProblem] = {}
    for (_, value), (first_row, *later_rows) in rows_by_identifier.items():
        for later_row in later_rows:
            for row, other_row in ((first_row, later_row), (later_row, first_row)):
                error = InvalidInputError("import_value_repeated", value=value, row_number=other_row.row_number)
                problems.setdefault(row.row_number, row.build_problem(error))
    return problems


def parse_member_file(content: bytes, phone_region: str) -> MemberFile:
    table = read_rows(content)
    header_index = find_header_index(table)
    if header_index is None:
        raise InvalidInputError("import_header_missing")
    header = Header(table[header_index])
    cells_by_row_number = {
        index + 1: ["" if EMPTY_VALUE_PATTERN.fullmatch(cell) else cell for cell in cells]
        for index, cells in enumerate(table)
        if index > header_index and cells and cells != header.headings
    }
    if not cells_by_row_number:
        raise InvalidInputError("import_no_rows")
    if len(cells_by_row_number) > MAX_MEMBER_COUNT:
        raise InvalidInputError("import_too_many_rows", max_count=MAX_MEMBER_COUNT)

    rows: list[MemberRow] = []
    problems: list[RowProblem] = []
    for row_number, cells in cells_by_row_number.items():
        try:
            rows.append(MemberRow(row_number, parse_fields(header, cells, phone_region)))
        except InvalidInputError as error:
            login_id, name = header.get_value(cells, Column.LOGIN_ID), read_name(header, cells)
            problems.append(RowProblem(row_number, login_id[:MAX_QUOTED_LENGTH], name[:MAX_QUOTED_LENGTH], error))
    duplicates = find_duplicates(rows)
    unique_rows = [row for row in rows if row.row_number not in duplicates]
    return MemberFile(unique_rows, [*problems, *duplicates.values()], header.ignored_headings)

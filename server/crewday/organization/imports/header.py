"""Recognizes the header row of a member list, and maps the cells of other rows to its columns."""

import re
import unicodedata
from collections.abc import Sequence
from enum import StrEnum

from crewday.core.errors import InvalidInputError

MAX_HEADER_ROW_NUMBER = 50


class Column(StrEnum):
    LOGIN_ID = "login_id"
    NAME = "name"
    GIVEN_NAME = "given_name"
    FAMILY_NAME = "family_name"
    DEPARTMENT = "department"
    TITLE = "title"
    EMAIL = "email"
    PHONE = "phone"


# Each pattern matches a whole heading in the form that `identify_column` reduces it to.
HEADING_PATTERNS = {
    Column.LOGIN_ID: r"(login|user)?id|login|username|(로그인|사용자)?(아이디|id)",
    Column.NAME: r"(full|display|member|employee)?name|이름|성명",
    Column.GIVEN_NAME: r"(first|given)name",
    Column.FAMILY_NAME: r"(last|family|sur)name|성",
    Column.DEPARTMENT: r"(department|dept)(name|path)?|부서명?|소속(부서)?",
    Column.TITLE: r"(job)?title|position|직함|직위|직책|직급",
    Column.EMAIL: r"(work)?e?mail(address)?|이?메일(주소)?",
    Column.PHONE: (
        r"((mobile|cell|office|work|business|desk)?(tele)?phones?|mobile|cell|tel)(numbers?|no)?"
        r"|((휴대|회사|사무실)?전화|휴대폰|핸드폰)(번호)?|연락처"
    ),
}
# A note in parentheses, and every character that is not a letter.
HEADING_NOISE_PATTERN = re.compile(r"\([^()]*\)|[\W\d_]")


def identify_column(heading: str) -> Column | None:
    letters = HEADING_NOISE_PATTERN.sub("", unicodedata.normalize("NFKC", heading)).casefold()
    return next((column for column, pattern in HEADING_PATTERNS.items() if re.fullmatch(pattern, letters)), None)


def find_header_index(rows: Sequence[Sequence[str]]) -> int | None:
    for index, cells in enumerate(rows[:MAX_HEADER_ROW_NUMBER]):
        columns = {identify_column(cell) for cell in cells if cell}
        if Column.LOGIN_ID in columns and columns & {Column.NAME, Column.GIVEN_NAME}:
            return index
    return None


class Header:
    def __init__(self, headings: Sequence[str]) -> None:
        self.headings = headings
        self.ignored_headings: list[str] = []
        self._indexes: dict[Column, list[int]] = {}
        for index, heading in enumerate(headings):
            column = identify_column(heading)
            if column in self._indexes and column is not Column.PHONE:
                first_heading = headings[self._indexes[column][0]]
                raise InvalidInputError("import_column_ambiguous", first=first_heading, second=heading)
            if column:
                self._indexes.setdefault(column, []).append(index)
            elif heading:
                self.ignored_headings.append(heading)

    def has_column(self, column: Column) -> bool:
        return column in self._indexes

    def get_values(self, cells: Sequence[str], column: Column) -> list[str]:
        return [cells[index] for index in self._indexes.get(column, []) if index < len(cells) and cells[index]]

    def get_value(self, cells: Sequence[str], column: Column) -> str:
        return " ".join(word for value in self.get_values(cells, column) for word in value.split())

from enum import StrEnum

from crewday.core.schemas import ApiModel


class ImportedField(StrEnum):
    NAME = "name"
    TITLE = "title"
    EMAIL = "email"
    PHONES = "phones"
    DEPARTMENT = "department"


class ImportRowView(ApiModel):
    # The row's number in a spreadsheet program, from 1.
    row_number: int
    login_id: str
    name: str


class ImportedMemberView(ImportRowView):
    department_path: str
    changed_fields: list[ImportedField]


class ImportProblemView(ImportRowView):
    message: str


class ImportReport(ApiModel):
    """What an import would do, or has done. A row in `problems` is skipped."""

    added: list[ImportedMemberView]
    updated: list[ImportedMemberView]
    unchanged_count: int
    problems: list[ImportProblemView]
    new_department_paths: list[str]
    ignored_columns: list[str]


class TemporaryPasswordCount(ApiModel):
    count: int

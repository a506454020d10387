"""Compares a parsed member list with the directory. The preview and the import share this plan."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from crewday.core.errors import InvalidInputError
from crewday.core.translations import Language
from crewday.organization.imports.department_paths import DepartmentPaths, split_path
from crewday.organization.imports.parsing import MemberFile, MemberRow
from crewday.organization.imports.schemas import ImportedField, ImportedMemberView, ImportProblemView, ImportReport
from crewday.organization.members import build_mail_address
from crewday.organization.schemas import CompanyDirectory

FIELDS_BY_COLUMN = {
    "name": ImportedField.NAME,
    "title": ImportedField.TITLE,
    "dept_id": ImportedField.DEPARTMENT,
    "email": ImportedField.EMAIL,
    "phones": ImportedField.PHONES,
}


@dataclass(frozen=True)
class MemberChange:
    row: MemberRow
    member_id: UUID
    # Values by column of `members`. An update has only those that change.
    columns: dict[str, Any]


class ImportPlan:
    def __init__(self, member_file: MemberFile, directory: CompanyDirectory) -> None:
        self.additions: list[MemberChange] = []
        self.updates: list[MemberChange] = []
        self.departments = DepartmentPaths(directory.departments)
        self._unchanged_count = 0
        self._problems = list(member_file.problems)
        self._ignored_headings = member_file.ignored_headings
        self._members_by_login_id = {member.login_id: member for member in directory.members}
        self._login_ids_by_address = {member.mail_address: member.login_id for member in directory.members}
        # Longer paths come first, so that "Logistics" finds the "Operations / Logistics" of a later row.
        for row in sorted(member_file.rows, key=lambda row: -len(split_path(row.fields.department))):
            try:
                self._plan_row(row)
            except InvalidInputError as error:
                self._problems.append(row.build_problem(error))

    def _plan_row(self, row: MemberRow) -> None:
        login_id = row.fields.login_id
        member = self._members_by_login_id.get(login_id)
        member_id = member.id if member else uuid4()
        email = row.fields.email or (member.email if member else None)
        mail_address = build_mail_address(member_id=member_id, login_id=login_id, email=email)
        if (owner_login_id := self._login_ids_by_address.setdefault(mail_address, login_id)) != login_id:
            raise InvalidInputError("import_email_taken", email=mail_address, login_id=owner_login_id)

        columns = row.fields.model_dump(exclude={"department"}, by_alias=False)
        columns["mail_address"] = mail_address
        # This is the last check, so a refused row creates no department.
        columns["dept_id"] = self.departments.resolve_path(row.fields.department) if row.fields.department else None
        if member is None:
            self.additions.append(MemberChange(row, member_id, columns))
        # An empty cell keeps the member's value.
        elif changes := {name: value for name, value in columns.items() if value and value != getattr(member, name)}:
            self.updates.append(MemberChange(row, member_id, changes))
        else:
            self._unchanged_count += 1

    def _build_member_views(self, changes: list[MemberChange]) -> list[ImportedMemberView]:
        return [
            ImportedMemberView(
                row_number=change.row.row_number,
                login_id=change.row.fields.login_id,
                name=change.row.fields.name,
                department_path=self.departments.format_path(change.columns.get("dept_id")),
                changed_fields=[field for column, field in FIELDS_BY_COLUMN.items() if change.columns.get(column)],
            )
            for change in sorted(changes, key=lambda change: change.row.row_number)
        ]

    def build_report(self, language: Language) -> ImportReport:
        problems = [
            ImportProblemView(
                row_number=problem.row_number,
                login_id=problem.login_id,
                name=problem.name,
                message=problem.error.build_body(language).message,
            )
            for problem in sorted(self._problems, key=lambda problem: problem.row_number)
        ]
        new_paths = [self.departments.format_path(department.id) for department in self.departments.new_departments]
        return ImportReport(
            added=self._build_member_views(self.additions),
            updated=self._build_member_views(self.updates),
            unchanged_count=self._unchanged_count,
            problems=problems,
            new_department_paths=sorted(new_paths),
            ignored_columns=self._ignored_headings,
        )

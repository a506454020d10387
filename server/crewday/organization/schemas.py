from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from crewday.core.schemas import ApiModel, Line, RequiredLine, TimeZoneName
from crewday.organization.fields import CompanyCode, EmailAddress, LoginId, NewPassword, PhoneRegion, Phones
from crewday.organization.models import MemberRole, MemberStatus

MAX_SIBLING_INDEX = 100_000


class MemberSummary(ApiModel):
    id: UUID
    name: str
    photo_file_id: UUID | None


class MemberView(MemberSummary):
    login_id: str
    dept_id: UUID | None
    title: str
    email: str | None
    mail_address: str
    phones: list[str]
    formatted_phones: list[str]
    role: MemberRole
    status: MemberStatus


class MemberAccount(MemberView):
    org_id: UUID


class MemberCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    login_id: LoginId
    name: RequiredLine
    email: EmailAddress | None = None
    password: NewPassword
    title: Line = ""
    dept_id: UUID | None = None
    phones: Phones = []
    role: MemberRole = MemberRole.MEMBER


class MemberUpdate(ApiModel):
    """Only the fields that are sent change."""

    login_id: LoginId = ""
    name: RequiredLine = ""
    email: EmailAddress | None = None
    title: Line = ""
    dept_id: UUID | None = None
    phones: Phones = []
    role: MemberRole = MemberRole.MEMBER


class PasswordReset(ApiModel):
    password: NewPassword


class ProfilePhones(ApiModel):
    phones: Phones


class ProfilePhoto(ApiModel):
    file_id: UUID | None


class DepartmentView(ApiModel):
    id: UUID
    name: str
    parent_id: UUID | None
    sort: int


class DepartmentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: RequiredLine
    parent_id: UUID | None = None


class DepartmentUpdate(ApiModel):
    """Only the fields that are sent change. `sort` is the new index among the department's siblings."""

    name: RequiredLine = ""
    parent_id: UUID | None = None
    sort: int = Field(default=0, ge=0, le=MAX_SIBLING_INDEX)


class OrganizationView(ApiModel):
    id: UUID
    name: str
    company_code: str
    time_zone: str
    phone_region: str
    first_day_of_week: int


class OrganizationCreate(ApiModel):
    name: RequiredLine
    company_code: CompanyCode
    time_zone: TimeZoneName = "UTC"
    phone_region: PhoneRegion = "US"
    admin: MemberCreate


class OrganizationUpdate(ApiModel):
    name: RequiredLine
    time_zone: TimeZoneName
    phone_region: PhoneRegion


class AuditEntryView(ApiModel):
    """`actor` is null for a server command."""

    id: UUID
    actor: MemberSummary | None
    message: str
    created_at: datetime


class CompanyDirectory(ApiModel):
    """Every department and member, disabled members included so that their history keeps its names."""

    departments: list[DepartmentView]
    members: list[MemberView]

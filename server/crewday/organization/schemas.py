from uuid import UUID, uuid4

from pydantic import Field

from crewday.core.schemas import ApiModel, Line, RequiredLine, TimeZoneName
from crewday.organization.fields import CompanyCode, EmailAddress, LoginId, NewPassword, PhoneRegion
from crewday.organization.models import MemberRole, MemberStatus

MAX_PHONE_COUNT = 5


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
    phones: list[RequiredLine] = Field(default=[], max_length=MAX_PHONE_COUNT)
    role: MemberRole = MemberRole.MEMBER


class DepartmentView(ApiModel):
    id: UUID
    name: str
    parent_id: UUID | None
    sort: int


class DepartmentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: RequiredLine
    parent_id: UUID | None = None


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


class CompanyDirectory(ApiModel):
    """Every department and member, disabled members included so that their history keeps its names."""

    departments: list[DepartmentView]
    members: list[MemberView]

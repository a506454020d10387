from datetime import datetime
from typing import Literal
from uuid import UUID

from crewday.auth.models import DeviceState
from crewday.core.schemas import ApiModel, Line, RequiredLine
from crewday.organization.fields import CompanyCode, LoginId, NewPassword, Password
from crewday.organization.schemas import MemberAccount, MemberSummary, OrganizationView


class DeviceStateRequest(ApiModel):
    company_code: CompanyCode
    login_id: LoginId
    device_id: RequiredLine


class DeviceStateResult(ApiModel):
    state: DeviceState


class SignInRequest(DeviceStateRequest):
    password: Password
    platform: RequiredLine
    device_name: Line | None = None


class Account(ApiModel):
    member: MemberAccount
    organization: OrganizationView
    must_change_password: bool


class ApprovedSignIn(Account):
    state: Literal["approved"] = "approved"
    token: str


class PendingSignIn(ApiModel):
    state: Literal["pending"] = "pending"


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class DeviceView(ApiModel):
    id: UUID
    member_id: UUID
    member: MemberSummary
    device_id: str
    device_name: str
    platform: str
    state: DeviceState
    last_seen: datetime
    is_current: bool


class DeviceCounts(ApiModel):
    pending: int = 0
    approved: int = 0
    revoked: int = 0

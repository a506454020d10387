import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Record


class MemberRole(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class MemberStatus(StrEnum):
    ACTIVE = "active"
    DISABLED = "disabled"


class Organization(Record):
    __tablename__ = "organizations"

    name: Mapped[str]
    company_code: Mapped[str] = mapped_column(unique=True)
    time_zone: Mapped[str]
    phone_region: Mapped[str]
    # ISO weekday: 1 is Monday and 7 is Sunday.
    first_day_of_week: Mapped[int] = mapped_column(default=1)


class Department(Record):
    __tablename__ = "departments"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id), index=True)
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), index=True)
    name: Mapped[str]
    sort: Mapped[int]


class Member(Record):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("org_id", "login_id"),
        UniqueConstraint("org_id", "mail_address"),
        Index(None, "org_id", "status", "name", "id"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    dept_id: Mapped[UUID | None] = mapped_column(ForeignKey(Department.id), index=True)
    login_id: Mapped[str]
    password_hash: Mapped[str]
    must_change_password: Mapped[bool]
    # Set while the member has the password from their import. See `derive_temporary_password`.
    password_seed: Mapped[UUID | None]
    name: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    # `email`, or an address that works only inside the app for a member who has none.
    mail_address: Mapped[str]
    phones: Mapped[list[str]] = mapped_column(default=list)
    # The display form of each of `phones`. Formatting is too slow to repeat for every directory request.
    formatted_phones: Mapped[list[str]] = mapped_column(default=list)
    photo_file_id: Mapped[UUID | None]
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)


class CompanyHoliday(Record):
    __tablename__ = "company_holidays"
    __table_args__ = (UniqueConstraint("org_id", "date"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    date: Mapped[dt.date]
    name: Mapped[str]


class AuditEntry(Record):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "org_id", "created_at", "id"),)

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    # None for a server command.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id))
    message_key: Mapped[str]
    parameters: Mapped[dict[str, str]] = mapped_column(JSONB)

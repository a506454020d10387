import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Base, DraftableRecord, Record
from crewday.core.targets import Target, TargetType
from crewday.organization.models import Department, Member, Organization


class ReportType(StrEnum):
    DAILY = "daily"
    ADHOC = "adhoc"


class ReportState(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"


class Report(DraftableRecord):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "author_id", "date", "created_at", "id"),
        Index("uq_reports_daily", "author_id", "date", unique=True, postgresql_where=text("type = 'daily'")),
        Index("ix_reports_drafts", "author_id", postgresql_where=text("submitted_at IS NULL")),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    type: Mapped[ReportType]
    # A calendar date in the author's time zone.
    date: Mapped[dt.date]
    title: Mapped[str]
    body: Mapped[str]
    preview: Mapped[str]
    recipient_ids: Mapped[list[UUID]]
    state: Mapped[ReportState]
    # Counts the versions that recipients have seen. `revision` also counts saves of the draft.
    version: Mapped[int] = mapped_column(default=1)
    submitted_at: Mapped[dt.datetime | None]
    edited_at: Mapped[dt.datetime | None]

    @property
    def target(self) -> Target:
        return Target(TargetType.REPORT, self.id)


class ReportDelivery(Base):
    """A submitted report in one recipient's Received box. A draft has no deliveries."""

    __tablename__ = "report_deliveries"
    __table_args__ = (
        Index(None, "recipient_id", "date", "submitted_at", "report_id"),
        Index(
            "ix_report_deliveries_unread",
            "recipient_id",
            "date",
            "submitted_at",
            "report_id",
            postgresql_where=text("read_at IS NULL"),
        ),
    )

    report_id: Mapped[UUID] = mapped_column(ForeignKey(Report.id), primary_key=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True)
    # Copies of the report's sort keys, so that one index serves the Received box.
    date: Mapped[dt.date]
    submitted_at: Mapped[dt.datetime]
    read_at: Mapped[dt.datetime | None]


class ReportVersion(Record):
    """The content of a submitted report before an edit. `created_at` is when that content was sent."""

    __tablename__ = "report_versions"
    __table_args__ = (UniqueConstraint("report_id", "version"),)

    report_id: Mapped[UUID] = mapped_column(ForeignKey(Report.id))
    version: Mapped[int]
    date: Mapped[dt.date]
    title: Mapped[str]
    body: Mapped[str]
    # A recipient who is added later cannot read this version.
    recipient_ids: Mapped[list[UUID]]


class ReportingRule(Base):
    """What a department expects of daily reports. A department without a rule inherits the nearest one above it."""

    __tablename__ = "reporting_rules"

    dept_id: Mapped[UUID] = mapped_column(ForeignKey(Department.id, ondelete="CASCADE"), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id), index=True)
    # Nobody is missing on a date before the rule existed.
    start_date: Mapped[dt.date]
    # ISO weekdays: 1 is Monday.
    working_days: Mapped[list[int]]
    due_time: Mapped[str]
    time_zone: Mapped[str]
    template: Mapped[str]
    recipient_ids: Mapped[list[UUID]]
    supervisor_ids: Mapped[list[UUID]]
    exempt_member_ids: Mapped[list[UUID]]


class DayOff(Base):
    __tablename__ = "days_off"

    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)


class ReportReminder(Base):
    """The primary key allows one reminder a day for each missing report, whichever supervisor sends it."""

    __tablename__ = "report_reminders"

    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True)
    report_date: Mapped[dt.date] = mapped_column(primary_key=True)
    sent_date: Mapped[dt.date] = mapped_column(primary_key=True)

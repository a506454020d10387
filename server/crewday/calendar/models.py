from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Base, Record
from crewday.organization.models import Member, Organization


class EventLayer(StrEnum):
    COMPANY = "company"
    DEPARTMENT = "department"
    PROJECT = "project"
    PERSONAL = "personal"


class EventRepeat(StrEnum):
    DAILY = "daily"
    WEEKDAYS = "weekdays"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class AttendeeResponse(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Event(Record):
    """A single event, a series (`repeat` is set), or an override of one occurrence of a series (`series_id` is set)."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("end_at >= start_at", name="end_not_before_start"),
        Index(None, "org_id", "last_end_at"),
        # For the next single events. A range query that used a full index would read every past event.
        Index(None, "org_id", "start_at", postgresql_where=text("repeat IS NULL")),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    layer: Mapped[EventLayer]
    # The id of the organization, department, project or member, according to `layer`.
    owner_ref: Mapped[UUID] = mapped_column(index=True)
    title: Mapped[str]
    location: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    reminder_minutes: Mapped[int | None]
    # An all-day event stores its first and last date as UTC midnights, and is never converted to another zone.
    all_day: Mapped[bool] = mapped_column(default=False)
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # The zone in which every occurrence has the same wall-clock time.
    time_zone: Mapped[str]
    repeat: Mapped[EventRepeat | None]
    repeat_until: Mapped[date | None]
    # The dates of the occurrences that were deleted or have an override.
    excluded_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    # No occurrence ends later. Range queries use it to skip finished events.
    last_end_at: Mapped[datetime]
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    # The date of the occurrence that an override replaces.
    original_date: Mapped[date | None]


class EventAttendee(Base):
    __tablename__ = "event_attendees"

    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True, index=True)
    response: Mapped[AttendeeResponse] = mapped_column(default=AttendeeResponse.PENDING)


class CalendarShare(Base):
    """The viewer can read the owner's personal layer."""

    __tablename__ = "calendar_shares"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True)
    viewer_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id), primary_key=True, index=True)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.clock import get_current_time
from crewday.core.models import Record
from crewday.organization.models import Member


class DeviceState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REVOKED = "revoked"


class SessionEndReason(StrEnum):
    """The error code that the token of an ended session gets."""

    EXPIRED = "session_expired"
    DEVICE_REVOKED = "device_revoked"
    MEMBER_DISABLED = "member_disabled"


class Device(Record):
    """Rows are never deleted: a member who has had a device gets no further automatic approval."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("member_id", "device_id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    # The identifier that the app generated, as opposed to this row's `id`.
    device_id: Mapped[str]
    device_name: Mapped[str]
    platform: Mapped[str]
    state: Mapped[DeviceState]
    last_seen: Mapped[datetime] = mapped_column(default=get_current_time)


class LoginSession(Record):
    __tablename__ = "login_sessions"

    device_record_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id), index=True)
    renewed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    end_reason: Mapped[SessionEndReason | None]


class SignInFailure(Record):
    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "attempt_key", "created_at"),)

    # A hash of the company code, login ID and client address. The account need not exist.
    attempt_key: Mapped[UUID]

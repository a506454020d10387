from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, Integer, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from crewday.core.clock import get_current_time


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=lambda enum: [str(item) for item in enum]),
        list[str]: ARRAY(Text),
        list[int]: ARRAY(Integer),
        list[UUID]: ARRAY(Uuid),
    }


class Record(Base):
    """A row with a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DraftableRecord(Record):
    """A record that several devices of its author can edit. See `crewday.core.replay.advance_revision`."""

    __abstract__ = True

    revision: Mapped[int] = mapped_column(default=1)
    recent_mutation_ids: Mapped[list[UUID]] = mapped_column(default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Tombstone(Base):
    """The id of a deleted record, kept so that a replayed create cannot restore it."""

    __tablename__ = "tombstones"

    record_id: Mapped[UUID] = mapped_column(primary_key=True)

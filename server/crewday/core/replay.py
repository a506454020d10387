"""Idempotent writes. A client repeats a request when its response is lost."""

from functools import cache
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from crewday.core.clock import get_current_time
from crewday.core.errors import ConflictError, NotFoundError
from crewday.core.models import DraftableRecord, Record, Tombstone
from crewday.core.queries import acquire_advisory_lock, execute_without_orm
from crewday.core.schemas import ApiModel

RECENT_MUTATION_COUNT = 50


class RevisionInput(ApiModel):
    base_revision: int = Field(ge=1)
    mutation_id: UUID


@cache
def build_replay_lookup(owner_column: InstrumentedAttribute[UUID]) -> Select[UUID, bool]:
    return select(
        select(owner_column).where(owner_column.class_.id == bindparam("record_id")).scalar_subquery(),
        exists().where(Tombstone.record_id == bindparam("record_id")),
    )


async def detect_replay(
    session: AsyncSession, *, record_id: UUID, owner_column: InstrumentedAttribute[UUID], owner_id: UUID
) -> bool:
    """Return whether `owner_id` has already created `record_id` in the table of `owner_column`.

    A create calls this before its business rules. The lock makes a concurrent replay wait for the first request.
    """
    await acquire_advisory_lock(session, record_id)
    result = await execute_without_orm(session, build_replay_lookup(owner_column), {"record_id": record_id})
    stored_owner_id, is_deleted = result.one()
    if stored_owner_id == owner_id:
        return True
    if stored_owner_id is not None:
        raise ConflictError("id_conflict", record_id=record_id)
    if is_deleted:
        raise NotFoundError("not_found", record_id=record_id)
    return False


async def delete_record(session: AsyncSession, record: Record) -> None:
    """Delete a record that has a client-generated id."""
    await session.delete(record)
    await session.execute(insert(Tombstone).values(record_id=record.id).on_conflict_do_nothing())


def advance_revision(record: DraftableRecord, update: RevisionInput) -> bool:
    """Register `update` on the locked `record`. Return False if it is a replay, which the caller must not apply."""
    if update.mutation_id in record.recent_mutation_ids:
        return False
    if update.base_revision != record.revision:
        raise ConflictError("revision_conflict", details={"revision": record.revision})
    record.revision += 1
    record.updated_at = get_current_time()
    record.recent_mutation_ids = [*record.recent_mutation_ids, update.mutation_id][-RECENT_MUTATION_COUNT:]
    return True

"""Building blocks for statements that read straight into response models."""

from collections.abc import Mapping, Sequence
from functools import cache
from types import GenericAlias
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    JSON,
    BigInteger,
    BindParameter,
    ColumnElement,
    CursorResult,
    Executable,
    Integer,
    Row,
    Select,
    SQLColumnExpression,
    Table,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.errors import NotFoundError
from crewday.core.models import Base

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
Parameters = Mapping[str, object]
ModelT = TypeVar("ModelT", bound=BaseModel)
ValueT = TypeVar("ValueT")

ADVISORY_LOCK = select(func.pg_advisory_xact_lock(bindparam("lock_key", type_=BigInteger())))


def get_table(entity: type[Base]) -> Table:
    """Return the table of `entity`. A prebuilt INSERT or UPDATE needs it: the ORM reads parameters as bulk rows."""
    return Base.metadata.tables[entity.__tablename__]


def get_view_columns(entity: type[Base], view: type[BaseModel]) -> list[ColumnElement[Any]]:
    """Return the columns of `entity` that `view` has a field for."""
    return [column for column in get_table(entity).columns if column.name in view.model_fields]


def bind_row_count(name: str) -> BindParameter[int]:
    """Return a parameter for LIMIT or OFFSET that is sent as a literal, so that PostgreSQL can reuse its plan."""
    return bindparam(name, type_=Integer(), literal_execute=True)


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    arguments = [part for name, column in columns.items() for part in (literal_column(f"'{name}'"), column)]
    return func.json_build_object(*arguments, type_=JSON)


def build_view_object(
    entity: type[Base], view: type[BaseModel], /, **columns: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Return `view` as JSON, from the columns of `entity`. `columns` add or replace fields."""
    entity_columns = {column.name: column for column in get_view_columns(entity, view)}
    return build_json_object(**{**entity_columns, **columns})


def build_json_array(item: SQLColumnExpression[Any], *order_by: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Aggregate `item` over the rows of the statement. No rows give `[]`."""
    return func.coalesce(func.json_agg(aggregate_order_by(item, *order_by)), literal_column("'[]'::json"), type_=JSON)


async def execute_without_orm(
    session: AsyncSession, statement: Executable, parameters: Parameters | Sequence[Parameters] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Run a statement that neither loads nor changes entities of `session`, at less cost than `session.execute`."""
    await session.flush()
    connection = await session.connection()
    return await connection.execute(statement, parameters)


def convert_to_dicts(rows: Sequence[AnyRow]) -> list[dict[str, Any]]:
    labels = rows[0]._fields if rows else ()
    return [dict(zip(labels, row, strict=True)) for row in rows]


@cache
def get_list_adapter(model: type[ModelT]) -> TypeAdapter[list[ModelT]]:
    list_type: Any = GenericAlias(list, model)
    return TypeAdapter(list_type)


def convert_to_models(model: type[ModelT], rows: Sequence[AnyRow]) -> list[ModelT]:
    """Read each row into `model`, matching column labels to field names."""
    return get_list_adapter(model).validate_python(convert_to_dicts(rows))


async def fetch_models(
    session: AsyncSession, model: type[ModelT], statement: AnySelect, parameters: dict[str, object] | None = None
) -> list[ModelT]:
    result = await execute_without_orm(session, statement, parameters)
    return convert_to_models(model, result.all())


async def fetch_model_or_404(
    session: AsyncSession, model: type[ModelT], statement: AnySelect, parameters: dict[str, object] | None = None
) -> ModelT:
    models = await fetch_models(session, model, statement, parameters)
    if not models:
        raise NotFoundError("not_found")
    return models[0]


async def fetch_scalar_or_404(
    session: AsyncSession, statement: Select[ValueT], parameters: Parameters | None = None
) -> ValueT:
    value = await session.scalar(statement, parameters)
    if value is None:
        raise NotFoundError("not_found")
    return value


async def lock_record_or_404(session: AsyncSession, statement: Select[ValueT]) -> ValueT:
    """Load the entity that `statement` selects and lock its row, but no joined row, until the transaction ends."""
    entity = statement.column_descriptions[0]["entity"]
    # FOR NO KEY UPDATE does not block inserts of rows that refer to this one.
    locking_statement = statement.with_for_update(of=entity, key_share=True)
    return await fetch_scalar_or_404(session, locking_statement.execution_options(populate_existing=True))


async def acquire_advisory_lock(session: AsyncSession, key: UUID) -> None:
    """Serialize transactions on `key` where there is no row to lock yet."""
    await execute_without_orm(session, ADVISORY_LOCK, {"lock_key": key.int % 2**63})

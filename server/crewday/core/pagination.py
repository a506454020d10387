from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache, cached_property
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Label, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.database import get_sqlstate
from crewday.core.errors import InvalidInputError
from crewday.core.queries import AnySelect, bind_row_count, convert_to_models, execute_without_orm
from crewday.core.schemas import ApiModel

ItemT = TypeVar("ItemT", bound=ApiModel)

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
DATA_EXCEPTION_SQLSTATE_CLASS = "22"


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageDep = Annotated[PageRequest, Depends(get_page_request)]


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    cursor_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(cursor_type)


@contextmanager
def refuse_invalid_cursor_values() -> Iterator[None]:
    """A forged cursor can hold a value of the right type that its column cannot: NUL, or an integer out of range."""
    try:
        yield
    except DBAPIError as error:
        if get_sqlstate(error).startswith(DATA_EXCEPTION_SQLSTATE_CLASS):
            raise InvalidInputError("invalid_cursor", field="cursor") from error
        raise


class PagedQuery(Generic[ItemT]):
    """Keyset pagination of `statement`, whose column labels are the field names of `item_type`.

    `sort_keys` must be non-null and together unique, so they end with an id.
    `prefers_index_order` is for a list that can be far longer than the planner's estimate. It hides the page size, so
    that the planner reads an index on `sort_keys` instead of sorting every row.
    """

    def __init__(
        self,
        item_type: type[ItemT],
        statement: AnySelect,
        *,
        sort_keys: Sequence[SQLColumnExpression[Any]],
        is_descending: bool = True,
        prefers_index_order: bool = False,
    ) -> None:
        self._item_type = item_type
        self._is_descending = is_descending
        self._keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
        row_limit = bindparam("row_limit", type_=Integer()) if prefers_index_order else bind_row_count("row_limit")
        self._first_page = (
            statement.add_columns(*self._keys)
            .order_by(*(key.desc() if is_descending else key.asc() for key in self._keys))
            .limit(row_limit)
        )

    @cached_property
    def _next_page(self) -> AnySelect:
        keys = tuple_(*(key.element for key in self._keys))
        cursor = tuple_(*(bindparam(f"after_{key.name}", type_=key.type) for key in self._keys))
        return self._first_page.where(keys < cursor if self._is_descending else keys > cursor)

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, parameters: dict[str, object] | None = None
    ) -> Page[ItemT]:
        values = {**(parameters or {}), "row_limit": page.limit + 1}
        if page.cursor:
            with refuse_invalid_cursor_values():
                result = await execute_without_orm(session, self._next_page, values | self._decode_cursor(page.cursor))
        else:
            result = await execute_without_orm(session, self._first_page, values)
        rows = result.all()
        items = convert_to_models(self._item_type, rows[: page.limit])
        next_cursor = self._encode_cursor(rows[page.limit - 1]) if len(rows) > page.limit else None
        return Page(items=items, next_cursor=next_cursor)

    def _encode_cursor(self, row: Sequence[object]) -> str:
        return urlsafe_b64encode(to_json(row[-len(self._keys) :])).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        value_types: tuple[type, ...] = tuple(key.type.python_type for key in self._keys)
        try:
            values = get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("invalid_cursor", field="cursor") from error
        return {f"after_{key.name}": value for key, value in zip(self._keys, values, strict=True)}

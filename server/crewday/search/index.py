"""What other domains call to keep the search index current."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, delete
from sqlalchemy.dialects.postgresql import insert

from crewday.core.queries import execute_without_orm, get_table
from crewday.core.session import ServiceSession
from crewday.core.targets import Target
from crewday.search.models import SearchEntry, SearchScope
from crewday.search.tokens import build_quarter_token, tokenize_text


@dataclass(frozen=True)
class SearchDocument:
    """The searchable form of a record. `text` is plain text and includes the names of its attachments.

    `access_ids` are ids of the organization, departments, projects, rooms or members through which the record can be
    seen. They only preselect rows: the `TargetPolicy` of `source` decides what a search returns.
    """

    source: Target
    scope: SearchScope
    title: str
    text: str
    author_id: UUID
    occurred_at: datetime
    access_ids: Collection[UUID]


def tokenize_record(title: str, text: str, occurred_at: datetime) -> list[str]:
    return [*tokenize_text(f"{title}\n{text}"), build_quarter_token(occurred_at)]


def build_entry_values(document: SearchDocument) -> dict[str, object]:
    return {
        "source_id": document.source.id,
        "source_type": document.source.type,
        "parent_id": document.source.parent_id,
        "scope": document.scope,
        "author_id": document.author_id,
        "occurred_at": document.occurred_at,
        "title": document.title,
        "text": document.text,
        "tokens": tokenize_record(document.title, document.text, document.occurred_at),
        "access_keys": [str(access_id) for access_id in document.access_ids],
    }


@cache
def build_upsert_statement() -> Executable:
    table = get_table(SearchEntry)
    statement = insert(table)
    replaced_columns = ("parent_id", "author_id", "occurred_at", "title", "text", "access_keys")
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            **{name: statement.excluded[name] for name in replaced_columns},
            "tokens": statement.excluded.tokens + table.c.comment_tokens,
        },
    )


async def index_document(session: ServiceSession, document: SearchDocument) -> None:
    """Add or replace the entry of a record. The text of its comments is kept."""
    await execute_without_orm(session, build_upsert_statement(), build_entry_values(document))


async def index_comments(session: ServiceSession, source: Target, comment_text: str) -> None:
    """Make `comment_text`, the text of all its comments, find the record `source`."""
    entry = await session.get(SearchEntry, (source.id, source.type), with_for_update=True)
    if entry is not None:
        entry.comment_text = comment_text
        entry.comment_tokens = list(tokenize_text(comment_text))
        entry.tokens = tokenize_record(entry.title, entry.text, entry.occurred_at) + entry.comment_tokens


async def remove_document(session: ServiceSession, source: Target) -> None:
    await session.execute(
        delete(SearchEntry).where(SearchEntry.source_id == source.id, SearchEntry.source_type == source.type)
    )

from typing import Any
from uuid import UUID

from crewday.core.clock import get_current_time
from crewday.core.members import CurrentMember
from crewday.core.queries import convert_to_dicts, execute_without_orm
from crewday.core.session import ServiceSession
from crewday.search.highlight import build_snippet, highlight_text
from crewday.search.models import SearchScope
from crewday.search.queries import build_search_statement
from crewday.search.schemas import SearchPage, SearchResult
from crewday.search.tokens import Term, get_quarter_index, split_terms, tokenize_query

PAGE_SIZE = 20


async def search_records(
    session: ServiceSession,
    *,
    member: CurrentMember,
    query: str,
    scope: SearchScope | None,
    parent_id: UUID | None,
    page_number: int,
) -> SearchPage:
    terms = split_terms(query)
    if not terms:
        return SearchPage(items=[], has_more=False)
    filter_values = {name: value for name, value in {"scope": scope, "parent_id": parent_id}.items() if value}
    parameters = {
        **member.bind_values,
        **filter_values,
        "tokens": list(tokenize_query(terms)),
        # A term holds only letters, so it needs no escaping in a LIKE pattern.
        "phrases": [f"%{term.text}%" for term in terms if term.is_unsegmented and len(term.text) > 2],
        "current_quarter": get_quarter_index(get_current_time()),
        "row_offset": (page_number - 1) * PAGE_SIZE,
        "row_limit": PAGE_SIZE + 1,
    }
    statement = build_search_statement(session.context, tuple(filter_values))
    rows = convert_to_dicts((await execute_without_orm(session, statement, parameters)).all())
    return SearchPage(items=[build_result(row, terms) for row in rows[:PAGE_SIZE]], has_more=len(rows) > PAGE_SIZE)


def build_result(row: dict[str, Any], terms: set[Term]) -> SearchResult:
    # A chat message has no title of its own.
    title = highlight_text(row["title"] or row["container_name"] or row["author"]["name"], terms)
    snippet = build_snippet(f"{row['text']}\n{row['comment_text']}", terms)
    return SearchResult.model_validate(row | {"title": title, "snippet": snippet})

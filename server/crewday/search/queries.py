"""The search statement. Its parameters are `tokens`, `phrases`, `current_quarter`, `row_offset` and `row_limit`."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    all_,
    bindparam,
    case,
    cast,
    extract,
    func,
    literal_column,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from crewday.core.context import ServerContext
from crewday.core.members import BOUND_MEMBER
from crewday.core.queries import AnySelect, bind_row_count
from crewday.core.targets import TargetPolicy, TargetType
from crewday.organization.models import Organization
from crewday.organization.queries import select_ancestor_department_ids, select_member_summary
from crewday.search.models import SearchEntry, SearchScope
from crewday.search.tokens import QUARTER_TOKEN_PREFIX

ScopePolicies = list[tuple[SearchScope, TargetPolicy]]

SCOPE_TARGET_TYPES = {
    SearchScope.CHAT: TargetType.MESSAGE,
    SearchScope.MAIL: TargetType.MAIL,
    SearchScope.BOARD: TargetType.POST,
    SearchScope.DOCUMENT: TargetType.DOCUMENT,
    SearchScope.REPORT: TargetType.REPORT,
    SearchScope.APPROVAL: TargetType.APPROVAL,
    SearchScope.TASK: TargetType.TASK,
}
# The subquery hides the tokens from the planner, which then reuses one plan instead of planning each search.
TOKENS = select(bindparam("tokens", type_=ARRAY(Text))).scalar_subquery()
PHRASES = bindparam("phrases", type_=ARRAY(Text))


def build_access_keys(policies: ScopePolicies) -> ColumnElement[Any]:
    container_ids = [policy.select_access_ids(BOUND_MEMBER) for _, policy in policies]
    access_ids = union_all(
        select(BOUND_MEMBER.id.label("id")),
        select(BOUND_MEMBER.org_id),
        select_ancestor_department_ids(BOUND_MEMBER.dept_id),
        *(statement for statement in container_ids if statement is not None),
    ).subquery()
    return func.array(select(cast(access_ids.c.id, Text)).scalar_subquery(), type_=ARRAY(Text))


def select_periods() -> AnySelect:
    """Group the organization's quarters, newest first, into periods of 1, 1, 2, 4, 8 and more quarters."""
    first_quarter = select(cast(extract("year", Organization.created_at), Integer) * 4).where(
        Organization.id == BOUND_MEMBER.org_id
    )
    quarters = (
        func.generate_series(bindparam("current_quarter", type_=Integer), first_quarter.scalar_subquery(), -1)
        .table_valued("quarter_index", with_ordinality="ordinal")
        .render_derived()
    )
    position = func.ceil(func.log(2, quarters.c.ordinal)).label("position")
    quarter_tokens = func.array_agg(func.concat(QUARTER_TOKEN_PREFIX, quarters.c.quarter_index))
    return select(position, quarter_tokens.label("quarter_tokens")).group_by(position).order_by(position)


def select_matches(policies: ScopePolicies, quarter_tokens: SQLColumnExpression[Any]) -> AnySelect:
    """Select the matching entries of one period, newest first."""
    full_text = func.concat_ws("\n", SearchEntry.title, SearchEntry.text, SearchEntry.comment_text)
    return (
        select(
            SearchEntry.scope,
            SearchEntry.source_type,
            SearchEntry.source_id,
            SearchEntry.parent_id,
            SearchEntry.author_id,
            SearchEntry.occurred_at,
            SearchEntry.title,
            SearchEntry.text,
            SearchEntry.comment_text,
        )
        .where(
            # GIN skips ahead between separate conditions. Within one, it reads every entry of the rarest token.
            SearchEntry.tokens.overlap(quarter_tokens),
            SearchEntry.tokens.contains(TOKENS),
            SearchEntry.access_keys.overlap(build_access_keys(policies)),
            # Bigrams also match a text that has them apart. `phrases` holds LIKE patterns, and is usually empty.
            case(
                (func.cardinality(PHRASES) == 0, true()),
                else_=func.normalize(full_text, literal_column("NFKC")).like(all_(PHRASES)),
            ),
        )
        .order_by(SearchEntry.occurred_at.desc(), SearchEntry.source_id)
    )


def select_visibility(policy: TargetPolicy, source_id: SQLColumnExpression[UUID]) -> Select[bool]:
    visible_id = policy.select_visible_ids(BOUND_MEMBER).subquery().c[0]
    # With EXISTS, the planner may hash every record that the member can see instead of checking a page of them.
    return select(true()).where(visible_id == source_id).limit(1)


def select_by_scope(
    scope: SQLColumnExpression[Any], statements: dict[SearchScope, Select[Any] | None]
) -> ColumnElement[Any]:
    return case(
        *(
            (scope == key, null() if statement is None else statement.scalar_subquery())
            for key, statement in statements.items()
        )
    )


@cache
def build_search_statement(context: ServerContext, filter_names: tuple[str, ...]) -> AnySelect:
    """Search one period at a time, newest first. The limit stops the scan at the period that fills the page.

    `filter_names` are columns of `SearchEntry` that must equal the parameters of the same names.
    """
    policies = [(scope, context.get_policy(target_type)) for scope, target_type in SCOPE_TARGET_TYPES.items()]
    periods = select_periods().subquery()
    row_offset, row_limit = bind_row_count("row_offset"), bind_row_count("row_limit")
    matches = (
        select_matches(policies, periods.c.quarter_tokens)
        .filter_by(**{name: bindparam(name) for name in filter_names})
        .correlate(periods)
        # OFFSET 0 keeps the access check outside this subquery, where it runs only until the page is full.
        .offset(literal_column("0"))
        .subquery()
    )
    is_visible = select_by_scope(
        matches.c.scope, {scope: select_visibility(policy, matches.c.source_id) for scope, policy in policies}
    )
    results = select(matches).where(is_visible).limit(row_offset + row_limit).lateral()
    container_name = select_by_scope(
        results.c.scope, {scope: policy.select_container_name(results.c.source_id) for scope, policy in policies}
    )
    return (
        select(
            results, select_member_summary(results.c.author_id).label("author"), container_name.label("container_name")
        )
        .join_from(periods, results, true())
        # The join emits each period's rows in their order. A further sort key would make it read another period.
        .order_by(periods.c.position)
        .offset(row_offset)
        .limit(row_limit)
    )

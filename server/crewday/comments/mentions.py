"""Resolution of "@" mentions in plain text, for comments, chat messages and rich-text bodies."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import NamedTuple
from uuid import UUID

from pydantic import computed_field
from sqlalchemy import Select, select

from crewday.core.members import CurrentMember
from crewday.core.rich_text import extract_plain_text
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.core.targets import Target
from crewday.notifications.delivery import Notice, notify_members
from crewday.notifications.models import NotificationType
from crewday.organization.models import Member, MemberStatus

# An "@" after a character of an email address's local part, or in a URL path, starts no mention.
MENTION_START_PATTERN = re.compile(r"(?<![A-Za-z0-9._%+/-])@(?=\S)")
# A typed name ends at a word boundary or a Korean honorific, but not inside a login ID such as "kim.lee".
NAME_END_PATTERN = re.compile(r"[님씨]|(?![.-]?\w)")


class MentionLabel(ApiModel):
    member_id: UUID
    # The mention as it stands in the text, with its "@".
    label: str


class MentionsView(ApiModel):
    """The mention fields of a response."""

    mention_labels: list[MentionLabel]

    @computed_field
    def mentions(self) -> list[UUID]:
        return list(dict.fromkeys(mention.member_id for mention in self.mention_labels))


class MentionCandidate(NamedTuple):
    id: UUID
    name: str
    login_id: str


def find_mentions(text: str, candidates: Iterable[MentionCandidate], selected_ids: set[UUID]) -> list[MentionLabel]:
    """Match the longest full name, name part or login ID after each "@".

    When it fits several candidates, only those that the author selected from the suggestions are mentioned.
    """
    ids_by_alias: dict[str, set[UUID]] = defaultdict(set)
    for candidate in candidates:
        for alias in (candidate.name, candidate.login_id, *candidate.name.split()):
            ids_by_alias[alias.casefold()].add(candidate.id)
    max_alias_length = max(map(len, ids_by_alias), default=0)

    mentions: dict[tuple[UUID, str], MentionLabel] = {}
    for match in MENTION_START_PATTERN.finditer(text):
        for end in range(min(len(text), match.end() + max_alias_length), match.end(), -1):
            matching_ids = ids_by_alias.get(text[match.end() : end].casefold(), set())
            if matching_ids & selected_ids:
                mentioned_ids = matching_ids & selected_ids
            elif matching_ids and NAME_END_PATTERN.match(text, end):
                mentioned_ids = matching_ids if len(matching_ids) == 1 else set()
            else:
                continue
            label = text[match.start() : end]
            for member_id in mentioned_ids:
                mentions[member_id, label] = MentionLabel(member_id=member_id, label=label)
            break
    return list(mentions.values())


async def resolve_mentions(
    session: ServiceSession,
    *,
    text: str,
    reader_ids: Select[UUID] | Collection[UUID],
    selected_ids: Collection[UUID] = (),
) -> list[MentionLabel]:
    """Return the mentions in `text` of members in `reader_ids`, who are those with access to it."""
    if not MENTION_START_PATTERN.search(text):
        return []
    rows = await session.execute(
        select(Member.id, Member.name, Member.login_id).where(
            Member.id.in_(reader_ids), Member.status == MemberStatus.ACTIVE
        )
    )
    return find_mentions(text, (MentionCandidate(*row) for row in rows), set(selected_ids))


async def find_mentioned_ids(
    session: ServiceSession, rich_text: str, reader_ids: Select[UUID] | Collection[UUID]
) -> set[UUID]:
    mentions = await resolve_mentions(session, text=extract_plain_text(rich_text), reader_ids=reader_ids)
    return {mention.member_id for mention in mentions}


async def notify_mentioned_members(
    session: ServiceSession, *, author: CurrentMember, member_ids: Collection[UUID], source: Target, text: str
) -> None:
    notice = Notice(NotificationType.MENTION, source, "notice_mention", {"name": author.name}, preview=text)
    await notify_members(session, set(member_ids) - {author.id}, notice)

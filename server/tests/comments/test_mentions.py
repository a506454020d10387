from uuid import uuid4

import pytest

from crewday.comments.mentions import MentionCandidate, find_mentions

MINA = MentionCandidate(uuid4(), "Mina Kim", "mina.kim")
DANIEL = MentionCandidate(uuid4(), "Daniel Kim", "dkim")
SEOYEON = MentionCandidate(uuid4(), "이서연", "seoyeon")


def find_mentioned_members(text, *selected_members):
    mentions = find_mentions(text, [MINA, DANIEL, SEOYEON], {member.id for member in selected_members})
    return [(mention.member_id, mention.label) for mention in mentions]


@pytest.mark.parametrize(
    ("text", "member", "label"),
    [
        ("@Mina Kim check this", MINA, "@Mina Kim"),
        ("Thanks, @mina.", MINA, "@mina"),
        ("(@dkim)", DANIEL, "@dkim"),
        ("@mina.kim ok", MINA, "@mina.kim"),
        ("@이서연님 확인 부탁드립니다", SEOYEON, "@이서연"),
    ],
)
def test_typed_mention_with_one_match_resolves(text, member, label):
    assert find_mentioned_members(text) == [(member.id, label)]


@pytest.mark.parametrize("text", ["@Kim check this", "write to sales@mina.kim", "@Minami", "@mina.lee", "@ Mina"])
def test_text_without_exactly_one_match_mentions_nobody(text):
    assert find_mentioned_members(text) == []


def test_selection_decides_between_members_with_the_same_name():
    assert find_mentioned_members("@Kim check this", DANIEL) == [(DANIEL.id, "@Kim")]


def test_selected_member_whose_name_was_deleted_is_not_mentioned():
    assert find_mentioned_members("never mind", MINA) == []

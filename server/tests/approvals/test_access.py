import pytest

from tests.support.approvals import create_approval, post_action
from tests.support.files import upload_file
from tests.support.records import build_comment, search_source_ids


@pytest.fixture
def non_readers(unrelated_client, admin_client, other_company):
    return [unrelated_client, admin_client, other_company.admin_client]


async def test_read_without_access_returns_404(approval, non_readers):
    responses = [await client.get(f"/approvals/{approval['id']}") for client in non_readers]

    assert {response.status_code for response in responses} == {404}


async def test_action_without_access_returns_404(approval, non_readers):
    responses = [await post_action(client, approval, "approve") for client in non_readers]

    assert {response.status_code for response in responses} == {404}


async def test_comment_without_access_returns_404(approval, unrelated_client):
    assert (await unrelated_client.post("/comments", json=build_comment("approval", approval))).status_code == 404


async def test_draft_is_hidden_from_its_approvers(drafter, first_approver):
    draft = await create_approval(drafter, first_approver, state="draft")

    assert (await first_approver.get(f"/approvals/{draft['id']}")).status_code == 404


async def test_only_readers_download_an_attachment(drafter, first_approver, unrelated_client):
    file = await upload_file(drafter, b"2 batteries", "Quote.txt")
    await create_approval(drafter, first_approver, fileIds=[file["id"]])

    assert (await first_approver.get(f"/files/{file['id']}")).content == b"2 batteries"
    assert (await unrelated_client.get(f"/files/{file['id']}")).status_code == 404


async def test_everyone_on_the_document_can_comment(approval, drafter, first_approver, second_approver):
    for client in (drafter, first_approver, second_approver):
        await client.post_json("/comments", build_comment("approval", approval))

    assert len(await drafter.get_items("/comments", targetType="approval", targetId=approval["id"])) == 3


async def test_comment_notifies_only_approvers_it_has_reached(approval, drafter, first_approver, second_approver):
    await drafter.post_json("/comments", build_comment("approval", approval, "Which supplier?"))

    assert (await first_approver.get_items("/notifications"))[0]["preview"] == "Which supplier?"
    assert await second_approver.get_items("/notifications") == []


@pytest.mark.parametrize("text", ["forklift", "shift", "quote", "0001"])
async def test_search_finds_title_body_file_name_and_number(drafter, first_approver, text):
    file = await upload_file(drafter, b"2 batteries", "Quote.txt")
    approval = await create_approval(drafter, first_approver, fileIds=[file["id"]])

    assert await search_source_ids(first_approver, text, scope="approval") == [approval["id"]]


async def test_only_the_drafter_finds_a_draft(drafter, first_approver):
    draft = await create_approval(drafter, first_approver, state="draft")

    assert await search_source_ids(drafter, "forklift", scope="approval") == [draft["id"]]
    assert await search_source_ids(first_approver, "forklift", scope="approval") == []


async def test_search_omits_a_document_without_access(approval, non_readers):
    assert [await search_source_ids(client, "forklift", scope="approval") for client in non_readers] == [[], [], []]

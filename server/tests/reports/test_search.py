from tests.support.reports import create_report

BODY = "<h3>Deliveries</h3><p>Counted pallets</p><h3>Blockers</h3><p></p>"


async def test_heading_of_a_filled_section_matches(member_client, colleague_client):
    report = await create_report(member_client, colleague_client, body=BODY)

    [result] = await colleague_client.get_items("/search", q="deliveries")

    assert result["sourceId"] == report["id"]


async def test_heading_of_a_blank_section_does_not_match(member_client, colleague_client):
    await create_report(member_client, colleague_client, body=BODY)

    assert await colleague_client.get_items("/search", q="blockers") == []

import pytest

from tests.support.records import get_refusal


async def test_pages_cover_every_row_once(admin_client, member_client, colleague_client):
    first_page = await admin_client.get_json("/devices", limit=2)
    second_page = await admin_client.get_json("/devices", limit=2, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == await admin_client.get_items("/devices")


async def test_full_last_page_has_no_cursor(admin_client, member_client):
    assert (await admin_client.get_json("/devices", limit=2))["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["not base64", "W10=", "한글"])
async def test_malformed_cursor_returns_422(admin_client, cursor):
    response = await admin_client.get("/devices", params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalid_cursor")
